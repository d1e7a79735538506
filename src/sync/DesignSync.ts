import { documentSchema, listImageRefs, type DesignDocument } from '@surimono/document';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import {
  deleteDesign,
  fetchDesign,
  fetchDesignChanges,
  fetchLatestDesigns,
  saveDesign,
  setDesignFavourite,
} from '@/api/designs';
import { hasErrorCode, isRefusal, type RequestError } from '@/api/RequestError';
import type { DesignLibrary } from './DesignLibrary';
import { describeDocument, type Draft } from './draft';
import type { DraftStorage } from './DraftStorage';
import { JsonFileStore } from './JsonFileStore';
import { isLocalRef } from './localRefs';
import { processEach } from './processEach';
import { SerialTask } from './SerialTask';
import { createRefusal, createRefusalError, type SyncContext } from './syncContext';
import type { UploadQueue } from './UploadQueue';

const replicaSchema = z.object({ deviceId: z.string(), cursor: z.int() });

interface DesignSyncParts {
  storage: DraftStorage;
  library: DesignLibrary;
  uploads: UploadQueue;
}

/** Parsing puts the keys of both documents in the same order. */
function areDocumentsEqual(first: DesignDocument, second: DesignDocument): boolean {
  return (
    JSON.stringify(documentSchema.parse(first)) === JSON.stringify(documentSchema.parse(second))
  );
}

function ignoreNotFound(error: unknown): null {
  if (hasErrorCode(error, 'not_found')) {
    return null;
  }
  throw error;
}

/** Sends local design changes to the server, then takes the server's. */
export class DesignSync {
  private readonly task = new SerialTask(async () => {
    const [pushResult] = await Promise.allSettled([this.pushChanges()]);
    await this.pullChanges();
    if (pushResult.status === 'rejected') {
      throw pushResult.reason;
    }
  });

  private constructor(
    private readonly context: SyncContext,
    private readonly parts: DesignSyncParts,
    private readonly replica: JsonFileStore<z.infer<typeof replicaSchema>>,
  ) {}

  static async openReplica(context: SyncContext, parts: DesignSyncParts) {
    const replica = await JsonFileStore.openFile(context, 'replica.json', replicaSchema, {
      deviceId: '',
      cursor: 0,
    });
    if (replica.store.getState().deviceId === '') {
      await replica.updateState(state => ({ ...state, deviceId: createUuid() }));
    }
    return new DesignSync(context, parts, replica);
  }

  syncDesigns(): Promise<void> {
    return this.task.requestRun();
  }

  /** Syncs the design, and returns the server's hash if it still holds `document`, or else null. */
  async findDocumentHash(designId: string, document: DesignDocument): Promise<string | null> {
    const { storage, library, uploads } = this.parts;
    const isUnsent = () => {
      const draft = storage.getDraft(designId);
      return draft?.localDirty && !draft.refusal;
    };
    while (isUnsent()) {
      // Another design's failure does not concern this one.
      await this.syncDesigns().catch(error => isUnsent() && Promise.reject(error));
    }
    const current = await library.readDesign(designId);
    if (current.draft.refusal) {
      throw createRefusalError(current.draft.refusal);
    }
    return areDocumentsEqual(
      uploads.replaceUploadedRefs(current.document),
      uploads.replaceUploadedRefs(document),
    )
      ? current.draft.baseDocumentHash
      : null;
  }

  private get deviceId() {
    return this.replica.store.getState().deviceId;
  }

  private pushChanges() {
    const { storage } = this.parts;
    const changedDrafts = storage
      .listDrafts()
      .filter(
        draft => draft.isDeleted || draft.isFavouriteDirty || draft.isStale || draft.localDirty,
      );
    return processEach(changedDrafts, async ({ id }) => {
      await this.pushDeletion(id);
      await this.pushContent(id);
      await this.pushFavourite(id);
      await this.refreshStaleDraft(id);
    });
  }

  private async pushDeletion(designId: string) {
    const { storage } = this.parts;
    const draft = storage.getDraft(designId);
    if (draft?.isDeleted) {
      await deleteDesign(this.context.http, designId, {
        baseUpdatedAt: draft.baseUpdatedAt,
        deviceId: this.deviceId,
      }).catch(ignoreNotFound);
      storage.removeDraft(designId);
      this.context.emitEvent({ type: 'designSynced' });
    }
  }

  private async pushContent(designId: string) {
    const { storage, uploads } = this.parts;
    const current = storage.getDraft(designId)?.localDirty
      ? await storage.readDraft(designId)
      : null;
    if (!current?.draft.localDirty || current.draft.refusal) {
      return;
    }
    const { draft } = current;
    try {
      for (const imageRef of listImageRefs(current.document)) {
        await uploads.resolveStoragePath(imageRef);
      }
      await this.sendVersion(draft, uploads.replaceUploadedRefs(current.document));
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      this.recordRefusal(draft, error);
    }
  }

