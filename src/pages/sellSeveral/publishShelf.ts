import { api, TAGS } from '#src/utils/api/api';
import type { ApiError } from '#src/utils/api/http';
import { findPublished, saveDraft } from '#src/utils/api/saveAd';
import { draftAmended, isUnanswered, listLeft, publishingProgressed, type Draft } from '#src/utils/drafts/drafts';
import { rowsOf } from '#src/utils/drafts/shelves';
import type { AppDispatch, RootState } from '#src/utils/state/store';

interface Store {
  dispatch: AppDispatch;
  getState: () => RootState;
}

export interface Tally {
  published: number;
  refused: number;
  /** Published earlier, and changed since both here and elsewhere. Each is now a draft of its own, for the wizard. */
  setAside: number;
  /** What stopped the run. */
  error?: ApiError;
}

/** Refusals that are about one row. Any other would meet every row after it too. */
const ROW_STATUSES = [404, 409, 422];

async function publishRow(id: string, store: Store): Promise<Exclude<keyof Tally, 'error'> | ApiError> {
  const latest = (): Draft | undefined => store.getState().drafts.byId[id];
  const before = latest();
  if (before && isUnanswered(before)) await findPublished(id, store);
  const draft = latest();
  if (!draft?.shelf) return 'published';

  const { error } = await saveDraft({ draft, declinesOffers: false }, store);
  if (error && !ROW_STATUSES.includes(error.status)) return error;
  if (!latest()) return 'published';
  // No change to the row can mend a clash with its own ad.
  if (!error || (draft.adId && error.status !== 422)) {
    store.dispatch(draftAmended({ id, shelf: null }));
    return 'setAside';
  }
  const refusal = Object.values(error.fields)[0] ?? error.message;
  store.dispatch(draftAmended({ id, shelf: { ...draft.shelf, refusal } }));
  return 'refused';
}

/** Runs in the store, so it goes on when the seller leaves. Gives null if it is running already. */
export function publishShelf(shelfId: string, ownerId: string) {
  return async (dispatch: AppDispatch, getState: () => RootState): Promise<Tally | null> => {
    const { drafts } = getState();
    if (drafts.publishing[shelfId]) return null;
    const rows = rowsOf(drafts, shelfId, ownerId);
    const tally: Tally = { published: 0, refused: 0, setAside: 0 };
    for (const [done, { id }] of rows.entries()) {
      // The shelf may have been discarded meanwhile, and must never go out under another member's name.
      if (getState().session.user?.id !== ownerId) break;
      if (!getState().drafts.byId[id]) continue;
      dispatch(publishingProgressed({ shelfId, progress: { done, total: rows.length } }));
      const outcome = await publishRow(id, { dispatch, getState });
      if (typeof outcome !== 'string') {
        tally.error = outcome;
        break;
      }
      tally[outcome]++;
    }
    dispatch(publishingProgressed({ shelfId, progress: null }));
    dispatch(listLeft({ ownerId, skipped: [], rest: getState().drafts.listsLeft[ownerId]?.rest ?? '' }));
    // Once, since each time reloads every list that is open.
    if (tally.error?.status !== 0) dispatch(api.util.invalidateTags([...TAGS]));
    return tally;
  };
}
