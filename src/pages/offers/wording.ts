import type { Party } from '#src/utils/rules/ad/adTerms';
import { formatMoney } from '#src/utils/rules/core/money';
import type { Offer } from '#src/utils/rules/offer/offerViews';

/** The part of an offer that a counter can change, to follow "an offer of". */
function paymentPhrase({ amount, topUpAmount, topUpPayer }: NonNullable<Offer['parent']>, reader: Party): string {
  if (amount !== null) return formatMoney(amount);
  if (!topUpAmount) return 'a straight swap';
  return `a swap where you ${topUpPayer === reader ? 'pay' : 'get'} ${formatMoney(topUpAmount)}`;
}

/** Who countered what, or null for a first offer. */
export function counteredText({ parent, role, proposedBy, otherName }: Offer): string | null {
  const who = proposedBy === role ? `You countered ${otherName}’s` : `${otherName} countered your`;
  return parent && `${who} offer of ${paymentPhrase(parent, role)}`;
}
