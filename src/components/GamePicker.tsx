import { memo, type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useGamesInfiniteQuery, useRequestGameMutation } from '../utils/api/catalogue';
import { gameFacts } from '../utils/format/ad';
import { type PlatformId, platformName, PLATFORMS_BY_DEMAND } from '../utils/rules/platforms';
import type { GameSummary } from '../utils/rules/views';
import { useDebounced } from '../utils/state/useDebounced';
import { useSubmit } from '../utils/state/useSubmit';
import { SPACE } from '../utils/theme/tokens';
import { Button } from './Button';
import { Chip, ChipStrip } from './Chips';
import { EmptyState } from './EmptyState';
import { SearchField } from './Field';
import { GameRow } from './GameRow';
import { Stack } from './Layout';
import { Notice } from './Notice';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

/** The platform is known if the list was narrowed to one, or if the game has only one. */
export type OnPick = (game: GameSummary, platformId: PlatformId | null) => void;

export function GamePicker({
  initialPlatform,
  onPick,
}: {
  initialPlatform?: PlatformId | null;
  onPick: OnPick;
}): ReactNode {
  const [text, setText] = useState('');
  const [platform, setPlatform] = useState(initialPlatform ?? undefined);
  // The platform that the list starts with comes first, so that it is in view.
  const [platforms] = useState(() => [...new Set([...(platform ? [platform] : []), ...PLATFORMS_BY_DEMAND])]);
  const q = useDebounced(text.trim());

  return (
    <Stack fill gap="xs">
      <View style={styles.search}>
        <SearchField label="Search the catalogue" autoFocus value={text} onChangeText={setText} />
      </View>
      <ChipStrip>
        <Chip label="All" isOn={!platform} onPress={() => setPlatform(undefined)} />
        {platforms.map(id => (
          <Chip
            key={id}
            label={platformName(id)}
            isOn={id === platform}
            onPress={() => setPlatform(id === platform ? undefined : id)}
          />
        ))}
      </ChipStrip>
      <Results q={q} platform={platform} onPick={onPick} setPlatform={setPlatform} />
    </Stack>
  );
}

interface ResultsProps {
  q: string;
  platform?: PlatformId;
  onPick: OnPick;
  setPlatform: (platform: undefined) => void;
}

// Memoised, so that a keystroke redraws the field and not the list.
const Results = memo(function Results({ q, platform, onPick, setPlatform }: ResultsProps): ReactNode {
  const { data, currentData, isError, isFetching, hasNextPage, fetchNextPage, refetch } = useGamesInfiniteQuery({
    q,
    platform,
  });
  if (isError && !currentData && !isFetching) {
    return (
      <EmptyState icon="alert-triangle" message="Search unavailable, try again">
        <Button label="Try again" look="secondary" onPress={() => refetch()} />
      </EmptyState>
    );
  }
  return (
    <FlatList
      data={data?.pages.flatMap(page => page.items)}
      keyExtractor={game => game.id}
      keyboardShouldPersistTaps="handled"
      windowSize={5}
      onEndReached={() => hasNextPage && !isFetching && fetchNextPage()}
      ListEmptyComponent={
        currentData ? (
          <NotFound key={q} title={q} platform={platform} onWiden={() => setPlatform(undefined)} />
        ) : (
          <Spinner />
        )
      }
      renderItem={({ item: game }) => {
        const known = game.platforms.find(id => id === platform || game.platforms.length === 1);
        return (
          <Touchable onPress={() => onPick(game, known ?? null)} style={styles.result}>
            <GameRow game={game} platformId={known ?? game.platforms[0]} facts={gameFacts(game)} />
          </Touchable>
        );
      }}
    />
  );
});

function NotFound({
  title,
  platform,
  onWiden,
}: {
  title: string;
  platform?: PlatformId;
  onWiden: () => void;
}): ReactNode {
  const [requestGame, { isSuccess }] = useRequestGameMutation();
  const { busy, failure, submit } = useSubmit();
  const request = async (): Promise<void> => void (await requestGame({ title, platformId: platform }).unwrap());
  return (
    <EmptyState
      icon={isSuccess ? 'check' : 'search'}
      message={isSuccess ? `Thanks. We have your request for “${title}”` : 'Game not found'}
    >
      {platform && <Button label="Search all platforms" look="secondary" onPress={onWiden} />}
      {title !== '' && !isSuccess && <Button label="Request addition" busy={busy} onPress={() => submit(request)} />}
      <Notice isError>{failure}</Notice>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.l, paddingTop: SPACE.s },
  result: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
});
