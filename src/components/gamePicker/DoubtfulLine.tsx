import { useState, type ReactNode } from 'react';
import { GameRow } from '#src/components/game/GameRow';
import { Button, IconButton } from '#src/components/ui/Button';
import { Row, Stack } from '#src/components/ui/Layout';
import { Sheet } from '#src/components/ui/Sheet';
import { Text } from '#src/components/ui/Text';
import { Touchable } from '#src/components/ui/Touchable';
import { gameFacts } from '#src/utils/format/ad';
import { pastedLineText } from '#src/utils/format/pastedLine';
import { useT } from '#src/utils/hooks/useT';
import type { GameSummary } from '#src/utils/rules/game/gameViews';
import { platformMeant, type PlatformId } from '#src/utils/rules/game/platforms';
import type { ListItem } from '#src/utils/rules/list/listViews';
import { RADIUS, SPACE } from '#src/utils/theme/tokens';
import { themed } from '#src/utils/theme/useTheme';
import { GamePicker } from './GamePicker';
import type { OnPick, Purpose } from './purposes';

interface Props extends Pick<ListItem, 'line' | 'title' | 'choices' | 'platformId'> {
  purpose: Purpose;
  onPick: OnPick;
  onRemove: () => void;
}

/** A pasted line that is not sure of its game. One tap settles it. */
export function DoubtfulLine({ line, title, choices, platformId: said, purpose, onPick, onRemove }: Props): ReactNode {
  const t = useT();
  const styles = useStyles();
  const [isSearching, setSearching] = useState(false);
  const shown = pastedLineText(line);
  const platformOf = ({ platforms }: GameSummary): PlatformId | null => platformMeant(platforms, said);
  return (
    <Stack role="group" aria-label={shown} gap="xs" style={styles.box}>
      <Row>
        <Stack fill>
          <Text strong>{shown}</Text>
          <Text size="small" tone="muted">
            {t(
              choices.length === 0 ? 'picker.notFound' : choices.length === 1 ? 'picker.isItThis' : 'picker.whichIsIt',
            )}
          </Text>
        </Stack>
        <IconButton label={t('picker.leaveOut', { line: shown })} icon="x" onPress={onRemove} />
      </Row>
      {choices.map(game => (
        <Touchable key={game.id} onPress={() => onPick(game, platformOf(game))}>
          <GameRow game={game} platformId={platformOf(game) ?? game.platforms[0]} facts={gameFacts(t, game)} />
        </Touchable>
      ))}
      <Button look="quiet" icon="search" label={t('picker.search')} onPress={() => setSearching(true)} />
      {isSearching && (
        <Sheet tall title={shown} onClose={() => setSearching(false)}>
          <GamePicker purpose={purpose} startText={title} usualPlatform={said} onPick={onPick} />
        </Sheet>
      )}
    </Stack>
  );
}

const useStyles = themed(colors => ({
  box: {
    padding: SPACE.m,
    borderRadius: RADIUS.sheet,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
}));
