import {PasswordField} from '../../components/PasswordField';
import type {TextFieldProps} from '../../components/TextField';

export function NewPasswordField(props: TextFieldProps) {
  return (
    <PasswordField
      hint="At least 8 characters."
      autoComplete="new-password"
      enterKeyHint="go"
      {...props}
    />
  );
}
