import { BOOTH_MENU } from './boothMenu';
import { EXHIBITION_POSTER } from './exhibitionPoster';
import { FESTIVAL_POSTER } from './festivalPoster';
import { GIG_POSTER } from './gigPoster';
import { ILLUSTRATED_MENU } from './illustratedMenu';
import { KANJI_POSTER } from './kanjiPoster';
import { MAGAZINE_COVER } from './magazineCover';
import { RECRUITMENT_FLYER } from './recruitmentFlyer';

export const PORTRAIT_POST_COMPOSITIONS = [
  BOOTH_MENU,
  FESTIVAL_POSTER,
  MAGAZINE_COVER,
  GIG_POSTER,
  ILLUSTRATED_MENU,
  KANJI_POSTER,
  RECRUITMENT_FLYER,
  EXHIBITION_POSTER,
];
