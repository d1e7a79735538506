import { BOTANICAL_NAME } from './botanicalName';
import { DESKTOP_WINDOWS } from './desktopWindows';
import { ILLUSTRATION_ROW } from './illustrationRow';
import { PANORAMA } from './panorama';
import { PATTERN_PANELS } from './patternPanels';

export const HEADER_COMPOSITIONS = [
  ILLUSTRATION_ROW,
  PATTERN_PANELS,
  PANORAMA,
  DESKTOP_WINDOWS,
  BOTANICAL_NAME,
];
