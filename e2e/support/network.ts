import path from 'node:path';
import {API_URL, PREVIEW_URL} from './addresses';
import {EXPORT_DIRECTORY} from './previewExport';

/**
 * Handles the API requests that match `pattern`, an optional method and a path
 * in which `*` is one segment: '/posts' or 'PATCH /points/*'. Resolves to the
 * function that ends the interception.
 */
async function interceptRequests(page, pattern, handleRoute) {
  const [pathPattern, method] = pattern.split(' ').reverse();
  const pathRegExp = new RegExp(`^${pathPattern.replaceAll('*', '[^/]+')}$`);
  const isMatch = url =>
    url.origin === API_URL && pathRegExp.test(url.pathname);
  await page.route(isMatch, route =>
    !method || route.request().method() === method
      ? handleRoute(route)
      : route.fallback(),
  );
  return () => page.unroute(isMatch);
}

/** Holds matching requests. The returned function lets them continue. */
export async function stallRequests(page, pattern) {
  let releaseRequests;
  const release = new Promise(resolve => (releaseRequests = resolve));
  await interceptRequests(page, pattern, async route => {
    await release;
    await route.fallback();
  });
  return releaseRequests;
}

/** Answers matching requests with an API error. The returned function ends that. */
export function failRequests(
  page,
  pattern,
  {status = 500, code = 'internal_error', fieldErrors = {}} = {},
) {
  return interceptRequests(page, pattern, route =>
    route.fulfill({
      status,
      headers: {'Access-Control-Allow-Origin': '*'},
      json: {code, message: `Injected status=${status}.`, fieldErrors},
    }),
  );
}

/** Runs in the page. Chromium's offline emulation does not reach navigator.onLine after a reload. */
function overrideOnlineFlag() {
  Object.defineProperty(navigator, 'onLine', {
    configurable: true,
    get: () => !sessionStorage.getItem('isOffline'),
  });
}

/** Cuts the network. The app's own files still load, as on a phone, so `page.reload()` is an offline restart. */
export async function goOffline(page) {
  await page.route(`${PREVIEW_URL}/**`, route => {
    const {pathname} = new URL(route.request().url());
    const fileName = pathname === '/' ? 'index.html' : pathname;
    return route.fulfill({path: path.join(EXPORT_DIRECTORY, fileName)});
  });
  // Chromium treats a page served from a route as public, and would keep it from the API later.
  await page.context().grantPermissions(['local-network-access']);
  await page.addInitScript(overrideOnlineFlag);
  await page.evaluate(() => sessionStorage.setItem('isOffline', 'true'));
  await page.context().setOffline(true);
}

export async function goOnline(page) {
  await page.context().setOffline(false);
  await page.evaluate(() => {
    sessionStorage.removeItem('isOffline');
    window.dispatchEvent(new Event('online'));
  });
}
