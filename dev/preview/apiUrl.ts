const DEFAULT_API_PORT = '8000';

/** Returns the API address on the page's own host, at the port in the `apiPort` query parameter. */
export function getApiUrl(): string {
  const {hostname, searchParams} = new URL(window.location.href);
  return `http://${hostname}:${searchParams.get('apiPort') ?? DEFAULT_API_PORT}`;
}
