import type { UnknownAction } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { api } from '#src/utils/api/api';
import { send } from '#src/utils/api/http';
import { followLive } from '#src/utils/api/live';
import { retryLists } from '#src/utils/api/retryLists';
import { toastError } from '#src/utils/device/toast';
import { followDrafts } from '#src/utils/drafts/followDrafts';
import { followDevice } from '#src/utils/state/followDevice';
import { followLanguage, speakLanguageOf } from '#src/utils/state/followLanguage';
import { followNetwork } from '#src/utils/state/followNetwork';
import { followPush } from '#src/utils/state/followPush';
import { refreshProfile } from '#src/utils/state/refreshProfile';
import { keepSending } from '#src/utils/state/sendQueue';
import { sessionLoaded } from '#src/utils/state/session';
import { finishSignOuts } from '#src/utils/state/signOut';
import { createStore, watch, type Store } from '#src/utils/state/store';
import { keepStateSaved, loadSession, loadState } from '#src/utils/storage/storage';
import { appT } from '#src/utils/text/appLanguage';

const RECONNECT_MS = 3_000;

/** The store, once what the device remembers has been read into it. */
export function useStartedStore(): Store | null {
  const [store, setStore] = useState<Store | null>(null);
  useEffect(() => {
    // Fast Refresh runs every effect again, and must find the same store.
    if (store) return keepInStep(store);
    void startStore().then(setStore);
  }, [store]);
  return store;
}

async function startStore(): Promise<Store> {
  const store = createStore(await loadState());
  await speakLanguageOf(store);
  return store;
}

/** Ties the store to the device and the server, and returns the function that unties it. */
function keepInStep(store: Store): () => void {
  const { dispatch, getState } = store;
  const { onFocus, onFocusLost, onOnline } = api.internalActions;
  const resume = (action: UnknownAction): void => {
    dispatch(action);
    void refreshSession(store);
  };
  const watchers = [
    ...keepStateSaved(store),
    ...followLanguage(store),
    followDevice(store),
    followNetwork(store),
    retryLists(store),
    followLive(store),
    keepSending(store),
    ...followPush(store),
    ...followDrafts(store),
    watch(
      store,
      state => state.session.token,
      () => dispatch(api.util.invalidateTags(['Ad'])),
    ),
    watch(
      store,
      state => state.session.expired,
      hasEnded => hasEnded && toastError(appT()('account.sessionEnded')),
    ),
    watch(
      store,
      state => state.connection.offline,
      offline => offline || resume(onOnline()),
    ),
  ];
  void refreshSession(store);

  const reconnecting = setInterval(
    () => getState().connection.offline && send({ path: '/health' }, store),
    RECONNECT_MS,
  );
  const appState = AppState.addEventListener('change', state =>
    state === 'active' ? resume(onFocus()) : dispatch(onFocusLost()),
  );
  return () => {
    clearInterval(reconnecting);
    appState.remove();
    for (const unsubscribe of watchers) unsubscribe();
    // The cache's expiry and polling timers would outlive the app.
    dispatch(api.util.resetApiState());
  };
}

/** A locked keychain may have opened since, and another device may have changed the profile. */
async function refreshSession(store: Store): Promise<void> {
  const { dispatch, getState } = store;
  void finishSignOuts(store);
  if (getState().session.isLocked) dispatch(sessionLoaded(await loadSession()));
  await dispatch(refreshProfile);
}
