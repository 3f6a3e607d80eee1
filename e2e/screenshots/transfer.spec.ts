import {buildFarmGeoJson} from '../../dev/testing/importFiles';
import {createUser} from '../../dev/testing/seeding';
import {updatePoint} from '../../src/services/api/points';
import {captureState} from '../support/captureState';
import {expect, server, test} from '../support/fixtures';
import {
  confirmImport,
  JOB_TIMEOUT,
  openImportExport,
  pickImportFile,
} from '../support/importScreens';
import {failRequests, goOffline, stallRequests} from '../support/network';
import {getButton} from '../support/pointScreens';

const LONG_FILE_NAME =
  'Field boundaries of the home farm and the rented land, autumn survey 2026.geojson';
const GRID_TABLE =
  'Name,Easting,Northing\nWell,155000,463000\nGate,155120,463080\nPump,154900,463150';
const QUESTION_FILES = {
  encoding: Buffer.from('name,lat,lon\nPré du Château,47.1,2.1', 'latin1'),
  latitude: 'Name,A,B\nWell,46.52,6.63',
  date: 'lat,lon,Sown\n52.1,5.1,03/04/2026',
  number: 'lat;lon;Yield\n52.1;5.1;1,250',
};

test.slow();

async function captureWhenShown(page, text, state) {
  await expect(page.getByText(text).last()).toBeVisible(JOB_TIMEOUT);
  await captureState(page, `transfer/${state}`);
}

/** The demo farm's export, with a line and a binary float for the preview to report. */
async function buildDemoFile(demo) {
  const {features} = await demo.owner.api({url: '/exports/points'});
  const plainFeatures = features.map(({geometry, properties}) => ({
    type: 'Feature',
    geometry,
    properties: {name: properties.name, Crop: properties.Crop, Rate: 0.1 + 0.2},
  }));
  const line = JSON.parse(buildFarmGeoJson()).features.at(-1);
  return JSON.stringify({
    type: 'FeatureCollection',
    features: [...plainFeatures, line],
  });
}

test('import and undo', async ({openApp, demo}) => {
  const user = await createUser(server, 'Hill Farm');
  const page = await openApp(user);
  await captureWhenShown(page, /No points yet/, 'empty-map');
  await openImportExport(page);
  await captureWhenShown(page, /no points of your own/, 'home-empty');

  const releaseUpload = await stallRequests(page, 'POST /imports');
  const releasePoll = await stallRequests(page, 'GET /imports/*');
  await pickImportFile(
    page,
    'Import a file',
    LONG_FILE_NAME,
    await buildDemoFile(demo),
  );
  await captureWhenShown(page, 'Sending the file', 'uploading');
  releaseUpload();
  await captureWhenShown(page, 'Reading the file', 'reading');
  releasePoll();
  await captureWhenShown(page, 'Name the points by', 'preview');
  await page.getByRole('button', {name: /Change/}).click();
  await page.getByText(/Nothing is on your map yet/).scrollIntoViewIfNeeded();
  await captureState(page, 'transfer/preview-name-column');

  const stopFailing = await failRequests(page, 'POST /imports/*/commit');
  await page.getByRole('button', {name: /^Import \d+ points/}).click();
  await captureWhenShown(page, /Something went wrong/, 'preview-error');
  await stopFailing();
  await confirmImport(page);
  await captureState(page, 'transfer/committed');
  await getButton(page, 'Back').click();
  await captureWhenShown(page, /Covers your own/, 'home');

  const {points} = await user.api({url: `/owners/${user.id}/points`});
  await updatePoint(user.api, points[0].id, {version: 1, name: 'Top Field'});
  await page.getByRole('button', {name: /^Undo/}).click();
  await captureWhenShown(page, 'Undo this import?', 'undo-confirmation');
  await getButton(page, 'Remove points').click();
  await captureWhenShown(page, /^Kept 1 point/, 'undo-result');
  await getButton(page, 'OK').click();
  await page.getByRole('button', {name: /Undone/}).click();
  await captureWhenShown(page, 'Import undone', 'undone');
});

test('questions', async ({openApp}) => {
  const page = await openApp(await createUser(server, 'Hill Farm'));
  await openImportExport(page);
  for (const [name, content] of Object.entries(QUESTION_FILES)) {
    await pickImportFile(page, 'Import a file', `${name}.csv`, content);
    await page.getByRole('radio').first().click(JOB_TIMEOUT);
    await captureState(page, `transfer/question-${name}`);
    await getButton(page, 'Back').click();
  }

  await pickImportFile(page, 'Import a file', 'wells.csv', GRID_TABLE);
  await captureWhenShown(page, /RD New/, 'coordinate-system');
  const searchField = page.getByLabel('Country or code');
  await searchField.fill('Atlantis');
  await captureWhenShown(page, /Nothing found/, 'coordinate-system-none');
  await searchField.fill('Netherlands');
  await page.getByRole('radio', {name: /RD New/}).click();
  await captureState(page, 'transfer/coordinate-system-search');
  await getButton(page, 'Continue').click();
  await captureWhenShown(page, /Placed with/, 'preview-answered');
  await stallRequests(page, 'GET /imports/*');
  await getButton(page, 'Import 3 points').click();
  await captureWhenShown(page, 'Adding 3 points', 'committing');
  await getButton(page, 'Back').click();
  await captureWhenShown(page, /Waiting for your answer/, 'home-unfinished');
});

test('failures', async ({openApp}) => {
  const page = await openApp(await createUser(server, 'Hill Farm'));
  const releaseList = await stallRequests(page, 'GET /imports');
  await openImportExport(page);
  await captureState(page, 'transfer/home-loading');
  releaseList();

  await pickImportFile(page, 'Import a file', 'plots.zip', 'not a zip');
  await captureWhenShown(page, 'This file is damaged', 'failed');
  await pickImportFile(
    page,
    'Choose another file',
    'wells.csv',
    'name,lat,lon\nWell,0,0',
  );
  await captureWhenShown(page, 'Nothing here can be imported', 'all-skipped');
  await failRequests(page, 'POST /imports');
  await pickImportFile(page, 'Choose another file', 'wells.csv', GRID_TABLE);
  await captureWhenShown(page, "Couldn't send the file", 'upload-error');

  await page.reload();
  await openImportExport(page);
  const stopFailing = await failRequests(page, 'GET /imports/*');
  await page.getByRole('button', {name: /plots.zip/}).click();
  await captureWhenShown(page, "Couldn't load this", 'load-error');
  await stopFailing();
  await stallRequests(page, 'GET /imports/*');
  await getButton(page, 'Retry').click();
  await captureState(page, 'transfer/loading');
  await getButton(page, 'Back').click();
  await goOffline(page);
  await captureWhenShown(page, /connect to import/, 'home-offline');
});
