import {Platform} from 'react-native';
import {TextField} from '../../../components/TextField';
import type {FieldInputProps} from './inputProps';

// The numeric and decimal keypads of iOS have no minus key.
const KEYBOARD_TYPE =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function NumberValueInput({
  label,
  input,
  error,
  onChange,
}: FieldInputProps) {
  return (
    <TextField
      label={label}
      isLabelHidden
      keyboardType={KEYBOARD_TYPE}
      autoCorrect={false}
      value={input}
      error={error}
      onChangeText={onChange}
    />
  );
}
