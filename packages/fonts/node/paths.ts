import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const PACKAGE_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
export const GENERATED_DIRECTORY = path.join(PACKAGE_DIRECTORY, 'generated');
/** The directory that the native projects bundle. */
export const FONT_DIRECTORY = path.join(GENERATED_DIRECTORY, 'files');
export const MANIFEST_PATH = path.join(GENERATED_DIRECTORY, 'manifest.json');
