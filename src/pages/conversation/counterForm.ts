import type { Party } from '#src/utils/rules/ad/adTerms';
import { fieldErrors, worded, type FieldErrors } from '#src/utils/rules/core/fields';
import { toEuros } from '#src/utils/rules/core/money';
import { counterInput, counterMismatches, keptItems } from '#src/utils/rules/offer/offerInput';
import { deliveryCostFor, offerTotal } from '#src/utils/rules/offer/offerTerms';
import type { Offer } from '#src/utils/rules/offer/offerViews';
import { itemsOf, totalTerm, type Term } from '#src/utils/rules/offer/offerWording';
import { moneyText, type Translator } from '#src/utils/text/translator';

export interface CounterForm {
  amount: string;
  topUpAmount: string;
  topUpPayer: Party | null;
  message: string;
  dropAdIds: string[];
}

/** A top-up starts as it stands, since an empty one would already be a counter: a straight swap. */
export function newCounterForm(t: Translator, { topUpAmount, topUpPayer }: Offer): CounterForm {
  return { amount: '', topUpAmount: moneyText(t, topUpAmount), topUpPayer, message: '', dropAdIds: [] };
}

export function counterBody(
  { amount, topUpAmount, topUpPayer, message, dropAdIds }: CounterForm,
  offer: Offer,
): Partial<CounterForm> {
  return offer.type === 'price' ? { amount, message, dropAdIds } : { topUpAmount, topUpPayer, message, dropAdIds };
}

/** What is wrong with the form, and its total once it is complete. */
export function checkCounter(
  t: Translator,
  form: CounterForm,
  offer: Offer,
): { errors: FieldErrors; total: Term | null } {
  const { data: counter, error } = counterInput.safeParse(counterBody(form, offer));
  if (!counter) return { errors: fieldErrors(t, error), total: null };
  const buyerPays = offerTotal({
    amount: toEuros(counter.amount),
    topUpAmount: toEuros(counter.topUpAmount),
    topUpPayer: counter.topUpPayer,
    deliveryCost: deliveryCostFor(offer.handover, itemsOf({ items: keptItems(offer.items, form.dropAdIds) }, 'seller')),
  });
  const lacksPrice = offer.type === 'price' && counter.amount === null;
  return {
    errors: worded(t, counterMismatches(counter, offer)),
    total: lacksPrice ? null : totalTerm(t, buyerPays, offer.role),
  };
}
