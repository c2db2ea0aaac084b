import isMatch from 'lodash/isMatch';
import pick from 'lodash/pick';
import { useCallback, useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { FormProps } from '#src/components/adForm/formProps';
import type { OnPick } from '#src/components/gamePicker/purposes';
import { draftDiscarded, draftsStored, rowsChanged, type AdForm, type Draft } from '#src/utils/drafts/drafts';
import { addPasted, addRows } from '#src/utils/drafts/fillShelf';
import { rowsOf } from '#src/utils/drafts/shelves';
import { useT } from '#src/utils/hooks/useT';
import { LIMITS } from '#src/utils/rules/core/limits';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import type { ResolvedList } from '#src/utils/rules/list/listViews';
import type { User } from '#src/utils/rules/member/accountViews';
import { useAppDispatch, useAppSelector } from '#src/utils/state/store';

export type ChangeRows = (ids: string[], changes: Parameters<FormProps['onChange']>[0]) => void;
type Forms = Record<string, Partial<AdForm>>;

/** The last change to the list, while it can be taken back. */
interface Undoable {
  text: string;
  undo: () => void;
}

export interface Shelf {
  rows: Draft[];
  room: number;
  /** That of the last row that has one, or else of the member's last ad. */
  usualPlatform: PlatformId | null;
  undoable: Undoable | null;
  add: OnPick;
  paste: (list: ResolvedList) => void;
  change: ChangeRows;
  /** By the rows' ids. `text` says what was done, beside Undo. */
  changeSeveral: (forms: Forms, text: string) => void;
  remove: (row: Draft) => void;
  forgetUndo: () => void;
}

export function useShelf(shelfId: string, user: User): Shelf {
  const t = useT();
  const dispatch = useAppDispatch();
  const rows = useAppSelector(state => rowsOf(state.drafts, shelfId, user.id), shallowEqual);
  const habits = useAppSelector(state => state.drafts.habits[user.id]);
  const [undoable, setUndoable] = useState<Undoable | null>(null);
  const room = LIMITS.gamesOnShelf - rows.length;

  // These keep their identity, so that a keystroke redraws one row.
  const offerUndo = useCallback((text: string, undo: () => unknown) => {
    setUndoable({
      text,
      undo() {
        undo();
        setUndoable(null);
      },
    });
  }, []);
  const change = useCallback<ChangeRows>(
    (ids, changes) =>
      dispatch((_dispatch, getState) => {
        const latest: Draft | undefined = getState().drafts.byId[ids[0]];
        if (!latest) return;
        const form = typeof changes === 'function' ? changes(latest.form) : changes;
        dispatch(rowsChanged({ forms: Object.fromEntries(ids.map(id => [id, form])), savedAt: Date.now() }));
      }),
    [dispatch],
  );
  const remove = useCallback(
    (row: Draft) => {
      dispatch(draftDiscarded(row.id));
      offerUndo(t('sellSeveralPage.removed', { title: row.form.game?.title ?? row.shelf?.pasted?.title ?? '' }), () =>
        dispatch(draftsStored([row])),
      );
    },
    [dispatch, offerUndo, t],
  );

  /** Undo leaves alone what the seller has changed since. */
  function changeSeveral(forms: Forms, text: string): void {
    const formOf = (id: string): AdForm | undefined =>
      dispatch((_dispatch, getState) => getState().drafts.byId[id]?.form);
    const before = Object.entries(forms).map(([id, set]) => ({ id, set, was: pick(formOf(id), Object.keys(set)) }));
    dispatch(rowsChanged({ forms, savedAt: Date.now() }));
    offerUndo(text, () => {
      const untouched = before.filter(({ id, set }) => isMatch(formOf(id) ?? {}, set));
      dispatch(
        rowsChanged({ forms: Object.fromEntries(untouched.map(({ id, was }) => [id, was])), savedAt: Date.now() }),
      );
    });
  }

  return {
    ...{ rows, room, undoable, change, changeSeveral, remove },
    usualPlatform: rows.flatMap(row => row.form.platformId ?? []).at(-1) ?? habits?.platformId ?? null,
    add: (game, platformId) => room > 0 && dispatch(addRows(shelfId, user, [{ form: { game, platformId } }])),
    paste: list => dispatch(addPasted(shelfId, user, list)),
    forgetUndo: () => setUndoable(null),
  };
}
