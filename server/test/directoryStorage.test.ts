import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createStorage } from '../src/adapters/storage';

async function createDirectoryStorage() {
  const directory = await mkdtemp(path.join(tmpdir(), 'surimono-storage-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const storage = createStorage({ driver: 'directory', directory });
  await storage.writeFile('uploads/first.png', Buffer.from('first'));
  return { storage, temporaryDirectory: path.join(directory, 'temporary') };
}

test('a write deletes a temporary file that is 61 minutes old, and keeps one of 59', async () => {
  const { storage, temporaryDirectory } = await createDirectoryStorage();
  const fileNames = [61, 59].map(ageMinutes => `${Date.now() - ageMinutes * 60_000}-partial`);
  await Promise.all(fileNames.map(name => writeFile(path.join(temporaryDirectory, name), '')));

  await storage.writeFile('uploads/second.png', Buffer.from('second'));

  expect(await readdir(temporaryDirectory)).toEqual([fileNames[1]]);
  expect(String(await storage.readFile('uploads/first.png'))).toBe('first');
});

test('a failed write leaves no temporary file', async () => {
  const { storage, temporaryDirectory } = await createDirectoryStorage();
  await expect(
    storage.writeFile('uploads/first.png/child.png', Buffer.from('child')),
  ).rejects.toMatchObject({ code: 'service_unavailable' });
  expect(await readdir(temporaryDirectory)).toEqual([]);
});
