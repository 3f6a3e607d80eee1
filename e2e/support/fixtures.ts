import {test as base, expect} from '@playwright/test';
import {loadDemo} from '../../dev/demo/demo';
import {getSecureStorageKey} from '../../dev/preview/secureStorage';
import {logIn} from '../../src/services/api/auth';
import {createPublicClient} from '../../src/services/api/client';
import {API_URL, PREVIEW_URL, server} from './addresses';

export {expect, server};

/** Returns Playwright storage state that holds a new session of `user`. */
async function buildSignedInState({email, password}) {
  const client = createPublicClient(server.httpDefaults, () => true);
  const {user, ...tokens} = await logIn(client, {email, password});
  const session = {
    name: getSecureStorageKey('session'),
    value: JSON.stringify({account: user, ...tokens}),
  };
  return {
    cookies: [],
    origins: [{origin: PREVIEW_URL, localStorage: [session]}],
  };
}

async function emulateSafeAreas(page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: {top: 44, bottom: 24},
  });
}

export const test = base.extend({
  /**
   * `openApp(user?, options?)` opens the app as a separate phone, signed in as
   * `user`. `options` holds browser context options, and `beforeLoad(page)`.
   * An uncaught error in any page fails the test.
   */
  async openApp({browser}, provide) {
    const contexts = [];
    const pageErrors = [];
    await provide(async (user, {beforeLoad, ...contextOptions} = {}) => {
      const context = await browser.newContext({
        storageState: user ? await buildSignedInState(user) : undefined,
        ...contextOptions,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error.stack ?? error));
      await emulateSafeAreas(page);
      await beforeLoad?.(page);
      await page.goto(`${PREVIEW_URL}/?apiPort=${new URL(API_URL).port}`);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },

  /** The demo farm, which exists only in the screenshots project. All its specs share it. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern
  async demo({}, provide) {
    await provide(await loadDemo(server));
  },
});
