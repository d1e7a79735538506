import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, expect, test } from 'vitest';
import { ApiError } from '../../src/http/apiError';
import { parseImportArguments } from '../../src/modules/catalogImport/importArguments';
import { importCatalog } from '../../src/modules/catalogImport/importCatalog';
import { createSolidImage } from '../support/images';
import { startCatalogServer } from './catalogServer';

const PROJECT_ROOT = new URL('../../../', import.meta.url);

const { server, listAll } = await startCatalogServer();
const rootDirectory = await mkdtemp(path.join(tmpdir(), 'surimono-import-'));
afterAll(() => Promise.all([server.stop(), rm(rootDirectory, { recursive: true })]));

let photoCount = 0;

/** Each photo has a width, and so a content, of its own. */
function createPhoto() {
  photoCount += 1;
  return createSolidImage(40 + photoCount, 20)
    .jpeg()
    .toBuffer();
}

async function writeFiles(files: Record<string, string | Buffer>) {
  const directory = await mkdtemp(path.join(rootDirectory, 'case-'));
  for (const [fileName, content] of Object.entries(files)) {
    await mkdir(path.dirname(path.join(directory, fileName)), { recursive: true });
    await writeFile(path.join(directory, fileName), content);
  }
  return directory;
}

async function importDirectory(directory: string, stores = server, options = {}) {
  const causes: Record<number, string> = {};
  const counts = await importCatalog(stores, {
    manifestPath: path.join(directory, 'manifest.csv'),
    onRefusedRow: ({ lineNumber, cause }) => (causes[lineNumber] = cause),
    ...options,
  });
  return { ...counts, causes };
}

test('imports photos and SVG files in order, once per content, and again as a no-op', async () => {
  const photo = await createPhoto();
  const directory = await writeFiles({
    '写真/a.jpg': photo,
    'copy.jpg': photo,
    'rotated.jpg': await createSolidImage(30, 10)
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer(),
    'dot.svg': '<svg viewBox="0 0 8 8"><circle cx="4" cy="4" r="2" fill="red"/></svg>',
    'manifest.csv': [
      'file,name,tags,kind',
      '写真\\a.jpg,First,batch|海,',
      'copy.jpg,Copy,batch,',
      'rotated.jpg,Rotated,batch,stock image',
      'dot.svg,Dots,batch,Pattern',
    ].join('\n'),
  });
  expect(await importDirectory(directory)).toMatchObject({
    addedCount: 3,
    existingCount: 1,
    refusedCount: 0,
  });
  const storedFiles = await server.listStoredFiles();
  expect(await importDirectory(directory)).toMatchObject({ addedCount: 0, existingCount: 4 });
  expect(await server.listStoredFiles()).toEqual(storedFiles);
  expect(await listAll('/assets', { q: 'batch' })).toMatchObject([
    { name: 'First', kind: 'stockImage', tags: ['batch', '海'] },
    { name: 'Rotated', widthPx: 10, heightPx: 30 },
    { name: 'Dots', kind: 'pattern', recolourable: true },
  ]);
});

test('reports each refused row with its cause and imports the rest', async () => {
  const refusedRows = {
    'missing.jpg,Name,,,,': 'missing.jpg does not exist',
    'empty.jpg,Name,,,,': 'the file is empty',
    'cut.jpg,Name,,,,': 'truncated',
    'manifest.csv,Name,,,,': 'is not one of',
    'text.svg,Name,,,,': 'Unsupported SVG feature',
    'https://example.com/a.jpg,Name,,,,': 'is a URL',
    ',Name,,,,': 'file is empty',
    'refused.jpg,,,,,': 'name and name_ja are both empty',
    'refused.jpg,\ufffd\ufffd,,,,': 'garbled',
    'refused.jpg,Name,CC BY-NC 4.0,Test studio,,': 'non-commercial',
    'refused.jpg,Name,CC-BY-ND-4.0,Test studio,,': 'no-derivatives',
    'refused.jpg,Name,CC-BY-4.0,,,': 'creator is required',
    'refused.jpg,Name,,,provider,': 'license is required',
    'refused.jpg,Name,,,,video': 'kind "video" must be one of',
  };
  const directory = await writeFiles({
    'refused.jpg': await createPhoto(),
    'valid.jpg': await createPhoto(),
    'cut.jpg': (await createPhoto()).subarray(0, 100),
    'empty.jpg': '',
    'text.svg': '<svg viewBox="0 0 8 8"><text>a</text></svg>',
    'manifest.csv': [
      'file,name,licence,creator,source,kind',
      ...Object.keys(refusedRows),
      'valid.jpg,Valid',
    ].join('\n'),
  });
  const { addedCount, causes } = await importDirectory(directory);
  expect(causes).toEqual(
    Object.fromEntries(
      Object.values(refusedRows).map((cause, index) => [index + 2, expect.stringContaining(cause)]),
    ),
  );
  expect(addedCount).toBe(1);
});

