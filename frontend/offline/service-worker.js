/* global BUILD */

// Opens the hauler's pages with no signal. `write.mjs` puts BUILD, the version and its files, above this.

const PREFIX = "milkshed-";
const CACHE = PREFIX + BUILD.version;
const SHELL = "/index.html";
const PAGES = /^\/($|(sign-in|hauler)(\/|$))/;
const BUILT_FILES = /^\/(_expo\/|assets\/|favicon\.ico$)/;

/** All of a build or none of it, so that a signal lost halfway leaves the last build in use. */
async function install() {
  const cache = await caches.open(CACHE);
  await cache.addAll(BUILD.files);
  await self.skipWaiting();
}

/** The build before this one stays, since a page that is open may still ask for its chunks. */
async function activate() {
  let spared = false;
  for (const cacheName of (await caches.keys()).reverse()) {
    if (cacheName === CACHE || !cacheName.startsWith(PREFIX)) continue;
    if (!spared && (await caches.match(SHELL, { cacheName }))) spared = true;
    else await caches.delete(cacheName);
  }
  await self.clients.claim();
}

async function cached(path, request, cacheName) {
  return (await caches.match(path, { cacheName })) ?? fetch(request);
}

self.addEventListener("install", (event) => event.waitUntil(install()));
self.addEventListener("activate", (event) => event.waitUntil(activate()));
self.addEventListener("fetch", (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== "GET" || origin !== self.location.origin) return;
  if (request.mode === "navigate" && PAGES.test(pathname))
    event.respondWith(cached(SHELL, request, CACHE));
  else if (BUILT_FILES.test(pathname))
    event.respondWith(cached(pathname, request));
});
