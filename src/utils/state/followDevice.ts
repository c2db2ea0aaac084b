import { AppState } from 'react-native';
import { locate } from '#src/utils/device/locate';
import { deviceAnswered, deviceAsked } from './browse';
import type { Store } from './store';

const RETRY_MS = 20_000;

/** While distances are measured from the device, asks where it is at the start, at each return, and after a failed fix. */
export function followDevice({ dispatch, getState }: Store): () => void {
  let retry: ReturnType<typeof setTimeout> | undefined;
  async function ask(): Promise<void> {
    clearTimeout(retry);
    if (getState().browse.device === 'unused') return;
    // Without a position Browse has gone on, and does not wait a second time.
    const isLate = getState().browse.device === 'failed';
    if (!isLate) dispatch(deviceAsked());
    const answer = await locate();
    if (isLate && getState().browse.device === 'failed') dispatch(deviceAsked());
    dispatch(deviceAnswered(answer));
    if (answer === 'unavailable') retry = setTimeout(() => void ask(), RETRY_MS);
  }
  void ask();

  // Not after a refusal: closing the permission prompt is a return too, and would bring it up again.
  const returns = AppState.addEventListener('change', state => {
    if (state === 'active' && getState().browse.device === 'located') void ask();
  });
  return () => {
    clearTimeout(retry);
    returns.remove();
  };
}
