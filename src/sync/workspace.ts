import { createStore } from 'zustand/vanilla';
import { DesignLibrary } from './DesignLibrary';
import { DesignSync } from './DesignSync';
import { DraftStorage } from './DraftStorage';
import { isLocalRef } from './localRefs';
import { MediaCache } from './MediaCache';
import { operations } from './operations';
import { Outbox } from './Outbox';
import { processEach } from './processEach';
import { refreshThumbnails, type ThumbnailRenderer } from './refreshThumbnails';
import { RetryLoop } from './RetryLoop';
import { SerialTask } from './SerialTask';
import type { SyncContext, SyncEvent } from './syncContext';
import { isPendingImage, UploadQueue } from './UploadQueue';

const AUTOSAVE_DELAY_MS = 3000;

interface WorkspaceOptions extends Omit<SyncContext, 'rootPath' | 'emitEvent'> {
  userId: string;
  renderThumbnail: ThumbnailRenderer;
}

/** The prefix of a member's keys and files. `v1` is the version of their format. */
export function getWorkspacePath(userId: string): string {
  return `v1/users/${userId}`;
}

/** Opens one member's designs, queues and caches on this device. */
export async function openWorkspace({ userId, renderThumbnail, ...services }: WorkspaceOptions) {
  const listeners = new Set<(event: SyncEvent) => void>();
  const context: SyncContext = {
    ...services,
    rootPath: getWorkspacePath(userId),
    emitEvent: event => listeners.forEach(listener => listener(event)),
  };
  /** `hasSynced` and `error` are the outcome of the latest design sync. */
  const statusStore = createStore(() => ({
    hasSynced: false,
    error: null as unknown,
    hasDamagedFile: false,
  }));
  listeners.add(
    ({ type }) => type === 'fileDamaged' && statusStore.setState({ hasDamagedFile: true }),
  );
  const media = new MediaCache(context);
  const storage = new DraftStorage(context);
  const designs = new DesignLibrary(context, storage, isEditing =>
    designLoop.scheduleRun(isEditing ? AUTOSAVE_DELAY_MS : 0),
  );
  const [uploads] = await Promise.all([
    UploadQueue.openQueue(context, media),
    storage.loadDrafts(),
  ]);
  const designSync = await DesignSync.openReplica(context, { storage, library: designs, uploads });
  const outbox = await Outbox.openOutbox(context, { uploads, designSync });
  await uploads.restoreImages(storage.listDrafts().flatMap(draft => draft.imageRefs));

  const referencedRefs = new Set([
    ...storage.listDrafts().flatMap(draft => draft.imageRefs.concat(draft.thumbnailRef ?? [])),
    ...outbox.store.getState().flatMap(entry => entry.mediaRefs),
  ]);
  // Only here can no undo history refer to a file. A pending image stays, for "My uploads".
  await uploads.removeFiles(
    uploads.store
      .getState()
      .filter(entry => !referencedRefs.has(entry.localRef) && !isPendingImage(entry))
      .map(entry => entry.localRef),
  );
  void Promise.allSettled([media.evictFiles(referencedRefs)]);

  const thumbnailTask = new SerialTask(() => refreshThumbnails(storage, uploads, renderThumbnail));
  const prefetchRefs = new Set<string>();

  async function syncDesigns() {
    storage
      .listDrafts()
      .filter(draft => draft.localDirty || designs.isLocked(draft.id))
      .flatMap(draft => draft.imageRefs.filter(imageRef => !isLocalRef(imageRef)))
      .forEach(imageRef => prefetchRefs.add(imageRef));
    prefetchLoop.scheduleRun();
    await storage.flushWrites();
    await thumbnailTask.requestRun();
    try {
      await designSync.syncDesigns();
      statusStore.setState({ hasSynced: true, error: null });
    } catch (error) {
      statusStore.setState({ error });
      throw error;
    }
  }

  const designLoop: RetryLoop = new RetryLoop(syncDesigns);
  const prefetchLoop = new RetryLoop(() =>
    processEach([...prefetchRefs], async imageRef => {
      await media.prefetchImage(imageRef);
      prefetchRefs.delete(imageRef);
    }),
  );
  const uploadLoop = new RetryLoop(() => uploads.sendPendingImages());
  const outboxLoops = operations.map(
    operation => new RetryLoop(() => outbox.sendEntries(operation)),
  );
  const loops = [uploadLoop, designLoop, prefetchLoop, ...outboxLoops];
  uploads.store.subscribe(() => uploadLoop.scheduleRun());
  outbox.store.subscribe(() => outboxLoops.forEach(loop => loop.scheduleRun()));

  return {
    designs,
    uploads,
    outbox,
    media,
    statusStore,
    /** Writes, sends and fetches designs now. Rejects if anything has to be retried. */
    syncDesigns,
    requestSync: () => designLoop.scheduleRun(),
    flushWrites: () => storage.flushWrites(),
    /** Enabling, even when already enabled, starts all background work at once. */
    setBackgroundSync: (isEnabled: boolean) => loops.forEach(loop => loop.setEnabled(isEnabled)),
    subscribeToEvents(listener: (event: SyncEvent) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export type Workspace = Awaited<ReturnType<typeof openWorkspace>>;

/** Removes everything that this device holds for a member. */
export async function eraseWorkspace(
  userId: string,
  { keyValueStorage, fileStorage }: Pick<SyncContext, 'keyValueStorage' | 'fileStorage'>,
) {
  const rootPath = getWorkspacePath(userId);
  const keys = (await keyValueStorage.getAllKeys()).filter(key => key.startsWith(`${rootPath}/`));
  await Promise.all([
    fileStorage.removePath(rootPath),
    ...keys.map(key => keyValueStorage.removeItem(key)),
  ]);
}
