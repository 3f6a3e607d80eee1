import {useRef} from 'react';
import type {TextInput} from 'react-native';
import {object, string} from 'yup';
import {AppText} from '../../components/AppText';
import {FormScreen} from '../../components/FormScreen';
import {PasswordField} from '../../components/PasswordField';
import {useForm} from '../../hooks/useForm';
import {useChangePassword} from '../../hooks/usePasswords';
import {showToast} from '../../services/toast';
import {newPasswordSchema} from '../../utils/validation';
import {NewPasswordField} from '../auth/NewPasswordField';
import {useFormExit} from './useFormExit';

const validationSchema = object({
  currentPassword: string().required('Enter your current password.'),
  newPassword: newPasswordSchema,
});

export function ChangePasswordScreen() {
  const newPasswordInput = useRef<TextInput>(null);
  const {mutateAsync: changePassword, isSuccess} = useChangePassword();
  const form = useForm({
    initialValues: {currentPassword: '', newPassword: ''},
    validationSchema,
    async submitValues(passwords) {
      await changePassword(passwords);
      showToast('Password changed');
    },
  });
  useFormExit({
    isSaved: isSuccess,
    isDirty: form.dirty,
    message: "Your password hasn't been changed.",
  });

  return (
    <FormScreen
      title="Change password"
      submitLabel="Save"
      isSubmitting={form.isSubmitting}
      submitError={form.submitError}
      onSubmit={form.submitForm}>
      <AppText color="textSecondary">
        A new password signs out all your other devices.
      </AppText>
      <PasswordField
        label="Current password"
        autoComplete="current-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => newPasswordInput.current?.focus()}
        {...form.bindField('currentPassword')}
      />
      <NewPasswordField
        ref={newPasswordInput}
        label="New password"
        onSubmitEditing={form.submitForm}
        {...form.bindField('newPassword')}
      />
    </FormScreen>
  );
}
