// The service worker. It shows push, and leaves every request to the network.
import type { PushNotice } from '#src/utils/rules/member/pushInput';

declare const self: ServiceWorkerGlobalScope;

self.addEventListener('install', () => void self.skipWaiting());
// Only a page that it controls can be sent to another address.
self.addEventListener('activate', event => event.waitUntil(self.clients.claim()));

self.addEventListener('push', event => {
  const { title, body, path, tag } = event.data?.json() as PushNotice;
  // Spread in, because the types lack it. Without it, a notice that replaces another makes no sound.
  const again = { renotify: true };
  event.waitUntil(
    self.registration.showNotification(title, { body, tag, data: path, icon: '/icons/any-192.png', ...again }),
  );
});

async function open(path: string): Promise<void> {
  const [page] = await self.clients.matchAll({ type: 'window' });
  await (page ? Promise.all([page.navigate(path), page.focus()]) : self.clients.openWindow(path));
}

self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(open(event.notification.data));
});
