import { CHECKLIST_OFFER } from './checklistOffer';
import { COUPON } from './coupon';
import { FOOD_LAUNCH } from './foodLaunch';
import { PHOTO_SPLIT } from './photoSplit';
import { SEASONAL_SALE } from './seasonalSale';

export const AD_BANNER_COMPOSITIONS = [
  FOOD_LAUNCH,
  PHOTO_SPLIT,
  SEASONAL_SALE,
  COUPON,
  CHECKLIST_OFFER,
];
