import type {ContentfulStatusCode} from 'hono/utils/http-status';

/** Thrown by a route; the app turns it into the API's error body. */
export class HttpError extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    readonly code: string,
    message: string,
    readonly fieldErrors?: Record<string, string>,
  ) {
    super(message);
  }
}

export function createValidationError(fieldName: string, message: string) {
  return new HttpError(422, 'validation_failed', `${fieldName}: ${message}`, {
    [fieldName]: message,
  });
}

export function createForbiddenError(action: string) {
  return new HttpError(403, 'forbidden', `The caller may not ${action}.`);
}

/** Returns `resource`, or answers 404 when it is missing or not visible. */
export function requireFound<Resource>(
  resource: Resource | null | undefined | false,
): Resource {
  if (!resource) {
    throw new HttpError(404, 'not_found', 'The resource does not exist.');
  }
  return resource;
}
