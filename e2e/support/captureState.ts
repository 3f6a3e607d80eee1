import path from 'node:path';
import {PROJECT_DIRECTORY} from '../../dev/scripts/environment';
import {scalePageText} from './textScale';

const SMALL_VIEWPORT = {width: 320, height: 640};
const LARGE_TEXT_SCALE = 2;
const TRANSITION_MS = 400;

async function saveScreenshot(page, fileName, subject) {
  await page.waitForTimeout(TRANSITION_MS);
  await subject?.evaluate(element =>
    element.scrollIntoView({block: 'nearest', container: 'nearest'}),
  );
  await page.screenshot({
    path: path.join(PROJECT_DIRECTORY, 'screenshots', `${fileName}.png`),
  });
}

/**
 * Saves the page as screenshots/`name`.light.png, .dark.png and .large.png
 * (320 points wide with 200% text), and leaves it as it was. The locator
 * `subject` is scrolled into view in each.
 */
export async function captureState(page, name, subject?) {
  await saveScreenshot(page, `${name}.light`, subject);
  await page.emulateMedia({colorScheme: 'dark'});
  await saveScreenshot(page, `${name}.dark`, subject);
  await page.emulateMedia({colorScheme: 'light'});

  const viewport = page.viewportSize();
  await page.setViewportSize(SMALL_VIEWPORT);
  const restoreText = await page.evaluateHandle(
    scalePageText,
    LARGE_TEXT_SCALE,
  );
  await saveScreenshot(page, `${name}.large`, subject);
  await restoreText.evaluate(restore => restore());
  await page.setViewportSize(viewport);
  await page.waitForTimeout(TRANSITION_MS);
}

/** Waits for `text`, then captures the state. */
export async function captureWithText(page, text, name) {
  await page.getByText(text).filter({visible: true}).first().waitFor();
  await captureState(page, name);
}
