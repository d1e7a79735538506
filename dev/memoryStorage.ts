/** Key-value and file storage in memory, for tests. `beforeWrite` may throw to fail a write. */
export function createMemoryStorage(
  disk = { values: new Map<string, string>(), files: new Map<string, Buffer>() },
  beforeWrite = () => {},
) {
  const { values, files } = disk;
  const listPaths = (directory: string) =>
    [...files.keys()].filter(path => path.startsWith(`${directory}/`));
  function readFile(path: string) {
    const bytes = files.get(path);
    if (!bytes) {
      throw new Error(`file ${path} does not exist`);
    }
    return bytes;
  }
  async function applyWrite(write: () => unknown) {
    beforeWrite();
    write();
  }
  return {
    disk,
    keyValueStorage: {
      getItem: async (key: string) => values.get(key) ?? null,
      getMany: async (keys: string[]) =>
        Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
      getAllKeys: async () => [...values.keys()],
      setItem: (key: string, value: string) => applyWrite(() => values.set(key, value)),
      removeItem: (key: string) => applyWrite(() => values.delete(key)),
    },
    fileStorage: {
      writeBytes: (path: string, bytes: Uint8Array) =>
        applyWrite(() => files.set(path, Buffer.from(bytes))),
      writeText: (path: string, text: string) =>
        applyWrite(() => files.set(path, Buffer.from(text))),
      copyFile: (sourcePath: string, targetPath: string) =>
        applyWrite(() => files.set(targetPath, readFile(sourcePath))),
      removePath: (path: string) =>
        applyWrite(() => [path, ...listPaths(path)].forEach(filePath => files.delete(filePath))),
      readBytes: async (path: string) => readFile(path),
      readText: async (path: string) => readFile(path).toString(),
      hasFile: async (path: string) => files.has(path),
      getFileUri: async (path: string) => `memory:${path}`,
      listFiles: async (directory: string) =>
        listPaths(directory).map((path, index) => ({
          path,
          sizeBytes: readFile(path).length,
          modifiedAtMs: index,
        })),
    },
  };
}
