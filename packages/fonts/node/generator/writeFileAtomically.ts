import { renameSync, writeFileSync } from 'node:fs';

/** Replaces `filePath` by renaming, so that no reader or hard link sees a partial file. */
export function writeFileAtomically(filePath: string, content: Uint8Array | string): void {
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  writeFileSync(temporaryPath, content);
  renameSync(temporaryPath, filePath);
}
