import { dehydrate, hydrate, QueryClient } from '@tanstack/react-query';
import { isRefusal } from '@/api/RequestError';
import type { FileStorage } from '@/platform/PlatformServices';
import { getWorkspacePath } from '@/sync/workspace';

const PERSIST_DELAY_MS = 500;
const MAX_RETRY_COUNT = 2;
/** Change this when a persisted response changes shape. */
const CACHE_FILE_NAME = 'queries-1.json';

/** Spread into a query whose data the app needs when it starts offline. */
export const PERSISTED_QUERY_OPTIONS = { meta: { isPersisted: true }, gcTime: Infinity };

/** Creates one member's query client, restored from this device. */
export async function loadQueryClient(userId: string, fileStorage: FileStorage) {
  const queryClient = createQueryClient();
  const path = `${getWorkspacePath(userId)}/${CACHE_FILE_NAME}`;
  try {
    hydrate(queryClient, JSON.parse(await fileStorage.readText(path)), {
      defaultOptions: { queries: PERSISTED_QUERY_OPTIONS },
    });
    await queryClient.invalidateQueries();
  } catch {
    // The file is missing or damaged, and the server has its data.
  }

  function writeCache() {
    const state = dehydrate(queryClient, {
      shouldDehydrateQuery: query =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    });
    // The server has this data, so a failed write loses nothing.
    void Promise.allSettled([fileStorage.writeText(path, JSON.stringify(state))]);
  }

  /** Keeps the persisted queries on the device until the returned function is called. */
  function startPersistence() {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = queryClient.getQueryCache().subscribe(event => {
      if (
        event.type === 'updated' &&
        event.action.type === 'success' &&
        event.query.meta?.isPersisted
      ) {
        clearTimeout(timer);
        timer = setTimeout(writeCache, PERSIST_DELAY_MS);
      }
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }

  return { queryClient, startPersistence };
}

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 30_000,
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && !isRefusal(error),
      },
      // Offline, a mutation fails at once. Writes that wait for the network go through the outbox.
      mutations: { networkMode: 'always' },
    },
  });
}
