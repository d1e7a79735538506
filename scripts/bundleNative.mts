/** Builds the release JavaScript bundle of each platform, checks its contents and compiles it. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

const OUTPUT_DIRECTORY = 'artifacts/native';
/** Xcode and Gradle make their own bundles, so this default cannot reach an installed app. */
const API_URL = process.env.SURIMONO_API_URL ?? 'https://api.example.com';
const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|e2e|benchmarks|server|console|content)\/|(^|\/)(__tests__|canvaskit-wasm|react-native-web)\//;
const HERMESC_PATHS: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function readJson<Schema extends z.ZodType>(filePath: string, schema: Schema) {
  return schema.parse(JSON.parse(readFileSync(filePath, 'utf8')));
}

function listDevelopmentValues() {
  const accountsSchema = z.array(z.object({ email: z.string(), password: z.string() }));
  const cardsSchema = z.array(z.object({ cardNumber: z.string() }));
  return [
    'localhost:4000',
    ...readJson('dev/accounts.json', accountsSchema).flatMap(Object.values<string>),
    ...readJson('dev/cards.json', cardsSchema).map(card => card.cardNumber),
  ];
}

function buildBundle(platform: string, bundlePath: string) {
  const options = {
    platform,
    dev: false,
    // As in the native builds: hermesc does the optimization.
    minify: false,
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
    'max-workers': 2,
  };
  const flags = Object.entries(options).map(([name, value]) => `--${name}=${value}`);
  execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'bundle', ...flags], {
    stdio: 'inherit',
    env: { ...process.env, SURIMONO_API_URL: API_URL },
  });
}

function checkBundle(bundlePath: string) {
  const code = readFileSync(bundlePath, 'utf8');
  const { sources } = readJson(`${bundlePath}.map`, z.object({ sources: z.array(z.string()) }));
  const violations = [
    ...sources
      .map(source => path.relative('.', source).replaceAll(path.sep, '/'))
      .filter(source => FORBIDDEN_SOURCE_PATTERN.test(source)),
    ...listDevelopmentValues().filter(value => code.includes(value)),
  ];
  if (violations.length > 0) {
    throw new Error(`${bundlePath} contains development code or data:\n${violations.join('\n')}`);
  }
  if (!code.includes(API_URL)) {
    throw new Error(`${bundlePath} does not contain SURIMONO_API_URL ${API_URL}`);
  }
}

function compileBundle(bundlePath: string, bytecodePath: string) {
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['ios', 'android']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  buildBundle(platform, bundlePath);
  checkBundle(bundlePath);
  compileBundle(bundlePath, bytecodePath);
  const sizeMb = statSync(bytecodePath).size / 1e6;
  console.log(`${bytecodePath}: ${sizeMb.toFixed(1)} MB of Hermes bytecode for ${API_URL}`);
}
