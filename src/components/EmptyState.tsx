import {StyleSheet, View} from 'react-native';
import {hasErrorCode} from '../services/api/apiError';
import {getErrorMessage} from '../services/api/errorMessages';
import {spacing} from '../styles/theme';
import {AppText} from './AppText';
import {Button} from './Button';
import type {IconName} from './Icon';
import {Illustration} from './Illustration';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: {label: string; icon?: IconName; onPress(): void};
}

export function EmptyState({icon, title, message, action}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <Illustration icon={icon} />
      <View style={styles.texts}>
        <AppText role="heading" variant="sheetTitle" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

interface ErrorStateProps {
  error: unknown;
  onRetry(): void;
}

/** Replaces content that failed to load. */
export function ErrorState({error, onRetry}: ErrorStateProps) {
  const isOffline = hasErrorCode(error, 'offline');
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off' : 'error-outline'}
      title={isOffline ? 'No connection' : "Couldn't load this"}
      message={getErrorMessage(error)}
      action={{label: 'Retry', icon: 'refresh', onPress: onRetry}}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
  },
  texts: {gap: spacing.sm, maxWidth: 320},
  action: {width: '100%', maxWidth: 320},
});
