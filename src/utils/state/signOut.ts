import { send } from '#src/utils/api/http';
import { loadToken, saveToken } from '#src/utils/device/tokenStore';
import { reportUnsaved } from '#src/utils/storage/deviceStorage';
import { signedOut } from './session';
import type { AppDispatch, RootState, Store } from './store';

// The device forgets a session at once. The server hears of it as soon as it can be reached.

async function endedTokens(): Promise<string[]> {
  return (await loadToken('ended'))?.split(' ') ?? [];
}

async function changeEnded(change: (tokens: string[]) => string[]): Promise<void> {
  await saveToken(change(await endedTokens()).join(' ') || null, 'ended');
}

async function tellServer(store: Pick<Store, 'dispatch' | 'getState'>, token: string): Promise<void> {
  const { error } = await send({ method: 'POST', path: '/auth/signout', token }, store);
  if (!error || error.status === 401) await changeEnded(tokens => tokens.filter(other => other !== token));
}

/** A thunk. */
export async function signOut(dispatch: AppDispatch, getState: () => RootState): Promise<void> {
  const { token } = getState().session;
  if (!token) return;
  await changeEnded(tokens => [...tokens, token]).catch(reportUnsaved);
  dispatch(signedOut());
  void tellServer({ dispatch, getState }, token).catch(reportUnsaved);
}

/** A keychain that is locked now is asked again at the next return to the app. */
export async function finishSignOuts(store: Store): Promise<void> {
  for (const token of await endedTokens().catch(() => [])) await tellServer(store, token).catch(reportUnsaved);
}
