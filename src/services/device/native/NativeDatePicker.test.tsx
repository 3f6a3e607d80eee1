import DateTimePicker from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {NativeDatePicker} from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => () => null);

function renderPicker(onPick) {
  render(
    <NativeDatePicker
      title="Sown"
      initialDate="2026-10-14"
      onPick={onPick}
      onCancel={jest.fn()}
    />,
  );
  return screen.UNSAFE_getByType(DateTimePicker);
}

test('opens at local noon of the initial date', () => {
  expect(renderPicker(jest.fn()).props.value).toEqual(
    new Date(2026, 9, 14, 12),
  );
});

test('returns the local calendar date', () => {
  const onPick = jest.fn();

  fireEvent(
    renderPicker(onPick),
    'valueChange',
    {},
    new Date(2026, 9, 20, 23, 59),
  );
  if (Platform.OS === 'ios') {
    fireEvent.press(screen.getByRole('button', {name: 'Done'}));
  }

  expect(onPick).toHaveBeenCalledWith('2026-10-20');
});
