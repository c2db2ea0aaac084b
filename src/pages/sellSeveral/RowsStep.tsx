import { type ReactNode, useEffect, useState } from 'react';
import { OfflineDraftNotice } from '#src/components/adForm/DraftSaved';
import { ChooseOne } from '#src/components/form/Chips';
import { Button } from '#src/components/ui/Button';
import { EmptyState } from '#src/components/ui/EmptyState';
import { BottomBar, FormScroll, Row, Stack } from '#src/components/ui/Layout';
import { Heading } from '#src/components/ui/Text';
import type { Draft } from '#src/utils/drafts/drafts';
import { gamesText } from '#src/utils/format/ad';
import { useRevealErrors } from '#src/utils/hooks/revealErrors';
import { CONDITION_IDS, conditionsOn } from '#src/utils/rules/ad/adTerms';
import { useIsOffline } from '#src/utils/state/store';
import { ShelfRow } from './ShelfRow';
import { UndoLine } from './UndoLine';
import { useRowWindow } from './useRowWindow';
import type { Shelf } from './useShelf';

interface Props {
  shelf: Shelf;
  startsAtError: boolean;
  isInvalid: (row: Draft) => boolean;
  onAddMore: () => void;
  onNext: () => void;
}

export function RowsStep({ shelf, startsAtError, isInvalid, onAddMore, onNext }: Props): ReactNode {
  const { rows, removed } = shelf;
  const isOffline = useIsOffline();
  const revealErrors = useRevealErrors();
  // Errors show once the seller tries to move on, and from then on follow each change.
  const [showsErrors, setShowsErrors] = useState(startsAtError);
  const [start] = useState(() => (startsAtError ? rows.findIndex(row => row.shelf?.refusal || isInvalid(row)) : 0));
  const { drawnCount, isNear, moveTo, scrollProps } = useRowWindow(rows.length, Math.max(0, start));
  useEffect(() => {
    if (startsAtError) revealErrors();
  }, [startsAtError, revealErrors]);

  function next(): void {
    const firstInvalid = rows.findIndex(isInvalid);
    if (firstInvalid < 0) return onNext();
    setShowsErrors(true);
    moveTo(firstInvalid);
    revealErrors();
  }

  return (
    <>
      {rows.length === 0 ? (
        <EmptyState icon="layers" message="There are no games on this list" />
      ) : (
        <FormScroll {...scrollProps}>
          <Stack gap="m">
            <Heading aria-live="polite">{`Condition and price of ${gamesText(rows.length)}`}</Heading>
            {rows.length > 1 && (
              <ChooseOne
                label="Set all conditions"
                options={CONDITION_IDS}
                nameOf={id => conditionsOn(null)[id].label}
                value={CONDITION_IDS.find(id => rows.every(row => row.form.condition === id)) ?? null}
                onChange={condition => shelf.changeAll({ condition })}
              />
            )}
            {rows.slice(0, drawnCount).map((row, index) => (
              <ShelfRow
                key={row.id}
                row={row}
                isNear={isNear(index)}
                showsErrors={showsErrors}
                onChange={shelf.change}
                onRemove={shelf.remove}
              />
            ))}
          </Stack>
        </FormScroll>
      )}
      <BottomBar>
        {isOffline && <OfflineDraftNotice />}
        {removed && <UndoLine text={`Removed ${removed.form.game?.title}`} onUndo={shelf.restore} />}
        <Row>
          <Button look="secondary" icon="plus" label="Add more" onPress={onAddMore} />
          <Button grow label="Next" disabled={rows.length === 0} onPress={next} />
        </Row>
      </BottomBar>
    </>
  );
}
