import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CardGrid } from '#src/components/ad/CardGrid';
import { Button } from '#src/components/ui/Button';
import { EmptyState } from '#src/components/ui/EmptyState';
import { Row, Stack } from '#src/components/ui/Layout';
import { Heading, Text } from '#src/components/ui/Text';
import { useSearchInfiniteQuery } from '#src/utils/api/ads';
import { useT } from '#src/utils/hooks/useT';
import { useOnReturn } from '#src/utils/navigation/useOnReturn';
import type { Market } from '#src/utils/rules/ad/marketViews';
import type { Game } from '#src/utils/rules/game/gameViews';
import { platformName, type PlatformId } from '#src/utils/rules/game/platforms';
import type { Position } from '#src/utils/rules/place/distance';
import { SPACE } from '#src/utils/theme/tokens';
import { GameHeader } from './GameHeader';
import { PlatformChoice } from './PlatformChoice';
import { PriceGuides } from './PriceGuides';

interface Props {
  game: Game;
  market: Market;
  position: Position | null;
  refetchMarket: () => PromiseLike<unknown>;
  /** Null for all. */
  platformId: PlatformId | null;
  onPlatform: (platformId: PlatformId | null) => void;
  /** Set while the media and the description are folded away. */
  onUnfold: (() => void) | null;
}

/** One scroll: what the game is, what it goes for, and who sells it. */
export function GameContent({
  game,
  market,
  position,
  refetchMarket,
  platformId,
  onPlatform,
  onUnfold,
}: Props): ReactNode {
  const t = useT();
  const copies = useSearchInfiniteQuery({
    gameId: game.id,
    platforms: platformId ?? undefined,
    ...(position ? { sort: 'nearest', lat: position.lat, lng: position.lng } : { sort: 'newest' }),
  });
  // Reading the copies again would lose the place in them. One that is seen to be gone leaves the list by itself.
  useOnReturn(refetchMarket);
  const refetch = (): Promise<unknown> => Promise.all([refetchMarket(), copies.refetch()]);
  const platforms = market.platforms.map(each => each.platformId);
  const isNarrowed = platformId !== null && platforms.length > 1;

  return (
    <CardGrid
      // The list goes to its top when its arguments change, which a tap on a platform must not do.
      query={{ ...copies, refetch, originalArgs: game.id }}
      ListHeaderComponent={
        <Stack gap="xl" style={styles.header}>
          <GameHeader game={game} platformId={platformId} onUnfold={onUnfold} />
          {platforms.length > 1 && <PlatformChoice platforms={platforms} value={platformId} onChange={onPlatform} />}
          <PriceGuides market={market} platformId={platformId} />
          <Row wrap style={styles.onSale}>
            <Heading>{t('ad.onSale')}</Heading>
            {copies.data?.pages[0].items.length !== 0 && (
              <Text size="small" tone="muted">
                {position ? t('gamePage.nearestFirst') : t('gamePage.newestFirst')}
              </Text>
            )}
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
