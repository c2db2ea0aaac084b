import { useEffect, useState, type ReactNode } from 'react';
import { OfflineDraftNotice } from '#src/components/adForm/DraftSaved';
import { ChooseOne } from '#src/components/form/Chips';
import { Button } from '#src/components/ui/Button';
import { EmptyState } from '#src/components/ui/EmptyState';
import { BottomBar, FormScroll, Row, Stack } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { Heading } from '#src/components/ui/Text';
import type { Draft } from '#src/utils/drafts/drafts';
import { useRevealErrors } from '#src/utils/hooks/revealErrors';
import { useT } from '#src/utils/hooks/useT';
import { CONDITION_IDS } from '#src/utils/rules/ad/adTerms';
import { conditionOn } from '#src/utils/rules/ad/adWording';
import { useIsOffline } from '#src/utils/state/store';
import { FillPrices } from './FillPrices';
import { ListLeftNotes } from './ListLeftNotes';
import { ShelfRow } from './ShelfRow';
import { UndoLine } from './UndoLine';
import { usePriceFields } from './usePriceFields';
import { useRowWindow } from './useRowWindow';
import type { Shelf } from './useShelf';

interface Props {
  shelf: Shelf;
  ownerId: string;
  startsAtError: boolean;
  isInvalid: (row: Draft) => boolean;
  onAddMore: () => void;
  onNext: () => void;
}

export function RowsStep({ shelf, ownerId, startsAtError, isInvalid, onAddMore, onNext }: Props): ReactNode {
  const t = useT();
  const { rows, undoable } = shelf;
  const prices = usePriceFields(rows);
  const doubtful = rows.filter(row => !row.form.game).length;
  // What a pasted line or the seller has said of some rows is not overwritten while others have no condition.
  const unset = rows.filter(row => !row.form.condition);
  const isForRest = unset.length > 0 && unset.length < rows.length;
  const affected = isForRest ? unset : rows;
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
            <Notice icon="help-circle">{doubtful > 0 ? t('picker.doubtful', { count: doubtful }) : null}</Notice>
            <ListLeftNotes shelf={shelf} ownerId={ownerId} />
            {rows.length > 1 && (
              <ChooseOne
                label={
                  isForRest
                    ? t('sellSeveralPage.otherConditions', { count: unset.length })
                    : t('sellSeveralPage.allConditions')
                }
                options={CONDITION_IDS}
                nameOf={id => conditionOn(t, null, id).label}
                value={CONDITION_IDS.find(id => rows.every(row => row.form.condition === id)) ?? null}
                onChange={condition =>
                  shelf.changeSeveral(
                    Object.fromEntries(affected.map(row => [row.id, { condition }])),
                    t('sellSeveralPage.conditionsSet', { count: affected.length }),
                  )
                }
              />
            )}
            <FillPrices shelf={shelf} />
            {rows.slice(0, drawnCount).map((row, index) => (
              <ShelfRow
                key={row.id}
                row={row}
                isNear={isNear(index)}
                showsErrors={showsErrors}
                onChange={shelf.change}
                onRemove={shelf.remove}
                prices={prices}
              />
            ))}
          </Stack>
        </FormScroll>
      )}
      <BottomBar>
        {isOffline && <OfflineDraftNotice />}
        {undoable && <UndoLine text={undoable.text} onUndo={undoable.undo} />}
        <Row>
          <Button look="secondary" icon="plus" label={t('sellSeveralPage.addMore')} onPress={onAddMore} />
          <Button grow label={t('ui.next')} disabled={rows.length === 0} onPress={next} />
        </Row>
      </BottomBar>
    </>
  );
}
