import { LUNCH_ROW } from './lunchRow';
import { MARKET_POSTER } from './marketPoster';
import { MASCOT_PORTRAIT } from './mascotPortrait';
import { MONOGRAM } from './monogram';
import { PATTERN_BLOCK } from './patternBlock';
import { RING_EMBLEM } from './ringEmblem';
import { VERTICAL_QUOTE } from './verticalQuote';

export const TOTE_COMPOSITIONS = [
  MASCOT_PORTRAIT,
  PATTERN_BLOCK,
  MARKET_POSTER,
  MONOGRAM,
  RING_EMBLEM,
  VERTICAL_QUOTE,
  LUNCH_ROW,
];
