import { useEffect, useState, type ReactNode } from 'react';
import { OfflineDraftNotice } from '#src/components/adForm/DraftSaved';
import { ChooseOne } from '#src/components/form/Chips';
import { Button } from '#src/components/ui/Button';
import { EmptyState } from '#src/components/ui/EmptyState';
import { BottomBar, FormScroll, Row, Stack } from '#src/components/ui/Layout';
import { Heading } from '#src/components/ui/Text';
import type { Draft } from '#src/utils/drafts/drafts';
import { useRevealErrors } from '#src/utils/hooks/revealErrors';
import { useT } from '#src/utils/hooks/useT';
import { CONDITION_IDS } from '#src/utils/rules/ad/adTerms';
import { conditionOn } from '#src/utils/rules/ad/adWording';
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
  const t = useT();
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
        <EmptyState icon="layers" message={t('sellSeveralPage.empty')} />
      ) : (
        <FormScroll {...scrollProps}>
          <Stack gap="m">
            <Heading aria-live="polite">{t('sellSeveralPage.rowsHeading', { count: rows.length })}</Heading>
            {rows.length > 1 && (
              <ChooseOne
                label={t('sellSeveralPage.allConditions')}
                options={CONDITION_IDS}
                nameOf={id => conditionOn(t, null, id).label}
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
        {removed && (
          <UndoLine
            text={t('sellSeveralPage.removed', { title: removed.form.game?.title ?? '' })}
            onUndo={shelf.restore}
          />
        )}
        <Row>
          <Button look="secondary" icon="plus" label={t('sellSeveralPage.addMore')} onPress={onAddMore} />
          <Button grow label={t('ui.next')} disabled={rows.length === 0} onPress={next} />
        </Row>
      </BottomBar>
    </>
  );
}
