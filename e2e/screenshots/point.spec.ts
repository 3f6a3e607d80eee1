import {
  buildField,
  createArea,
  createGrantee,
  createShare,
  createSpot,
  createUser,
} from '../../dev/testing/seeding';
import {deletePoint, updatePoint} from '../../src/services/api/points';
import {captureState} from '../support/captureState';
import {expect, server, test} from '../support/fixtures';
import {
  failRequests,
  goOffline,
  goOnline,
  stallRequests,
} from '../support/network';
import {
  expandPointSheet,
  getButton,
  getTextbox,
  openPointEditor,
  openPointSheet,
} from '../support/pointScreens';

const LONG_NAME =
  'The long meadow beside the old mill race, below the church and behind the dairy';
const LONG_NOTE =
  'The wet corner by the gate stood in water until March. Keep the sprayer off it after rain, and leave the headland for the beetle bank.';

async function createTeam(name = 'Long Meadow') {
  const owner = await createUser(server, 'Oak Farm');
  const editor = await createGrantee(server, owner, 'North Crew', 'editor');
  const fields = [
    buildField('Crop', 'text', 'Winter wheat'),
    buildField('Soil moisture (%)', 'number', '12.5'),
    buildField('Sown', 'date', '2026-10-14'),
    buildField('Harvest date', 'date'),
  ];
  return {owner, editor, area: await createArea(owner, {name, fields})};
}

function changeCrop({owner, area}) {
  return updatePoint(owner.api, area.id, {
    version: area.version,
    fields: [{...area.fields[0], value: 'Spring barley'}],
  });
}

test('sheet of the owner', async ({openApp, demo}) => {
  const page = await openApp(demo.owner);
  await openPointSheet(page, 'Long Meadow');
  await captureState(page, 'point/sheet');

  await getButton(page, 'More actions').click();
  await captureState(page, 'point/menu');

  await page.getByRole('menuitem', {name: 'Rename'}).click();
  await captureState(page, 'point/rename');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'More actions').click();
  await page.getByRole('menuitem', {name: 'Delete'}).click();
  await captureState(page, 'point/delete');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Edit').click();
  await getButton(page, 'Rename Crop').click();
  await captureState(page, 'point/rename-item');

  await getButton(page.getByRole('alertdialog'), 'Cancel').click();
  await getButton(page, 'Add item').click();
  await captureState(page, 'point/add-item');
});

test('sheet of a viewer', async ({openApp, demo}) => {
  const page = await openApp(demo.viewer);
  await openPointSheet(page, 'Long Meadow');
  await captureState(page, 'point/sheet-viewer');
});

test('sheet with a long name and no items', async ({openApp}) => {
  const owner = await createUser(server, 'Oak Farm');
  await createArea(owner, {name: LONG_NAME});
  const page = await openApp(owner);
  await openPointSheet(page, LONG_NAME);
  await captureState(page, 'point/sheet-empty');
});

test('history', async ({openApp}) => {
  const team = await createTeam();
  await changeCrop(team);
  const page = await openApp(team.editor);
  await openPointSheet(page, team.area.name);
  await expandPointSheet(page, team.area.name);
  const endFailure = await failRequests(page, '/points/*/history');
  await page.getByRole('tab', {name: 'History'}).click();
  await captureState(page, 'point/history-error', getButton(page, 'Retry'));

  await endFailure();
  const releaseRequests = await stallRequests(page, '/points/*/history');
  await getButton(page, 'Retry').click();
  await captureState(page, 'point/history-loading');

  releaseRequests();
  const restoreButton = getButton(page, 'Restore old value: Winter wheat');
  await captureState(page, 'point/history', restoreButton);

  await restoreButton.click();
  await captureState(page, 'point/history-restore');

  await getButton(page, 'Cancel').click();
  await page.getByRole('tab', {name: 'Details'}).click();
  await goOffline(page);
  await page.getByRole('tab', {name: 'History'}).click();
  await captureState(page, 'point/history-offline', getButton(page, 'Retry'));
});

