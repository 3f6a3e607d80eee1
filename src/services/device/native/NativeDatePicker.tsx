import DateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {Platform} from 'react-native';
import {Button} from '../../../components/Button';
import {Dialog} from '../../../components/Dialog';
import {useTheme} from '../../../styles/themeContext';
import {parseCalendarDate, toCalendarDate} from '../../../utils/calendarDate';
import type {DatePickerProps} from '../types/datePicker';

export function NativeDatePicker({
  title,
  initialDate,
  onPick,
  onCancel,
}: DatePickerProps) {
  const {colors, isDark} = useTheme();
  const [date, setDate] = useState(() => parseCalendarDate(initialDate));

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        mode="date"
        value={date}
        onValueChange={(_event, picked) => onPick(toCalendarDate(picked))}
        onDismiss={onCancel}
      />
    );
  }
  return (
    <Dialog title={title} onDismiss={onCancel}>
      <DateTimePicker
        mode="date"
        display="inline"
        value={date}
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, picked) => setDate(picked)}
      />
      <Button label="Done" onPress={() => onPick(toCalendarDate(date))} />
      <Button label="Cancel" variant="text" onPress={onCancel} />
    </Dialog>
  );
}
