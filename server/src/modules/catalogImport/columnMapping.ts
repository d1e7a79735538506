export const MANIFEST_FIELDS = [
  'file',
  'name',
  'name_ja',
  'tags',
  'creator',
  'license',
  'source',
  'provider',
  'source_url',
  'kind',
  'category',
] as const;

export type ManifestField = (typeof MANIFEST_FIELDS)[number];

/** The non-empty values of a row. Several tags are joined with `|`. */
export type ManifestFields = Partial<Record<ManifestField, string>>;

export interface ColumnMapping {
  /** The columns of a field. `tags` joins them all; any other field takes the first with a value. */
  columns?: Partial<Record<ManifestField, string[]>>;
  /** The value of a field that is empty or has no column. */
  defaults?: ManifestFields;
  /** Builds `file` from other columns, as in `photo/{id}.jpg`. */
  filePattern?: string;
}

const PLACEHOLDER_PATTERN = /\{([^{}]+)\}/g;

/** Makes `name_ja`, `Name JA` and `nameJa` equal. */
export function normalizeColumnName(columnName: string): string {
  return columnName
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace('licence', 'license');
}

function normalizeCell(cell: string): string {
  return cell.replace(/[\u200b\ufeff]/g, '').trim();
}

function listColumns(field: ManifestField, { columns, filePattern }: ColumnMapping): string[] {
  if (field === 'file' && filePattern !== undefined) {
    return Array.from(filePattern.matchAll(PLACEHOLDER_PATTERN), ([, column = '']) => column);
  }
  return columns?.[field] ?? [field];
}

/** Returns the normalized names of the columns that `mapping` reads. */
export function listMappedColumns(mapping: ColumnMapping): string[] {
  return MANIFEST_FIELDS.flatMap(field => listColumns(field, mapping)).map(normalizeColumnName);
}

/** Returns the columns that are required, or named by `mapping`, and absent from `header`. */
export function findMissingColumns(header: readonly string[], mapping: ColumnMapping): string[] {
  const presentColumns = new Set(header.map(normalizeColumnName));
  const isMissing = (column: string) => !presentColumns.has(normalizeColumnName(column));
  const requiredColumns = new Set([
    ...listColumns('file', mapping),
    ...(listColumns('name_ja', mapping).every(isMissing) ? listColumns('name', mapping) : []),
    ...Object.values(mapping.columns ?? {}).flat(),
  ]);
  return [...requiredColumns].filter(isMissing);
}

/** Converts the `[column, cell]` pairs of one row to manifest fields. */
export function mapColumns(
  cells: readonly (readonly [string, string])[],
  mapping: ColumnMapping,
): ManifestFields {
  const cellsByColumn = new Map(cells.map(([column, cell]) => [normalizeColumnName(column), cell]));
  const getCell = (column: string) =>
    normalizeCell(cellsByColumn.get(normalizeColumnName(column)) ?? '');

  function getValue(field: ManifestField): string | undefined {
    const values = listColumns(field, mapping).map(getCell);
    if (field !== 'file') {
      const texts = values.filter(Boolean).map(text => text.normalize('NFC').replace(/\s+/g, ' '));
      return field === 'tags' ? texts.join('|') : texts[0];
    }
    if (mapping.filePattern === undefined) {
      return values.find(Boolean);
    }
    return values.every(Boolean)
      ? mapping.filePattern.replace(PLACEHOLDER_PATTERN, (_, column: string) => getCell(column))
      : undefined;
  }

  return Object.fromEntries(
    MANIFEST_FIELDS.map(field => [field, getValue(field) || mapping.defaults?.[field]]).filter(
      ([, value]) => value,
    ),
  );
}
