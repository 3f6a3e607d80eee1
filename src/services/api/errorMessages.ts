import {ApiError} from './apiError';

const MESSAGES: Record<string, string> = {
  offline: "You're offline. Connect and try again.",
  unreachable: "Couldn't reach Hedgerow. Check your connection and try again.",
  timeout: 'The connection is too slow. Try again.',
  service_unavailable: "Hedgerow isn't available right now. Try again soon.",
  internal_error: 'Something went wrong on the server.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  token_invalid: 'Sign in again to continue.',
  invalid_credentials: "That e-mail and password don't match.",
  email_taken: 'That e-mail already has an account. Sign in instead.',
  sso_failed: "Single sign-on didn't finish. Try again.",
  sso_expired: 'The sign-in page was open too long. Try again.',
  sso_email_taken:
    'That e-mail already has an account. Sign in with its password.',
  sso_email_missing:
    "Your provider didn't share a verified e-mail address. Ask your administrator.",
  sso_other_account:
    'That was a different account. Sign in with this one to confirm.',
  forbidden: "You don't have permission to do that.",
  not_found: 'This was deleted or is no longer shared with you.',
  version_conflict: 'Changed by someone else. Check it and try again.',
  state_conflict: 'This has changed since you opened it. Check it again.',
  validation_failed: "Something you entered isn't valid. Check it and retry.",
  file_rejected: "A file can't be sent. Remove or replace the marked one.",
  tile_server_failed: "The layer's server didn't send its tiles.",
  tile_invalid: "The layer's address didn't return a map image.",
  tile_storage_full:
    'Saved tiles have filled their space. Clear them in Settings to save more.',
  payload_too_large: 'This is too large to send.',
};

/** Returns the sentence that tells the user why an action failed. */
export function getErrorMessage(error: unknown): string {
  // No form field shows a geometry's error, which the server words for users.
  const message =
    error instanceof ApiError
      ? (error.fieldErrors.geometry ?? MESSAGES[error.code])
      : undefined;
  return message ?? 'Something went wrong. Try again.';
}
