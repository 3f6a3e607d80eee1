import {generateWalk} from '../../dev/location/walks';
import {getButton, getTextbox} from './pointScreens';

export function setLocationMode(page, mode) {
  return page.evaluate(value => window.previewLocation.setMode(value), mode);
}

/** Taps Track, and declines the offer of "always" that follows a user's first start. */
export async function startTracking(page) {
  await getButton(page, 'Track').click();
  await getButton(page, 'Not now').click();
}

/** Delivers a whole walk at once, and advances the page's clock to its end. */
export async function simulateWalk(page, options) {
  const [from, startedAt] = await page.evaluate(() => [
    window.previewLocation.position,
    Date.now(),
  ]);
  await page.evaluate(
    fixes => {
      const getNow = Date.now;
      Date.now = () => getNow() + (fixes.length - 1) * 1000;
      return window.previewLocation.emitFixes(fixes);
    },
    generateWalk({from, startedAt, ...options}),
  );
}

export async function saveTrack(page, name) {
  await getButton(page, 'Stop').click();
  await getTextbox(page, 'Name').fill(name);
  await getButton(page, 'Save').click();
  await page.getByRole('heading', {name}).waitFor();
}

export function openTracksTab(page) {
  return page.getByRole('tab', {name: 'Tracks'}).click();
}
