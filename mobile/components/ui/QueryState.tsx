import type { ReactNode } from 'react';
import { useIsOnline } from '@/hooks/useIsOnline';
import { ErrorState, OfflineState } from './ErrorState';
import { SkeletonList } from './Skeleton';

export interface QueryStatus {
  error: unknown;
  refetch: () => Promise<unknown>;
}

interface QueryFallbackProps {
  query: QueryStatus;
  skeleton?: ReactNode;
}

/** The offline, error or loading state of a query that has no data. */
export function QueryFallback({ query, skeleton = <SkeletonList /> }: QueryFallbackProps): ReactNode {
  const isOnline = useIsOnline();
  if (!isOnline) return <OfflineState />;
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return skeleton;
}

interface QueryStateProps<Data> extends QueryFallbackProps {
  query: QueryStatus & { data: Data | undefined };
  children: (data: Data) => ReactNode;
}

/** Renders the data whenever there is some, even if a later refetch failed. */
export function QueryState<Data>({ query, skeleton, children }: QueryStateProps<Data>): ReactNode {
  return query.data === undefined ? (
    <QueryFallback query={query} skeleton={skeleton} />
  ) : (
    children(query.data)
  );
}
