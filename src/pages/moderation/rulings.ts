// What each action does and whom it mails, as its sheet says before it is taken.
import type { RulingPath } from '#src/utils/api/moderation';
import type { GamePicture, GameSummary } from '#src/utils/rules/game/gameViews';
import type { Ground } from '#src/utils/rules/moderation/moderationTerms';
import type { GameLine, LogEntry } from '#src/utils/rules/moderation/moderationViews';
import type { Catalogue } from '#src/utils/text/keys';
import type { Translator } from '#src/utils/text/translator';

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
  usualGrounds?: Ground[];
}

interface Named {
  id: string;
  name: string;
}

type Wording = Pick<Ruling, 'title' | 'label' | 'confirmLabel' | 'consequence' | 'done'>;

/** `name` is the member's, or the game's title. */
function wordingOf(t: Translator, ruling: keyof Catalogue['moderationPage']['ruling'], name: string): Wording {
  const word = (part: keyof Wording): string => t(`moderationPage.ruling.${ruling}.${part}`, { name });
  return {
    title: word('title'),
    label: word('label'),
    confirmLabel: word('confirmLabel'),
    consequence: word('consequence'),
    done: word('done'),
  };
}

/** With a case, it decides that case too. */
export function hiding(t: Translator, adId: string, sellerName: string, caseId?: string): Ruling {
  return {
    ...wordingOf(t, 'hide', sellerName),
    path: caseId ? `reports/${caseId}/hide` : `ads/${adId}/hide`,
    about: adId,
    restricts: true,
    usualGrounds: ['fakeAd', 'wrongGame', 'offensiveAd'],
  };
}

/** With a case, it decides that case too. */
export function suspending(t: Translator, { id, name }: Named, caseId?: string): Ruling {
  return {
    ...wordingOf(t, 'suspend', name),
    path: caseId ? `reports/${caseId}/suspend` : `members/${id}/suspend`,
    about: id,
    restricts: true,
    usualGrounds: ['cheating', 'abuse', 'spam'],
  };
}

/** For a case whose ad has been deleted, or hidden already. */
export function upholding(t: Translator, caseId: string): Ruling {
  return { ...wordingOf(t, 'uphold', ''), path: `reports/${caseId}/hide`, about: caseId, restricts: true };
}

export function dismissing(t: Translator, caseId: string, memberName: string): Ruling {
  return { ...wordingOf(t, 'dismiss', memberName), path: `reports/${caseId}/dismiss`, about: caseId };
}

export function restoring(t: Translator, adId: string, sellerName: string): Ruling {
  return { ...wordingOf(t, 'restore', sellerName), path: `ads/${adId}/restore`, about: adId };
}

export function reinstating(t: Translator, { id, name }: Named): Ruling {
  return { ...wordingOf(t, 'reinstate', name), path: `members/${id}/reinstate`, about: id };
}

/** With a case, it decides that case too. */
export function removingRating(t: Translator, { id, name }: Named, caseId?: string): Ruling {
  return {
    ...wordingOf(t, 'hideRating', name),
    path: caseId ? `reports/${caseId}/hide` : `ratings/${id}/hide`,
    about: id,
    restricts: true,
    usualGrounds: ['personalData', 'offensiveRating'],
  };
}

export function restoringRating(t: Translator, { id, name }: Named): Ruling {
  return { ...wordingOf(t, 'restoreRating', name), path: `ratings/${id}/restore`, about: id };
}

export function barring(t: Translator, { id, title }: GameSummary): Ruling {
  return {
    ...wordingOf(t, 'bar', title),
    path: `games/${id}/bar`,
    about: id,
    restricts: true,
    usualGrounds: ['illegalGame'],
  };
}

export function removingPicture(t: Translator, { id, title }: GameSummary, { key }: GamePicture): Ruling {
  return { ...wordingOf(t, 'removePicture', title), path: `games/${id}/pictures/${key}/remove`, about: key };
}

export function undoing(t: Translator, entry: LogEntry): Ruling | null {
  const { canUndo, action, adId, gameId, ratingId, memberId, memberName, title } = entry;
  if (!canUndo) return null;
  const name = memberName ?? t('member.former');
  if (ratingId) return restoringRating(t, { id: ratingId, name });
  if (gameId) return { ...wordingOf(t, 'unbar', title ?? ''), path: `games/${gameId}/unbar`, about: gameId };
  if (action === 'hide' && adId) return restoring(t, adId, name);
  return action === 'suspend' && memberId ? reinstating(t, { id: memberId, name }) : null;
}

export function rejecting(t: Translator, { key, title, gameId }: GameLine): Ruling {
  return {
    ...wordingOf(t, 'reject', title),
    ...(!gameId && { consequence: t('moderationPage.rejectRequestEffect') }),
    path: 'games/reject',
    body: { key },
    about: key,
    restricts: true,
    usualGrounds: ['notAGame', 'offensiveTitle'],
  };
}
