import { nanoid } from '@reduxjs/toolkit';
import { useCallback, useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { FormProps } from '#src/components/adForm/formProps';
import type { OnPick } from '#src/components/gamePicker/purposes';
import { newForm } from '#src/utils/drafts/adForm';
import {
  type AdForm,
  type Draft,
  draftDiscarded,
  draftStored,
  rowsChanged,
  startingDraft,
} from '#src/utils/drafts/drafts';
import { asRow, rowsOf } from '#src/utils/drafts/shelves';
import { LIMITS } from '#src/utils/rules/core/limits';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import type { User } from '#src/utils/rules/member/accountViews';
import { useAppDispatch, useAppSelector } from '#src/utils/state/store';
import { termsOf } from './shelfForm';

export type ChangeRows = (ids: string[], changes: Parameters<FormProps['onChange']>[0]) => void;

export interface Shelf {
  rows: Draft[];
  isFull: boolean;
  /** That of the last row that has one, or else of the member's last ad. */
  usualPlatform: PlatformId | null;
  /** The row that was removed last, while that can be undone. */
  removed: Draft | null;
  add: OnPick;
  change: ChangeRows;
  changeAll: FormProps['onChange'];
  remove: (row: Draft) => void;
  restore: () => void;
  forgetRemoved: () => void;
}

export function useShelf(shelfId: string, user: User): Shelf {
  const dispatch = useAppDispatch();
  const rows = useAppSelector(state => rowsOf(state.drafts, shelfId, user.id), shallowEqual);
  const habits = useAppSelector(state => state.drafts.habits[user.id]);
  const [removed, setRemoved] = useState<Draft | null>(null);
  const isFull = rows.length >= LIMITS.gamesOnShelf;
  const platforms = rows.flatMap(row => row.form.platformId ?? []);

  // These two keep their identity, so that a keystroke redraws one row.
  const change = useCallback<ChangeRows>(
    (ids, changes) =>
      dispatch((_dispatch, getState) => {
        const latest: Draft | undefined = getState().drafts.byId[ids[0]];
        if (!latest) return;
        const form = typeof changes === 'function' ? changes(latest.form) : changes;
        dispatch(rowsChanged({ ids, form, savedAt: Date.now() }));
      }),
    [dispatch],
  );
  const remove = useCallback(
    (row: Draft) => {
      setRemoved(row);
      dispatch(draftDiscarded(row.id));
    },
    [dispatch],
  );

  return {
    rows,
    isFull,
    usualPlatform: platforms.at(-1) ?? habits?.platformId ?? null,
    removed,
    change,
    remove,
    changeAll: changes =>
      change(
        rows.map(row => row.id),
        changes,
      ),
    add(game, platformId) {
      if (isFull) return;
      const last = rows.at(-1);
      const terms: Partial<AdForm> = last ? termsOf(last.form) : { exchangeMode: habits?.takesAnyGame ? 'any' : 'off' };
      const form = { ...newForm(user, habits), ...terms, game, platformId };
      const draft = startingDraft({ id: `${user.id}-${nanoid()}`, ownerId: user.id, form });
      dispatch(draftStored(asRow(draft, shelfId, (last?.shelf?.position ?? 0) + 1)));
    },
    restore() {
      if (removed) dispatch(draftStored(removed));
      setRemoved(null);
    },
    forgetRemoved: () => setRemoved(null),
  };
}
