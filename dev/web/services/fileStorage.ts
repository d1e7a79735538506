import { createStore, delMany, get, getMany, keys, set } from 'idb-keyval';
import type { FileStorage } from '@/platform/PlatformServices';

const store = createStore('surimono-files', 'files');
const objectUrls = new Map<string, string>();

export async function readFile(path: string): Promise<File> {
  const file = await get<File>(path, store);
  if (!file) {
    throw new Error(`file ${path} does not exist`);
  }
  return file;
}

export function writeFile(path: string, content: BlobPart): Promise<void> {
  objectUrls.delete(path);
  return set(path, new File([content], path), store);
}

async function listPaths(directory: string) {
  return (await keys<string>(store)).filter(path => path.startsWith(`${directory}/`));
}

export const fileStorage: FileStorage = {
  writeBytes: (path, bytes) => writeFile(path, bytes as Uint8Array<ArrayBuffer>),
  writeText: writeFile,
  readBytes: async path => new Uint8Array(await (await readFile(path)).arrayBuffer()),
  readText: async path => (await readFile(path)).text(),
  copyFile: async (sourcePath, targetPath) => writeFile(targetPath, await readFile(sourcePath)),
  hasFile: async path => (await get(path, store)) !== undefined,
  async getFileUri(path) {
    // A copy in memory keeps the URL valid after the stored file is removed.
    const url =
      objectUrls.get(path) ??
      URL.createObjectURL(new Blob([await (await readFile(path)).arrayBuffer()]));
    objectUrls.set(path, url);
    return url;
  },
  async listFiles(directory) {
    const files = await getMany<File | undefined>(await listPaths(directory), store);
    return files.flatMap(file =>
      file ? { path: file.name, sizeBytes: file.size, modifiedAtMs: file.lastModified } : [],
    );
  },
  removePath: async path => delMany([path, ...(await listPaths(path))], store),
};
