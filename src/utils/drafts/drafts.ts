import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import type { LocalPhoto } from '#src/utils/device/photoTypes';
import type { Condition, ExchangeMode, Party, PriceMode } from '#src/utils/rules/ad/adTerms';
import type { Photo } from '#src/utils/rules/ad/cardViews';
import type { Region } from '#src/utils/rules/ad/copyFacts';
import type { AgeRating } from '#src/utils/rules/game/ageRatings';
import type { GameSummary } from '#src/utils/rules/game/gameViews';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import type { ListItem, ResolvedList } from '#src/utils/rules/list/listViews';
import type { PlaceName } from '#src/utils/rules/place/placeViews';

export interface DraftPhoto {
  key: string;
  local?: LocalPhoto;
  uploaded?: Photo;
  /** Why the photo cannot be used, where trying again would not help. */
  refusal?: string;
  /** What the server said against its last upload, which may go through later. */
  hindrance?: string;
}

/** The wizard's fields, with amounts as they were typed. */
export interface AdForm {
  game: GameSummary | null;
  platformId: PlatformId | null;
  edition: string;
  condition: Condition | null;
  region: Region | null;
  hasManual: boolean | null;
  ageRating: AgeRating | null;
  priceMode: PriceMode;
  price: string;
  minOffer: string;
  exchangeMode: ExchangeMode;
  exchangeGame: GameSummary | null;
  /** Null for any of the wanted game's platforms. */
  exchangePlatformId: PlatformId | null;
  topUpAmount: string;
  topUpPayer: Party | null;
  inPerson: boolean;
  codEnabled: boolean;
  deliveryCost: string;
  place: PlaceName | null;
  description: string;
  photos: DraftPhoto[];
}

/** Stored on the device as it is: a change of shape needs a migration in storedDrafts.ts. */
export interface Draft {
  id: string;
  ownerId: string;
  /** The ad that this draft edits. */
  adId: string | null;
  step: number;
  form: AdForm;
  savedAt: number;
  /** The ad as this draft knew it. Null for a new ad, and for an edit from 0.1.0, which kept none. */
  base: { form: AdForm; version: string | null } | null;
  /** The forms that went to the server and got no answer, so that any of them may have arrived. */
  sent: AdForm[];
  /** Null for a draft that stands alone. */
  shelf: ShelfPlace | null;
}

/** Games that are sold in one pass are a shelf. Each row is a whole draft, with its own idempotency key. */
export interface ShelfPlace {
  id: string;
  position: number;
  /** Why the server would not publish the row as it stands. */
  refusal: string | null;
  /** The line that it was read from. The row has no game until a doubtful one is settled. */
  pasted?: Pick<ListItem, 'line' | 'title' | 'choices'>;
}

/** A draft that was given up although it may have become an ad. */
export interface Dropped {
  ownerId: string;
  title: string;
  /** Of the last try at publishing, at the latest. */
  at: number;
  /** Null once it is certain that there is none. */
  adId?: string | null;
}

/** What a pasted list had beside its rows. */
export type ListLeft = Pick<ResolvedList, 'skipped' | 'rest'>;

export interface Progress {
  done: number;
  total: number;
}

export interface Habits extends Pick<AdForm, 'platformId' | 'inPerson' | 'codEnabled' | 'deliveryCost'> {
  /** Only a shelf starts with this. The wizard asks about each game. */
  takesAnyGame?: boolean;
}

export interface DraftsState {
  byId: Record<string, Draft>;
  /** By member: the choices of their last ad, which the next draft starts with. */
  habits: Record<string, Habits>;
  /** By photo key: how far its upload is, while one runs. */
  uploads: Record<string, number>;
  /** By shelf: how far its publishing is, while that runs. */
  publishing: Record<string, Progress>;
  /** By the draft's id. */
  dropped: Record<string, Dropped>;
  /** By member. */
  listsLeft: Record<string, ListLeft>;
}

const GAME_FIELDS = ['game', 'exchangeGame'] as const;

function formsOf({ form, base, sent }: Draft): AdForm[] {
  return [form, ...(base ? [base.form] : []), ...sent];
}

export function gameIdsOf(draft: Draft): string[] {
  return [...new Set(formsOf(draft).flatMap(form => GAME_FIELDS.flatMap(name => form[name]?.id ?? [])))];
}

/** Games as the catalogue has them now, by the ids that drafts know them under. */
export type CurrentGames = Record<string, GameSummary>;

/** In every form that the draft holds, so that it does not count as a change by the seller. */
export function replaceGames(draft: Draft, games: CurrentGames): void {
  for (const form of formsOf(draft))
    for (const name of GAME_FIELDS) {
      const current = games[form[name]?.id ?? ''];
      if (current && !isEqual(current, form[name])) form[name] = current;
    }
}

const initialState: DraftsState = { byId: {}, habits: {}, uploads: {}, publishing: {}, dropped: {}, listsLeft: {} };

