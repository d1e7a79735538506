import { readFileSync } from 'node:fs';
import path from 'node:path';
import decompress from 'wawoff2/decompress.js';
import { FONT_DIRECTORY } from '../paths';
import { writeFileAtomically } from './writeFileAtomically';

/** Writes the TTF or WOFF2 file at `sourcePath` to the font directory as the TTF `fileName`. */
export async function convertFontFile(sourcePath: string, fileName: string): Promise<void> {
  const sourceBytes = readFileSync(sourcePath);
  const bytes = sourcePath.endsWith('.woff2') ? await decompress(sourceBytes) : sourceBytes;
  writeFileAtomically(path.join(FONT_DIRECTORY, fileName), bytes);
}
