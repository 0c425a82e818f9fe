// The browser app's service worker. offlineApp.js bundles it, and fills in the two lists.
/* global BUNDLES, PRECACHE */
import { clientsClaim } from 'workbox-core';
import { addPlugins, precacheAndRoute } from 'workbox-precaching';

/** A host in mid-upload can still send the old page, or send a page in place of a missing file. */
async function belongsToThisVersion(request, response) {
  if (!response.ok) return false;
  if (!new URL(request.url).pathname.endsWith('/index.html')) {
    return !response.headers.get('Content-Type')?.startsWith('text/html');
  }
  const page = await response.clone().text();
  return BUNDLES.every((bundle) => page.includes(bundle));
}

// One refused file fails the install, which leaves the last whole version in place.
addPlugins([
  {
    cacheWillUpdate: async ({ request, response }) =>
      (await belongsToThisVersion(request, response)) ? response : null,
  },
]);
precacheAndRoute(PRECACHE, { ignoreURLParametersMatching: [/./] });

// An open page has loaded all that it needs, so taking over does not disturb it, and even a reload gets this version.
self.skipWaiting();
clientsClaim();
