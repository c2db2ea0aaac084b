import type { ReactNode } from 'react';
import { Button } from '#src/components/ui/Button';
import { useListingsQuery } from '#src/utils/api/members';
import { useT } from '#src/utils/hooks/useT';
import type { Ad } from '#src/utils/rules/ad/adViews';
import type { Listing } from '#src/utils/rules/ad/cardViews';
import { LIMITS } from '#src/utils/rules/core/limits';
import { goTogether } from '#src/utils/rules/offer/offerInput';
import { useUser } from '#src/utils/state/store';

/** Leads to one offer for this ad and the seller's others that are on the member's wishlist. */
export function MoreWished({ ad, onPress }: { ad: Ad; onPress: (extraAdIds: string[]) => void }): ReactNode {
  const t = useT();
  const { currentData } = useListingsQuery(
    { id: ad.sellerId, wished: true },
    { skip: !useUser() || !ad.sellerHasMore },
  );
  const type = ad.priceMode === 'swap' ? 'exchange' : 'price';
  const ads: Listing[] = [ad];
  for (const other of currentData?.items ?? [])
    if (other.gameId !== ad.gameId && ads.length < LIMITS.gamesOnOneSide && goTogether([...ads, other], type))
      ads.push(other);
  const ids = ads.slice(1).map(({ id }) => id);
  return (
    ids.length > 0 && (
      <Button
        look="quiet"
        icon="layers"
        label={t('adPage.moreWished', { count: ids.length })}
        onPress={() => onPress(ids)}
      />
    )
  );
}
