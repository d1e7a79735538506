export { DEFAULT_SKIN_TONE, isDarkColor, SKIN_TONES } from './colors';
export * from './createMockup';
export * from './productAppearance';
export * from './svgAttributes';
export * from './types';
export * from './viewerMessages';
