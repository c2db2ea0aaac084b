import type { Question } from '#src/components/ui/ConfirmSheet';
import type { AnswerAction } from '#src/utils/api/offers';
import type { Offer } from '#src/utils/rules/offer/offerViews';
import type { Translator } from '#src/utils/text/translator';

/** No answer to an offer can be taken back, so each is confirmed first. */
export function questionFor(
  t: Translator,
  action: AnswerAction,
  { status, role, otherName: name, parent, offeredAd }: Offer,
): Question {
  const held = offeredAd ? 'bothAds' : role;
  if (status === 'accepted') {
    return {
      title: t('offer.callOffQuestion'),
      consequence: t(`offer.callOffEffect.${held}`, { name }),
      confirmLabel: t('offer.callOff'),
      cancelLabel: t('offer.keepDeal'),
      isDestructive: true,
    };
  }
  const ending = t(parent ? 'offer.negotiationEnds' : 'offer.otherIsMailed', { name });
  return {
    title: t(`offer.${action}.${parent ? 'counterQuestion' : 'question'}`),
    consequence: action === 'accept' ? t(`offer.acceptEffect.${held}`, { name }) : ending,
    confirmLabel: t(`offer.${action}.label`),
    cancelLabel: t('ui.notNow'),
    isDestructive: action !== 'accept',
  };
}
