import {fireEvent, screen} from '@testing-library/react-native';
import {openAreaSheet} from '../../../../dev/testing/pointScreens';
import {pressButton} from '../../../../dev/testing/renderApp';

function openHistory() {
  fireEvent.press(screen.getByRole('tab', {name: 'History'}));
}

test('a long value is shortened until it is expanded', async () => {
  const {saveAsOwner} = await openAreaSheet('owner');
  await saveAsOwner({Crop: 'Oats\nRye\nPeas\nBeans\nClover'});
  openHistory();
  await screen.findByText(/Beans…$/);

  await pressButton('Show all');

  expect(await screen.findByText(/Clover$/)).toBeOnTheScreen();
});

test('earlier changes load on request', async () => {
  const {saveAsOwner} = await openAreaSheet('owner');
  for (let index = 0; index < 25; index++) {
    await saveAsOwner({Crop: `Mix ${index}`, Moisture: String(index)});
  }
  openHistory();

  fireEvent.press(await screen.findByText('Show earlier changes'));

  expect(await screen.findByText('Created')).toBeOnTheScreen();
});
