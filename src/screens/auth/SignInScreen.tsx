import {Image} from 'expo-image';
import {useRef} from 'react';
import {StyleSheet, View, type TextInput} from 'react-native';
import {object, string} from 'yup';
import logo from '../../assets/brand/logo.png';
import {AppText} from '../../components/AppText';
import {Banner, ErrorBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {PasswordField} from '../../components/PasswordField';
import {ScrollScreen} from '../../components/Screen';
import {Wordmark} from '../../components/Wordmark';
import {useSessionState, useSignIn} from '../../hooks/useAuth';
import {useForm} from '../../hooks/useForm';
import {spacing} from '../../styles/theme';
import type {AuthScreenProps} from '../../types/navigation';
import {emailSchema} from '../../utils/validation';
import {EmailField} from './EmailField';
import {SingleSignOnButton} from './SingleSignOnButton';

const validationSchema = object({
  email: emailSchema,
  password: string().required('Enter your password.'),
});

export function SignInScreen({navigation}: AuthScreenProps<'SignIn'>) {
  const sessionState = useSessionState();
  const passwordInput = useRef<TextInput>(null);
  const form = useForm({
    initialValues: {email: '', password: ''},
    validationSchema,
    submitValues: useSignIn().mutateAsync,
    fieldByErrorCode: {invalid_credentials: 'password'},
  });

  return (
    <ScrollScreen>
      <View style={styles.content}>
        <View style={styles.brand}>
          <Image source={logo} style={styles.logo} />
          <Wordmark fontSize={48} />
          <AppText color="textSecondary">
            One map for everyone on your land.
          </AppText>
        </View>
        {sessionState.status === 'signedOut' && sessionState.isExpired && (
          <Banner
            icon="lock-clock"
            tone="warning"
            message="You were signed out. Sign in again to get back to your map; anything unsent is kept."
          />
        )}
        <EmailField
          onSubmitEditing={() => passwordInput.current?.focus()}
          {...form.bindField('email')}
        />
        <PasswordField
          ref={passwordInput}
          label="Password"
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={form.submitForm}
          {...form.bindField('password')}
        />
        <Button
          label="Forgot password?"
          variant="text"
          onPress={() =>
            navigation.navigate('ForgotPassword', {email: form.values.email})
          }
          style={styles.forgotPassword}
        />
        <ErrorBanner error={form.submitError} onRetry={form.submitForm} />
        <Button
          label="Sign in"
          isBusy={form.isSubmitting}
          onPress={form.submitForm}
        />
        <SingleSignOnButton />
        <View style={styles.footer}>
          <AppText color="textSecondary">New here?</AppText>
          <Button
            label="Create an account"
            variant="text"
            onPress={() => navigation.navigate('Register')}
          />
        </View>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.sm,
  },
  brand: {marginBottom: spacing.lg},
  logo: {width: 68, height: 68, marginBottom: spacing.md},
  forgotPassword: {
    alignSelf: 'flex-end',
    marginVertical: -spacing.sm,
    marginRight: -spacing.sm,
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
