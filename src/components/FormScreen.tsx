import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../styles/theme';
import {ErrorBanner} from './Banner';
import {Button} from './Button';
import {ScrollScreen} from './Screen';
import {FormHeader} from './ScreenHeader';

interface FormScreenProps {
  title: string;
  submitLabel: string;
  canSubmit?: boolean;
  isSubmitting: boolean;
  submitError: unknown;
  onSubmit(): void;
  children: ReactNode;
}

/** A form with its submit button in the header. The error stays in view however far it scrolls. */
export function FormScreen({
  title,
  submitLabel,
  canSubmit = true,
  isSubmitting,
  submitError,
  onSubmit,
  children,
}: FormScreenProps) {
  const submitButton = (
    <Button
      label={submitLabel}
      shape="pill"
      isBusy={isSubmitting}
      isDisabled={!canSubmit}
      onPress={onSubmit}
    />
  );
  return (
    <ScrollScreen
      isLocked={isSubmitting}
      header={
        <>
          <FormHeader title={title} action={submitButton} />
          {submitError ? (
            <View style={styles.error}>
              <ErrorBanner error={submitError} onRetry={onSubmit} />
            </View>
          ) : null}
        </>
      }>
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  error: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
});
