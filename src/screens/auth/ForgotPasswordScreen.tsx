import {object} from 'yup';
import {AppText} from '../../components/AppText';
import {ErrorBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ScrollScreen} from '../../components/Screen';
import {DetailHeader} from '../../components/ScreenHeader';
import {useForm} from '../../hooks/useForm';
import {useRequestPasswordReset} from '../../hooks/usePasswords';
import type {AuthScreenProps} from '../../types/navigation';
import {emailSchema} from '../../utils/validation';
import {EmailField} from './EmailField';

const validationSchema = object({email: emailSchema});

export function ForgotPasswordScreen({
  navigation,
  route,
}: AuthScreenProps<'ForgotPassword'>) {
  const {mutateAsync: requestReset} = useRequestPasswordReset();
  const form = useForm({
    initialValues: {email: route.params.email},
    validationSchema,
    async submitValues(values) {
      const email = values.email.trim();
      await requestReset(email);
      navigation.navigate('ResetPassword', {email});
    },
  });

  return (
    <ScrollScreen header={<DetailHeader title="Forgot password" />}>
      <AppText color="textSecondary">
        We'll e-mail you a code that lets you choose a new password.
      </AppText>
      <EmailField
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
        {...form.bindField('email')}
      />
      <ErrorBanner error={form.submitError} onRetry={form.submitForm} />
      <Button
        label="Send code"
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </ScrollScreen>
  );
}
