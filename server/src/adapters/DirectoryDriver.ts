import { KeyNormalizer } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';
import { randomUUID } from 'node:crypto';
import { close, createReadStream, open, read, readFile } from 'node:fs';
import { mkdir, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { promisify } from 'node:util';

// For a small file, these are faster than `node:fs/promises`, which the base class uses.
const readFileAsync = promisify(readFile);
const openAsync = promisify(open);
const readAsync = promisify(read);

const FIRST_READ_BYTE_LENGTH = 64 * 1024;
/** Each file in it is named `<creation time in ms>-<UUID>`, which is no valid storage path. */
const TEMPORARY_DIRECTORY_NAME = 'temporary';
const MAX_WRITE_DURATION_MS = 60 * 60_000;

const keyNormalizer = new KeyNormalizer();

/** Deletes the temporary files of processes that were killed while writing. */
async function deleteAbandonedFiles(temporaryDirectory: string): Promise<void> {
  for (const fileName of await readdir(temporaryDirectory)) {
    if (Number.parseInt(fileName, 10) < Date.now() - MAX_WRITE_DURATION_MS) {
      await rm(path.join(temporaryDirectory, fileName), { force: true });
    }
  }
}

/** Stores files in a local directory. */
export class DirectoryDriver extends FSDriver {
  constructor(private readonly directory: string) {
    super({ location: directory, visibility: 'private' });
  }

  /** Writes through a temporary file, so that a concurrent reader never gets a partial one. */
  override async put(key: string, contents: string | Uint8Array): Promise<void> {
    const filePath = this.resolvePath(key);
    const temporaryDirectory = path.join(this.directory, TEMPORARY_DIRECTORY_NAME);
    const temporaryPath = path.join(temporaryDirectory, `${Date.now()}-${randomUUID()}`);
    await mkdir(temporaryDirectory, { recursive: true });
    await deleteAbandonedFiles(temporaryDirectory);
    try {
      await writeFile(temporaryPath, contents);
      await mkdir(path.dirname(filePath), { recursive: true });
      await rename(temporaryPath, filePath);
    } catch (error) {
      await rm(temporaryPath, { force: true });
      throw error;
    }
  }

  override getBytes(key: string): Promise<Uint8Array> {
    return readFileAsync(this.resolvePath(key));
  }

  /** A small file fits in the first read, which then also gives its length. */
  async openFile(key: string) {
    const filePath = this.resolvePath(key);
    const descriptor = await openAsync(filePath, 'r');
    const buffer = Buffer.allocUnsafe(FIRST_READ_BYTE_LENGTH);
    const { bytesRead } = await readAsync(descriptor, buffer, 0, buffer.length, 0).finally(() =>
      close(descriptor),
    );
    return bytesRead < buffer.length
      ? { byteLength: bytesRead, stream: Readable.from(buffer.subarray(0, bytesRead)) }
      : { byteLength: (await stat(filePath)).size, stream: createReadStream(filePath) };
  }

  /** Throws if `key` leads outside the directory. */
  private resolvePath(key: string): string {
    return path.join(this.directory, keyNormalizer.normalize(key));
  }
}
