// Push through Firebase. Without the operator's Firebase file, Metro leaves its library out: see metro.config.js.
import * as firebase from '@react-native-firebase/messaging';
import { checkNotifications, requestNotifications, type PermissionStatus } from 'react-native-permissions';
import type { Meta } from '#src/utils/rules/core/siteViews';
import type { PushPermission } from '#src/utils/state/push';

const isLinked = (): boolean => Boolean(firebase.getMessaging);

function permissionIn({ status }: { status: PermissionStatus }): PushPermission {
  if (status === 'denied') return 'undecided';
  return status === 'granted' || status === 'limited' ? 'granted' : 'denied';
}

export async function pushPermission({ hasFcm }: Meta['push']): Promise<PushPermission> {
  return hasFcm && isLinked() ? permissionIn(await checkNotifications()) : 'unsupported';
}

export async function askForPush(): Promise<PushPermission> {
  return permissionIn(await requestNotifications(['alert', 'sound']));
}

export const pushAddress: (server: Meta['push']) => Promise<object> = async () => ({
  token: await firebase.getToken(firebase.getMessaging()),
});

export function dropPushAddress(): Promise<void> {
  return firebase.deleteToken(firebase.getMessaging());
}

export function whenPushAddressChanges(listener: () => void): () => void {
  return isLinked() ? firebase.onTokenRefresh(firebase.getMessaging(), listener) : () => {};
}

const pathIn = (message: { data?: Record<string, unknown> } | null): string | null =>
  typeof message?.data?.path === 'string' ? message.data.path : null;

/** Of the push whose tap started the app. */
export async function startingPushPath(): Promise<string | null> {
  return isLinked() ? pathIn(await firebase.getInitialNotification(firebase.getMessaging())) : null;
}

export function whenPushIsTapped(open: (path: string) => void): () => void {
  if (!isLinked()) return () => {};
  return firebase.onNotificationOpenedApp(firebase.getMessaging(), message => open(pathIn(message) ?? '/'));
}
