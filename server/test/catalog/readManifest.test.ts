import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { afterAll, expect, test } from 'vitest';
import { readManifest } from '../../src/modules/catalogImport/readManifest';

const directory = await mkdtemp(path.join(tmpdir(), 'surimono-manifest-'));
afterAll(() => rm(directory, { recursive: true }));

async function readRows(content: string | Buffer, options = {}, fileName = 'manifest.csv') {
  const manifestPath = path.join(directory, fileName);
  await writeFile(manifestPath, content);
  return Readable.from(readManifest({ manifestPath, ...options })).toArray();
}

const cellText = fc
  .array(fc.string({ unit: fc.constantFrom(...'aZ9,;"\'=#\\髙﨑①表ソねｶ'), minLength: 1 }), {
    minLength: 1,
    maxLength: 3,
  })
  .map(words => words.join(' '));
const records = fc.array(
  fc.record(
    { file: cellText, name: cellText, name_ja: cellText, creator: cellText },
    { requiredKeys: ['file'] },
  ),
);

test('reads the same fields however a spreadsheet saves them', async () => {
  const dialects = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t'),
    lineEnd: fc.constantFrom('\n', '\r\n', '\r'),
    encoding: fc.constantFrom('utf-8', 'shift_jis', 'utf-16le'),
    columns: fc.shuffledSubarray(['file', 'name', 'name_ja', 'creator', 'memo'], { minLength: 5 }),
    titleRows: fc.constantFrom([], [['写真一覧, 2027; "draft"']], [['Name'], ['', '']]),
    hasBom: fc.boolean(),
    hasEmptyRows: fc.boolean(),
    isQuoted: fc.boolean(),
    isUpperCase: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(records, dialects, async (expected, dialect) => {
      const { columns, delimiter, encoding } = dialect;
      const header = columns.map(name =>
        dialect.isUpperCase ? name.toUpperCase().replace('_', ' ') : name,
      );
      const body = expected.flatMap(record => [
        columns.map(column => record[column] ?? ''),
        ...(dialect.hasEmptyRows ? [columns.map(() => ''), []] : []),
      ]);
      const text = stringify([...dialect.titleRows, header, ...body], {
        delimiter,
        record_delimiter: dialect.lineEnd,
        quoted: dialect.isQuoted,
      });
      const rows = await readRows(iconv.encode(text, encoding, { addBOM: dialect.hasBom }), {
        encoding,
      });
      expect(rows.map(row => row.fields)).toEqual(expected);
    }),
    { seed: 20270108, numRuns: 150 },
  );
});

test('reads the same fields from JSON Lines', async () => {
  await fc.assert(
    fc.asyncProperty(records, async expected => {
      const text = `\ufeff${expected.map(record => JSON.stringify(record)).join('\r\n\r\n')}`;
      const rows = await readRows(text, {}, 'manifest.jsonl');
      expect(rows.map(row => row.fields)).toEqual(expected);
    }),
    { seed: 20270108, numRuns: 30 },
  );
});

test('reports a malformed JSON line and reads the others', async () => {
  const lines = [
    '{"file":',
    '{"file":"a.jpg","name":{}}',
    '{"file":"b.jpg","nameJa":"海","tags":["a",1],"creator":null}',
  ];
  expect(await readRows(lines.join('\n'), {}, 'manifest.jsonl')).toEqual([
    { lineNumber: 1, error: 'the line is not a JSON object' },
    { lineNumber: 2, error: expect.stringContaining('name must be a string') },
    { lineNumber: 3, fields: { file: 'b.jpg', name_ja: '海', tags: 'a|1' } },
  ]);
});

test('numbers rows by their first line, across multi-line cells and empty lines', async () => {
  expect(await readRows('file,name\r\na.jpg,"Two\r\nlines"\r\n\r\nb.jpg,12" record\r\n')).toEqual([
    { lineNumber: 2, fields: { file: 'a.jpg', name: 'Two lines' } },
    { lineNumber: 5, fields: { file: 'b.jpg', name: '12" record' } },
  ]);
});

test.each([
  ['file,name\na.jpg,Sea, blue\n', 'has 3 cells but the header has 2'],
  ['file,name,tags\na.jpg,"Sea,x\nb.jpg,Sky",y\n', 'unclosed quote joins 2 lines'],
])('refuses the misquoted row of %j', async (text, cause) => {
  expect(await readRows(text)).toEqual([{ lineNumber: 2, error: expect.stringContaining(cause) }]);
});

test.each([
  [
    'Shift_JIS without --encoding',
    iconv.encode('file,name\na.jpg,桜', 'shift_jis'),
    {},
    '--encoding shift_jis',
  ],
  ['an unknown encoding', 'file,name', { encoding: 'klingon' }, '"klingon" is unknown'],
  ['an empty file', '', {}, 'No header row'],
  ['a missing column', 'path,name\na.jpg,Sea', {}, 'no column "file"'],
  ['a missing mapped column', 'file,name', { columns: { tags: ['pref'] } }, 'no column "pref"'],
  ['a repeated column', 'file,name,Name', {}, 'two columns "name"'],
  ['a quote that never closes', 'file,name\na.jpg,"Sea\nb.jpg,Sky', {}, 'Quote Not Closed'],
])('fails on %s and names the cause', async (_, content, options, cause) => {
  await expect(readRows(content, options)).rejects.toThrow(cause);
});

test('fails on JSON Lines in another encoding', async () => {
  const bytes = iconv.encode('{"name":"桜"}', 'shift_jis');
  await expect(readRows(bytes, {}, 'manifest.jsonl')).rejects.toThrow('is not utf-8 text');
});

test('fails on a JSON array', async () => {
  await expect(readRows('[\n{"file":"a.jpg"}\n]', {}, 'manifest.json')).rejects.toThrow(
    'is a JSON array',
  );
});
