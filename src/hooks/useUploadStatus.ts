import { useStore } from 'zustand';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import type { QueuedUpload } from '@/sync/UploadQueue';
import { useIsOnline } from './useIsOnline';

export type UploadPhase = 'uploading' | 'converting' | 'waiting' | 'failed' | 'refused';

/** Describes a file that is not uploaded yet. `fraction` is how much of it has been sent. */
export function useUploadStatus({ localRef, refusal, needsConversion }: QueuedUpload) {
  const { uploads } = useWorkspace();
  const isOnline = useIsOnline();
  const fraction = useStore(uploads.progressStore, fractions => fractions[localRef]);
  const hasFailed = useStore(uploads.failureStore, failures => failures[localRef]);

  function getPhase(): UploadPhase {
    if (refusal) {
      return 'refused';
    }
    if (!isOnline) {
      return 'waiting';
    }
    if (hasFailed && fraction === undefined) {
      return 'failed';
    }
    return needsConversion && fraction === 1 ? 'converting' : 'uploading';
  }

  return { phase: getPhase(), fraction: fraction ?? 0 };
}
