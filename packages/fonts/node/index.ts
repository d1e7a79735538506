import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { createFontRegistry, type FontRegistry } from '@surimono/typography';
import { FONT_FACES } from '../src';
import { FONT_DIRECTORY } from './paths';

export { FONT_DIRECTORY };

/** Reads one file of the generated font directory. */
export function loadFontFile(fileName: string): Promise<Uint8Array> {
  return readFile(path.join(FONT_DIRECTORY, fileName));
}

/** Creates a registry of every bundled face that reads its files from disk. */
export function createNodeFontRegistry(): FontRegistry {
  return createFontRegistry({ faces: FONT_FACES, loadFontFile });
}
