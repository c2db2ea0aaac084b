import { send } from '#src/utils/api/http';
import { onNetworkChange } from '#src/utils/device/browserPage';
import { connectionChanged } from './connection';
import type { Store } from './store';

/** A browser's word is enough to count as offline. Only the server's answer ends that. */
export function followNetwork(store: Store): () => void {
  return onNetworkChange(isOnline =>
    isOnline ? send({ path: '/health' }, store) : store.dispatch(connectionChanged({ offline: true })),
  );
}
