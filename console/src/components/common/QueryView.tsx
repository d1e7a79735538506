import { SimpleGrid, Skeleton } from '@mantine/core';
import type { ReactNode } from 'react';
import { useLocale } from '../../hooks/useLocale';
import { ErrorState } from './ErrorState';

const SKELETON_LAYOUTS = {
  rows: { count: 5, columnCount: 1, heightPx: 56 },
  cards: { count: 8, columnCount: 4, heightPx: 220 },
  figures: { count: 4, columnCount: 4, heightPx: 102 },
};

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch(): unknown };
  skeleton?: keyof typeof SKELETON_LAYOUTS;
  children(data: Data): ReactNode;
}

/** Shows a query's data, or else its error or a skeleton. */
export function QueryView<Data>({ query, skeleton = 'rows', children }: QueryViewProps<Data>) {
  const { t } = useLocale();
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.error) {
    return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  }
  const { count, columnCount, heightPx } = SKELETON_LAYOUTS[skeleton];
  return (
    <SimpleGrid
      cols={columnCount}
      spacing="sm"
      w="100%"
      h="fit-content"
      role="status"
      aria-busy
      aria-label={t('common.loading')}
    >
      {Array.from({ length: count }, (_, index) => (
        <Skeleton key={index} height={heightPx} />
      ))}
    </SimpleGrid>
  );
}
