import { ARCH_PHOTO } from './archPhoto';
import { BIRTHDAY_PORTRAIT } from './birthdayPortrait';
import { BOOK_RELEASE } from './bookRelease';
import { CAFE_SPECIAL } from './cafeSpecial';
import { FRAMED_NOTICE } from './framedNotice';
import { OPENING_CALENDAR } from './openingCalendar';
import { PHOTO_LETTERING } from './photoLettering';
import { SALE_BADGE } from './saleBadge';
import { SEASONAL_GREETING } from './seasonalGreeting';
import { TIPS_COVER } from './tipsCover';

export const SQUARE_POST_COMPOSITIONS = [
  CAFE_SPECIAL,
  ARCH_PHOTO,
  SALE_BADGE,
  SEASONAL_GREETING,
  BIRTHDAY_PORTRAIT,
  BOOK_RELEASE,
  TIPS_COVER,
  FRAMED_NOTICE,
  PHOTO_LETTERING,
  OPENING_CALENDAR,
];
