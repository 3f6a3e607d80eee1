import type {FallbackProps} from 'react-error-boundary';
import {EmptyState} from '../../components/EmptyState';
import {ScrollScreen} from '../../components/Screen';

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry(): void;
}

/** Replaces the whole app when it cannot continue. */
export function FailureScreen({title, message, onRetry}: FailureScreenProps) {
  return (
    <ScrollScreen>
      <EmptyState
        icon="error-outline"
        title={title}
        message={message}
        action={{label: 'Try again', icon: 'refresh', onPress: onRetry}}
      />
    </ScrollScreen>
  );
}

export function CrashScreen({resetErrorBoundary}: FallbackProps) {
  return (
    <FailureScreen
      title="Something went wrong"
      message="Hedgerow hit a problem and had to close this screen. Everything you saved is safe."
      onRetry={resetErrorBoundary}
    />
  );
}
