import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {AttachmentUpload} from '../hooks/useAttachmentUpload';
import {spacing} from '../styles/theme';
import {ErrorBanner} from './Banner';
import {Button} from './Button';
import {UploadProgress} from './media/UploadProgress';
import {ScrollScreen} from './Screen';
import {FormHeader} from './ScreenHeader';

interface FormScreenProps {
  title: string;
  submitLabel: string;
  canSubmit?: boolean;
  isSubmitting: boolean;
  submitError: unknown;
  /** Its progress shows in the header, where Stop works while the form is locked. */
  upload?: AttachmentUpload;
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
  upload,
  onSubmit,
  children,
}: FormScreenProps) {
  const submitButton = (
    <Button
      label={submitLabel}
      shape="pill"
      isBusy={isSubmitting}
      isDisabled={!canSubmit || upload?.isPicking}
      onPress={onSubmit}
    />
  );
  return (
    <ScrollScreen
      isLocked={isSubmitting}
      header={
        <>
          <FormHeader title={title} action={submitButton} />
          {upload?.progress && (
            <View style={styles.status}>
              <UploadProgress upload={upload} />
            </View>
          )}
          {submitError ? (
            <View style={styles.status}>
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
  status: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
});
