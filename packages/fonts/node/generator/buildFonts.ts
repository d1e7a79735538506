import { mkdirSync, readdirSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { Piscina } from 'piscina';
import packageJson from '../../package.json';
import { EMOJI_FILE_NAME } from '../../src/manifest';
import { PREVIEWS_FILE_NAME } from '../../src/previews';
import { FONT_DIRECTORY, MANIFEST_PATH } from '../paths';
import type { BuiltFamily } from './buildFamily';
import { convertFontFile } from './convertFontFile';
import { findPackageDirectory, isFontPackage } from './sourcePackages';
import { writeFileAtomically } from './writeFileAtomically';

const MAX_THREAD_COUNT = 8;
const PROGRESS_INTERVAL = 50;

async function buildFamilies(packageNames: readonly string[]): Promise<BuiltFamily[]> {
  const threadCount = Math.min(availableParallelism(), MAX_THREAD_COUNT);
  const pool = new Piscina<string, BuiltFamily>({
    filename: new URL('./buildFamily.ts', import.meta.url).href,
    minThreads: threadCount,
    maxThreads: threadCount,
  });
  let completedCount = 0;
  try {
    return await Promise.all(
      packageNames.map(async packageName => {
        const builtFamily = await pool.run(packageName);
        completedCount += 1;
        if (completedCount % PROGRESS_INTERVAL === 0) {
          console.log(`Fonts: ${completedCount} of ${packageNames.length} families`);
        }
        return builtFamily;
      }),
    );
  } finally {
    await pool.destroy();
  }
}

/** Writes the font files, the previews and the manifest, and removes every other font file. */
export async function buildFonts(): Promise<void> {
  mkdirSync(FONT_DIRECTORY, { recursive: true });
  const emojiSourcePath = path.join(findPackageDirectory('twemoji-colr-font'), 'twemoji.woff2');
  const [builtFamilies] = await Promise.all([
    buildFamilies(Object.keys(packageJson.devDependencies).filter(isFontPackage)),
    convertFontFile(emojiSourcePath, EMOJI_FILE_NAME),
  ]);
  builtFamilies.sort((first, second) => first.family.id.localeCompare(second.family.id, 'en'));

  const families = builtFamilies.map(({ family }) => family);
  const previews = Object.fromEntries(
    builtFamilies.map(({ family, preview }) => [family.id, preview]),
  );
  writeFileAtomically(path.join(FONT_DIRECTORY, PREVIEWS_FILE_NAME), JSON.stringify(previews));
  writeFileAtomically(MANIFEST_PATH, JSON.stringify(families));

  const currentFileNames = new Set([
    EMOJI_FILE_NAME,
    PREVIEWS_FILE_NAME,
    ...builtFamilies.flatMap(({ fileNames }) => fileNames),
  ]);
  readdirSync(FONT_DIRECTORY)
    .filter(fileName => !currentFileNames.has(fileName))
    .forEach(fileName => rmSync(path.join(FONT_DIRECTORY, fileName)));

  const faceCount = families.flatMap(family => family.faces).length;
  console.log(`Fonts: built ${faceCount} faces of ${families.length} families`);
}
