import { BRUSH_MOTTO } from './brushMotto';
import { CELESTIAL_CARD } from './celestialCard';
import { LUCKY_CHARM } from './luckyCharm';
import { MUSIC_PLAYER } from './musicPlayer';
import { PHOTO_CALENDAR } from './photoCalendar';
import { SCATTERED_ART } from './scatteredArt';

export const PHONE_WALLPAPER_COMPOSITIONS = [
  SCATTERED_ART,
  CELESTIAL_CARD,
  LUCKY_CHARM,
  PHOTO_CALENDAR,
  BRUSH_MOTTO,
  MUSIC_PLAYER,
];
