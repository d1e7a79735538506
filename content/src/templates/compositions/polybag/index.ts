import { COMIC_PANEL } from './comicPanel';
import { GIFT_WRAP } from './giftWrap';
import { PATTERN_LABEL } from './patternLabel';
import { REPEATED_THANKS } from './repeatedThanks';
import { TAKEAWAY } from './takeaway';

export const POLYBAG_COMPOSITIONS = [
  PATTERN_LABEL,
  COMIC_PANEL,
  TAKEAWAY,
  REPEATED_THANKS,
  GIFT_WRAP,
];
