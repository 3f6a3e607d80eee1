import {createSpot, createUser} from '../../dev/testing/seeding';
import {updatePoint} from '../../src/services/api/points';
import {captureState} from '../support/captureState';
import {expect, server, test} from '../support/fixtures';
import {failRequests, goOffline} from '../support/network';
import {getButton, getTextbox, openPointSheet} from '../support/pointScreens';
import {addCorners, moveCrosshair, startSketch} from '../support/sketching';

const CAMERA_MOVE_MS = 400;

async function openFarm(openApp, demo) {
  const page = await openApp(demo.owner);
  await page.getByRole('img', {name: 'Long Meadow'}).waitFor();
  return page;
}

test('drawing', async ({openApp, demo}) => {
  const page = await openFarm(openApp, demo);
  await getButton(page, 'Add to your map').click();
  await captureState(page, 'sketch/methods');

  await getButton(page, 'Draw an area').click();
  await addCorners(page, [
    [-60, -80],
    [110, -20],
    [30, 90],
  ]);
  await moveCrosshair(page, [-90, 50]);
  await captureState(page, 'sketch/draw');

  await getButton(page, 'Done').click();
  await goOffline(page);
  await getTextbox(page, 'Name').fill('New Piece');
  await getButton(page, 'Save').click();
  await captureState(page, 'sketch/name-offline');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Close').click();
  await captureState(page, 'sketch/discard');
});

test('crossing', async ({openApp, demo}) => {
  const page = await openFarm(openApp, demo);
  await startSketch(page, 'Draw an area');
  await addCorners(page, [
    [-60, -60],
    [120, 100],
    [0, -100],
    [-120, 100],
  ]);
  await getButton(page, 'Done').click();
  await expect(page.getByText(/crosses itself/)).toBeVisible();
  await captureState(page, 'sketch/crossing');
});

test('walking', async ({openApp, demo}) => {
  const page = await openFarm(openApp, demo);
  await startSketch(page, 'Walk a boundary');
  await page.evaluate(() => window.previewLocation.setMode('noSignal'));
  await getButton(page, 'Start').click();
  await captureState(page, 'sketch/walk-waiting');

  const corners = demo
    .getPoint('Long Meadow')
    .geometry.coordinates[0].slice(0, -4);
  for (const [index, [lng, lat]] of corners.entries()) {
    await page.evaluate(fix => window.previewLocation.emitFixes([fix]), {
      lat,
      lng,
      accuracyM: 4,
      timestamp: Date.now() + index * 5000,
    });
    await page.waitForTimeout(CAMERA_MOVE_MS);
  }
  await captureState(page, 'sketch/walk');
});

test('placing a spot', async ({openApp, demo}) => {
  const page = await openFarm(openApp, demo);
  await startSketch(page, 'Place a spot');
  await captureState(page, 'sketch/spot');
});

test('adjusting a boundary', async ({openApp, demo}) => {
  const page = await openFarm(openApp, demo);
  await openPointSheet(page, 'Long Meadow');
  await getButton(page, 'More actions').click();
  await page.getByRole('menuitem', {name: 'Edit boundary'}).click();
  await captureState(page, 'sketch/adjust');

  await addCorners(page, [[60, 0]]);
  await captureState(page, 'sketch/adjust-corner');

  await getButton(page, 'Move corner').click();
  await moveCrosshair(page, [90, 10]);
  await captureState(page, 'sketch/adjust-moving');

  await failRequests(page, 'PATCH /points/*', {
    status: 422,
    code: 'validation_failed',
    fieldErrors: {geometry: 'Each hole must stay inside the outline.'},
  });
  await getButton(page, 'Place corner').click();
  await getButton(page, 'Done').click();
  await page.getByText('Each hole must stay').waitFor();
  await captureState(page, 'sketch/refused');
});

test('moving a spot', async ({openApp}) => {
  const owner = await createUser(server, 'Oak Farm');
  const spot = await createSpot(owner);
  const page = await openApp(owner);
  await openPointSheet(page, spot.name);
  await getButton(page, 'More actions').click();
  await page.getByRole('menuitem', {name: 'Move spot'}).click();
  await page.getByText('Edit spot').waitFor();
  await moveCrosshair(page, [60, 40]);
  await captureState(page, 'sketch/move-spot');

  await updatePoint(owner.api, spot.id, {
    version: spot.version,
    geometry: {type: 'Point', coordinates: [5.0005, 52.001]},
  });
  await getButton(page, 'Save spot here').click();
  await page.getByText('Changed on another phone').waitFor();
  await captureState(page, 'sketch/overwrite');
});
