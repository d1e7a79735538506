import { Disk } from 'flydrive';
import path from 'node:path';
import type { Readable } from 'node:stream';
import type { Configuration } from '../configuration';
import { ApiError } from '../http/apiError';
import { DirectoryDriver } from './DirectoryDriver';

export interface StoredFile {
  stream: Readable;
  byteLength: number;
}

/** Every method rejects with `service_unavailable` when the storage fails. */
export interface Storage {
  writeFile(storagePath: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to null if the file does not exist, as `openFile` does. */
  readFile(storagePath: string): Promise<Buffer | null>;
  openFile(storagePath: string): Promise<StoredFile | null>;
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Succeeds if the file does not exist, as `deleteDirectory` does. */
  deleteFile(storagePath: string): Promise<void>;
  deleteDirectory(directory: string): Promise<void>;
}

/** Any other file is served as a download, so that stored content can never run as a page. */
const CONTENT_TYPES: Record<string, string> = {
  '.jpeg': 'image/jpeg',
  '.jpg': 'image/jpeg',
  '.pdf': 'application/pdf',
  '.png': 'image/png',
  '.webp': 'image/webp',
};

const S3_CONNECTION_TIMEOUT_MS = 5000;
/** With the default timeout, a request to an unresponsive server fails within the shutdown period. */
const S3_ATTEMPT_COUNT = 2;
/** A download holds its socket until the client has read it, so slow clients would exhaust any cap. */
const S3_AGENT_OPTIONS = { maxSockets: Infinity };

async function createDisk(options: Configuration['storage']): Promise<Disk> {
  if (options.driver === 'directory') {
    return new Disk(new DirectoryDriver(path.resolve(options.directory)));
  }
  // The AWS SDK is slow to load, so it is imported only where it is used.
  const { S3Driver } = await import('flydrive/drivers/s3');
  const { bucket, region, endpoint, credentials, timeoutMs } = options;
  return new Disk(
    new S3Driver({
      bucket,
      region,
      endpoint,
      credentials,
      forcePathStyle: endpoint !== undefined,
      maxAttempts: S3_ATTEMPT_COUNT,
      requestHandler: {
        connectionTimeout: S3_CONNECTION_TIMEOUT_MS,
        socketTimeout: timeoutMs,
        httpAgent: S3_AGENT_OPTIONS,
        httpsAgent: S3_AGENT_OPTIONS,
      },
      visibility: 'private',
      supportsACL: false,
    }),
  );
}

function isMissingFileError(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  const identifiers = [error.name, 'code' in error && error.code];
  return (
    ['EISDIR', 'ENOENT', 'ENOTDIR', 'NoSuchKey', 'NotFound'].some(name =>
      identifiers.includes(name),
    ) || isMissingFileError(error.cause)
  );
}

function ignoreMissingFile(error: unknown): null {
  if (!isMissingFileError(error)) {
    throw error;
  }
  return null;
}

export function getContentType(storagePath: string): string {
  return CONTENT_TYPES[path.extname(storagePath)] ?? 'application/octet-stream';
}

export function createStorage(options: Configuration['storage']): Storage {
  const diskPromise = createDisk(options);

  async function accessDisk<Result>(operation: (disk: Disk) => Promise<Result>): Promise<Result> {
    try {
      return await operation(await diskPromise);
    } catch (cause) {
      throw new ApiError('service_unavailable', 'File storage failed', undefined, { cause });
    }
  }

  return {
    writeFile: (storagePath, bytes) =>
      accessDisk(disk =>
        disk.put(storagePath, bytes, { contentType: getContentType(storagePath) }),
      ),
    readFile: storagePath =>
      accessDisk(async disk => {
        const { buffer, byteOffset, length } = await disk.getBytes(storagePath);
        return Buffer.from(buffer, byteOffset, length);
      }).catch(ignoreMissingFile),
    openFile: storagePath =>
      accessDisk(async disk =>
        disk.driver instanceof DirectoryDriver
          ? disk.driver.openFile(storagePath)
          : {
              byteLength: (await disk.getMetaData(storagePath)).contentLength,
              stream: await disk.getStream(storagePath),
            },
      ).catch(ignoreMissingFile),
    copyFile: (sourcePath, destinationPath) =>
      accessDisk(disk => disk.copy(sourcePath, destinationPath)),
    deleteFile: storagePath => accessDisk(disk => disk.delete(storagePath)),
    deleteDirectory: directory => accessDisk(disk => disk.deleteAll(directory)),
  };
}
