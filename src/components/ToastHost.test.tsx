import {render, screen} from '@testing-library/react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import Toast from 'react-native-toast-message';
import {ToastHost} from './ToastHost';

test('toasts appear above an open keyboard', () => {
  jest
    .mocked(useKeyboardState)
    .mockImplementation(selector => selector({isVisible: true, height: 300}));

  render(<ToastHost />);

  expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBeGreaterThan(
    300,
  );
});
