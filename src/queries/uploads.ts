import type { UserUpload } from '@surimono/contracts/uploads';
import type { ImageSource } from '@surimono/document';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { getUploadSource, listUploads, unlistUpload } from '@/api/uploads';
import { useHttpClient } from '@/contexts/SessionContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import type { QueuedUpload } from '@/sync/UploadQueue';
import { PERSISTED_QUERY_OPTIONS } from './queryClient';
import { usePagedQuery } from './usePagedQuery';

const UPLOADS_KEY = ['uploads'];

/** An entry of "My uploads", which may be on the server, in this device's queue, or both. */
export interface LibraryImage {
  source: ImageSource;
  upload: UserUpload | null;
  entry?: QueuedUpload;
}

/** Lists the images that are still on their way first, and then the rest, newest first. */
function mergeLibraryImages(entries: QueuedUpload[], uploads: UserUpload[]): LibraryImage[] {
  const queuedIds = new Set(entries.map(entry => entry.upload?.id));
  const images: LibraryImage[] = [
    ...entries
      .filter(entry => entry.isListed)
      .reverse()
      .map(entry => ({
        entry,
        upload: entry.upload,
        source: entry.upload
          ? getUploadSource(entry.upload)
          : { imageRef: entry.localRef, sourceSize: entry.size },
      })),
    ...uploads
      .filter(upload => !queuedIds.has(upload.id))
      .map(upload => ({ upload, source: getUploadSource(upload) })),
  ];
  const getTimeMs = ({ upload }: LibraryImage) =>
    upload ? Date.parse(upload.createdAt) : Number.MAX_SAFE_INTEGER;
  return images.sort((first, second) => getTimeMs(second) - getTimeMs(first));
}

export function useLibraryImages() {
  const http = useHttpClient();
  const entries = useStore(useWorkspace().uploads.store);
  const query = usePagedQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: UPLOADS_KEY,
    fetchPage: (page, signal) => listUploads(http, page, signal),
    staleTime: 0,
  });
  const images = useMemo(
    () => mergeLibraryImages(entries, query.data ?? []),
    [entries, query.data],
  );
  return { images, query };
}

export function useRemoveLibraryImage() {
  const http = useHttpClient();
  const { uploads } = useWorkspace();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn({ entry, upload }: LibraryImage) {
      if (entry) {
        await uploads.unlistFile(entry.localRef);
      } else if (upload) {
        await unlistUpload(http, upload.id);
      }
      if (upload) {
        await queryClient.invalidateQueries({ queryKey: UPLOADS_KEY });
      }
    },
  });
}
