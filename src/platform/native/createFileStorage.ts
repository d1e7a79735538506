import { toBase64 } from '@exodus/bytes/base64.js';
import BlobUtil from 'react-native-blob-util';
import type { FileStorage } from '../PlatformServices';
import type { AtomicFiles } from './AtomicFiles';
import { getFileUri } from './devicePaths';
import { readFileBytes, removeRecursively } from './fileSystem';

const { fs } = BlobUtil;

export function createFileStorage(files: AtomicFiles): FileStorage {
  return {
    writeBytes: (path, bytes) =>
      files.writeFile(path, temporaryPath =>
        fs.writeFile(temporaryPath, toBase64(bytes), 'base64'),
      ),
    writeText: (path, text) =>
      files.writeFile(path, temporaryPath => fs.writeFile(temporaryPath, text, 'utf8')),
    readBytes: path => files.accessFile(path, readFileBytes),
    readText: path => files.accessFile(path, absolutePath => fs.readFile(absolutePath, 'utf8')),
    async copyFile(sourcePath, targetPath) {
      await files.writeFile(targetPath, temporaryPath =>
        files.accessFile(sourcePath, absolutePath => fs.cp(absolutePath, temporaryPath)),
      );
    },
    hasFile: path => files.accessFile(path, fs.exists),
    getFileUri: async path => getFileUri(path),
    listFiles: directory =>
      files.accessFile(directory, async absolutePath => {
        const entries = (await fs.exists(absolutePath)) ? await fs.lstat(absolutePath) : [];
        // Android reports numbers as strings, and null for a file that was removed meanwhile.
        return entries
          .filter(entry => entry?.type === 'file')
          .map(({ filename, size, lastModified }) => ({
            path: `${directory}/${filename}`,
            sizeBytes: Number(size),
            modifiedAtMs: Number(lastModified),
          }));
      }),
    removePath: path => files.accessFile(path, removeRecursively),
  };
}
