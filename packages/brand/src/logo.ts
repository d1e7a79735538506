import type { ThemeColors } from './colors';

/** Returns the logo: a printer's registration mark printed twice, slightly offset. */
export function createLogoSvg(colors: Pick<ThemeColors, 'accentFill' | 'textPrimary'>): string {
  const drawMark = (center: number, color: string) =>
    `<g transform="translate(${center} ${center})" stroke="${color}"><circle r="17"/><path d="M-27 0H27M0-27V27"/></g>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64" fill="none" stroke-width="4.5" stroke-linecap="round">${drawMark(33.8, colors.accentFill)}${drawMark(30.2, colors.textPrimary)}</svg>`;
}
