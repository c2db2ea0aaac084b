// What the seller is told about changing what the copy is, in an ad that has offers.
import type { Question } from '#src/components/ui/ConfirmSheet';
import type { Section } from '#src/utils/drafts/adForm';
import type { AdForm } from '#src/utils/drafts/drafts';
import { offersAtStake } from '#src/utils/rules/ad/adStates';
import type { Ad } from '#src/utils/rules/ad/adViews';
import type { FieldErrors } from '#src/utils/rules/core/fields';
import { cleanLine } from '#src/utils/rules/core/text';
import type { Translator } from '#src/utils/text/translator';

/** Shown before any change, so that it does not push the choices from under the finger. */
export function itemNotice(t: Translator, ad: Ad): string | null {
  if (ad.reserved) return `${t('invalid.itemIsReserved')}.`;
  const offers = offersAtStake(ad.own);
  return offers > 0 ? t('wizardPage.savingDeclines', { count: offers }) : null;
}

export function reservedErrors(t: Translator, ad: Ad, form: AdForm, section: Section): FieldErrors {
  if (!ad.reserved) return {};
  const error = t('wizardPage.changeBack');
  if (section === 'game' && form.game?.id !== ad.gameId) return { gameId: error };
  if (section === 'game' && form.platformId !== ad.platformId) return { platformId: error };
  if (section === 'game' && cleanLine(form.edition) !== (ad.edition ?? '')) return { edition: error };
  const changed = (['condition', 'region', 'hasManual', 'ageRating'] as const).find(name => form[name] !== ad[name]);
  return section === 'condition' && changed ? { [changed]: error } : {};
}

export function offersQuestion(t: Translator, offers: number): Question {
  return {
    title: t('wizardPage.declineQuestion', { count: offers }),
    consequence: t('wizardPage.declineEffect'),
    confirmLabel: t('wizardPage.saveAndDecline'),
    cancelLabel: t('ui.notNow'),
    isDestructive: true,
  };
}
