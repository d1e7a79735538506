import BlobUtil from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';
import { getAbsolutePath } from './devicePaths';
import { createDirectory, removeRecursively } from './fileSystem';

const { fs } = BlobUtil;
const TEMPORARY_DIRECTORY = getAbsolutePath('.temporary');
const JOURNAL_DIRECTORY = getAbsolutePath('.journal');

/**
 * Replaces files atomically. `fs.mv` cannot: it refuses an existing target on iOS and deletes the
 * target first on Android. A replacement is therefore committed to a journal, under the name of its
 * target, and the next start completes one that was interrupted.
 */
export class AtomicFiles {
  private readonly lastOperations = new Map<string, Promise<unknown>>();
  private readonly recovery = this.recoverFiles();

  /** Runs `operation` on the absolute path, after the earlier operations on `path` have settled. */
  async accessFile<Result>(
    path: string,
    operation: (absolutePath: string) => Promise<Result>,
  ): Promise<Result> {
    const result = Promise.allSettled([this.lastOperations.get(path)])
      .then(() => this.recovery)
      .then(() => operation(getAbsolutePath(path)));
    this.lastOperations.set(path, result);
    try {
      return await result;
    } finally {
      if (this.lastOperations.get(path) === result) {
        this.lastOperations.delete(path);
      }
    }
  }

  /** Runs `write` on a temporary file, which becomes `path` if `shouldCommit` accepts the result. */
  async writeFile<Result>(
    path: string,
    write: (temporaryPath: string) => Promise<Result>,
    shouldCommit: (result: Result) => boolean = () => true,
  ): Promise<Result> {
    await this.recovery;
    const temporaryPath = `${TEMPORARY_DIRECTORY}/${createUuid()}`;
    try {
      const result = await write(temporaryPath);
      await (shouldCommit(result)
        ? this.commitFile(temporaryPath, path)
        : removeRecursively(temporaryPath));
      return result;
    } catch (error) {
      await removeRecursively(temporaryPath);
      throw error;
    }
  }

  private commitFile(temporaryPath: string, path: string) {
    return this.accessFile(path, async targetPath => {
      if (await fs.exists(targetPath)) {
        const entryName = path.replace(/[%/]/g, encodeURIComponent);
        await fs.mv(temporaryPath, `${JOURNAL_DIRECTORY}/${entryName}`);
        await this.applyJournalEntry(entryName);
      } else {
        await this.moveFile(temporaryPath, targetPath);
      }
    });
  }

  private async applyJournalEntry(entryName: string) {
    const targetPath = getAbsolutePath(decodeURIComponent(entryName));
    await removeRecursively(targetPath);
    await this.moveFile(`${JOURNAL_DIRECTORY}/${entryName}`, targetPath);
  }

  private async moveFile(sourcePath: string, targetPath: string) {
    const directory = targetPath.slice(0, targetPath.lastIndexOf('/'));
    if (!(await fs.exists(directory))) {
      await createDirectory(directory);
    }
    await fs.mv(sourcePath, targetPath);
  }

  private async recoverFiles() {
    await removeRecursively(TEMPORARY_DIRECTORY);
    await createDirectory(TEMPORARY_DIRECTORY);
    await createDirectory(JOURNAL_DIRECTORY);
    for (const entryName of await fs.ls(JOURNAL_DIRECTORY)) {
      await this.applyJournalEntry(entryName);
    }
  }
}
