import { BAND_TOUR } from './bandTour';
import { BOXED_SLOGAN } from './boxedSlogan';
import { COLLEGE_ARCH } from './collegeArch';
import { FOOD_SOUVENIR } from './foodSouvenir';
import { JERSEY } from './jersey';
import { MASCOT_REMARK } from './mascotRemark';
import { OSHI_HEART } from './oshiHeart';
import { OUTDOOR_BADGE } from './outdoorBadge';
import { PHOTO_PRINT } from './photoPrint';
import { SHOP_APRON } from './shopApron';
import { SPECIMEN_GRID } from './specimenGrid';
import { TEAM_MOTTO } from './teamMotto';

export const TSHIRT_COMPOSITIONS = [
  FOOD_SOUVENIR,
  MASCOT_REMARK,
  COLLEGE_ARCH,
  SHOP_APRON,
  OSHI_HEART,
  BAND_TOUR,
  OUTDOOR_BADGE,
  TEAM_MOTTO,
  BOXED_SLOGAN,
  SPECIMEN_GRID,
  PHOTO_PRINT,
  JERSEY,
];
