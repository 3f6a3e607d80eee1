import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {NativeDatePicker} from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

beforeEach(() => jest.clearAllMocks());

function createPicker(onPick = jest.fn()) {
  return (
    <NativeDatePicker
      title="Sown"
      initialDate="2026-10-14"
      onPick={onPick}
      onCancel={jest.fn()}
    />
  );
}

function getPickerProps() {
  return Platform.OS === 'android'
    ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0]
    : screen.UNSAFE_getByType(DateTimePicker).props;
}

test('opens at local noon of the initial date', () => {
  render(createPicker());

  expect(getPickerProps().value).toEqual(new Date(2026, 9, 14, 12));
});

test('a render of the parent does not set the date again', () => {
  render(createPicker());
  const {value} = getPickerProps();

  screen.rerender(createPicker());

  expect(getPickerProps().value).toBe(value);
});

test('returns the local calendar date to the latest callback', () => {
  const onPick = jest.fn();
  render(createPicker());
  screen.rerender(createPicker(onPick));

  act(() => getPickerProps().onValueChange({}, new Date(2026, 9, 20, 23, 59)));
  if (Platform.OS === 'ios') {
    fireEvent.press(screen.getByRole('button', {name: 'Done'}));
  }

  expect(onPick).toHaveBeenCalledWith('2026-10-20');
});

if (Platform.OS === 'ios') {
  test('centres the fixed-width calendar in its dialog', () => {
    render(createPicker());

    expect(getPickerProps().style).toMatchObject({alignSelf: 'center'});
  });
}
