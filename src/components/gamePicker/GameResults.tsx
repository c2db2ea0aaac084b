import { memo, useEffect, useRef, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Correction } from '#src/components/game/Correction';
import { GameRow } from '#src/components/game/GameRow';
import { Button } from '#src/components/ui/Button';
import { EmptyState } from '#src/components/ui/EmptyState';
import { Spinner } from '#src/components/ui/Spinner';
import { Touchable } from '#src/components/ui/Touchable';
import { useGamesInfiniteQuery } from '#src/utils/api/catalogue';
import { gameFacts } from '#src/utils/format/ad';
import { HOLD_OVER_MS, useLasting } from '#src/utils/hooks/useLasting';
import { useT } from '#src/utils/hooks/useT';
import type { GameSummary } from '#src/utils/rules/game/gameViews';
import { platformMeant, platformName, type PlatformId } from '#src/utils/rules/game/platforms';
import type { GamePage } from '#src/utils/rules/search/searchViews';
import { SPACE } from '#src/utils/theme/tokens';
import type { OnPick } from './purposes';

const NAMED_PLATFORMS = 3;

interface Props {
  q: string;
  platform?: PlatformId;
  /** Taken for a game that is on it, where the search names no platform. */
  likelyPlatform?: PlatformId | null;
  onPick: OnPick;
  setText: (text: string) => void;
  setPlatform: (platform: 'all') => void;
}

// Memoised, so that a keystroke redraws the field and not the list.
export const GameResults = memo(function GameResults(props: Props): ReactNode {
  const t = useT();
  const { q, platform, likelyPlatform, onPick, setText, setPlatform } = props;
  const { data, currentData, isError, isFetching, hasNextPage, fetchNextPage, refetch } = useGamesInfiniteQuery({
    q,
    platform,
  });
  const list = useRef<FlatList<GameSummary>>(null);
  const firstPage = currentData?.pages[0];
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [q, platform]);
  // The last results stay for a moment, which spares a flash at each letter.
  const isSlow = useLasting(!firstPage, HOLD_OVER_MS);

  if (isError && !currentData && !isFetching) {
    return (
      <EmptyState icon="alert-triangle" message={t('invalid.searchAway')}>
        <Button label={t('ui.tryAgain')} look="secondary" onPress={() => refetch()} />
      </EmptyState>
    );
  }

  const page = data?.pages[0];
  const platformOf = ({ platforms }: GameSummary): PlatformId | null =>
    platformMeant(platforms, page?.platformId, platform, likelyPlatform);
  function widen(text: string): void {
    setText(text);
    setPlatform('all');
  }
  return (
    <FlatList
      ref={list}
      data={isSlow ? undefined : data?.pages.flatMap(({ items }) => items)}
      keyExtractor={game => game.id}
      keyboardShouldPersistTaps="handled"
      windowSize={5}
      style={styles.list}
      onEndReached={() => hasNextPage && !isFetching && fetchNextPage()}
      ListHeaderComponent={<Correction page={firstPage} style={styles.result} />}
      ListEmptyComponent={
        currentData ? <NotFound page={currentData.pages[0]} platform={platform} onWiden={widen} /> : <Spinner />
      }
      renderItem={({ item: game }) => (
        <Touchable onPress={() => onPick(game, platformOf(game))} style={styles.result}>
          <GameRow game={game} platformId={platformOf(game) ?? game.platforms[0]} facts={gameFacts(t, game)} />
        </Touchable>
      )}
    />
  );
});

function NotFound({
  page: { elsewhere, platformId },
  platform,
  onWiden,
}: {
  page: GamePage;
  platform?: PlatformId;
  onWiden: (text: string) => void;
}): ReactNode {
  const t = useT();
  if (!elsewhere?.platforms.length) return <EmptyState icon="search" message={t('picker.notFound')} />;
  // Where the text names a platform that has the game, it is the chip that hides it.
  const lacking = [platformId, platform].find(id => id && !elsewhere.platforms.includes(id));
  const names = elsewhere.platforms
    .slice(0, NAMED_PLATFORMS)
    .map(id => platformName(t, id))
    .join(', ');
  return (
    <EmptyState
      icon="search"
      message={lacking ? t('picker.notFoundOn', { platform: platformName(t, lacking) }) : t('picker.notFoundThere')}
    >
      <Button
        look="secondary"
        label={t(elsewhere.platforms.length > NAMED_PLATFORMS ? 'picker.showOnAndMore' : 'picker.showOn', { names })}
        onPress={() => onWiden(elsewhere.q)}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  result: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
});
