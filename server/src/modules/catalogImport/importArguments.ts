import path from 'node:path';
import { parseArgs } from 'node:util';
import { MANIFEST_FIELDS, type ManifestField, normalizeColumnName } from './columnMapping';
import type { ImportOptions } from './importCatalog';
import { ManifestError } from './manifestError';

export const IMPORT_USAGE = `Usage: npm run catalog:import -- <manifest.csv | manifest.jsonl> [options]

  --column <field>=<column>[,...]  Read a field from other columns. Repeatable.
  --default <field>=<value>        Use a value where a field is empty. Repeatable.
  --file-pattern <pattern>         Build the file path from columns, as in 'photo/{id}.jpg'.
  --directory <path>               Resolve file paths here. Default: the manifest's directory.
  --encoding <label>               The manifest's encoding, such as shift_jis. Default: utf-8.
  --concurrency <count>            Files processed at once. Default: the number of cores.
  --help

Fields: ${MANIFEST_FIELDS.join(', ')}`;

function parseAssignments(optionName: string, assignments: string[]): [ManifestField, string][] {
  return assignments.map(assignment => {
    const [, name = '', value] = /^([^=]+)=(.+)$/.exec(assignment) ?? [];
    const field = MANIFEST_FIELDS.find(
      candidate => normalizeColumnName(candidate) === normalizeColumnName(name),
    );
    if (!field || !value) {
      throw new ManifestError(
        `--${optionName} "${assignment}" must be <field>=<value>, with a field among ${MANIFEST_FIELDS.join(', ')}.`,
      );
    }
    return [field, value];
  });
}

function parseCommandLine(args: string[]) {
  try {
    return parseArgs({
      args,
      allowPositionals: true,
      options: {
        column: { type: 'string', multiple: true, default: [] },
        default: { type: 'string', multiple: true, default: [] },
        'file-pattern': { type: 'string' },
        directory: { type: 'string' },
        encoding: { type: 'string' },
        concurrency: { type: 'string' },
        help: { type: 'boolean' },
      },
    });
  } catch (cause) {
    throw new ManifestError(`${(cause as Error).message}\n\n${IMPORT_USAGE}`, { cause });
  }
}

/** Parses the arguments of `catalog:import`. Returns null for `--help`. */
export function parseImportArguments(
  args: string[],
  workingDirectory: string,
): ImportOptions | null {
  const { values, positionals } = parseCommandLine(args);
  const [manifestPath, ...extraArguments] = positionals;
  if (values.help) {
    return null;
  }
  if (!manifestPath || extraArguments.length > 0) {
    throw new ManifestError(`Expected one manifest, got ${positionals.length}.\n\n${IMPORT_USAGE}`);
  }
  if (values.concurrency !== undefined && !/^[1-9]\d{0,2}$/.test(values.concurrency)) {
    throw new ManifestError(`--concurrency "${values.concurrency}" must be from 1 to 999.`);
  }
  const columns: ImportOptions['columns'] = {};
  for (const [field, names] of parseAssignments('column', values.column)) {
    columns[field] = [...(columns[field] ?? []), ...names.split(',')];
  }
  return {
    manifestPath: path.resolve(workingDirectory, manifestPath),
    directory: values.directory && path.resolve(workingDirectory, values.directory),
    columns,
    defaults: Object.fromEntries(parseAssignments('default', values.default)),
    filePattern: values['file-pattern'],
    encoding: values.encoding,
    concurrency: values.concurrency ? Number(values.concurrency) : undefined,
  };
}