test('spot with a move and a long value in its history', async ({openApp}) => {
  const {owner} = await createTeam(LONG_NAME);
  const note = buildField('Notes', 'text', LONG_NOTE);
  const spot = await createSpot(owner, {name: 'Trough', fields: [note]});
  await updatePoint(owner.api, spot.id, {
    version: spot.version,
    geometry: {type: 'Point', coordinates: [5.001234, 52.000456]},
    fields: [{...note, value: `Drained in May.\n${LONG_NOTE}`}],
  });
  const page = await openApp(owner);
  await openPointSheet(page, 'Trough');
  await captureState(page, 'point/sheet-spot');

  await expandPointSheet(page, 'Trough');
  await page.getByRole('tab', {name: 'History'}).click();
  await captureState(
    page,
    'point/history-moved',
    page.getByLabel(/^After: 52/),
  );

  // click() would scroll the sheet's clipped container, which no finger can.
  await getButton(page, 'Show all').dispatchEvent('click');
  await captureState(
    page,
    'point/history-long-value',
    getButton(page, 'Show less'),
  );
});

test('rename conflict', async ({openApp}) => {
  const {owner, editor, area} = await createTeam();
  const page = await openApp(editor);
  await openPointSheet(page, area.name);
  await getButton(page, 'More actions').click();
  await page.getByRole('menuitem', {name: 'Rename'}).click();
  await getTextbox(page, 'Name').fill('Top Field');
  await updatePoint(owner.api, area.id, {version: 1, name: 'Mill Piece'});

  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Reload')).toBeVisible();
  await captureState(page, 'point/rename-conflict');
});

test('editor', async ({openApp}) => {
  const {editor, area} = await createTeam();
  const page = await openApp(editor);
  await openPointEditor(page, area.name);
  await captureState(page, 'point/editor');

  await getButton(page, 'Sown: 14 Oct 2026').click();
  await captureState(page, 'point/editor-date');

  await getButton(page, 'Done').click();
  await getButton(page, 'Reorder items').click();
  await captureState(page, 'point/editor-reorder');

  await getButton(page, 'Done').click();
  await getTextbox(page, 'Soil moisture (%)').fill('abc');
  await getButton(page, 'Save').click();
  await captureState(page, 'point/editor-invalid');

  await getButton(page, 'Cancel').click();
  await captureState(page, 'point/editor-discard');
});

test('failed saves', async ({openApp}) => {
  const team = await createTeam();
  await createArea(team.owner, {
    name: 'Top Field',
    geometry: {type: 'Point', coordinates: [5.004, 52]},
  });
  const page = await openApp(team.editor);
  await openPointEditor(page, team.area.name);
  await getTextbox(page, 'Crop').fill('Winter oats');
  await goOffline(page);
  await getButton(page, 'Save').click();
  await captureState(page, 'point/editor-offline');

  await goOnline(page);
  const endFailure = await failRequests(page, 'PATCH /points/*');
  await getButton(page, 'Save').click();
  await captureState(page, 'point/editor-error');

  await endFailure();
  await changeCrop(team);
  await getButton(page, 'Retry').click();
  await expect(page.getByText('Changed by someone else')).toBeVisible();
  await captureState(page, 'point/editor-conflict');

  await deletePoint(team.owner.api, team.area.id);
  await getButton(page, 'Overwrite').click();
  await expect(page.getByText(/This point was deleted/)).toBeVisible();
  await captureState(page, 'point/editor-deleted');

  await getButton(page, 'Move').click();
  await captureState(page, 'point/picker');
});

test('editor after the permission is lost', async ({openApp}) => {
  const {owner, editor, area} = await createTeam();
  const page = await openApp(editor);
  await openPointEditor(page, area.name);
  await getTextbox(page, 'Crop').fill('Winter oats');

  await createShare(owner, editor, 'viewer');
  await expect(page.getByText(/don't have permission/)).toBeVisible();
  await captureState(page, 'point/editor-forbidden');
});
