import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CardGrid } from '#src/components/ad/CardGrid';
import type { PagedQuery } from '#src/components/list/PagedList';
import { PlaceChooser } from '#src/components/place/PlaceChooser';
import { Button } from '#src/components/ui/Button';
import { EmptyState } from '#src/components/ui/EmptyState';
import { Row, Stack } from '#src/components/ui/Layout';
import { Heading, Text } from '#src/components/ui/Text';
import { useAdCountQuery, useSearchInfiniteQuery } from '#src/utils/api/ads';
import { useT } from '#src/utils/hooks/useT';
import { useViewerLocation } from '#src/utils/hooks/useViewerLocation';
import { useOnReturn } from '#src/utils/navigation/useOnReturn';
import type { Card } from '#src/utils/rules/ad/cardViews';
import type { Market } from '#src/utils/rules/ad/marketViews';
import type { Game } from '#src/utils/rules/game/gameViews';
import { platformName, type PlatformId } from '#src/utils/rules/game/platforms';
import { dotted } from '#src/utils/text/isolate';
import { SPACE } from '#src/utils/theme/tokens';
import { GameHeader } from './GameHeader';
import { PlatformChoice } from './PlatformChoice';
import { PriceGuides } from './PriceGuides';

interface Props {
  game: Game;
  market: Market;
  refetchMarket: () => PromiseLike<unknown>;
  /** Null for all. */
  platformId: PlatformId | null;
  onPlatform: (platformId: PlatformId | null) => void;
  /** Set while the media and the description are folded away. */
  onUnfold: (() => void) | null;
}

/** One scroll: what the game is, what it goes for, and who sells it. */
export function GameContent({ game, market, refetchMarket, platformId, onPlatform, onUnfold }: Props): ReactNode {
  const t = useT();
  const { location: position } = useViewerLocation();
  const wanted = { gameId: game.id, platforms: platformId ?? undefined };
  const order = position ? { sort: 'nearest', lat: position.lat, lng: position.lng } : { sort: 'newest' };
  const copies = useSearchInfiniteQuery({ ...wanted, ...order }, { refetchOnFocus: true });
  const counted = useAdCountQuery(wanted, { refetchOnFocus: true });
  const pages = copies.data?.pages;
  const sellerNames = useMemo(() => Object.assign({}, ...(pages ?? []).map(page => page.sellerNames)), [pages]);
  // All three together, so that they agree.
  const refetch: PagedQuery<Card>['refetch'] = options =>
    Promise.all([refetchMarket(), counted.refetch(), copies.refetch(options)]);
  useOnReturn(refetch);
  const count = counted.currentData?.count;
  const platforms = market.platforms.map(each => each.platformId);
  const isNarrowed = platformId !== null && platforms.length > 1;

  return (
    <CardGrid
      // The list goes to its top when its arguments change, which a tap on a platform must not do.
      query={{ ...copies, refetch, originalArgs: game.id }}
      sellerNames={sellerNames}
      ListHeaderComponent={
        <Stack gap="xl" style={styles.header}>
          <GameHeader game={game} platformId={platformId} onUnfold={onUnfold} />
          {platforms.length > 1 && <PlatformChoice platforms={platforms} value={platformId} onChange={onPlatform} />}
          <PriceGuides market={market} platformId={platformId} />
          <Row wrap style={styles.onSale}>
            <Stack>
              <Heading>{t('ad.onSale')}</Heading>
              {count !== 0 && (
                <Text size="small" tone="muted">
                  {dotted(
                    count && t('gamePage.copies', { count }),
                    t(position ? 'gamePage.nearestFirst' : 'gamePage.newestFirst'),
                  )}
                </Text>
              )}
            </Stack>
            {count !== 0 && <PlaceChooser />}
          </Row>
        </Stack>
      }
      empty={
        isNarrowed ? (
          <EmptyState icon="tag" message={t('gamePage.nobodySellsOn', { platform: platformName(t, platformId) })}>
            <Button look="secondary" label={t('gamePage.showAllPlatforms')} onPress={() => onPlatform(null)} />
          </EmptyState>
        ) : (
          <EmptyState icon="tag" message={t('gamePage.nobodySells')} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACE.m },
  onSale: { justifyContent: 'space-between' },
});
