import type { Rendition } from '@surimono/contracts/uploads';
import { downloadMedia } from '@/api/media';
import { getLocalFilePath, isLocalRef } from './localRefs';
import type { SyncContext } from './syncContext';

const MAX_UNREFERENCED_BYTES = 200 * 1024 * 1024;
/** Smallest first; undefined is the original. */
const RENDITIONS = ['thumbnail', 'proxy', undefined] as const;

/** Image files on this device. A storage path's content never changes, so entries do not expire. */
export class MediaCache {
  private readonly downloads = new Map<string, Promise<void>>();

  constructor(private readonly context: SyncContext) {}

  /** Returns the original, or with `rendition`, a version that is at least that large. */
  async readBytes(mediaRef: string, rendition?: Rendition): Promise<Uint8Array> {
    return this.context.fileStorage.readBytes(await this.locateFile(mediaRef, rendition));
  }

  async getFileUri(mediaRef: string, rendition?: Rendition): Promise<string> {
    return this.context.fileStorage.getFileUri(await this.locateFile(mediaRef, rendition));
  }

  /** Downloads what editing and exporting `storagePath` offline need. */
  async prefetchImage(storagePath: string): Promise<void> {
    for (const rendition of ['proxy', undefined] as const) {
      if (!(await this.context.fileStorage.hasFile(this.getFilePath(storagePath, rendition)))) {
        await this.downloadFile(storagePath, rendition);
      }
    }
  }

  /** Keeps a file that this device uploaded as the original of `storagePath`. */
  addUploadedFile(localRef: string, storagePath: string): Promise<void> {
    const { fileStorage, rootPath } = this.context;
    return fileStorage.copyFile(
      getLocalFilePath(rootPath, localRef),
      this.getFilePath(storagePath),
    );
  }

  /** Evicts the oldest files beyond `maxBytes`. Files of `referencedRefs` are neither counted nor evicted. */
  async evictFiles(referencedRefs: Set<string>, maxBytes = MAX_UNREFERENCED_BYTES): Promise<void> {
    const { fileStorage, rootPath } = this.context;
    const referencedPaths = new Set(
      [...referencedRefs].flatMap(mediaRef =>
        RENDITIONS.map(rendition => this.getFilePath(mediaRef, rendition)),
      ),
    );
    const files = (await fileStorage.listFiles(`${rootPath}/media`))
      .filter(file => !referencedPaths.has(file.path))
      .sort((first, second) => second.modifiedAtMs - first.modifiedAtMs);
    let totalBytes = 0;
    for (const file of files) {
      totalBytes += file.sizeBytes;
      if (totalBytes > maxBytes) {
        await fileStorage.removePath(file.path);
      }
    }
  }

  private async locateFile(mediaRef: string, rendition?: Rendition): Promise<string> {
    if (isLocalRef(mediaRef)) {
      return getLocalFilePath(this.context.rootPath, mediaRef);
    }
    for (const candidate of RENDITIONS.slice(RENDITIONS.indexOf(rendition))) {
      const path = this.getFilePath(mediaRef, candidate);
      if (await this.context.fileStorage.hasFile(path)) {
        return path;
      }
    }
    return this.downloadFile(mediaRef, rendition);
  }

  private async downloadFile(storagePath: string, rendition?: Rendition): Promise<string> {
    const path = this.getFilePath(storagePath, rendition);
    if (!this.downloads.has(path)) {
      this.downloads.set(
        path,
        downloadMedia(this.context.http, storagePath, rendition, path).finally(() =>
          this.downloads.delete(path),
        ),
      );
    }
    await this.downloads.get(path);
    return path;
  }

  private getFilePath(storagePath: string, rendition?: Rendition): string {
    const suffix = rendition ? `.${rendition}.webp` : '';
    return `${this.context.rootPath}/media/${storagePath.replace(/[^\w.-]/g, '_')}${suffix}`;
  }
}
