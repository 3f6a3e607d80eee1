import Toast from 'react-native-toast-message';
import {getErrorMessage} from './api/errorMessages';
import {isTransientError} from './api/apiError';

const ERROR_VISIBILITY_MS = 7000;

export function showToast(message: string): void {
  Toast.show({type: 'success', text1: message});
}

/** Shows why an action failed, with a Retry button when `retry` may succeed. */
export function showErrorToast(error: unknown, retry?: () => void): void {
  Toast.show({
    type: 'error',
    text1: getErrorMessage(error),
    visibilityTime: ERROR_VISIBILITY_MS,
    props: {retry: isTransientError(error) ? retry : undefined},
  });
}
