import { BANNER_EMBLEM } from './bannerEmblem';
import { CHEEK_BADGE } from './cheekBadge';
import { FINE_LINE } from './fineLine';
import { FLASH_SHEET } from './flashSheet';
import { TEAM_SHEET } from './teamSheet';
import { WRIST_BANDS } from './wristBands';

export const TATTOO_COMPOSITIONS = [
  BANNER_EMBLEM,
  CHEEK_BADGE,
  FINE_LINE,
  FLASH_SHEET,
  WRIST_BANDS,
  TEAM_SHEET,
];
