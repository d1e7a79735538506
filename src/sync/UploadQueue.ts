import { detectFileType } from '@surimono/contracts/fileTypes';
import {
  uploadPurposeSchema,
  uploadSchema,
  type UploadPurpose,
  type UserUpload,
} from '@surimono/contracts/uploads';
import {
  imageLayerSchema,
  listImageRefs,
  replaceImageRef,
  type DesignDocument,
} from '@surimono/document';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { uploadMedia } from '@/api/media';
import { isRefusal, RequestError } from '@/api/RequestError';
import { unlistUpload } from '@/api/uploads';
import { JsonFileStore } from './JsonFileStore';
import { createLocalRef, getLocalFilePath, getLocalId, isLocalRef } from './localRefs';
import type { MediaCache } from './MediaCache';
import { processEach } from './processEach';
import { createRefusal, createRefusalError, refusalSchema, type SyncContext } from './syncContext';

const queuedUploadSchema = z.object({
  localRef: z.string(),
  purpose: uploadPurposeSchema,
  /** The device cannot decode the file, so only the server's conversion can be drawn. */
  needsConversion: z.boolean(),
  /** Upright; null when unknown. */
  size: imageLayerSchema.shape.sourceSize.default(null),
  /** The file is shown in "My uploads". */
  isListed: z.boolean().default(false),
  upload: uploadSchema.nullable(),
  refusal: refusalSchema.nullable(),
});

export type QueuedUpload = z.infer<typeof queuedUploadSchema>;

/** Tests whether the file is to be uploaded even if nothing refers to it. */
export function isPendingImage({ isListed, upload, refusal }: QueuedUpload): boolean {
  return isListed && !upload && !refusal;
}

/** Files that are usable at once under a local reference, and uploaded when the network allows. */
export class UploadQueue {
  /** The fraction sent of each transfer in flight, by local reference. */
  readonly progressStore = createStore<Record<string, number | undefined>>(() => ({}));
  /** Whether a transfer has failed since launch, by local reference. */
  readonly failureStore = createStore<Record<string, boolean | undefined>>(() => ({}));
  private readonly transfers = new Map<string, Promise<UserUpload>>();

  private constructor(
    private readonly context: SyncContext,
    private readonly media: MediaCache,
    private readonly file: JsonFileStore<QueuedUpload[]>,
  ) {}

  static async openQueue(context: SyncContext, media: MediaCache) {
    return new UploadQueue(
      context,
      media,
      await JsonFileStore.openFile(context, 'uploads.json', z.array(queuedUploadSchema), []),
    );
  }

  get store() {
    return this.file.store;
  }

  /** Stores `bytes` on the device and returns their local reference. */
  async addFile(
    bytes: Uint8Array,
    purpose: UploadPurpose,
    {
      needsConversion = false,
      size = null,
    }: Partial<Pick<QueuedUpload, 'needsConversion' | 'size'>> = {},
  ): Promise<string> {
    const localRef = createLocalRef();
    await this.context.fileStorage.writeBytes(
      getLocalFilePath(this.context.rootPath, localRef),
      bytes,
    );
    await this.addEntry({ localRef, purpose, needsConversion, size });
    return localRef;
  }

  /** Queues each local image of `imageRefs` whose entry was lost with a damaged queue file. */
  async restoreImages(imageRefs: string[]): Promise<void> {
    const { fileStorage, rootPath } = this.context;
    for (const localRef of imageRefs.filter(isLocalRef)) {
      const path = getLocalFilePath(rootPath, localRef);
      if (!this.findEntry(localRef) && (await fileStorage.hasFile(path))) {
        const fileType = detectFileType(await fileStorage.readBytes(path));
        const needsConversion = fileType === 'pdf' || fileType === 'heic';
        await this.addEntry({ localRef, purpose: 'image', needsConversion, size: null });
      }
    }
  }

