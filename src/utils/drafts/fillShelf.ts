import { nanoid } from '@reduxjs/toolkit';
import type { ResolvedList } from '#src/utils/rules/list/listViews';
import type { User } from '#src/utils/rules/member/accountViews';
import type { AppDispatch, RootState } from '#src/utils/state/store';
import { appT } from '#src/utils/text/appLanguage';
import { moneyText } from '#src/utils/text/translator';
import { newForm } from './adForm';
import { fieldsOf } from './draftMerge';
import { draftsStored, listLeft, startingDraft, type AdForm, type Draft, type ShelfPlace } from './drafts';
import { asRow, rowsOf } from './shelves';

type Thunk = (dispatch: AppDispatch, getState: () => RootState) => void;

/** A named game, a top-up or "exchange only" was set for one game, and stays with it. */
export function hasOwnExchange({ exchangeMode, topUpAmount, priceMode }: AdForm): boolean {
  return exchangeMode === 'specific' || priceMode === 'swap' || (exchangeMode === 'any' && topUpAmount.trim() !== '');
}

/** New rows take the shelf's handover, its place, and whether it is open to any exchange. */
export function addRows(
  shelfId: string,
  user: User,
  added: { form: Partial<AdForm>; pasted?: ShelfPlace['pasted'] }[],
): Thunk {
  return (dispatch, getState) => {
    const { drafts } = getState();
    const [rows, habits] = [rowsOf(drafts, shelfId, user.id), drafts.habits[user.id]];
    const last = rows.at(-1);
    const plain = rows.filter(row => !hasOwnExchange(row.form)).at(-1);
    const shared: AdForm = {
      ...newForm(user, habits),
      ...(last && { ...fieldsOf('handover', last.form), ...fieldsOf('place', last.form) }),
      exchangeMode: plain?.form.exchangeMode ?? (habits?.takesAnyGame && !last ? 'any' : 'off'),
    };
    const toRow = ({ form, pasted }: (typeof added)[number], index: number): Draft =>
      asRow(
        startingDraft({ id: `${user.id}-${nanoid()}`, ownerId: user.id, form: { ...shared, ...form } }),
        shelfId,
        (last?.shelf?.position ?? 0) + 1 + index,
        pasted,
      );
    dispatch(draftsStored(added.map(toRow)));
  };
}

/** The doubtful lines come first, so that none is overlooked. What had no room is kept behind any earlier rest. */
export function addPasted(shelfId: string, user: User, { items, skipped, rest }: ResolvedList): Thunk {
  return (dispatch, getState) => {
    const rows = [...items.filter(item => !item.sure), ...items.filter(item => item.sure)].map(
      ({ line, title, choices, sure, game, price, edition, ...facts }) => ({
        form: { ...facts, game: sure ? game : null, price: moneyText(appT(), price), edition: edition ?? '' },
        pasted: { line, title, choices },
      }),
    );
    dispatch(addRows(shelfId, user, rows));
    const earlier = getState().drafts.listsLeft[user.id]?.rest;
    dispatch(listLeft({ ownerId: user.id, skipped, rest: [earlier, rest].filter(Boolean).join('\n') }));
  };
}
