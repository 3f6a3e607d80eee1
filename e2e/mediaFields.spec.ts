import {readFileSync} from 'node:fs';
import {getPicturePath} from '../dev/demo/pictureFiles';
import {
  buildField,
  createArea,
  createGrantee,
  createUser,
} from '../dev/testing/seeding';
import {expect, server, test} from './support/fixtures';
import {pickFiles} from './support/pickers';
import {
  getButton,
  getTextbox,
  openPointEditor,
  openPointSheet,
  savePointEditor,
} from './support/pointScreens';

async function createOwnerWithArea() {
  const owner = await createUser(server, 'Oak Farm');
  const fields = [
    buildField('Crop', 'text'),
    buildField('Photos', 'image'),
    buildField('Reports', 'file'),
  ];
  await createArea(owner, {fields});
  return owner;
}

test("a viewer opens the photo and the file of the owner's restored draft", async ({
  openApp,
}) => {
  const owner = await createOwnerWithArea();
  const viewer = await createGrantee(server, owner, 'Vera', 'viewer');
  const report = {
    name: 'Bodenprüfung.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('pH 6.8'),
  };
  const ownerPage = await openApp(owner);
  await openPointEditor(ownerPage, 'Long Meadow');
  await getButton(ownerPage, 'Add photo to Photos').click();
  await pickFiles(ownerPage, 'Take photo', ['wheat.jpg']);
  await pickFiles(ownerPage, 'Add file to Reports', [report]);
  await getButton(ownerPage, `Remove ${report.name}`).waitFor();
  await getTextbox(ownerPage, 'Crop').fill('Wheat');

  await ownerPage.reload();
  await openPointSheet(ownerPage, 'Long Meadow');
  await getButton(ownerPage, 'Edit draft').click();
  await savePointEditor(ownerPage);

  const page = await openApp(viewer);
  await openPointSheet(page, 'Long Meadow');
  const download = page.waitForEvent('download');
  await page.getByRole('button', {name: `Open ${report.name}`}).click();
  expect((await download).suggestedFilename()).toBe(report.name);
  expect(readFileSync(await (await download).path())).toEqual(report.buffer);

  await getButton(page, 'Photo 1 of 1').click();
  const photo = page.getByRole('img', {name: 'Full-screen photo'});
  await expect(photo.locator('img').last()).toHaveJSProperty(
    'naturalWidth',
    1080,
  );
});

test('a truncated photo gets an inline error, with the form intact', async ({
  openApp,
}) => {
  const page = await openApp(await createOwnerWithArea());
  const buffer = readFileSync(getPicturePath('wheat.jpg')).subarray(0, 9000);
  await openPointEditor(page, 'Long Meadow');
  await getTextbox(page, 'Crop').fill('Wheat');
  await getButton(page, 'Add photo to Photos').click();
  await pickFiles(page, 'Choose from library', [
    {name: 'cut.jpg', mimeType: 'image/jpeg', buffer},
  ]);
  await getButton(page, 'Remove photo 1').waitFor();

  await getButton(page, 'Save').click();

  await expect(page.getByText(/cut\.jpg.*damaged or incomplete/)).toBeVisible();
  await expect(getTextbox(page, 'Crop')).toHaveValue('Wheat');
});
