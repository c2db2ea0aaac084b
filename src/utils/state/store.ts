import { combineSlices, configureStore, type Unsubscribe } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { api } from '#src/utils/api/api';
import { followAds } from '#src/utils/api/followAds';
import { followBlocks } from '#src/utils/api/followBlocks';
import { drafts } from '#src/utils/drafts/drafts';
import type { User } from '#src/utils/rules/member/accountViews';
import { browse } from './browse';
import { connection } from './connection';
import { kept } from './kept';
import { language } from './language';
import { noticeSuspension } from './noticeSuspension';
import { outbox } from './outbox';
import { push } from './push';
import { session } from './session';

const reducer = combineSlices(api, browse, connection, drafts, kept, language, outbox, push, session);
export type RootState = ReturnType<typeof reducer>;

// Both checks walk the whole state at every action. Immer freezes it anyway, and the cache holds only parsed JSON.
const DEV_CHECKS = { immutableCheck: false, serializableCheck: { ignoredPaths: [api.reducerPath] } };

export function createStore(preloadedState: Partial<RootState>) {
  return configureStore({
    reducer,
    preloadedState,
    middleware: defaults =>
      defaults(DEV_CHECKS)
        .prepend(followAds.middleware, noticeSuspension.middleware, followBlocks.middleware)
        .concat(api.middleware),
  });
}

export type Store = ReturnType<typeof createStore>;
export type AppDispatch = Store['dispatch'];

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useUser(): User | null {
  return useAppSelector(state => state.session.user);
}

export function useIsOffline(): boolean {
  return useAppSelector(state => state.connection.offline);
}

/** Calls back with the new and the old value each time the selected part of the state changes. */
export function watch<Value>(
  store: Store,
  select: (state: RootState) => Value,
  onChange: (value: Value, before: Value) => void,
): Unsubscribe {
  let last = select(store.getState());
  return store.subscribe(() => {
    const before = last;
    last = select(store.getState());
    if (last !== before) onChange(last, before);
  });
}
