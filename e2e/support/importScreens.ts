import {pickFiles} from './pickers';
import {getButton} from './pointScreens';

/** A worker reads each file in a new process. */
export const JOB_TIMEOUT = {timeout: 60_000};

export async function openImportExport(page) {
  await page.getByRole('tab', {name: 'Profile'}).click();
  await page.getByRole('button', {name: 'Import and export'}).click();
  await getButton(page, 'Import a file').waitFor();
}

export function pickImportFile(page, buttonName, name, content) {
  const file = {
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  };
  return pickFiles(page, buttonName, [file]);
}

export async function confirmImport(page) {
  await page
    .getByRole('button', {name: /^Import [\d,]+ point/})
    .click(JOB_TIMEOUT);
  await page.getByText(/^Imported [\d,]+ point/).waitFor(JOB_TIMEOUT);
}
