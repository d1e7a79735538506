import { interleaveLists } from '../interleaveLists';
import { AD_BANNER_COMPOSITIONS } from './compositions/adBanner';
import { CUSTOM_COMPOSITIONS } from './compositions/custom';
import { HEADER_COMPOSITIONS } from './compositions/header';
import { OTHER_BANNERS_COMPOSITIONS } from './compositions/otherBanners';
import { PHONE_WALLPAPER_COMPOSITIONS } from './compositions/phoneWallpaper';
import { POLYBAG_COMPOSITIONS } from './compositions/polybag';
import { PORTRAIT_POST_COMPOSITIONS } from './compositions/portraitPost';
import { SHORT_POST_COMPOSITIONS } from './compositions/shortPost';
import { SQUARE_POST_COMPOSITIONS } from './compositions/squarePost';
import { STORY_COMPOSITIONS } from './compositions/story';
import { TATTOO_COMPOSITIONS } from './compositions/tattoo';
import { TOTE_COMPOSITIONS } from './compositions/tote';
import { TSHIRT_COMPOSITIONS } from './compositions/tshirt';
import { VIDEO_THUMBNAIL_COMPOSITIONS } from './compositions/videoThumbnail';

const FEATURED_COUNT_PER_GROUP = 5;

/** The compositions of each format group, best first. */
export const COMPOSITION_GROUPS = [
  TSHIRT_COMPOSITIONS,
  TOTE_COMPOSITIONS,
  SQUARE_POST_COMPOSITIONS,
  PORTRAIT_POST_COMPOSITIONS,
  STORY_COMPOSITIONS,
  VIDEO_THUMBNAIL_COMPOSITIONS,
  TATTOO_COMPOSITIONS,
  POLYBAG_COMPOSITIONS,
  SHORT_POST_COMPOSITIONS,
  HEADER_COMPOSITIONS,
  PHONE_WALLPAPER_COMPOSITIONS,
  AD_BANNER_COMPOSITIONS,
  OTHER_BANNERS_COMPOSITIONS,
  CUSTOM_COMPOSITIONS,
];

/** Within a group, every composition appears once before any appears again. */
const TEMPLATE_GROUPS = COMPOSITION_GROUPS.map(compositions => interleaveLists(compositions));

/** Every template in display order: the first of each group, then the second. */
export const STARTER_TEMPLATES = interleaveLists(TEMPLATE_GROUPS);

// These are prefixes of `STARTER_TEMPLATES`, so seeding them earlier keeps the display order.
export const COVER_TEMPLATES = STARTER_TEMPLATES.slice(0, TEMPLATE_GROUPS.length);
export const FEATURED_TEMPLATES = STARTER_TEMPLATES.slice(
  0,
  FEATURED_COUNT_PER_GROUP * TEMPLATE_GROUPS.length,
);
