import {isAxiosError, isCancel} from 'axios';

/** A failed API call. `code` is the server's, or one of offline, unreachable, timeout, cancelled and unexpected_response. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly status: number | null = null,
    readonly fieldErrors: Record<string, string> = {},
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** For a delete: not_found means that an earlier attempt, or someone else, has done it. */
export function ignoreNotFound(error: unknown): void {
  if (!hasErrorCode(error, 'not_found')) {
    throw error;
  }
}

/** True when the same request may succeed later. The server may have applied it already. */
export function isTransientError(error: unknown): boolean {
  return (
    hasErrorCode(error, 'offline', 'unreachable', 'timeout', 'rate_limited') ||
    (error instanceof ApiError && (error.status ?? 0) >= 500)
  );
}

/** Converts an error response. A proxy's response has no JSON body. */
export function createResponseError(status: number, body: unknown): ApiError {
  const {code, message, fieldErrors} = (body ?? {}) as Partial<ApiError>;
  return new ApiError(
    code ?? (status === 413 ? 'payload_too_large' : 'unexpected_response'),
    message ?? `The server answered status=${status}.`,
    status,
    fieldErrors ?? {},
  );
}

/** Converts an axios error to an ApiError, and returns any other error unchanged. */
export function convertAxiosError(error: unknown): unknown {
  if (isCancel(error)) {
    return new ApiError('cancelled', 'The request was aborted.');
  }
  if (!isAxiosError(error)) {
    return error;
  }
  if (error.response) {
    return createResponseError(error.response.status, error.response.data);
  }
  const isTimeout = error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT';
  return new ApiError(isTimeout ? 'timeout' : 'unreachable', error.message);
}