export const drafts = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    /** A draft is stored from its first change on, so opening the wizard and leaving keeps nothing. */
    draftChanged(
      state,
      { payload }: PayloadAction<{ start: Draft; savedAt: number; step?: number; form?: Partial<AdForm> }>,
    ) {
      const draft = state.byId[payload.start.id] ?? payload.start;
      state.byId[draft.id] = {
        ...draft,
        savedAt: payload.savedAt,
        step: payload.step ?? draft.step,
        form: { ...draft.form, ...payload.form },
      };
    },
    draftAmended(state, { payload }: PayloadAction<Pick<Draft, 'id'> & Partial<Draft>>) {
      const draft = state.byId[payload.id];
      if (draft) Object.assign(draft, payload);
    },
    draftsStored(state, { payload }: PayloadAction<Draft[]>) {
      for (const draft of payload) {
        state.byId[draft.id] = draft;
        delete state.dropped[draft.id];
      }
    },
    /** A row that has gone meanwhile stays gone. */
    rowsChanged(state, { payload }: PayloadAction<{ forms: Record<string, Partial<AdForm>>; savedAt: number }>) {
      for (const [id, form] of Object.entries(payload.forms)) {
        const row = state.byId[id];
        if (!row?.shelf) continue;
        Object.assign(row.form, form);
        row.savedAt = payload.savedAt;
        row.shelf.refusal = null;
      }
    },
    publishingProgressed(state, { payload }: PayloadAction<{ shelfId: string; progress: Progress | null }>) {
      if (payload.progress) state.publishing[payload.shelfId] = payload.progress;
      else delete state.publishing[payload.shelfId];
    },
    /** From here on the draft is an edit of the ad that it made. A shelf's row with nothing to add to its ad leaves. */
    draftFoundPublished(state, { payload: { id, adId } }: PayloadAction<{ id: string; adId: string }>) {
      const draft = state.byId[id];
      if (state.dropped[id]) state.dropped[id].adId = adId;
      if (!draft || draft.adId) return;
      if (draft.shelf && draft.sent.length > 0 && draft.sent.every(form => isEqual(form, draft.form))) {
        delete state.byId[id];
        return;
      }
      draft.adId = adId;
      draft.base = draft.sent.length > 0 ? { form: draft.sent[0], version: null } : null;
    },
    gamesRefreshed(state, { payload: games }: PayloadAction<CurrentGames>) {
      for (const draft of Object.values(state.byId)) replaceGames(draft, games);
    },
    draftDiscarded: {
      prepare: (id: string) => ({ payload: { id, at: Date.now() } }),
      reducer(state, { payload: { id, at } }: PayloadAction<{ id: string; at: number }>) {
        const draft = state.byId[id];
        if (draft && isUnanswered(draft))
          state.dropped[id] = { ownerId: draft.ownerId, title: draft.form.game?.title ?? '', at };
        delete state.byId[id];
      },
    },
    droppedFoundUnpublished(state, { payload: id }: PayloadAction<string>) {
      if (state.dropped[id]) state.dropped[id].adId ??= null;
    },
    droppedForgotten(state, { payload: id }: PayloadAction<string>) {
      delete state.dropped[id];
    },
    listLeft(state, { payload: { ownerId, ...left } }: PayloadAction<ListLeft & { ownerId: string }>) {
      if (left.rest || left.skipped.length > 0) state.listsLeft[ownerId] = left;
      else delete state.listsLeft[ownerId];
    },
    draftPublished(state, { payload: { id, ownerId, adId, form } }: PayloadAction<Draft>) {
      const { platformId, inPerson, codEnabled, deliveryCost } = form;
      const takesAnyGame = form.exchangeMode === 'any';
      if (!adId) state.habits[ownerId] = { platformId, inPerson, codEnabled, deliveryCost, takesAnyGame };
      delete state.byId[id];
    },
    memberForgotten(state, { payload: ownerId }: PayloadAction<string>) {
      for (const draft of Object.values(state.byId)) if (draft.ownerId === ownerId) delete state.byId[draft.id];
      for (const [id, dropped] of Object.entries(state.dropped))
        if (dropped.ownerId === ownerId) delete state.dropped[id];
      delete state.habits[ownerId];
      delete state.listsLeft[ownerId];
    },
    uploadProgressed(state, { payload }: PayloadAction<{ key: string; fraction: number }>) {
      state.uploads[payload.key] = payload.fraction;
    },
    uploadEnded(state, { payload: { draftId, ...outcome } }: PayloadAction<{ draftId: string } & DraftPhoto>) {
      delete state.uploads[outcome.key];
      const photo = state.byId[draftId]?.form.photos.find(({ key }) => key === outcome.key);
      if (photo) Object.assign(photo, outcome);
    },
  },
});

export const {
  draftChanged,
  draftAmended,
  draftsStored,
  droppedFoundUnpublished,
  droppedForgotten,
  listLeft,
  rowsChanged,
  publishingProgressed,
  draftFoundPublished,
  gamesRefreshed,
  draftDiscarded,
  draftPublished,
  memberForgotten,
  uploadProgressed,
  uploadEnded,
} = drafts.actions;

/** Whether the draft may have become an ad without this device hearing of it. */
export function isUnanswered({ adId, sent }: Draft): boolean {
  return !adId && sent.length > 0;
}

/** Whether this draft made an ad, and its seller has yet to be told. */
export function isLeftover({ id, adId, base }: Draft): boolean {
  return adId !== null && id !== editDraftId(adId) && !base?.version;
}

/** The draft that Edit opens. */
export function editDraftId(adId: string): string {
  return `ad-${adId}`;
}

export function startingDraft(start: Pick<Draft, 'id' | 'ownerId' | 'form'> & Partial<Draft>): Draft {
  return { adId: null, base: null, sent: [], shelf: null, step: 0, savedAt: 0, ...start };
}
