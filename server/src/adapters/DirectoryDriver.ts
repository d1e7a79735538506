import { KeyNormalizer } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';
import { randomUUID } from 'node:crypto';
import { createReadStream, readFile, stat } from 'node:fs';
import { rename } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

// For a small file, these are faster than `node:fs/promises`, which the base class uses.
const readFileAsync = promisify(readFile);
const statAsync = promisify(stat);

const keyNormalizer = new KeyNormalizer();

/** Stores files in a local directory. */
export class DirectoryDriver extends FSDriver {
  constructor(private readonly directory: string) {
    super({ location: directory, visibility: 'private' });
  }

  /** Writes through a temporary file, so that a concurrent reader never gets a partial one. */
  override async put(key: string, contents: string | Uint8Array): Promise<void> {
    const temporaryKey = `${key}.${randomUUID()}.tmp`;
    await super.put(temporaryKey, contents);
    await rename(this.resolvePath(temporaryKey), this.resolvePath(key));
  }

  override getBytes(key: string): Promise<Uint8Array> {
    return readFileAsync(this.resolvePath(key));
  }

  /** Knowing its end, the stream needs no further read and buffer to find it. */
  async openFile(key: string) {
    const filePath = this.resolvePath(key);
    const stats = await statAsync(filePath);
    const end = Math.max(0, stats.size - 1);
    return stats.isFile()
      ? { byteLength: stats.size, stream: createReadStream(filePath, { end }) }
      : null;
  }

  /** Throws if `key` leads outside the directory. */
  private resolvePath(key: string): string {
    return path.join(this.directory, keyNormalizer.normalize(key));
  }
}
