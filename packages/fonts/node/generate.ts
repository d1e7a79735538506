import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { writeFileAtomically } from './generator/writeFileAtomically';
import { FONT_DIRECTORY, GENERATED_DIRECTORY, MANIFEST_PATH, PACKAGE_DIRECTORY } from './paths';

const FINGERPRINT_PATH = path.join(GENERATED_DIRECTORY, 'fingerprint');
const INPUT_DIRECTORIES = ['src', 'node/generator'];

/** Hashes the pinned font versions, the generator's source and the names of the output files. */
function computeFingerprint(): string {
  const inputPaths = INPUT_DIRECTORIES.flatMap(directory =>
    readdirSync(path.join(PACKAGE_DIRECTORY, directory)).map(name => path.join(directory, name)),
  );
  const hash = createHash('sha256');
  for (const inputPath of ['package.json', ...inputPaths.sort()]) {
    hash.update(readFileSync(path.join(PACKAGE_DIRECTORY, inputPath)));
  }
  return hash.update(readdirSync(FONT_DIRECTORY).sort().join()).digest('hex');
}

const isUpToDate =
  [FINGERPRINT_PATH, MANIFEST_PATH, FONT_DIRECTORY].every(existsSync) &&
  readFileSync(FINGERPRINT_PATH, 'utf8') === computeFingerprint();

if (isUpToDate) {
  console.log('Fonts: up to date');
} else {
  // Imported here, so that a cached run compiles neither the worker pool nor the WOFF2 decoder.
  const { buildFonts } = await import('./generator/buildFonts');
  await buildFonts();
  writeFileAtomically(FINGERPRINT_PATH, computeFingerprint());
}
