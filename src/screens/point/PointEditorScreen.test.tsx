import {screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {setLocale} from '../../../dev/testing/mocks/localization';
import {
  openAreaEditor,
  selectDefaultArea,
  submitEditor,
} from '../../../dev/testing/pointScreens';
import {enterText, pressButton} from '../../../dev/testing/renderApp';

test('a decimal comma is read in a German locale', async () => {
  setLocale({languageTag: 'de-DE', decimalSeparator: ','});
  const {fetchValues} = await openAreaEditor();

  await enterText('Moisture', '1,234');
  await submitEditor();

  expect(await fetchValues()).toMatchObject({Moisture: '1.234'});
});

test('a negative number can be typed key by key', async () => {
  await openAreaEditor();

  for (const text of ['-', '-3', '-3,']) {
    await enterText('Moisture', text);
    expect(await screen.findByDisplayValue(text)).toBeOnTheScreen();
  }

  expect(screen.getByLabelText('Moisture').props.keyboardType).toBe(
    Platform.select({ios: 'numbers-and-punctuation', android: 'numeric'}),
  );
});

test('an invalid number blocks the save with an inline error', async () => {
  const {backend} = await openAreaEditor();

  await enterText('Moisture', 'abc');
  await pressButton('Save');

  expect(
    await screen.findByText('Enter a number, such as 12.5.'),
  ).toBeOnTheScreen();
  expect(backend.switches.countRequests('PATCH /points/*')).toBe(0);
});

test('a duplicate label is refused', async () => {
  await openAreaEditor();

  await pressButton('Add item');
  await enterText('Label', 'crop');
  await pressButton('Add');

  expect(await screen.findByText(/already has an item/)).toBeOnTheScreen();
});

test('a renamed item keeps its value', async () => {
  const {fetchValues} = await openAreaEditor();

  await pressButton('Rename Crop');
  await enterText('Label', 'Variety');
  await pressButton('Rename');
  await screen.findByLabelText('Variety');
  await submitEditor();

  expect(await fetchValues()).toEqual({
    Variety: 'Wheat',
    Moisture: '9.5',
    Sown: '2026-10-14',
  });
});

test('a new order is saved', async () => {
  const {fetchValues} = await openAreaEditor();

  await pressButton('Reorder items');
  await pressButton('Move Sown up');
  await pressButton('Done');
  await submitEditor();

  expect(Object.keys(await fetchValues())).toEqual([
    'Crop',
    'Sown',
    'Moisture',
  ]);
});

test('Cancel discards the changes after a confirmation', async () => {
  await openAreaEditor();
  await enterText('Crop', 'Oats');
  await screen.findByDisplayValue('Oats');

  await pressButton('Cancel');
  await submitEditor('Discard');
  await pressButton('Edit');

  expect(await screen.findByDisplayValue('Wheat')).toBeOnTheScreen();
});

test('an offline save is blocked, and its draft survives a restart', async () => {
  const {device, restartApp} = await openAreaEditor();
  device.network.setOnline(false);
  await enterText('Crop', 'Oats');
  await pressButton('Save');
  await screen.findByText(/not saved/);

  await restartApp();
  await selectDefaultArea();
  await pressButton('Edit draft');

  expect(await screen.findByDisplayValue('Oats')).toBeOnTheScreen();
});

test('a 403 response shows the permission message and keeps the text', async () => {
  const {backend} = await openAreaEditor();
  backend.switches.failRequests('PATCH /points/*', 403);

  await enterText('Crop', 'Oats');
  await pressButton('Save');

  expect(await screen.findByText(/don't have permission/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Oats')).toBeOnTheScreen();
});

test.each(['timeout', 'lostResponse'])(
  'Retry completes a save after %s',
  async failure => {
    const {backend, fetchValues} = await openAreaEditor();
    backend.switches.failRequests('PATCH /points/*', failure);
    await enterText('Crop', 'Oats');
    await pressButton('Save');

    await submitEditor('Retry');

    expect(await fetchValues()).toMatchObject({Crop: 'Oats'});
  },
);
