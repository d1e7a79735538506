import { createInterface } from 'node:readline';
import { z } from 'zod';
import { listMappedColumns, mapColumns, normalizeColumnName } from './columnMapping';
import { ManifestError } from './manifestError';
import { openManifest, type ManifestOptions, type ManifestRow } from './manifestSource';

const objectSchema = z.record(z.string(), z.unknown());
const scalarSchema = z.union([z.string(), z.number()]);
const cellSchema = z
  .union([scalarSchema, z.array(scalarSchema), z.null()])
  .transform(value => [value].flat().join('|'));

function parseLine(line: string, lineNumber: number, options: ManifestOptions): ManifestRow {
  let record: Record<string, unknown>;
  try {
    record = objectSchema.parse(JSON.parse(line));
  } catch {
    return { lineNumber, error: 'the line is not a JSON object' };
  }
  const mappedColumns = listMappedColumns(options);
  const cells: [string, string][] = [];
  for (const [column, value] of Object.entries(record)) {
    const cell = cellSchema.safeParse(value);
    if (cell.success) {
      cells.push([column, cell.data]);
    } else if (mappedColumns.includes(normalizeColumnName(column))) {
      return { lineNumber, error: `${column} must be a string, a number or an array of them` };
    }
  }
  return { lineNumber, fields: mapColumns(cells, options) };
}

export async function* readJsonLinesManifest(
  options: ManifestOptions,
): AsyncGenerator<ManifestRow> {
  let lineNumber = 0;
  for await (const line of createInterface({ input: openManifest(options), crlfDelay: Infinity })) {
    lineNumber += 1;
    if (lineNumber === 1 && line.trimStart().startsWith('[')) {
      throw new ManifestError('The manifest is a JSON array. JSON Lines has one object per line.');
    }
    if (line.trim() !== '') {
      yield parseLine(line.trim(), lineNumber, options);
    }
  }
}
