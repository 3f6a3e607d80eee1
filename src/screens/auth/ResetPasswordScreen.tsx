import {object, string} from 'yup';
import {AppText} from '../../components/AppText';
import {ErrorBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ScrollScreen} from '../../components/Screen';
import {DetailHeader} from '../../components/ScreenHeader';
import {TextField} from '../../components/TextField';
import {useConfirmPasswordReset} from '../../hooks/useAuth';
import {useForm} from '../../hooks/useForm';
import {useRequestPasswordReset} from '../../hooks/usePasswords';
import {showErrorToast, showToast} from '../../services/toast';
import type {AuthScreenProps} from '../../types/navigation';
import {newPasswordSchema} from '../../utils/validation';
import {NewPasswordField} from './NewPasswordField';

const validationSchema = object({
  code: string()
    .trim()
    .required('Enter the 8 digits from the e-mail.')
    .matches(/^\d{8}$/, 'Enter the 8 digits from the e-mail.'),
  newPassword: newPasswordSchema,
});

export function ResetPasswordScreen({route}: AuthScreenProps<'ResetPassword'>) {
  const {email} = route.params;
  const {mutateAsync: confirmReset} = useConfirmPasswordReset();
  const codeRequest = useRequestPasswordReset();
  const form = useForm({
    initialValues: {code: '', newPassword: ''},
    validationSchema,
    submitValues: ({code, newPassword}) =>
      confirmReset({email, code: code.trim(), password: newPassword}),
  });

  function resendCode(): void {
    codeRequest.mutate(email, {
      onSuccess: () => showToast('New code sent. The old one no longer works.'),
      onError: error => showErrorToast(error, resendCode),
    });
  }

  return (
    <ScrollScreen header={<DetailHeader title="Check your e-mail" />}>
      <AppText color="textSecondary">
        If <AppText variant="bodyStrong">{email}</AppText> has an account, a
        code is on its way. A new password signs out all your other devices.
      </AppText>
      <TextField
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        {...form.bindField('code')}
      />
      <NewPasswordField
        label="New password"
        onSubmitEditing={form.submitForm}
        {...form.bindField('newPassword')}
      />
      <ErrorBanner error={form.submitError} onRetry={form.submitForm} />
      <Button
        label="Set password and sign in"
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
      <Button
        label="Send a new code"
        variant="text"
        isBusy={codeRequest.isPending}
        onPress={resendCode}
      />
    </ScrollScreen>
  );
}
