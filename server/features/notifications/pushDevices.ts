import type { Context } from '#server/context';
import { inTransaction, type Transaction } from '#server/infra/db/transaction';
import { conflict, invalid } from '#server/infra/errors';
import { isPushService, isUsableKey } from '#server/infra/push/webPush';
import type { PushInput } from '#src/utils/rules/member/pushInput';

const NO_DEVICE = { pushAddress: null, pushKeys: null };

export async function forgetPushAddress({ db }: Transaction, address: string): Promise<void> {
  await db.updateTable('sessions').set(NO_DEVICE).where('pushAddress', '=', address).execute();
}

/** A device serves one session, so that whoever used it before gets no more push on it. */
export function setPushDevice(outer: Context, tokenHash: string, device: PushInput | null): Promise<void> {
  const { fcm, pushHosts } = outer.settings;
  if (device?.endpoint && !isPushService(device.endpoint, pushHosts)) throw invalid({ endpoint: 'refusal.pushHost' });
  if (device?.keys && !isUsableKey(device.keys.p256dh)) throw invalid({ keys: 'invalid.pushDevice' });
  if (device?.token && !fcm) throw conflict('refusal.noFcm');
  const pushAddress = device?.endpoint ?? device?.token ?? null;
  const pushKeys = device?.endpoint ? JSON.stringify(device.keys) : null;
  return inTransaction(outer, async context => {
    if (pushAddress) await forgetPushAddress(context, pushAddress);
    await context.db
      .updateTable('sessions')
      .set({ pushAddress, pushKeys })
      .where('tokenHash', '=', tokenHash)
      .execute();
  });
}
