import type { ReactNode } from 'react';
import { SkippedLines } from '#src/components/gamePicker/SkippedLines';
import { Button } from '#src/components/ui/Button';
import { Stack } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { useResolveListMutation } from '#src/utils/api/catalogue';
import { listLeft, type ListLeft } from '#src/utils/drafts/drafts';
import { useSubmit } from '#src/utils/hooks/useSubmit';
import { useT } from '#src/utils/hooks/useT';
import { LIMITS } from '#src/utils/rules/core/limits';
import { useAppDispatch, useAppSelector } from '#src/utils/state/store';
import type { Shelf } from './useShelf';

/** Says which lines of a pasted list are not among the rows. */
export function ListLeftNotes({
  shelf,
  ownerId,
  onAdded,
}: {
  shelf: Shelf;
  ownerId: string;
  onAdded?: () => void;
}): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const left: ListLeft | undefined = useAppSelector(state => state.drafts.listsLeft[ownerId]);
  const [resolveList] = useResolveListMutation();
  const { busy, failure, submit } = useSubmit();
  if (!left) return null;

  const addRest = (): void =>
    submit(async () => {
      const list = await resolveList({ text: left.rest, limit: shelf.room }).unwrap();
      dispatch(listLeft({ ownerId, skipped: [], rest: '' }));
      shelf.paste(list);
      onAdded?.();
    });

  return (
    <Stack gap="xs">
      {shelf.rows.length > 0 && <SkippedLines lines={left.skipped} />}
      {left.rest !== '' && (
        <>
          <Notice icon="layers">{t('sellSeveralPage.restKept', { max: LIMITS.gamesOnShelf })}</Notice>
          <Notice isError>{failure}</Notice>
          {shelf.room > 0 && (
            <Button look="secondary" label={t('sellSeveralPage.addRest')} busy={busy} onPress={addRest} />
          )}
        </>
      )}
    </Stack>
  );
}
