import {
  buildField,
  createGrantee,
  createSpot,
  createUser,
} from '../dev/testing/seeding';
import {fetchPoint} from '../src/services/api/points';
import {expect, server, test} from './support/fixtures';
import {
  getButton,
  getTextbox,
  openPointEditor,
  openPointSheet,
  savePointEditor,
} from './support/pointScreens';

async function createSharedSpot(role) {
  const owner = await createUser(server, 'Oak Farm');
  const grantee = await createGrantee(server, owner, 'North Crew', role);
  const spot = await createSpot(owner, {
    fields: [
      buildField('Depth', 'number', '9'),
      buildField('Cleaned', 'date', '2026-10-14'),
    ],
  });
  return {owner, grantee, spot};
}

test('acceptance check 3: a viewer sees the fields and no Edit button', async ({
  openApp,
}) => {
  const {grantee, spot} = await createSharedSpot('viewer');
  const page = await openApp(grantee);

  await openPointSheet(page, spot.name);

  await expect(page.getByText('Depth')).toBeVisible();
  await expect(page.getByText('14 Oct 2026')).toBeVisible();
  await expect(getButton(page, 'Edit')).toHaveCount(0);
});

test("acceptance check 4: the owner sees an editor's number after a reload", async ({
  openApp,
}) => {
  const {owner, grantee, spot} = await createSharedSpot('editor');
  const ownerPage = await openApp(owner);
  const editorPage = await openApp(grantee);

  await openPointEditor(editorPage, spot.name);
  await getTextbox(editorPage, 'Depth').fill('12.5');
  await savePointEditor(editorPage);
  await ownerPage.reload();
  await openPointSheet(ownerPage, spot.name);

  await expect(ownerPage.getByText('12.5', {exact: true})).toBeVisible();
});

test('acceptance check 5: text in a number field blocks the save', async ({
  openApp,
}) => {
  const {owner, grantee, spot} = await createSharedSpot('editor');
  const page = await openApp(grantee);
  await openPointEditor(page, spot.name);

  await getTextbox(page, 'Depth').fill('abc');
  await getButton(page, 'Save').click();

  await expect(page.getByText('Enter a number, such as 12.5.')).toBeVisible();
  await expect(getTextbox(page, 'Depth')).toHaveValue('abc');
  expect(await fetchPoint(owner.api, spot.id)).toMatchObject({version: 1});
});

test('acceptance check 6: an editor adds an item, then deletes it', async ({
  openApp,
}) => {
  const {grantee, spot} = await createSharedSpot('editor');
  const page = await openApp(grantee);
  await openPointEditor(page, spot.name);

  await getButton(page, 'Add item').click();
  await getTextbox(page, 'Label').fill('Harvest date');
  await page.getByRole('radio', {name: 'Date'}).click();
  await getButton(page, 'Add').click();
  await savePointEditor(page);
  await expect(page.getByText('Harvest date')).toBeVisible();

  await getButton(page, 'Edit').click();
  await getButton(page, 'Delete Harvest date').click();
  await getButton(page, 'Delete item').click();
  await savePointEditor(page);
  await expect(page.getByText('Depth')).toBeVisible();
  await expect(page.getByText('Harvest date')).toHaveCount(0);
});

for (const timezoneId of [
  'Pacific/Honolulu',
  'Africa/Lagos',
  'Pacific/Tongatapu',
]) {
  test(`a date survives three saves in ${timezoneId}`, async ({openApp}) => {
    const {owner, spot} = await createSharedSpot('editor');
    const page = await openApp(owner, {timezoneId});
    await openPointSheet(page, spot.name);

    for (const depth of ['1', '2', '3']) {
      await getButton(page, 'Edit').click();
      await getButton(page, 'Cleaned: 14 Oct 2026').click();
      await getButton(page, 'Done').click();
      await getTextbox(page, 'Depth').fill(depth);
      await savePointEditor(page);
    }

    const {fields} = await fetchPoint(owner.api, spot.id);
    expect(fields).toMatchObject([{value: '3'}, {value: '2026-10-14'}]);
  });
}
