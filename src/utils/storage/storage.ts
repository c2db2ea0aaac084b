import type { Unsubscribe } from '@reduxjs/toolkit';
import * as z from 'zod';
import { loadToken, saveToken } from '#src/utils/device/tokenStore';
import type { DraftsState } from '#src/utils/drafts/drafts';
import { userView } from '#src/utils/rules/member/accountViews';
import { SIGNED_OUT, type SessionState } from '#src/utils/state/session';
import { watch, type RootState, type Store } from '#src/utils/state/store';
import { LANGUAGES } from '#src/utils/text/translator';
import { keepEachStored, keepStored, readEachStored, readStored, reportUnsaved } from './deviceStorage';
import { keepBrowseSaved, loadBrowse } from './storedBrowse';
import { keepConversationsSaved, loadKept } from './storedConversations';
import { STORED_DRAFT, STORED_DROPPED, STORED_HABITS, STORED_LISTS_LEFT } from './storedDrafts';
import { keepOutboxSaved, loadOutbox } from './storedOutbox';

const DRAFT_PREFIX = 'draft:';
const STORED_FLAG = { schema: z.boolean() };
const STORED_USER = { schema: userView };
const STORED_LANGUAGE = {
  schema: z.object({ chosen: z.enum(LANGUAGES).nullable(), usual: z.enum(LANGUAGES).nullable() }),
};

/** Each part is read by itself, so one that cannot be read costs no other. */
export async function loadState(): Promise<Partial<RootState>> {
  const [session, browse, drafts, outbox, kept, push, language] = await Promise.all([
    loadSession(),
    loadBrowse(),
    loadDrafts(),
    loadOutbox(),
    loadKept(),
    readStored('pushDeclined', STORED_FLAG),
    readStored('language', STORED_LANGUAGE),
  ]);
  return {
    session,
    browse,
    drafts,
    outbox,
    ...(session.token && { kept }),
    push: { permission: null, isDeclined: push === true },
    ...(language && { language }),
  };
}

/** With a token and no profile, the profile comes from the server. */
export async function loadSession(): Promise<SessionState> {
  const [token, user] = await Promise.all([loadToken().catch(() => undefined), readStored('user', STORED_USER)]);
  return token ? { ...SIGNED_OUT, token, user } : { ...SIGNED_OUT, isLocked: token === undefined };
}

async function loadDrafts(): Promise<DraftsState> {
  return {
    byId: await readEachStored(DRAFT_PREFIX, STORED_DRAFT),
    habits: (await readStored('habits', STORED_HABITS)) ?? {},
    dropped: (await readStored('dropped', STORED_DROPPED)) ?? {},
    listsLeft: (await readStored('listsLeft', STORED_LISTS_LEFT)) ?? {},
    uploads: {},
    publishing: {},
  };
}

export function keepStateSaved(store: Store): Unsubscribe[] {
  return [
    keepStored(store, 'user', STORED_USER, state => state.session.user),
    keepStored(store, 'habits', STORED_HABITS, state => state.drafts.habits),
    keepStored(store, 'dropped', STORED_DROPPED, state => state.drafts.dropped),
    keepStored(store, 'listsLeft', STORED_LISTS_LEFT, state => state.drafts.listsLeft),
    keepStored(store, 'language', STORED_LANGUAGE, state => state.language),
    ...keepBrowseSaved(store),
    watch(
      store,
      state => state.session.token,
      token => void saveToken(token).catch(reportUnsaved),
    ),
    keepEachStored(store, DRAFT_PREFIX, STORED_DRAFT, state => state.drafts.byId),
    ...keepOutboxSaved(store),
    ...keepConversationsSaved(store),
    keepStored(store, 'pushDeclined', STORED_FLAG, state => state.push.isDeclined),
  ];
}
