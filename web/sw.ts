// The service worker. It keeps the app's files, opens the app offline, and shows push.
import type { PushNotice } from '#src/utils/rules/member/pushInput';

declare const self: ServiceWorkerGlobalScope;

/** The build writes these in. */
declare const BUILD: { cache: string; shell: string; files: string[] };

self.addEventListener('install', event =>
  event.waitUntil(caches.open(BUILD.cache).then(cache => cache.addAll([BUILD.shell, ...BUILD.files]))),
);

// A new worker takes over only when no tab is open, so until then the files of every build that a tab may run are kept.
async function takeOver(): Promise<void> {
  await self.registration.navigationPreload?.enable();
  for (const name of await caches.keys()) if (name !== BUILD.cache) await caches.delete(name);
  // Only a page that it controls can be sent to another address.
  await self.clients.claim();
}
self.addEventListener('activate', event => event.waitUntil(takeOver()));

/** The server's page comes first, since it has the newest app and the first view. */
async function page({ request, preloadResponse }: FetchEvent): Promise<Response> {
  try {
    return (await preloadResponse) ?? (await fetch(request));
  } catch {
    return (await caches.match(BUILD.shell, { cacheName: BUILD.cache, ignoreVary: true })) ?? Response.error();
  }
}

self.addEventListener('fetch', event => {
  const { request } = event;
  if (request.method !== 'GET') return;
  if (request.mode === 'navigate') event.respondWith(page(event));
  else if (request.url.startsWith(`${self.origin}/assets/`))
    event.respondWith(caches.match(request, { ignoreVary: true }).then(kept => kept ?? fetch(request)));
});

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
