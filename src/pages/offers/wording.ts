import type { Offer } from '#src/utils/rules/offer/offerViews';
import type { Translator } from '#src/utils/text/translator';

/** Who countered what, or null for a first offer. */
export function counteredText(t: Translator, { parent, role, proposedBy, otherName: name }: Offer): string | null {
  if (!parent) return null;
  const { amount, topUpAmount, topUpPayer } = parent;
  const exchange = !topUpAmount ? 'even' : topUpPayer === role ? 'paying' : 'getting';
  return t(
    `offersPage.${proposedBy === role ? 'youCountered' : 'theyCountered'}.${amount === null ? exchange : 'price'}`,
    { name, amount: amount ?? topUpAmount ?? 0 },
  );
}
