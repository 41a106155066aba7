import type { ReactNode } from 'react';
import { isRefusal } from '@/api/errors';
import { ErrorState } from './EmptyState';
import { RowSkeletons } from './Skeleton';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch(): unknown };
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders the loading, error or loaded state. Cached data stays unless the server now refuses it. */
export function QueryView<Data>({
  query,
  skeleton = <RowSkeletons rowCount={3} />,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined && !isRefusal(query.error)) return children(query.data);
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
}
