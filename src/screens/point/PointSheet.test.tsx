import {fireEvent, screen} from '@testing-library/react-native';
import {openAreaSheet} from '../../../dev/testing/pointScreens';
import {
  chooseMenuAction,
  enterText,
  pressButton,
} from '../../../dev/testing/renderApp';
import {fetchPoint, updatePoint} from '../../services/api/points';

test('a viewer reads the values and has no Edit button', async () => {
  await openAreaSheet('viewer');

  expect(screen.getByText('14 Oct 2026')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Edit'})).toBeNull();
});

test('a viewer has no History tab', async () => {
  await openAreaSheet('viewer');

  expect(screen.queryByRole('tab', {name: 'History'})).toBeNull();
});

test('an editor renames the point', async () => {
  await openAreaSheet('editor');

  await chooseMenuAction('More actions', 'Rename');
  await enterText('Name', 'Top Field');
  await pressButton('Save');

  expect(
    await screen.findByRole('heading', {name: 'Top Field'}),
  ).toBeOnTheScreen();
});

async function submitConflictingName() {
  const {owner, area} = await openAreaSheet('editor');
  await chooseMenuAction('More actions', 'Rename');
  await enterText('Name', 'Top Field');
  await updatePoint(owner.api, area.id, {version: 1, name: 'Low Field'});
  await screen.findAllByText('Low Field', {includeHiddenElements: true});
  await pressButton('Save');
  await screen.findByText('Oak Farm saved this area as “Low Field”.');
}

test("Reload puts someone else's new name in the rename dialog", async () => {
  await submitConflictingName();

  await pressButton('Reload');

  expect(await screen.findByDisplayValue('Low Field')).toBeOnTheScreen();
});

test("Overwrite replaces someone else's new name", async () => {
  await submitConflictingName();

  await pressButton('Overwrite');

  expect(
    await screen.findByRole('heading', {name: 'Top Field'}),
  ).toBeOnTheScreen();
});

test('the owner deletes the point after confirming', async () => {
  const {owner, area} = await openAreaSheet('owner');

  await chooseMenuAction('More actions', 'Delete');
  await pressButton('Delete area');

  await screen.findByText('Deleted “Long Meadow”');
  await expect(fetchPoint(owner.api, area.id)).rejects.toMatchObject({
    status: 404,
  });
});

test('an editor restores an earlier value from the history', async () => {
  const {saveAsOwner, fetchValues, runtime, user} =
    await openAreaSheet('editor');
  await saveAsOwner({Crop: 'Oats'});
  await (await runtime.getWorkspace(user.id)).pointSync.syncPoints();

  fireEvent.press(screen.getByRole('tab', {name: 'History'}));
  await pressButton('Restore old value: Wheat');
  await pressButton('Restore');

  await screen.findByText('Restored');
  expect(await fetchValues()).toMatchObject({Crop: 'Wheat'});
});
