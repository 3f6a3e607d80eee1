/**
 * Builds every query key. The first element names the resource, so
 * `buildQueryKey('posts')` invalidates all queries of that resource.
 */
export function buildQueryKey(
  resource: string,
  ...parameters: (string | number | null)[]
) {
  return [resource, ...parameters] as const;
}
