import { truncateText } from '@surimono/contracts/fields';
import type { ExportSettings } from './DesignRenderer';

/** At four bytes each, within the 255-byte limit of phone file systems. */
const MAX_NAME_CODE_POINTS = 50;
const FALLBACK_NAME = 'Surimono';
const EXTENSIONS = { png: 'png', jpeg: 'jpg' };

/** Names a file after a design, without the characters that are special in paths or file URLs. */
export function getExportFileName(title: string, format: ExportSettings['format']): string {
  const name = truncateText(
    title.replace(/[\p{Cc}\s\\/:*?"<>|#%]+/gu, ' ').replace(/^[. ]+/, ''),
    MAX_NAME_CODE_POINTS,
  ).trim();
  return `${name || FALLBACK_NAME}.${EXTENSIONS[format]}`;
}
