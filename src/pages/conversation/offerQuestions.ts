import type { Question } from '#src/components/ui/ConfirmSheet';
import type { AnswerAction } from '#src/utils/api/offers';
import type { Offer } from '#src/utils/rules/offer/offerViews';
import { itemsOf } from '#src/utils/rules/offer/offerWording';
import type { Translator } from '#src/utils/text/translator';

/** No answer to an offer can be taken back, so each is confirmed first. */
export function questionFor(
  t: Translator,
  action: AnswerAction,
  { status, role, otherName: name, parent, items }: Offer,
): Question {
  const ads = items.filter(item => item.ad).length;
  const held = ads > 2 || itemsOf({ items }, 'seller').length > 1 ? 'allAds' : ads > 1 ? 'bothAds' : role;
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
