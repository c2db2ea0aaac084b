import { type ReactNode, useRef, useState } from 'react';
import { Button } from '../../components/Button';
import { ChooseOne } from '../../components/Chips';
import { EmptyState } from '../../components/EmptyState';
import { GamePicker, type PickerHandle } from '../../components/gamePicker/GamePicker';
import { BottomBar, Row, Stack } from '../../components/Layout';
import { titleOn } from '../../utils/format/ad';
import { LIMITS } from '../../utils/rules/limits';
import { platformName } from '../../utils/rules/platforms';
import { column } from '../../utils/theme/useTheme';
import { UndoLine } from './UndoLine';
import type { Shelf } from './useShelf';

export function PickStep({ shelf, onNext }: { shelf: Shelf; onNext: () => void }): ReactNode {
  const { rows } = shelf;
  const picker = useRef<PickerHandle>(null);
  const startOver = (): void => picker.current?.startOver();
  // Undo takes back only what was picked here, and never a row that has been filled in.
  const [countAtStart] = useState(rows.length);
  const last = rows.at(-1);
  const game = last?.form.game;

  return (
    <>
      <Stack fill style={column('form')}>
        {shelf.isFull ? (
          <EmptyState
            icon="layers"
            message={`A list holds ${LIMITS.gamesOnShelf} games. Publish these, then start another`}
          />
        ) : (
          <GamePicker
            ref={picker}
            purpose="sell"
            usualPlatform={shelf.usualPlatform}
            onPick={(...choice) => {
              shelf.add(...choice);
              startOver();
            }}
          />
        )}
      </Stack>
      <BottomBar>
        {last && game && !last.form.platformId && (
          <ChooseOne
            label="Which platform is it for?"
            options={game.platforms}
            nameOf={platformName}
            value={null}
            onChange={platformId => {
              shelf.change([last.id], { platformId });
              startOver();
            }}
          />
        )}
        <Row gap="xs">
          <Stack fill>
            <UndoLine
              text={game ? `Added ${titleOn(game.title, last.form.platformId)}` : 'Pick your games one after another'}
              onUndo={
                last && rows.length > countAtStart
                  ? () => {
                      shelf.remove(last);
                      startOver();
                    }
                  : undefined
              }
            />
          </Stack>
          <Button label={last ? `Next (${rows.length})` : 'Next'} disabled={!last} onPress={onNext} />
        </Row>
      </BottomBar>
    </>
  );
}
