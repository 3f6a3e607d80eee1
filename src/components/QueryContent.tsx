import type {ReactNode} from 'react';
import {ErrorState} from './EmptyState';
import {SkeletonRows} from './Skeleton';

interface QueryContentProps<Data> {
  query: {data: Data | undefined; error: unknown; refetch(): unknown};
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders a query's data, cached data included, or else its error or skeleton. */
export function QueryContent<Data>({
  query,
  skeleton = <SkeletonRows />,
  children,
}: QueryContentProps<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.error ? (
    <ErrorState error={query.error} onRetry={() => query.refetch()} />
  ) : (
    skeleton
  );
}
