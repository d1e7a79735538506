import { pageQuerySchema } from '@surimono/contracts/paging';
import { useSearchParams } from 'react-router';

/** Keeps a list's search text, filters and page in the URL, so that Back and reloading restore them. */
export function useListParameters() {
  const [searchParams, setSearchParams] = useSearchParams();
  const parameters: Partial<Record<string, string>> = Object.fromEntries(searchParams);

  /** Returns to the first page, unless `changes` names another. */
  function updateParameters(changes: Record<string, string>) {
    const entries = Object.entries({ ...parameters, page: '', ...changes });
    setSearchParams(
      entries.filter(([, value]) => value),
      { replace: 'q' in changes },
    );
  }

  return {
    parameters,
    q: parameters.q ?? '',
    page: pageQuerySchema.catch({ page: 1 }).parse(parameters).page,
    updateParameters,
    setPage(page: number) {
      updateParameters({ page: String(page) });
      window.scrollTo(0, 0);
    },
  };
}
