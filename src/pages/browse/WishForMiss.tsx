import type { ReactNode } from 'react';
import { Button } from '#src/components/ui/Button';
import { WishButton } from '#src/components/wishlist/WishButton';
import { useT } from '#src/utils/hooks/useT';
import { useViewerLocation } from '#src/utils/hooks/useViewerLocation';
import { showTab, useAppNavigation } from '#src/utils/navigation/routes';
import type { Miss } from '#src/utils/rules/search/searchViews';
import { wishChanges } from '#src/utils/rules/wish/wishInput';
import type { Search } from '#src/utils/state/browse';
import { useAppSelector } from '#src/utils/state/store';

/** Turns a search that found nothing into a wishlist item, with the search's own terms. */
export function WishForMiss({ search: { text, filters }, miss }: { search: Search; miss: Miss }): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const { location } = useViewerLocation();
  const isChosen = useAppSelector(state => state.browse.location !== null);
  const { game } = miss;
  if (!game) {
    const pick = (): void => showTab(navigation, { screen: 'Wishlist', params: { add: text } });
    return <Button look="secondary" icon="plus" label={t('browse.pickWish')} onPress={pick} />;
  }
  const sought = miss.platformId ? [miss.platformId] : filters.platforms;
  const platforms = sought.filter(id => game.platforms.includes(id));
  return (
    <WishButton
      look={miss.waysOn.length === 0 ? 'primary' : 'secondary'}
      label={t('browse.wishFor', { title: game.title })}
      wish={{
        gameId: game.id,
        platformId: platforms.length === 1 ? platforms[0] : null,
        // A filter can be lower than any price.
        maxPrice: wishChanges.safeParse({ maxPrice: filters.priceMax }).success ? filters.priceMax : null,
        maxKm: location && filters.maxKm,
        near: isChosen && location ? { lat: location.lat, lng: location.lng, label: location.label } : null,
      }}
    />
  );
}
