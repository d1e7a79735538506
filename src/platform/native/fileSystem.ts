import { fromBase64 } from '@exodus/bytes/base64.js';
import BlobUtil from 'react-native-blob-util';

const { fs } = BlobUtil;

export async function readFileBytes(absolutePath: string): Promise<Uint8Array> {
  return fromBase64(await fs.readFile(absolutePath, 'base64'));
}

/** Idempotent, unlike `fs.mkdir`. */
export async function createDirectory(absolutePath: string): Promise<void> {
  try {
    await fs.mkdir(absolutePath);
  } catch (error) {
    if (!(await fs.isDir(absolutePath))) {
      throw error;
    }
  }
}

/** Idempotent, unlike `fs.unlink` on Android. */
export async function removeRecursively(absolutePath: string): Promise<void> {
  try {
    await fs.unlink(absolutePath);
  } catch (error) {
    if (await fs.exists(absolutePath)) {
      throw error;
    }
  }
}
