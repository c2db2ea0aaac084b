import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { accountApi } from '../api/account';
import { api } from '../api/api';
import { send } from '../api/http';
import { profileChanged } from './session';
import { keepStateSaved, loadState } from './storage';
import { createStore, type Store, watch } from './store';

const RECONNECT_MS = 3_000;

/** The store, once what the device remembers has been read into it. */
export function useStartedStore(): Store | null {
  const [store, setStore] = useState<Store | null>(null);
  useEffect(() => {
    // Fast Refresh runs every effect again, and must find the same store.
    if (store) return keepInStep(store);
    // Storage that cannot be read, such as a locked keychain, must not keep anyone from browsing.
    void loadState()
      .catch(() => ({}))
      .then(state => setStore(createStore(state)));
  }, [store]);
  return store;
}

/** Ties the store to the device and the server, and returns the function that unties it. */
function keepInStep(store: Store): () => void {
  const { dispatch, getState } = store;
  const { onFocus, onFocusLost, onOnline } = api.internalActions;
  const watchers = [
    ...keepStateSaved(store),
    watch(
      store,
      state => state.session.token,
      () => dispatch(api.util.invalidateTags(['Ad'])),
    ),
    watch(
      store,
      state => state.connection.offline,
      offline => offline || dispatch(onOnline()),
    ),
  ];
  if (getState().session.token) {
    void dispatch(accountApi.endpoints.loadProfile.initiate()).then(
      ({ data }) => data && dispatch(profileChanged(data)),
    );
  }

  const reconnecting = setInterval(
    () => getState().connection.offline && send({ path: '/health' }, store),
    RECONNECT_MS,
  );
  const appState = AppState.addEventListener('change', state =>
    dispatch(state === 'active' ? onFocus() : onFocusLost()),
  );
  return () => {
    clearInterval(reconnecting);
    appState.remove();
    for (const unsubscribe of watchers) unsubscribe();
    // The cache's expiry and polling timers would outlive the app.
    dispatch(api.util.resetApiState());
  };
}
