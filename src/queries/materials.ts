import { materialPageSchema } from '@surimono/contracts/assets';
import { keepPreviousData } from '@tanstack/react-query';
import { v5 as createNameBasedUuid } from 'uuid';
import { fetchMaterials, type MaterialQuery } from '@/api/assets';
import { usePlatform } from '@/contexts/PlatformContext';
import { useCurrentUser, useHttpClient } from '@/contexts/SessionContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getWorkspacePath } from '@/sync/workspace';
import { usePagedQuery } from './usePagedQuery';

/**
 * Pages browsed without a search are kept on the device and used when a request fails. Each has a
 * file of its own, because artwork is too large for the persisted query cache.
 */
export function useMaterialsQuery(query: MaterialQuery) {
  const http = useHttpClient();
  const { fileStorage } = usePlatform();
  const directory = `${getWorkspacePath(useCurrentUser().id)}/materials-1`;

  async function fetchPage(page: number, signal: AbortSignal) {
    const requestPage = () => fetchMaterials(http, { ...query, page }, signal);
    if (query.q) {
      return requestPage();
    }
    const pageKey = [query.kind, query.category, page].join('/');
    const path = `${directory}/${createNameBasedUuid(pageKey, createNameBasedUuid.URL)}.json`;
    try {
      const result = await requestPage();
      // The server has this data, so a failed write loses nothing.
      await Promise.allSettled([fileStorage.writeText(path, JSON.stringify(result))]);
      return result;
    } catch (error) {
      if (signal.aborted || !(await fileStorage.hasFile(path))) {
        throw error;
      }
      return materialPageSchema.parse(JSON.parse(await fileStorage.readText(path)));
    }
  }

  return usePagedQuery({
    queryKey: ['assets', 'materials', query],
    fetchPage,
    networkMode: 'offlineFirst',
    placeholderData: useIsOnline() ? keepPreviousData : undefined,
  });
}
