import {readFile} from 'node:fs/promises';
import {buildFarmGeoJson} from '../dev/testing/importFiles';
import {
  buildField,
  createArea,
  createSpot,
  createUser,
} from '../dev/testing/seeding';
import {expect, server, test} from './support/fixtures';
import {
  confirmImport,
  openImportExport,
  pickImportFile,
} from './support/importScreens';
import {getButton} from './support/pointScreens';

async function listContents(user) {
  const {points} = await user.api({url: `/owners/${user.id}/points`});
  return points
    .map(({name, geometry, fields}) => ({
      name,
      geometry,
      fields: fields.map(({label, type, value}) => ({label, type, value})),
    }))
    .sort((first, second) => first.name.localeCompare(second.name));
}

test('an imported file appears on the map, and Undo removes it', async ({
  openApp,
}) => {
  const page = await openApp(await createUser(server, 'Oak Farm'));

  await pickImportFile(page, 'Import', 'farm.geojson', buildFarmGeoJson());
  await confirmImport(page);
  await getButton(page, 'Show on map').click();
  await expect(page.getByRole('img', {name: 'Mill Piece'})).toBeVisible();

  await openImportExport(page);
  await getButton(page, 'Undo farm.geojson').click();
  await getButton(page, 'Remove points').click();
  await expect(page.getByText('Removed 3 points')).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', {name: 'Map'}).click();
  await expect(page.getByText(/No points yet/)).toBeVisible();
});

test('a GeoJSON export imports into another account with equal content', async ({
  openApp,
}) => {
  const owner = await createUser(server, 'Oak Farm');
  const successor = await createUser(server, 'Hill Farm');
  await createArea(owner, {
    name: 'Łąka 東',
    fields: [
      buildField('Yield', 'number', '123456789012345678.123456789'),
      buildField('Code', 'text', '070'),
      buildField('Sown', 'date', '2026-10-14'),
      buildField('Harvest', 'date'),
    ],
  });
  await createSpot(owner, {fields: [buildField('Code', 'number', '-3')]});
  const ownerPage = await openApp(owner);
  await openImportExport(ownerPage);

  const downloadEvent = ownerPage.waitForEvent('download');
  await ownerPage.getByRole('button', {name: /For GIS programs/}).click();
  const download = await downloadEvent;
  const content = await readFile(await download.path());
  const page = await openApp(successor);
  await pickImportFile(page, 'Import', download.suggestedFilename(), content);
  await confirmImport(page);

  expect(await listContents(successor)).toEqual(await listContents(owner));
});
