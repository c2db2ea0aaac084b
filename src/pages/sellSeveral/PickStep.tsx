import { useRef, useState, type ReactNode } from 'react';
import { ChooseOne } from '#src/components/form/Chips';
import { GamePicker, type PickerHandle } from '#src/components/gamePicker/GamePicker';
import { Button } from '#src/components/ui/Button';
import { EmptyState } from '#src/components/ui/EmptyState';
import { BottomBar, Row, Stack } from '#src/components/ui/Layout';
import { useT } from '#src/utils/hooks/useT';
import { LIMITS } from '#src/utils/rules/core/limits';
import { platformName, titleOn } from '#src/utils/rules/game/platforms';
import { column } from '#src/utils/theme/useTheme';
import { ListLeftNotes } from './ListLeftNotes';
import { UndoLine } from './UndoLine';
import type { Shelf } from './useShelf';

export function PickStep({ shelf, ownerId, onNext }: { shelf: Shelf; ownerId: string; onNext: () => void }): ReactNode {
  const t = useT();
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
        {shelf.room === 0 ? (
          <EmptyState icon="layers" message={t('sellSeveralPage.full', { max: LIMITS.gamesOnShelf })} />
        ) : (
          <GamePicker
            ref={picker}
            purpose="sell"
            usualPlatform={shelf.usualPlatform}
            list={{
              limit: shelf.room,
              onList(list) {
                shelf.paste(list);
                onNext();
              },
            }}
            onPick={(...choice) => {
              shelf.add(...choice);
              startOver();
            }}
          />
        )}
      </Stack>
      <BottomBar>
        {rows.length === 0 && <ListLeftNotes shelf={shelf} ownerId={ownerId} onAdded={onNext} />}
        {last && game && !last.form.platformId && (
          <ChooseOne
            label={t('sellSeveralPage.whichPlatform')}
            options={game.platforms}
            nameOf={id => platformName(t, id)}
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
              text={
                game
                  ? t('sellSeveralPage.added', { game: titleOn(t, game.title, last.form.platformId) })
                  : t('sellSeveralPage.pickHint')
              }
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
          <Button
            label={last ? t('sellSeveralPage.next', { count: rows.length }) : t('ui.next')}
            disabled={!last}
            onPress={onNext}
          />
        </Row>
      </BottomBar>
    </>
  );
}
