import { AppState } from 'react-native';
import { locate } from '#src/utils/device/locate';
import { deviceAnswered, deviceAsked } from './browse';
import type { Store } from './store';

/** While distances are measured from the device, asks where it is at the start and at each return to the app. */
export function followDevice({ dispatch, getState }: Store): () => void {
  async function ask(): Promise<void> {
    dispatch(deviceAsked());
    dispatch(deviceAnswered(await locate()));
  }
  if (getState().browse.device === 'locating') void ask();
  // Not after a failure: closing the permission prompt is a return too, and would bring it up again.
  const returns = AppState.addEventListener('change', state => {
    if (state === 'active' && getState().browse.device === 'located') void ask();
  });
  return () => returns.remove();
}
