// What each action does and whom it mails, as its sheet says before it is taken.
import type { RulingPath } from '#src/utils/api/moderation';
import type { GameLine, LogEntry } from '#src/utils/rules/moderation/moderationViews';

export interface Ruling {
  path: RulingPath;
  /** The id of its ad, member or case, or the key of its title. */
  about: string;
  /** Sent beside the reason. */
  body?: object;
  title: string;
  /** Of the button that opens the sheet. */
  label: string;
  confirmLabel: string;
  consequence: string;
  done: string;
  /** It takes something from a member, so it needs a reason. */
  restricts?: true;
  /** Reasons that a tap fills in, by their names. */
  usualReasons?: Record<string, string>;
}

interface Named {
  id: string;
  name: string;
}

const REPORTERS_TOLD = 'Everyone who reported it is mailed the decision.';

/** With a case, it decides that case too. */
export function hiding(adId: string, sellerName: string, caseId?: string): Ruling {
  return {
    path: caseId ? `reports/${caseId}/hide` : `ads/${adId}/hide`,
    about: adId,
    title: 'Hide this ad?',
    label: 'Hide ad',
    confirmLabel: 'Hide and send',
    consequence: `Its open offers end. ${sellerName} is mailed your reason and how to object. Everyone with an open report on it is mailed the decision.`,
    done: 'Ad hidden',
    restricts: true,
    usualReasons: {
      Scam: 'The ad looks like a scam or offers a fake.',
      'Wrong game': 'The ad is not for the game that it names.',
      Offensive: 'The ad has offensive words or pictures.',
    },
  };
}

/** With a case, it decides that case too. */
export function suspending({ id, name }: Named, caseId?: string): Ruling {
  return {
    path: caseId ? `reports/${caseId}/suspend` : `members/${id}/suspend`,
    about: id,
    title: `Suspend ${name}?`,
    label: 'Suspend',
    confirmLabel: 'Suspend and send',
    consequence: `Their ads are taken down and their deals end. ${name} is mailed your reason and how to object. Every open report about them is closed, and its reporters are mailed the decision.`,
    done: `${name} is suspended`,
    restricts: true,
    usualReasons: {
      Scam: 'You tried to cheat other members.',
      Abuse: 'You insulted or harassed other members.',
      Spam: 'You posted spam.',
    },
  };
}

/** For a case whose ad has been deleted, or hidden already. */
export function upholding(caseId: string): Ruling {
  return {
    path: `reports/${caseId}/hide`,
    about: caseId,
    title: 'Uphold this report?',
    label: 'Uphold',
    confirmLabel: 'Uphold and send',
    consequence: `The ad is already down, so your reason only goes into the member’s history. ${REPORTERS_TOLD}`,
    done: 'Report upheld',
    restricts: true,
  };
}

export function dismissing(caseId: string, memberName: string): Ruling {
  return {
    path: `reports/${caseId}/dismiss`,
    about: caseId,
    title: 'Dismiss this report?',
    label: 'Dismiss',
    confirmLabel: 'Dismiss and send',
    consequence: `${REPORTERS_TOLD} ${memberName} is not told. This is final.`,
    done: 'Report dismissed',
  };
}

export function restoring(adId: string, sellerName: string): Ruling {
  return {
    path: `ads/${adId}/restore`,
    about: adId,
    title: 'Restore this ad?',
    label: 'Restore ad',
    confirmLabel: 'Restore and send',
    consequence: `It comes back with its photos, and ${sellerName} is told by mail. Offers that ended stay ended.`,
    done: 'Ad restored',
  };
}

export function reinstating({ id, name }: Named): Ruling {
  return {
    path: `members/${id}/reinstate`,
    about: id,
    title: `Reinstate ${name}?`,
    label: 'Reinstate',
    confirmLabel: 'Reinstate and send',
    consequence: `${name} can trade again and is told by mail. The ads that the suspension took down come back. Deals that ended stay ended.`,
    done: `${name} is reinstated`,
  };
}

export function undoing({ canUndo, action, adId, memberId, memberName }: LogEntry): Ruling | null {
  if (!canUndo) return null;
  if (action === 'hide' && adId) return restoring(adId, memberName ?? 'the seller');
  return action === 'suspend' && memberId ? reinstating({ id: memberId, name: memberName ?? 'This member' }) : null;
}

export function rejecting({ key, title, gameId }: GameLine): Ruling {
  return {
    path: 'games/reject',
    body: { key },
    about: key,
    title: `Reject “${title}”?`,
    label: 'Reject',
    confirmLabel: 'Reject title',
    consequence: gameId
      ? 'Its ads are hidden and it leaves all wishlists. The sellers are mailed your reason and how to object. This is final.'
      : 'The requests for it are dropped. Nobody is mailed, and your reason is logged. This is final.',
    done: 'Title rejected',
    restricts: true,
    usualReasons: { 'Not a game': 'This is not a console game.', Offensive: 'The title is offensive.' },
  };
}
