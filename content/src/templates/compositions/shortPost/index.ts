import { BOOTH_NOTICE } from './boothNotice';
import { GIVEAWAY } from './giveaway';
import { MENU_STRIPS } from './menuStrips';
import { MILESTONE } from './milestone';
import { PHOTO_TRIPTYCH } from './photoTriptych';
import { TICKET } from './ticket';

export const SHORT_POST_COMPOSITIONS = [
  BOOTH_NOTICE,
  TICKET,
  GIVEAWAY,
  PHOTO_TRIPTYCH,
  MENU_STRIPS,
  MILESTONE,
];
