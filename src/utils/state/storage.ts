import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Unsubscribe } from '@reduxjs/toolkit';
import { toastError } from '../device/toast';
import { loadToken, saveToken } from '../device/tokenStore';
import { NO_FILTERS } from './browse';
import type { Draft } from './drafts';
import { SIGNED_OUT } from './session';
import { type RootState, type Store, watch } from './store';

// Each draft has a key of its own, so two browser tabs cannot overwrite each other's.
const DRAFT_PREFIX = 'draft:';

const STORED = {
  user: (state: RootState) => state.session.user,
  location: (state: RootState) => state.browse.location,
  cachedPage: (state: RootState) => state.browse.cachedPage,
  habits: (state: RootState) => state.drafts.habits,
};

async function read<Value>(key: string): Promise<Value | null> {
  return JSON.parse((await AsyncStorage.getItem(key)) ?? 'null') as Value | null;
}

function write(key: string, value: unknown): void {
  (value ? AsyncStorage.setItem(key, JSON.stringify(value)) : AsyncStorage.removeItem(key)).catch(reportFailure);
}

function reportFailure(): void {
  toastError('Could not save to this device. Is its storage full?');
}

export async function loadState(): Promise<Partial<RootState>> {
  const stored = <Key extends keyof typeof STORED>(key: Key) => read<ReturnType<(typeof STORED)[Key]>>(key);
  const [token, user, location, cachedPage, habits, keys] = await Promise.all([
    loadToken(),
    stored('user'),
    stored('location'),
    stored('cachedPage'),
    stored('habits'),
    AsyncStorage.getAllKeys(),
  ]);
  const drafts = await Promise.all(keys.filter(key => key.startsWith(DRAFT_PREFIX)).map(key => read<Draft>(key)));
  return {
    session: token && user ? { token, user, expired: false } : SIGNED_OUT,
    browse: { filters: NO_FILTERS, location, cachedPage: cachedPage ?? [] },
    drafts: {
      byId: Object.fromEntries(drafts.flatMap(draft => (draft ? [[draft.id, draft]] : []))),
      habits: habits ?? {},
      uploads: {},
    },
  };
}

export function keepStateSaved(store: Store): Unsubscribe[] {
  return [
    ...Object.entries(STORED).map(([key, select]) => watch<unknown>(store, select, value => write(key, value))),
    watch(
      store,
      state => state.session.token,
      token => void saveToken(token).catch(reportFailure),
    ),
    watch(
      store,
      state => state.drafts.byId,
      (drafts, before) => {
        for (const id of Object.keys({ ...before, ...drafts }))
          if (drafts[id] !== before[id]) write(DRAFT_PREFIX + id, drafts[id]);
      },
    ),
  ];
}
