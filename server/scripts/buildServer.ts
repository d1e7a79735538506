import { build, type Plugin } from 'esbuild';
import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const PACKAGE_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

function getRelativeUrl(directory: string, filePath: string): string {
  return path.relative(directory, filePath).replaceAll(path.sep, '/');
}

/**
 * Leaves third-party packages unbundled, because many read files beside their own source. One that
 * npm installed inside another workspace is imported by its path, since its name would not find it.
 */
function createExternalPackagePlugin(outputDirectory: string): Plugin {
  return {
    name: 'external-packages',
    setup(builder) {
      builder.onResolve(
        { filter: /^[\w@]/ },
        async ({ path: specifier, kind, resolveDir, importer }) => {
          if (importer === '' || specifier.startsWith('@surimono/')) {
            return undefined;
          }
          const expected = await builder.resolve(specifier, { kind, resolveDir });
          const byName = await builder.resolve(specifier, { kind, resolveDir: PACKAGE_DIRECTORY });
          return {
            path:
              byName.path === expected.path
                ? specifier
                : getRelativeUrl(outputDirectory, expected.path),
            external: true,
            errors: expected.errors,
          };
        },
      );
    },
  };
}

/**
 * Keeps each module's `import.meta.url` pointing at its source file, which fonts and pages are
 * located from. `entryPoints.ts` is exempt, because it locates built modules.
 */
function createSourceUrlPlugin(outputDirectory: string): Plugin {
  return {
    name: 'source-url',
    setup(builder) {
      builder.onLoad({ filter: /\.ts$/ }, async ({ path: filePath }) => {
        if (path.basename(filePath) === 'entryPoints.ts') {
          return undefined;
        }
        const relativeUrl = getRelativeUrl(outputDirectory, filePath);
        const sourceUrl = `new URL(${JSON.stringify(relativeUrl)}, import.meta.url).href`;
        const source = await readFile(filePath, 'utf8');
        return { contents: source.replaceAll('import.meta.url', sourceUrl), loader: 'ts' };
      });
    },
  };
}

/** Bundles the API, worker and task modules with the workspace packages. Returns the input paths. */
export async function buildServer(directoryName: string): Promise<string[]> {
  const outputDirectory = path.join(PACKAGE_DIRECTORY, directoryName);
  await rm(outputDirectory, { recursive: true, force: true });
  const { metafile } = await build({
    absWorkingDir: PACKAGE_DIRECTORY,
    entryPoints: [
      'src/main.ts',
      'src/worker.ts',
      'src/processPool/taskRunner.ts',
      'src/tasks/*.ts',
    ],
    // Every output is in one directory, so one relative URL is right for all of them.
    entryNames: '[name]',
    outdir: outputDirectory,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    metafile: true,
    // Without the default `module` condition, packages resolve as they do in Node.
    conditions: [],
    plugins: [createExternalPackagePlugin(outputDirectory), createSourceUrlPlugin(outputDirectory)],
  });
  return Object.keys(metafile.inputs);
}
