import type { Meta } from '#src/utils/rules/core/siteViews';
import type { PushPermission } from '#src/utils/state/push';

// Web Push. The service worker in web/sw.ts shows each notice, and opens its page by its address.

const PERMISSIONS = { default: 'undecided', granted: 'granted', denied: 'denied' } as const;

/** An iPhone has these only once the app is on its home screen. */
export async function pushPermission(): Promise<PushPermission> {
  return 'serviceWorker' in navigator && 'PushManager' in window ? PERMISSIONS[Notification.permission] : 'unsupported';
}

export async function askForPush(): Promise<PushPermission> {
  return PERMISSIONS[await Notification.requestPermission()];
}

export async function pushAddress({ webKey }: Meta['push']): Promise<object> {
  const { pushManager } = await navigator.serviceWorker.ready;
  return (await pushManager.subscribe({ userVisibleOnly: true, applicationServerKey: webKey })).toJSON();
}

export async function dropPushAddress(): Promise<void> {
  const registration = await navigator.serviceWorker.ready;
  for (const notification of await registration.getNotifications()) notification.close();
  await (await registration.pushManager.getSubscription())?.unsubscribe();
}

export const whenPushAddressChanges = (): (() => void) => () => {};
export const startingPushPath = async (): Promise<null> => null;
export const whenPushIsTapped = (): (() => void) => () => {};
