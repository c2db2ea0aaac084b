import type { Party } from '../../utils/rules/adTerms';
import { fieldErrors, type FieldErrors } from '../../utils/rules/fields';
import { moneyText, toEuros } from '../../utils/rules/money';
import { counterInput, counterMismatches } from '../../utils/rules/offerInput';
import { offerTotal } from '../../utils/rules/offerTerms';
import { type Term, totalTerm } from '../../utils/rules/offerWording';
import type { Offer } from '../../utils/rules/views';

export interface CounterForm {
  amount: string;
  topUpAmount: string;
  topUpPayer: Party | null;
  message: string;
}

/** A top-up starts as it stands, since an empty one would already be a counter: a straight swap. */
export function newCounterForm({ topUpAmount, topUpPayer }: Offer): CounterForm {
  return { amount: '', topUpAmount: moneyText(topUpAmount), topUpPayer, message: '' };
}

export function counterBody(
  { amount, topUpAmount, topUpPayer, message }: CounterForm,
  offer: Offer,
): Partial<CounterForm> {
  return offer.type === 'price' ? { amount, message } : { topUpAmount, topUpPayer, message };
}

/** What is wrong with the form, and its total once it is complete. */
export function checkCounter(form: CounterForm, offer: Offer): { errors: FieldErrors; total: Term | null } {
  const { data: counter, error } = counterInput.safeParse(counterBody(form, offer));
  if (!counter) return { errors: fieldErrors(error), total: null };
  const buyerPays = offerTotal({
    amount: toEuros(counter.amount),
    topUpAmount: toEuros(counter.topUpAmount),
    topUpPayer: counter.topUpPayer,
    deliveryCost: offer.deliveryCost,
  });
  const lacksPrice = offer.type === 'price' && counter.amount === null;
  return { errors: counterMismatches(counter, offer), total: lacksPrice ? null : totalTerm(buyerPays, offer.role) };
}
