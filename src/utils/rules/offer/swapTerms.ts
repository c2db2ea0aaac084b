import { listedPrice } from '#src/utils/rules/ad/adTerms';
import type { Card } from '#src/utils/rules/ad/cardViews';
import { NO_TOP_UP, type TopUp } from '#src/utils/rules/core/fields';
import { centsOf, toEuros } from '#src/utils/rules/core/money';

type Priced = Pick<Card, 'price' | 'minOffer'>;

/**
 * The top-up with which to offer `mine` for `theirs`, all in euros. The buyer is whoever offers.
 * One that their ad states goes first. Without a price on both ads there is nothing to even out.
 */
export function suggestedTopUp(theirs: Priced & TopUp, mine: Priced): TopUp {
  if (theirs.topUpAmount) return { topUpAmount: theirs.topUpAmount, topUpPayer: theirs.topUpPayer };
  const [theirPrice, myPrice] = [listedPrice(theirs), listedPrice(mine)];
  if (!theirPrice || !myPrice || theirPrice === myPrice) return NO_TOP_UP;
  const gap = centsOf(theirPrice) - centsOf(myPrice);
  return { topUpAmount: toEuros(Math.abs(gap)), topUpPayer: gap > 0 ? 'buyer' : 'seller' };
}
