import {getPicturePath} from '../../dev/demo/pictureFiles';

/** Presses `buttonName`, and answers its picker with demo pictures or Playwright file payloads. */
export async function pickFiles(page, buttonName, files) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: buttonName, exact: true}).click();
  await (
    await chooser
  ).setFiles(
    files.map(file => (typeof file === 'string' ? getPicturePath(file) : file)),
  );
}

/** `source` is 'camera' or 'library'. */
export function denySource(page, source) {
  return page.evaluate(
    key => localStorage.setItem(key, 'denied'),
    `preview.${source}`,
  );
}