  /** Uploads the file now unless that is done, and returns the upload. */
  async completeUpload(localRef: string): Promise<UserUpload> {
    const entry = this.findEntry(localRef);
    if (!entry) {
      throw new RequestError('upload_not_found', `${localRef} is not in the upload queue`, 404);
    }
    if (entry.refusal) {
      throw createRefusalError(entry.refusal);
    }
    if (entry.upload) {
      return entry.upload;
    }
    const transfer =
      this.transfers.get(localRef) ??
      this.transferFile(entry).finally(() => this.transfers.delete(localRef));
    this.transfers.set(localRef, transfer);
    return transfer;
  }

  /** Returns the storage path of `mediaRef`, uploading it first if it is local. */
  async resolveStoragePath(mediaRef: string): Promise<string> {
    return isLocalRef(mediaRef) ? (await this.completeUpload(mediaRef)).storagePath : mediaRef;
  }

  /** Replaces each local reference in `document` whose upload is complete. */
  replaceUploadedRefs(document: DesignDocument): DesignDocument {
    return listImageRefs(document).reduce((result, imageRef) => {
      const upload = this.findEntry(imageRef)?.upload;
      return upload
        ? replaceImageRef(result, imageRef, upload.storagePath, {
            width: upload.widthPx,
            height: upload.heightPx,
          })
        : result;
    }, document);
  }

  /** Uploads the pending images. Other files are uploaded by the request that refers to them. */
  sendPendingImages(): Promise<void> {
    return processEach(this.store.getState().filter(isPendingImage), entry =>
      this.completeUpload(entry.localRef),
    );
  }

  /** Removes an image from "My uploads". Its file stays, because a design may use it. */
  async unlistFile(localRef: string): Promise<void> {
    const upload = this.findEntry(localRef)?.upload;
    if (upload) {
      await unlistUpload(this.context.http, upload.id);
    }
    await this.updateEntry(localRef, { isListed: false });
  }

  async removeFiles(localRefs: string[]): Promise<void> {
    if (localRefs.length > 0) {
      await this.file.updateState(entries =>
        entries.filter(entry => !localRefs.includes(entry.localRef)),
      );
      await Promise.allSettled(
        localRefs.map(localRef =>
          this.context.fileStorage.removePath(getLocalFilePath(this.context.rootPath, localRef)),
        ),
      );
    }
  }

  private findEntry(localRef: string) {
    return this.store.getState().find(entry => entry.localRef === localRef);
  }

  private addEntry(
    fields: Pick<QueuedUpload, 'localRef' | 'purpose' | 'needsConversion' | 'size'>,
  ) {
    const entry = { ...fields, isListed: fields.purpose === 'image', upload: null, refusal: null };
    return this.file.updateState(entries => [...entries, entry]);
  }

  private updateEntry(localRef: string, changes: Partial<QueuedUpload>) {
    return this.file.updateState(entries =>
      entries.map(entry => (entry.localRef === localRef ? { ...entry, ...changes } : entry)),
    );
  }

  private async transferFile({
    localRef,
    purpose,
    needsConversion,
  }: QueuedUpload): Promise<UserUpload> {
    const { http, rootPath, emitEvent } = this.context;
    this.progressStore.setState({ [localRef]: 0 });
    try {
      const upload = await uploadMedia(http, purpose, {
        filePath: getLocalFilePath(rootPath, localRef),
        idempotencyKey: getLocalId(localRef),
        onProgress: fraction => this.progressStore.setState({ [localRef]: fraction }),
      });
      if (!needsConversion && purpose !== 'printRender') {
        // If the copy fails, the file is downloaded when it is needed.
        await Promise.allSettled([this.media.addUploadedFile(localRef, upload.storagePath)]);
      }
      if (purpose === 'image' && !this.findEntry(localRef)?.isListed) {
        await unlistUpload(http, upload.id);
      }
      await this.updateEntry(localRef, { upload });
      emitEvent({ type: 'uploadCompleted', localRef, upload });
      return upload;
    } catch (error) {
      this.failureStore.setState({ [localRef]: true });
      if (isRefusal(error)) {
        const refusal = createRefusal(error);
        await this.updateEntry(localRef, { refusal });
        emitEvent({ type: 'uploadRefused', refusal });
      }
      throw error;
    } finally {
      this.progressStore.setState({ [localRef]: undefined });
    }
  }
}
