import { createTextFile } from './consoleFixtures';

const createSvgFile = (name: string, content: string) =>
  createTextFile(
    name,
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${content}</svg>`,
  );

export const TWO_COLOR_SVG = createSvgFile(
  'round_crest.svg',
  '<circle cx="50" cy="50" r="48" fill="#1F2A48"/><circle cx="50" cy="50" r="32" fill="#00A050"/>',
);

export const GRADIENT_SVG = createSvgFile(
  'sunset.svg',
  '<linearGradient id="g"><stop stop-color="red"/><stop offset="1"/></linearGradient><circle r="50" fill="url(#g)"/>',
);
