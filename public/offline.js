// A service worker that keeps the app's own files, so that it opens without a network as a phone
// app does. It never touches the backend's routes. The build sets `self.BUILD`.
const { version, paths } = self.BUILD;

self.addEventListener("install", (event) => {
  const requests = paths.map((path) => new Request(path, { cache: "no-cache" }));
  event.waitUntil(caches.open(version).then((cache) => cache.addAll(requests)));
});

// A new build takes over only when no open page still needs the old one's files.
self.addEventListener("activate", (event) => {
  const removeOthers = (names) =>
    Promise.all(names.filter((name) => name !== version).map((name) => caches.delete(name)));
  event.waitUntil(
    caches
      .keys()
      .then(removeOthers)
      .then(() => self.clients.claim()),
  );
});

// Phone browsers show the morning notification through this worker.
self.addEventListener("notificationclick", (event) => {
  event.notification.close();
  const open = ([page]) => page?.focus() ?? self.clients.openWindow("/");
  event.waitUntil(self.clients.matchAll({ type: "window" }).then(open));
});

self.addEventListener("fetch", (event) => {
  const url = new URL(event.request.url);
  const path = url.pathname === "/" ? "/index.html" : url.pathname;
  if (url.origin !== self.location.origin || !paths.includes(path)) return;
  const saved = caches.match(path, { cacheName: version, ignoreVary: true });
  event.respondWith(saved.then((response) => response ?? fetch(event.request)));
});