  private async sendVersion(draft: Draft, documentJson: DesignDocument) {
    const { storage, uploads } = this.parts;
    const { id, formatId, variantId, title, updatedAt, baseUpdatedAt, revision, thumbnailRef } =
      draft;
    // The design is worth saving even if its thumbnail cannot be.
    const thumbnailPath = thumbnailRef
      ? await uploads.resolveStoragePath(thumbnailRef).catch(() => undefined)
      : undefined;
    await storage.flushWrites();
    const storedDesign = await saveDesign(this.context.http, id, {
      formatId,
      variantId,
      title,
      documentJson,
      thumbnailPath,
      updatedAt,
      baseUpdatedAt,
      deviceId: this.deviceId,
      deviceRevision: revision,
    });
    // After a loss the base stays, so that a further local edit is again seen as diverged.
    const isAccepted =
      storedDesign.title === title.trim() &&
      storedDesign.variantId === variantId &&
      areDocumentsEqual(storedDesign.documentJson, documentJson);
    this.acknowledgeRevision(
      draft,
      isAccepted
        ? {
            baseUpdatedAt: storedDesign.updatedAt,
            baseDocumentHash: storedDesign.documentHash,
            isStale: false,
          }
        : { isStale: true },
    );
    this.replaceLocalRefs(draft, documentJson, thumbnailPath);
    this.context.emitEvent({ type: 'designSynced' });
    if (storedDesign.conflictCopyId) {
      this.context.emitEvent({ type: 'conflictCopy', title });
    }
  }

  /** Stores the sent form of `sentDraft`, which frees its files in the upload queue. */
  private replaceLocalRefs(sentDraft: Draft, document: DesignDocument, thumbnailPath?: string) {
    const { storage } = this.parts;
    if (thumbnailPath && storage.getDraft(sentDraft.id)?.thumbnailRef === sentDraft.thumbnailRef) {
      storage.patchDraft(sentDraft.id, { thumbnailRef: thumbnailPath });
    }
    const draft = storage.getDraft(sentDraft.id);
    if (draft?.documentId === sentDraft.documentId && draft.imageRefs.some(isLocalRef)) {
      const description = describeDocument(document);
      const thumbnailDocumentId =
        draft.thumbnailDocumentId === draft.documentId ? description.documentId : null;
      storage.putDraft({ ...draft, ...description, thumbnailDocumentId }, document);
    }
  }

  private acknowledgeRevision({ id, revision }: Draft, changes: Partial<Draft>) {
    const { storage } = this.parts;
    storage.patchDraft(id, { ...changes, localDirty: storage.getDraft(id)?.revision !== revision });
  }

  private recordRefusal(draft: Draft, error: RequestError) {
    const { storage } = this.parts;
    if (hasErrorCode(error, 'design_deleted')) {
      this.acknowledgeRevision(draft, { isStale: true });
      if (error.details.conflictCopyId) {
        this.context.emitEvent({ type: 'recovered', title: draft.title });
      }
    } else if (storage.getDraft(draft.id)?.revision === draft.revision) {
      const refusal = createRefusal(error);
      storage.patchDraft(draft.id, { refusal });
      this.context.emitEvent({ type: 'designRefused', title: draft.title, refusal });
    }
  }

  private async pushFavourite(designId: string) {
    const { storage } = this.parts;
    const draft = storage.getDraft(designId);
    if (draft?.isFavouriteDirty && (draft.baseUpdatedAt || !draft.localDirty)) {
      await setDesignFavourite(this.context.http, designId, draft.favourite).catch(ignoreNotFound);
      storage.patchDraft(designId, {
        isFavouriteDirty: storage.getDraft(designId)?.favourite !== draft.favourite,
      });
    }
  }

  private async refreshStaleDraft(designId: string) {
    const { storage, library } = this.parts;
    const draft = storage.getDraft(designId);
    if (draft?.isStale && !draft.localDirty && !library.isLocked(designId)) {
      library.applyServerState(
        designId,
        await fetchDesign(this.context.http, designId).catch(ignoreNotFound),
      );
    }
  }

  private async pullChanges() {
    const { storage, library } = this.parts;
    let { cursor } = this.replica.store.getState();
    for (let hasMore = true; hasMore;) {
      const changes = await fetchDesignChanges(this.context.http, cursor);
      changes.designs.forEach(design => library.applyServerState(design.id, design));
      changes.deletedIds.forEach(designId => library.applyServerState(designId, null));
      if (cursor === 0 && changes.hasMore) {
        // Changes come oldest first, but a member on a new device looks for the latest designs.
        const { items } = await fetchLatestDesigns(this.context.http);
        items.forEach(design => library.applyServerState(design.id, design));
      }
      // The stored cursor passes only changes that are on disk.
      if ((await storage.flushWrites()) && changes.cursor !== cursor) {
        await this.replica.updateState(state => ({ ...state, cursor: changes.cursor }));
      }
      ({ cursor, hasMore } = changes);
    }
  }
}
