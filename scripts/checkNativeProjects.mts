/** Runs the steps of a native build that need no SDK: autolinking and code generation. */
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { z } from 'zod';

const OUTPUT_DIRECTORY = 'artifacts/native/codegen';
const PLATFORMS = ['ios', 'android'] as const;

const manifestSchema = z.object({
  dependencies: z.record(z.string(), z.string()).default({}),
  codegenConfig: z.object({ name: z.string().optional() }).optional(),
});
const autolinkingSchema = z.object({
  dependencies: z.record(
    z.string(),
    z.object({ platforms: z.record(z.enum(PLATFORMS), z.unknown()) }),
  ),
});

function runReactNativeScript(scriptPath: string, ...flags: string[]) {
  return execFileSync(process.execPath, [`node_modules/react-native/${scriptPath}`, ...flags], {
    encoding: 'utf8',
  });
}

function readManifest(directory: string) {
  return manifestSchema.parse(JSON.parse(readFileSync(`${directory}/package.json`, 'utf8')));
}

function assertNoneMissing(description: string, missingNames: string[]) {
  if (missingNames.length > 0) {
    throw new Error(`${description} is missing for ${missingNames.join(', ')}`);
  }
}

const libraryNames = Object.keys(readManifest('.').dependencies).filter(name =>
  existsSync(`node_modules/${name}/android`),
);
const specNames = libraryNames.flatMap(
  name => readManifest(`node_modules/${name}`).codegenConfig?.name ?? [],
);
const { dependencies } = autolinkingSchema.parse(
  JSON.parse(runReactNativeScript('cli.js', 'config')),
);

for (const platform of PLATFORMS) {
  assertNoneMissing(
    `${platform} autolinking`,
    libraryNames.filter(name => !dependencies[name]?.platforms[platform]),
  );

  const outputDirectory = `${OUTPUT_DIRECTORY}/${platform}`;
  rmSync(outputDirectory, { recursive: true, force: true });
  runReactNativeScript(
    'scripts/generate-codegen-artifacts.js',
    `--path=${process.cwd()}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  );
  const outputPaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' });
  assertNoneMissing(
    `${platform} generated code`,
    specNames.filter(name => !outputPaths.some(outputPath => outputPath.includes(name))),
  );
  console.log(
    `${platform}: ${libraryNames.length} libraries linked, ${specNames.length} specs generated`,
  );
}
