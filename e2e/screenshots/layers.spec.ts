import {captureState} from '../support/captureState';
import {expect, test} from '../support/fixtures';
import {
  addLayer,
  fillNewLayer,
  getLayerTemplate,
  setOpacity,
} from '../support/layers';
import {failRequests, goOffline, stallRequests} from '../support/network';
import {getButton} from '../support/pointScreens';

const TILE_ROUTE = '/dev/tiles/.+';

async function openLayersSheet(openApp, user) {
  const page = await openApp(user);
  await expect(page.getByRole('img', {name: 'Long Meadow'})).toBeVisible();
  await getButton(page, 'Layers').click();
  return page;
}

test('layers', async ({openApp, demo}) => {
  const page = await openLayersSheet(openApp, demo.owner);
  await captureState(page, 'layers/empty');

  await fillNewLayer(page, {});
  await captureState(page, 'layers/form-empty');
  const address = page.getByRole('textbox', {name: 'Tile address'});
  await address.fill('https://tiles.example/{quadkey}');
  await getButton(page, 'Save').click();
  await captureState(page, 'layers/form-invalid');
  await page.getByRole('textbox', {name: 'Name'}).fill('Soil types');
  await address.fill(getLayerTemplate('missing'));
  await expect(page.getByText('No tile came back')).toBeVisible();
  await captureState(page, 'layers/form-no-tile');
  await address.fill(getLayerTemplate('soil'));
  await expect(page.getByText('The address works')).toBeVisible();
  await captureState(page, 'layers/form-preview');
  await getButton(page, 'Save').click();

  await addLayer(page, {
    Name: 'Drone survey, May',
    'Tile address': getLayerTemplate('drone'),
    Attribution: '© Vale Agronomy',
  });
  await setOpacity(page, 'Drone survey, May', 40);
  await captureState(page, 'layers/list');

  await getButton(page, 'More for Drone survey, May').click();
  await captureState(page, 'layers/menu');
  await page.getByRole('menuitem', {name: 'Delete'}).click();
  await captureState(page, 'layers/delete');
  await getButton(page, 'Cancel').click();

  await page.getByRole('switch', {name: 'Show Soil types'}).click();
  await page.getByRole('radio', {name: 'Satellite'}).click();
  await getButton(page, 'Close').click();
  await captureState(page, 'layers/satellite');

  await failRequests(page, TILE_ROUTE);
  await page.reload();
  await expect(page.getByText(/showing saved tiles/)).toBeVisible();
  await captureState(page, 'layers/server-failed');
});

test('save offline', async ({openApp, demo}) => {
  const page = await openLayersSheet(openApp, demo.owner);
  await addLayer(page, {
    Name: 'Soil',
    'Tile address': getLayerTemplate('soil'),
  });
  const visibilitySwitch = page.getByRole('switch', {name: 'Show Soil'});
  await visibilitySwitch.click();
  await getButton(page, 'Save offline').click();
  await captureState(page, 'layers/save-offline-nothing');
  await getButton(page, 'OK').click();

  await visibilitySwitch.click();
  await getButton(page, 'Save offline').click();
  await captureState(page, 'layers/save-offline');

  const detailRoute = '/dev/tiles/soil/17/.+';
  await failRequests(page, detailRoute);
  const releaseRequests = await stallRequests(page, detailRoute);
  await getButton(page, 'Download').click();
  await expect(page.getByText(/^[1-9]\d+ of /)).toBeVisible();
  await captureState(page, 'layers/save-offline-progress');

  releaseRequests();
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await captureState(page, 'layers/save-offline-failed');

  await goOffline(page);
  await captureState(page, 'layers/save-offline-offline');
});
