import {useState} from 'react';
import {Button, TextInput, View} from 'react-native';
import type {DatePickerProps} from '../../src/services/device/types/datePicker';

/** Type YYYY-MM-DD into "Picked date", then press "Pick date". */
export function TestDatePicker({
  initialDate,
  onPick,
  onCancel,
}: DatePickerProps) {
  const [date, setDate] = useState(initialDate);
  return (
    <View>
      <TextInput aria-label="Picked date" value={date} onChangeText={setDate} />
      <Button title="Pick date" onPress={() => onPick(date)} />
      <Button title="Close date picker" onPress={onCancel} />
    </View>
  );
}
