import { MultiBar } from 'cli-progress';
import { runProgram } from '../lifecycle';
import { IMPORT_USAGE, parseImportArguments } from '../modules/catalogImport/importArguments';
import { importCatalog, type ImportProgress } from '../modules/catalogImport/importCatalog';
import { openStores } from '../stores';

function formatCounts({ addedCount, existingCount, refusedCount }: ImportProgress): string {
  return `${addedCount} added, ${existingCount} already in the catalogue, ${refusedCount} refused`;
}

runProgram(async () => {
  // npm runs a script in the project's root, and names the caller's directory in INIT_CWD.
  const options = parseImportArguments(
    process.argv.slice(2),
    process.env.INIT_CWD ?? process.cwd(),
  );
  if (!options) {
    console.log(IMPORT_USAGE);
    return;
  }
  const stores = await openStores(process.env);
  const display = new MultiBar({
    format: '[{bar}] {value}/{total} rows, {counts}, ETA {eta_formatted}',
    barsize: 20,
    etaBuffer: 200,
    clearOnComplete: true,
    noTTYOutput: true,
    notTTYSchedule: 10_000,
  });
  let bar: ReturnType<MultiBar['create']> | undefined;
  const printWarning = (message: string) =>
    bar && process.stderr.isTTY ? display.log(`${message}\n`) : console.error(message);

  const result = await importCatalog(stores, {
    ...options,
    onIgnoredColumns: columns => printWarning(`Ignored columns: ${columns.join(', ')}`),
    onRefusedRow: ({ lineNumber, file, cause }) =>
      printWarning(`Refused line ${lineNumber}${file ? ` (${file})` : ''}: ${cause}`),
    onProgress(progress) {
      const payload = { counts: formatCounts(progress) };
      bar ??= display.create(progress.rowCount, 1, payload);
      bar.update(progress.addedCount + progress.existingCount + progress.refusedCount, payload);
    },
  }).finally(async () => {
    if (bar) {
      // Prints the warnings that are still buffered.
      display.update();
      display.stop();
    }
    await stores.database.destroy();
  });
  console.log(`${result.rowCount} rows: ${formatCounts(result)}.`);
  process.exitCode = result.refusedCount > 0 ? 2 : 0;
});
