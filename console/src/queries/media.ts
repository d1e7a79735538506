import type { Rendition } from '@surimono/contracts/uploads';
import { skipToken, useQuery } from '@tanstack/react-query';
import { requestBlob } from '../api/httpClient';
import { useObjectUrl } from '../hooks/useObjectUrl';

/** An image element cannot send the bearer token that a private file needs, so it gets an object URL. */
export function useMediaUrl(
  storagePath: string | null | undefined,
  rendition: Rendition = 'thumbnail',
) {
  const { data, isLoading } = useQuery({
    queryKey: ['media', storagePath, rendition],
    queryFn: storagePath
      ? ({ signal }) =>
          requestBlob('GET', `/media/${storagePath}`, { query: { rendition }, signal })
      : skipToken,
    staleTime: 'static',
    retry: 3,
  });
  return { url: useObjectUrl(data), isLoading };
}