test('imports nothing from a manifest whose last row is in another encoding', async () => {
  const text = `file,name\n1.jpg,Premature\n${' '.repeat(70_000)}\n2.jpg,Caf\xe9\n`;
  const directory = await writeFiles({
    '1.jpg': await createPhoto(),
    'manifest.csv': Buffer.from(text, 'latin1'),
  });
  await expect(importDirectory(directory)).rejects.toThrow('is not utf-8 text');
  expect(await listAll('/assets', { q: 'premature' })).toEqual([]);
});

test('fails on a manifest without rows', async () => {
  const directory = await writeFiles({ 'manifest.csv': 'file,name\n' });
  await expect(importDirectory(directory)).rejects.toThrow('has no rows');
});

test('stops when the storage fails, and resumes at the row that failed', async () => {
  const directory = await writeFiles({
    '1.jpg': await createPhoto(),
    '2.jpg': await createPhoto(),
    'manifest.csv': 'file,name\n1.jpg,Resumed 1\n2.jpg,Resumed 2',
  });
  let writeCount = 0;
  const storage = {
    ...server.storage,
    async writeFile(storagePath, bytes) {
      writeCount += 1;
      if (writeCount > 3) {
        throw new ApiError('service_unavailable', 'File storage failed');
      }
      await server.storage.writeFile(storagePath, bytes);
    },
  };
  await expect(
    importDirectory(directory, { ...server, storage }, { concurrency: 1 }),
  ).rejects.toThrow('File storage failed');
  expect(await importDirectory(directory)).toMatchObject({ addedCount: 1, existingCount: 1 });
});

test('runs the documented FIND/47 command on that layout', async () => {
  const directory = await writeFiles({
    'photo/7.jpg': await createPhoto(),
    'find47images.csv': [
      '\ufeffid,code,url,url_en,title,title_en,pref_code,pref,pref_en,author,author_en,license',
      '7,a,,https://example.com/en/7,岬の桜,"Cape, Spring",1,北海道,Hokkaido,試験写真館,,https://creativecommons.org/licenses/by/4.0/',
    ].join('\r\n'),
  });
  const manual = await readFile(new URL('docs/catalog-import.md', PROJECT_ROOT), 'utf8');
  const [command] = /npm run catalog:import -- \/data\/find47[^`]+/.exec(manual);
  const { stdout } = await promisify(execFile)(
    'sh',
    ['-c', command.replace('/data/find47', '"$0"'), directory],
    {
      cwd: PROJECT_ROOT,
      env: { ...process.env, ...server.environment },
    },
  );
  expect(stdout).toContain('1 added, 0 already in the catalogue, 0 refused');
  for (const q of ['hokkaido', 'ほっかいどう', 'cherry blossom', '春']) {
    expect(await listAll('/assets', { source: 'provider', q })).toMatchObject([
      {
        nameJa: '岬の桜',
        license: 'CC-BY-4.0',
        credit: '“Cape, Spring” © 試験写真館 / FIND/47 (CC BY 4.0) https://example.com/en/7',
      },
    ]);
  }
});

test.each([
  [[], 'Expected one manifest'],
  [['a.csv', '--colum', 'x'], "Unknown option '--colum'"],
  [['a.csv', '--column', 'title=name'], '--column "title=name" must be <field>=<value>'],
  [['a.csv', '--concurrency', '0'], '--concurrency "0"'],
])('rejects the arguments %j', (args, cause) => {
  expect(() => parseImportArguments(args, '/')).toThrow(cause);
});
