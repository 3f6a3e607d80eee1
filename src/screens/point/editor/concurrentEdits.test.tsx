import {screen, waitFor} from '@testing-library/react-native';
import {
  openAreaEditor,
  submitEditor,
} from '../../../../dev/testing/pointScreens';
import {enterText, pressButton} from '../../../../dev/testing/renderApp';
import {buildField, createSpot} from '../../../../dev/testing/seeding';
import {deletePoint, fetchPoint} from '../../../services/api/points';
import {changeShareRole} from '../../../services/api/shares';
import {createFormValues} from '../../../utils/pointForm';

async function openConflict() {
  const context = await openAreaEditor();
  await enterText('Crop', 'Oats');
  await context.saveAsOwner({Crop: 'Rye', Moisture: '14'});
  await pressButton('Save');
  await screen.findByText('Changed by someone else');
  return context;
}

test('a conflict names the author and shows both values', async () => {
  await openConflict();

  expect(screen.getByText(/Oak Farm saved this area/)).toBeOnTheScreen();
  expect(screen.getByText('Rye')).toBeOnTheScreen();
  expect(screen.getByText('Oats')).toBeOnTheScreen();
});

test("Overwrite keeps the other person's edit of another field", async () => {
  const {fetchValues} = await openConflict();

  await submitEditor('Overwrite');

  expect(await fetchValues()).toMatchObject({Crop: 'Oats', Moisture: '14'});
});

test("Reload shows the other person's values", async () => {
  await openConflict();

  await pressButton('Reload');

  expect(await screen.findByDisplayValue('Rye')).toBeOnTheScreen();
});

test('a sync does not replace the open form', async () => {
  const {saveAsOwner, runtime, user} = await openAreaEditor();

  await saveAsOwner({Crop: 'Rye'});
  await (await runtime.getWorkspace(user.id)).pointSync.syncPoints();
  await screen.findByText('Rye', {includeHiddenElements: true});

  expect(screen.getByDisplayValue('Wheat')).toBeOnTheScreen();
});

async function saveDeletedPoint() {
  const context = await openAreaEditor();
  const spot = await createSpot(context.owner, {
    fields: [buildField('Valve', 'text', 'Open')],
  });
  await enterText('Crop', 'Oats');
  await deletePoint(context.owner.api, context.area.id);
  await pressButton('Save');
  await screen.findByText(/This point was deleted/);
  return {...context, spot};
}

test('saving a deleted point keeps the text on screen', async () => {
  await saveDeletedPoint();

  expect(screen.getByDisplayValue('Oats')).toBeOnTheScreen();
});

test("the draft of a deleted point keeps only the user's own input", async () => {
  const {runtime, user, area} = await saveDeletedPoint();
  const {drafts, pointSync} = await runtime.getWorkspace(user.id);

  await pointSync.syncPoints();
  await enterText('Crop', 'Barley');

  await waitFor(() => {
    const {base, values} = drafts.store.getState()[area.id];
    expect([base.fields, Object.values(values.inputs)]).toEqual([
      [],
      ['Barley'],
    ]);
  });
});

test('the changes to a deleted point move to another point', async () => {
  const {owner, spot} = await saveDeletedPoint();

  await pressButton('Move');
  await pressButton(/Water trough/);
  await screen.findByText('Edit spot');
  await pressButton('Save');

  await screen.findByText('Saved');
  const {fields} = await fetchPoint(owner.api, spot.id);
  expect(fields).toMatchObject([
    {label: 'Valve'},
    {label: 'Crop', value: 'Oats'},
  ]);
});

test('moved changes join the draft that the other point already has', async () => {
  const {runtime, user, spot} = await saveDeletedPoint();
  const {drafts} = await runtime.getWorkspace(user.id);
  const fieldId = spot.fields[0].id;
  await drafts.saveDraft({
    kind: 'edit',
    id: spot.id,
    updatedAt: Date.now(),
    base: spot,
    values: {...createFormValues(spot, '.'), inputs: {[fieldId]: 'Leaking'}},
    editedFieldIds: [fieldId],
  });

  await pressButton('Move');
  await pressButton(/Water trough/);

  expect(await screen.findByDisplayValue('Leaking')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Oats')).toBeOnTheScreen();
});

test('an editor who becomes a viewer is offered another point', async () => {
  const {owner, user} = await openAreaEditor();
  await enterText('Crop', 'Oats');

  await changeShareRole(owner.api, user.shareId, 'viewer');

  await screen.findByText(/permission to edit this point any more/);
  expect(screen.getByRole('button', {name: 'Move'})).toBeOnTheScreen();
});
