import {waitFor} from '@testing-library/react-native';
import {setBackgroundColorAsync} from 'expo-system-ui';
import {renderApp} from '../../dev/testing/renderApp';
import {darkTheme} from '../styles/theme';

jest.mock('expo-system-ui', () => ({setBackgroundColorAsync: jest.fn()}));

test("the chosen theme reaches the system's views and the root view", async () => {
  const {device, runtime} = await renderApp();
  expect(device.setColorScheme).toHaveBeenLastCalledWith('unspecified');

  runtime.preferencesStore.setState({theme: 'dark'});

  await waitFor(() =>
    expect(device.setColorScheme).toHaveBeenLastCalledWith('dark'),
  );
  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith(
    darkTheme.colors.background,
  );
});
