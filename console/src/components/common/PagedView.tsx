import type { Page } from '@surimono/contracts/paging';
import type { ComponentProps, ReactNode } from 'react';
import { useListParameters } from '../../hooks/useListParameters';
import { NoResults } from './NoResults';
import { Pager } from './Pager';
import { QueryView } from './QueryView';

interface PagedViewProps<Item> extends Omit<
  ComponentProps<typeof QueryView<Page<Item>>>,
  'children'
> {
  emptyState?: ReactNode;
  children(items: Item[]): ReactNode;
}

/** Shows the page of a list that the URL names. */
export function PagedView<Item>({
  emptyState = <NoResults />,
  children,
  ...queryViewProps
}: PagedViewProps<Item>) {
  const { page, setPage } = useListParameters();
  return (
    <QueryView {...queryViewProps}>
      {({ items, next }) => (
        <>
          {items.length > 0 ? children(items) : emptyState}
          <Pager page={page} nextPage={next} onChange={setPage} />
        </>
      )}
    </QueryView>
  );
}
