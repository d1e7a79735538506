import type { ReactNode } from 'react';
import { useIsOnline } from '@/hooks/useIsOnline';
import { ErrorView } from './ErrorView';
import { OfflineView } from './OfflineView';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch(): unknown };
  skeleton: ReactNode;
  children(data: Data): ReactNode;
}

/** Shows a query's data, or else its offline, error or loading state. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>) {
  const isOnline = useIsOnline();
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (!isOnline) {
    return <OfflineView />;
  }
  return query.error ? <ErrorView error={query.error} onRetry={query.refetch} /> : skeleton;
}
