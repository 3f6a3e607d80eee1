import {
  buildSquare,
  createArea,
  createGrantee,
  createSpot,
  createUser,
} from '../dev/testing/seeding';
import {expect, server, test} from './support/fixtures';
import {goOffline} from './support/network';

const OUTSIDE_GEOMETRY = {type: 'Point', coordinates: [5.003, 52.001]};

function getOverlay(page, name) {
  return page.getByRole('img', {name, exact: true});
}

test('acceptance check 2: an area, a circle inside it and a marker outside', async ({
  openApp,
}) => {
  const owner = await createUser(server, 'Oak Farm');
  await createArea(owner, {name: 'Long Meadow'});
  await createSpot(owner, {name: 'Trough'});
  await createSpot(owner, {name: 'Gate', geometry: OUTSIDE_GEOMETRY});

  const page = await openApp(owner);

  for (const [name, overlayType] of [
    ['Long Meadow', 'polygon'],
    ['Trough', 'circle'],
    ['Gate', 'pin'],
  ]) {
    const overlay = getOverlay(page, name);
    await expect(overlay).toHaveAttribute('data-overlay', overlayType);
    await expect(overlay).toBeInViewport({ratio: 1});
  }
  await expect(page.locator('[data-overlay]')).toHaveCount(3);
});

test("acceptance check 8: unchecking an owner hides that owner's points only", async ({
  openApp,
}) => {
  const owner = await createUser(server, 'Oak Farm');
  const viewer = await createGrantee(server, owner, 'North Crew', 'viewer');
  await createArea(owner, {name: 'Long Meadow'});
  await createSpot(owner, {name: 'Trough'});
  await createArea(viewer, {
    name: 'Yard',
    geometry: buildSquare(5, 51.999, 0.001),
  });
  const page = await openApp(viewer);
  await expect(getOverlay(page, 'Long Meadow')).toBeVisible();

  await page.getByRole('button', {name: 'Owners'}).click();
  await page.getByRole('checkbox', {name: 'Oak Farm'}).click();

  await expect(getOverlay(page, 'Long Meadow')).toHaveCount(0);
  await expect(getOverlay(page, 'Trough')).toHaveCount(0);
  await expect(getOverlay(page, 'Yard')).toBeVisible();
});

test('a tapped point stays visible above its sheet, offline too', async ({
  openApp,
}) => {
  const owner = await createUser(server, 'Oak Farm');
  await createArea(owner, {name: 'Long Meadow'});
  const page = await openApp(owner);
  const area = getOverlay(page, 'Long Meadow');
  await expect(area).toBeVisible();
  await goOffline(page);
  await page.reload();

  await area.click();

  const title = page.getByRole('heading', {name: 'Long Meadow'});
  await expect(page.getByRole('tab', {name: 'Details'})).toBeInViewport();
  const areaBox = await area.boundingBox();
  const titleBox = await title.boundingBox();
  expect(areaBox.y).toBeGreaterThan(0);
  expect(areaBox.y + areaBox.height).toBeLessThan(titleBox.y);
});
