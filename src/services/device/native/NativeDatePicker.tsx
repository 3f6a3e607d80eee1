import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent, useState} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {Dialog} from '../../../components/Dialog';
import {useTheme} from '../../../styles/themeContext';
import {parseCalendarDate, toCalendarDate} from '../../../utils/calendarDate';
import type {DatePickerProps} from '../types/datePicker';

/** Opens the dialog once. The library's component resets the chosen day whenever a callback changes. */
function AndroidDatePicker({initialDate, onPick, onCancel}: DatePickerProps) {
  const handlePick = useEffectEvent(onPick);
  const handleCancel = useEffectEvent(onCancel);
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseCalendarDate(initialDate),
      onValueChange: (_event, picked) => handlePick(toCalendarDate(picked)),
      onDismiss: () => handleCancel(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [initialDate]);
  return null;
}

function IosDatePicker({
  title,
  initialDate,
  onPick,
  onCancel,
}: DatePickerProps) {
  const {colors, isDark} = useTheme();
  const [date, setDate] = useState(() => parseCalendarDate(initialDate));
  return (
    <Dialog title={title} onDismiss={onCancel}>
      <DateTimePicker
        mode="date"
        display="inline"
        value={date}
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, picked) => setDate(picked)}
        style={styles.calendar}
      />
      <Button label="Done" onPress={() => onPick(toCalendarDate(date))} />
      <Button label="Cancel" variant="text" onPress={onCancel} />
    </Dialog>
  );
}

export const NativeDatePicker =
  Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({
  // Its width is fixed, and on a narrow phone it needs the dialog's padding on both sides.
  calendar: {alignSelf: 'center'},
});
