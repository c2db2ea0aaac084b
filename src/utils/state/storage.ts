import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Unsubscribe } from '@reduxjs/toolkit';
import { loadToken, saveToken } from '../device/tokenStore';
import { userView } from '../rules/views';
import { keepStored, readStored, reportUnsaved, writeStored } from './deviceStorage';
import type { DraftsState } from './drafts';
import { type SessionState, SIGNED_OUT } from './session';
import { type RootState, type Store, watch } from './store';
import { keepBrowseSaved, loadBrowse } from './storedBrowse';
import { STORED_DRAFT, STORED_HABITS } from './storedDrafts';

// Each draft has a key of its own, so two browser tabs cannot overwrite each other's.
const DRAFT_PREFIX = 'draft:';
const STORED_USER = { schema: userView };

/** Each part is read by itself, so one that cannot be read costs no other. */
export async function loadState(): Promise<Partial<RootState>> {
  const [session, browse, drafts] = await Promise.all([loadSession(), loadBrowse(), loadDrafts()]);
  return { session, browse, drafts };
}

/** With a token and no profile, the profile comes from the server. */
export async function loadSession(): Promise<SessionState> {
  const [token, user] = await Promise.all([loadToken().catch(() => undefined), readStored('user', STORED_USER)]);
  return token ? { ...SIGNED_OUT, token, user } : { ...SIGNED_OUT, isLocked: token === undefined };
}

async function loadDrafts(): Promise<DraftsState> {
  const keys = (await AsyncStorage.getAllKeys().catch(() => [])).filter(key => key.startsWith(DRAFT_PREFIX));
  const drafts = await Promise.all(keys.map(key => readStored(key, STORED_DRAFT)));
  return {
    byId: Object.fromEntries(drafts.flatMap(draft => (draft ? [[draft.id, draft]] : []))),
    habits: (await readStored('habits', STORED_HABITS)) ?? {},
    uploads: {},
  };
}

export function keepStateSaved(store: Store): Unsubscribe[] {
  return [
    keepStored(store, 'user', STORED_USER, state => state.session.user),
    keepStored(store, 'habits', STORED_HABITS, state => state.drafts.habits),
    ...keepBrowseSaved(store),
    watch(
      store,
      state => state.session.token,
      token => void saveToken(token).catch(reportUnsaved),
    ),
    watch(
      store,
      state => state.drafts.byId,
      (drafts, before) => {
        for (const id of Object.keys({ ...before, ...drafts }))
          if (drafts[id] !== before[id]) writeStored(DRAFT_PREFIX + id, STORED_DRAFT, drafts[id]);
      },
    ),
  ];
}
