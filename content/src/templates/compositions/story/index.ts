import { COUNTDOWN } from './countdown';
import { INSTANT_PHOTOS } from './instantPhotos';
import { INVITATION } from './invitation';
import { NEON_SIGN } from './neonSign';
import { QUESTION_BOX } from './questionBox';
import { REPEATED_HEADLINE } from './repeatedHeadline';
import { VERTICAL_CAPTION } from './verticalCaption';
import { WEEKLY_SCHEDULE } from './weeklySchedule';

export const STORY_COMPOSITIONS = [
  REPEATED_HEADLINE,
  VERTICAL_CAPTION,
  INSTANT_PHOTOS,
  COUNTDOWN,
  INVITATION,
  NEON_SIGN,
  QUESTION_BOX,
  WEEKLY_SCHEDULE,
];
