import type { DesignDocument } from '@surimono/document';
import type { DraftStorage } from './DraftStorage';
import { isLocalRef } from './localRefs';
import type { UploadQueue } from './UploadQueue';

export type ThumbnailRenderer = (document: DesignDocument) => Promise<Uint8Array>;

async function refreshThumbnail(
  designId: string,
  storage: DraftStorage,
  uploads: UploadQueue,
  renderThumbnail: ThumbnailRenderer,
) {
  const design = await storage.readDraft(designId);
  if (!design) {
    return;
  }
  const bytes = await renderThumbnail(uploads.replaceUploadedRefs(design.document));
  const thumbnailRef = await uploads.addFile(bytes, 'thumbnail');
  storage.patchDraft(designId, { thumbnailRef, thumbnailDocumentId: design.draft.documentId });
  const previousRef = design.draft.thumbnailRef;
  if (previousRef && isLocalRef(previousRef)) {
    await uploads.removeFiles([previousRef]);
  }
}

/** Renders each thumbnail that no longer shows its document. One that fails is tried at the next call. */
export async function refreshThumbnails(
  storage: DraftStorage,
  uploads: UploadQueue,
  renderThumbnail: ThumbnailRenderer,
): Promise<void> {
  for (const draft of storage.listDrafts()) {
    if (!draft.isDeleted && draft.localDirty && draft.thumbnailDocumentId !== draft.documentId) {
      await Promise.allSettled([refreshThumbnail(draft.id, storage, uploads, renderThumbnail)]);
    }
  }
}
