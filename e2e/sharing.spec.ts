import {createArea, createUser} from '../dev/testing/seeding';
import {expect, server, test} from './support/fixtures';
import {goOffline} from './support/network';
import {openProfile, pressButtons} from './support/peopleScreens';

test("sharing changes reach the other person's map without a reload", async ({
  openApp,
}) => {
  const owner = await createUser(server, 'Elm Farm');
  await createArea(owner);
  const ownerPage = await openApp(owner);
  const workerPage = await openApp(await createUser(server, 'Fencing Crew'));
  const area = workerPage.getByRole('img', {name: 'Long Meadow'});
  const editButton = workerPage.getByRole('button', {
    name: 'Edit',
    exact: true,
  });

  await test.step('a viewer share fills the map', async () => {
    await openProfile(ownerPage, /^Friends/);
    await ownerPage.getByLabel('Search by name').fill('fencing crew');
    await pressButtons(ownerPage, 'Add Fencing Crew');
    await openProfile(workerPage, /1 request/, 'Accept Elm Farm', 'Back');
    await workerPage.getByRole('tab', {name: 'Map'}).click();

    await pressButtons(ownerPage, /^Fencing Crew/);
    await ownerPage.getByRole('radio', {name: 'Viewer'}).click();

    await area.click();
    await expect(
      workerPage.getByRole('heading', {name: 'Long Meadow'}),
    ).toBeVisible();
    await expect(editButton).toHaveCount(0);
  });

  await test.step("a group's editor role shows Edit", async () => {
    await pressButtons(ownerPage, 'Back', 'Back', 'Groups', 'New group');
    await ownerPage.getByRole('textbox', {name: 'Name'}).fill('Harvest');
    await pressButtons(ownerPage, 'Create group', 'Add members');
    await ownerPage.getByRole('checkbox', {name: 'Fencing Crew'}).click();
    await pressButtons(ownerPage, 'Add');
    await ownerPage.getByRole('radio', {name: 'Editor'}).click();

    await expect(editButton).toBeVisible();
  });

  await test.step('removing the friend empties the map and the cache', async () => {
    await pressButtons(
      ownerPage,
      'Back',
      'Back',
      /^Friends/,
      /^Fencing Crew/,
      'Remove friend',
    );
    await expect(ownerPage.getByText(/They leave your group/)).toBeVisible();
    await pressButtons(ownerPage, 'Remove friend');

    await expect(area).toHaveCount(0);
    await expect(workerPage.getByText(/^No points yet/)).toBeVisible();
    await goOffline(workerPage);
    await workerPage.reload();
    await expect(workerPage.getByText(/^No points yet/)).toBeVisible();
  });
});
