import {render} from '@testing-library/react-native';
import {useKeepAwake} from 'expo-keep-awake';
import {ProgressBar} from './ProgressBar';

jest.mock('expo-keep-awake', () => ({useKeepAwake: jest.fn()}));

test('keeps the screen on while it is shown', () => {
  render(<ProgressBar accessibilityLabel="Upload" fraction={0.5} />);

  expect(useKeepAwake).toHaveBeenCalled();
});
