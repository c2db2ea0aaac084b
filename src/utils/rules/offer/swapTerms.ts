import { listedPrice } from '#src/utils/rules/ad/adTerms';
import type { Listing } from '#src/utils/rules/ad/cardViews';
import { NO_TOP_UP, type TopUp } from '#src/utils/rules/core/fields';
import { centsOf, toEuros } from '#src/utils/rules/core/money';
import { pricesOf } from './offerTerms';

type Terms = Pick<Listing, 'priceMode' | 'price' | 'minOffer' | 'topUpAmount' | 'topUpPayer'>;

/** The cents that these ads' owner asks to get on top, negative if they add some, or null if none of them says. */
function statedBy(ads: Terms[]): number | null {
  const stating = ads.filter(ad => ad.topUpAmount);
  if (stating.length === 0) return null;
  return stating.reduce((sum, ad) => sum + centsOf(ad.topUpAmount ?? 0) * (ad.topUpPayer === 'buyer' ? 1 : -1), 0);
}

/** The cents by which `theirs` cost more. Null unless every ad has a price. */
export function priceGap(theirs: Terms[], mine: Terms[]): number | null {
  if (mine.length === 0 || ![...theirs, ...mine].every(listedPrice)) return null;
  return centsOf(pricesOf(theirs).asked) - centsOf(pricesOf(mine).asked);
}

/**
 * The top-up with which to offer `mine` for `theirs`, all in euros. The buyer is whoever offers. What the ads state goes
 * before the difference of their prices. Where the two sides' terms cannot both be kept, it meets them halfway.
 */
export function suggestedTopUp(theirs: Terms[], mine: Terms[]): TopUp {
  const [least, asked] = [statedBy(theirs), statedBy(mine)];
  const most = asked === null ? null : -asked;
  const clash = least !== null && most !== null && least > most;
  const buyerPays = clash ? Math.trunc((least + most) / 2) : (least ?? most ?? priceGap(theirs, mine));
  return buyerPays
    ? { topUpAmount: toEuros(Math.abs(buyerPays)), topUpPayer: buyerPays > 0 ? 'buyer' : 'seller' }
    : NO_TOP_UP;
}
