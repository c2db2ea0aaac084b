import type { Unsubscribe } from '@reduxjs/toolkit';
import { api } from '#src/utils/api/api';
import { send } from '#src/utils/api/http';
import {
  askForPush,
  dropPushAddress,
  pushAddress,
  pushPermission,
  whenPushAddressChanges,
} from '#src/utils/device/push';
import { permissionKnown, pushDeclined } from './push';
import { watch, type AppDispatch, type Store } from './store';

/** A thunk, for a tap of the member's: a browser asks only then. */
export async function allowPush(dispatch: AppDispatch): Promise<void> {
  const permission = await askForPush();
  dispatch(permissionKnown(permission));
  if (permission !== 'granted') dispatch(pushDeclined());
}

/** Gives the server this device's push address for each session, once the member has allowed it. It never asks. */
export function followPush(store: Store): Unsubscribe[] {
  const { dispatch, getState } = store;
  let sent = '';

  async function update(): Promise<void> {
    const { token } = getState().session;
    if (!token) return;
    const { data: meta } = await dispatch(api.endpoints.meta.initiate(undefined, { subscribe: false }));
    if (!meta) return;
    const permission = await pushPermission(meta.push);
    dispatch(permissionKnown(permission));
    if (permission !== 'granted') return;
    const body = await pushAddress(meta.push);
    const both = JSON.stringify([token, body]);
    if (both !== sent && !(await send({ method: 'PUT', path: '/me/push', body, token }, store)).error) sent = both;
  }

  // A push service that cannot be reached is tried again at the next return to the app.
  const follow = (): void => void update().catch(() => {});
  // The server forgets it with the session, but may not hear of a sign-out for a while.
  const forget = (): void => void (getState().push.permission === 'granted' && dropPushAddress().catch(() => {}));

  follow();
  return [
    watch(
      store,
      state => state.session.token,
      token => (token ? follow() : forget()),
    ),
    watch(store, state => state.push.permission === 'granted', follow),
    watch(
      store,
      state => state.api.config.focused && !state.connection.offline,
      isBack => isBack && follow(),
    ),
    whenPushAddressChanges(follow),
  ];
}
