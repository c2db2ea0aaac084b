import { useState, type ReactNode } from 'react';
import { Field } from '#src/components/form/Field';
import { GameRow } from '#src/components/game/GameRow';
import { Icon } from '#src/components/ui/Icon';
import { Row } from '#src/components/ui/Layout';
import { Sheet } from '#src/components/ui/Sheet';
import { Text } from '#src/components/ui/Text';
import { Touchable } from '#src/components/ui/Touchable';
import { gameFacts } from '#src/utils/format/ad';
import { useT } from '#src/utils/hooks/useT';
import type { GameSummary } from '#src/utils/rules/game/gameViews';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import { RADIUS, SPACE, TOUCH_TARGET } from '#src/utils/theme/tokens';
import { themed } from '#src/utils/theme/useTheme';
import { GamePicker } from './GamePicker';
import type { OnPick, Purpose } from './purposes';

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
  const t = useT();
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
            facts={gameFacts(t, game)}
            trailing={
              <Text size="small" strong tone="accent">
                {t('ui.change')}
              </Text>
            }
          />
        ) : (
          <Row>
            <Icon name="search" tone="muted" />
            <Text tone="muted">{t('picker.choose')}</Text>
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
