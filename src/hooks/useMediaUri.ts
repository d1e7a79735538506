import type { Rendition } from '@surimono/contracts/uploads';
import { useQuery } from '@tanstack/react-query';
import { getMediaUrl } from '@/api/media';
import { useHttpClient } from '@/contexts/SessionContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';

/** Returns a displayable URI. Catalog images are public and use the system's HTTP cache. */
export function useMediaUri(mediaRef: string, rendition: Rendition) {
  const http = useHttpClient();
  const { media } = useWorkspace();
  const isPublic = mediaRef.startsWith('catalog/');
  const fileQuery = useQuery({
    queryKey: ['mediaUri', mediaRef, rendition],
    queryFn: () => media.getFileUri(mediaRef, rendition),
    enabled: !isPublic,
    networkMode: 'always',
    refetchOnReconnect: true,
    staleTime: Infinity,
  });
  return {
    uri: isPublic ? getMediaUrl(http, mediaRef, rendition) : fileQuery.data,
    hasFailed: fileQuery.isError,
  };
}
