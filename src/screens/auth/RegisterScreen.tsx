import {useRef} from 'react';
import type {TextInput} from 'react-native';
import {object} from 'yup';
import {AppText} from '../../components/AppText';
import {ErrorBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ScrollScreen} from '../../components/Screen';
import {DetailHeader} from '../../components/ScreenHeader';
import {useRegistration} from '../../hooks/useAuth';
import {useForm} from '../../hooks/useForm';
import {emailSchema, newPasswordSchema} from '../../utils/validation';
import {EmailField} from './EmailField';
import {NewPasswordField} from './NewPasswordField';

const validationSchema = object({
  email: emailSchema,
  password: newPasswordSchema,
});

export function RegisterScreen() {
  const passwordInput = useRef<TextInput>(null);
  const form = useForm({
    initialValues: {email: '', password: ''},
    validationSchema,
    submitValues: useRegistration().mutateAsync,
    fieldByErrorCode: {email_taken: 'email'},
  });

  return (
    <ScrollScreen header={<DetailHeader title="Create an account" />}>
      <AppText color="textSecondary">
        Map your own land, or join a team that shares theirs with you.
      </AppText>
      <EmailField
        hint="Nobody else on Hedgerow sees it."
        onSubmitEditing={() => passwordInput.current?.focus()}
        {...form.bindField('email')}
      />
      <NewPasswordField
        ref={passwordInput}
        label="Password"
        onSubmitEditing={form.submitForm}
        {...form.bindField('password')}
      />
      <ErrorBanner error={form.submitError} onRetry={form.submitForm} />
      <Button
        label="Create account"
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </ScrollScreen>
  );
}
