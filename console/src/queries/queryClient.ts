import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { RequestError } from '../api/httpClient';

/** How soon one staff member sees what another has changed. */
export const REFRESH_INTERVAL_MS = 10_000;

/** Every mutation, even a refused one, refreshes what is on screen before it settles. */
export function createQueryClient(onSessionEnd: () => void): QueryClient {
  function handleError(error: Error) {
    if (error instanceof RequestError && error.code === 'unauthenticated') {
      onSessionEnd();
    }
  }
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: 1, networkMode: 'always' },
      mutations: { networkMode: 'always' },
    },
    queryCache: new QueryCache({ onError: handleError }),
    mutationCache: new MutationCache({
      onError: handleError,
      onSettled: () => queryClient.invalidateQueries(),
    }),
  });
  return queryClient;
}
