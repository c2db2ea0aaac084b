// What the seller is told about changing the game, platform or condition of an ad that has offers.
import type { Question } from '#src/components/ui/ConfirmSheet';
import type { Section } from '#src/utils/drafts/adForm';
import type { AdForm } from '#src/utils/drafts/drafts';
import { ITEM_IS_RESERVED, offersAtStake } from '#src/utils/rules/ad/adStates';
import type { Ad } from '#src/utils/rules/ad/adViews';
import type { FieldErrors } from '#src/utils/rules/core/fields';

const RESERVED = 'Change this back, or call the deal off in Offers first';

const pending = (offers: number): string => (offers === 1 ? '1 pending offer' : `${offers} pending offers`);

/** Shown before any change, so that it does not push the choices from under the finger. */
export function itemNotice(ad: Ad): string | null {
  if (ad.reserved) return `${ITEM_IS_RESERVED}.`;
  const offers = offersAtStake(ad.own);
  return offers > 0 ? `Saving another game, platform or condition will decline ${pending(offers)}.` : null;
}

export function reservedErrors(ad: Ad, form: AdForm, section: Section): FieldErrors {
  if (!ad.reserved) return {};
  if (section === 'game' && form.game?.id !== ad.gameId) return { gameId: RESERVED };
  if (section === 'game' && form.platformId !== ad.platformId) return { platformId: RESERVED };
  return section === 'condition' && form.condition !== ad.condition ? { condition: RESERVED } : {};
}

export function offersQuestion(offers: number): Question {
  return {
    title: `Decline ${pending(offers)}?`,
    consequence:
      'You changed the game, platform or condition. Saving ends the offers for or with the old one, and tells each player.',
    confirmLabel: 'Save and decline',
    cancelLabel: 'Not now',
    isDestructive: true,
  };
}
