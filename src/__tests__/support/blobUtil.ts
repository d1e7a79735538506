import { Platform } from 'react-native';

/** File contents by absolute path; null marks a directory. */
export const entries = new Map<string, Buffer | null>();

const getParentPath = (path: string) => path.slice(0, path.lastIndexOf('/'));
const listChildPaths = (path: string) =>
  [...entries.keys()].filter(entryPath => getParentPath(entryPath) === path);

function readEntry(path: string) {
  const content = entries.get(path);
  if (content === undefined) {
    throw new Error(`ENOENT: ${path}`);
  }
  return content;
}

function createParentDirectories(path: string) {
  for (let parent = getParentPath(path); parent !== ''; parent = getParentPath(parent)) {
    entries.set(parent, null);
  }
}

function describeEntry(path: string) {
  const content = readEntry(path);
  return {
    filename: path.slice(getParentPath(path).length + 1),
    type: content ? 'file' : 'directory',
    size: content?.length ?? 0,
  };
}

async function copyEntry(sourcePath: string, targetPath: string) {
  readEntry(getParentPath(targetPath));
  if (Platform.OS === 'ios' && entries.has(targetPath)) {
    throw new Error(`EEXIST: ${targetPath}`);
  }
  entries.set(targetPath, readEntry(sourcePath));
}

/** A stand-in for react-native-blob-util that fails where its native code does, per platform. */
export default {
  fetch: jest.fn(),
  config: jest.fn(),
  wrap: (path: string) => `ReactNativeBlobUtil-file://${path}`,
  fs: {
    dirs: { DocumentDir: '/documents', MainBundleDir: '/bundle' },
    asset: (path: string) => `bundle-assets://${path}`,
    exists: async (path: string) => entries.has(path),
    isDir: async (path: string) => entries.get(path) === null,
    stat: async (path: string) => describeEntry(path),
    ls: async (path: string) => listChildPaths(path).map(child => describeEntry(child).filename),
    async lstat(path: string) {
      readEntry(path);
      return listChildPaths(path)
        .map(describeEntry)
        .map(entry => ({ ...entry, size: String(entry.size), lastModified: '1000' }));
    },
    readFile: async (path: string, encoding: BufferEncoding) => readEntry(path)!.toString(encoding),
    async writeFile(path: string, data: string, encoding: BufferEncoding) {
      createParentDirectories(path);
      entries.set(path, Buffer.from(data, encoding));
    },
    async mkdir(path: string) {
      if (entries.has(path)) {
        throw new Error(`EEXIST: ${path}`);
      }
      createParentDirectories(`${path}/`);
    },
    cp: copyEntry,
    async mv(sourcePath: string, targetPath: string) {
      await copyEntry(sourcePath, targetPath);
      entries.delete(sourcePath);
    },
    async unlink(path: string) {
      if (Platform.OS === 'android') {
        readEntry(path);
      }
      [...entries.keys()]
        .filter(entryPath => `${entryPath}/`.startsWith(`${path}/`))
        .forEach(entryPath => entries.delete(entryPath));
    },
  },
};
