import type { StackScreenProps } from '@react-navigation/stack';
import { useEffect, type ReactNode } from 'react';
import { Screen } from '#src/components/shell/Screen';
import { TopNavigation } from '#src/components/shell/TabBar';
import { Button, IconButton } from '#src/components/ui/Button';
import { EmptyState } from '#src/components/ui/EmptyState';
import { NotLoaded } from '#src/components/ui/NotLoaded';
import { useGameQuery } from '#src/utils/api/catalogue';
import { isGone } from '#src/utils/api/http';
import { useMarketQuery } from '#src/utils/api/market';
import { sharePage } from '#src/utils/device/sharePage';
import { useT } from '#src/utils/hooks/useT';
import { useViewerLocation } from '#src/utils/hooks/useViewerLocation';
import { showTab, type StackParams } from '#src/utils/navigation/routes';
import { gamePath } from '#src/utils/rules/core/pagePaths';
import { GameContent } from './GameContent';

export function GamePage({ route, navigation }: StackScreenProps<StackParams, 'Game'>): ReactNode {
  const t = useT();
  const { id, platform, view } = route.params;
  const details = useGameQuery(id);
  const prices = useMarketQuery({ gameId: id }, { refetchOnFocus: true, refetchOnMountOrArgChange: true });
  const { isPending } = useViewerLocation();
  const errors = [details.error, prices.error];
  const market = prices.currentData;
  // The page waits for its prices, which would otherwise push the copies from under a finger.
  const game = market && !errors.some(isGone) ? details.currentData : undefined;
  const platformId = market?.platforms.find(each => each.platformId === platform)?.platformId ?? null;
  const title = game?.title ?? t('screen.Game');
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const share = game && (
    <IconButton label={t('ui.share')} icon="share-2" onPress={() => sharePage(title, gamePath(game.id, platformId))} />
  );
  return (
    <>
      <TopNavigation />
      <Screen leave="back" trailing={share}>
        {game && market && !isPending ? (
          <GameContent
            key={game.id}
            game={game}
            market={market}
            refetchMarket={prices.refetch}
            platformId={platformId}
            onPlatform={chosen => navigation.setParams({ platform: chosen ?? undefined })}
            onUnfold={view === 'copies' ? () => navigation.setParams({ view: undefined }) : null}
          />
        ) : (
          <NotLoaded
            error={errors.find(isGone) ?? errors.find(Boolean)}
            onRetry={() => Promise.all([details.refetch(), prices.refetch()])}
          >
            <EmptyState icon="slash" message={t('gamePage.missing')}>
              <Button label={t('ad.browse')} onPress={() => showTab(navigation, { screen: 'Browse' })} />
            </EmptyState>
          </NotLoaded>
        )}
      </Screen>
    </>
  );
}
