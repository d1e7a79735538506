import type { ExportSettings } from './DesignRenderer';

/** At four bytes each, within the 255-byte limit of phone file systems. */
const MAX_NAME_CODE_POINTS = 50;
const FALLBACK_NAME = 'Surimono';
const EXTENSIONS = { png: 'png', jpeg: 'jpg' };

/** Names a file after a design, without the characters that are special in paths or file URLs. */
export function getExportFileName(title: string, format: ExportSettings['format']): string {
  const name = Array.from(title.replace(/[\p{Cc}\s\\/:*?"<>|#%]+/gu, ' ').replace(/^[. ]+/, ''))
    .slice(0, MAX_NAME_CODE_POINTS)
    .join('')
    .trim();
  return `${name || FALLBACK_NAME}.${EXTENSIONS[format]}`;
}
