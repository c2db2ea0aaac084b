import { type ReactNode, useState } from 'react';
import { gameFacts } from '../utils/format/ad';
import type { PlatformId } from '../utils/rules/platforms';
import type { GameSummary } from '../utils/rules/views';
import { RADIUS, SPACE, TOUCH_TARGET } from '../utils/theme/tokens';
import { themed } from '../utils/theme/useTheme';
import { Field } from './Field';
import { GamePicker } from './gamePicker/GamePicker';
import type { OnPick, Purpose } from './gamePicker/purposes';
import { GameRow } from './GameRow';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  purpose: Purpose;
  game: GameSummary | null;
  platformId?: PlatformId | null;
  error?: string;
  onPick: OnPick;
}

/** Shows the chosen game, and opens the picker to choose another. */
export function GameField({ label, purpose, game, platformId, error, onPick }: Props): ReactNode {
  const styles = useStyles();
  const [isPicking, setPicking] = useState(false);
  const pick: OnPick = (...choice) => {
    setPicking(false);
    onPick(...choice);
  };
  return (
    <Field label={label} error={error}>
      <Touchable onPress={() => setPicking(true)} style={[styles.box, Boolean(error) && styles.invalid]}>
        {game ? (
          <GameRow
            game={game}
            platformId={platformId ?? game.platforms[0]}
            facts={gameFacts(game)}
            trailing={
              <Text size="small" strong tone="accent">
                Change
              </Text>
            }
          />
        ) : (
          <Row>
            <Icon name="search" tone="muted" />
            <Text tone="muted">Choose a game</Text>
          </Row>
        )}
      </Touchable>
      {isPicking && (
        <Sheet tall title={label} onClose={() => setPicking(false)}>
          <GamePicker purpose={purpose} onPick={pick} />
        </Sheet>
      )}
    </Field>
  );
}

const useStyles = themed(colors => ({
  box: {
    minHeight: TOUCH_TARGET,
    padding: SPACE.m,
    borderRadius: RADIUS.cover,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
}));
