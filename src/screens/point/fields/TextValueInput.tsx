import {TextField} from '../../../components/TextField';
import type {FieldInputProps} from './inputProps';

export function TextValueInput({
  label,
  input,
  error,
  onChange,
}: FieldInputProps) {
  return (
    <TextField
      label={label}
      isLabelHidden
      multiline
      value={input}
      error={error}
      onChangeText={onChange}
    />
  );
}
