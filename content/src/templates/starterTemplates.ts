import { interleaveLists } from '../interleaveLists';
import { SQUARE_POST_COMPOSITIONS } from './compositions/squarePost';
import { TOTE_COMPOSITIONS } from './compositions/tote';
import { TSHIRT_COMPOSITIONS } from './compositions/tshirt';

const FEATURED_COUNT_PER_GROUP = 5;

/** The compositions of each format group, best first. */
export const COMPOSITION_GROUPS = [
  SQUARE_POST_COMPOSITIONS,
  TSHIRT_COMPOSITIONS,
  TOTE_COMPOSITIONS,
];

/** Within a group, every composition appears once before any appears again. */
const TEMPLATE_GROUPS = COMPOSITION_GROUPS.map(compositions => interleaveLists(compositions));

/** Every template in display order: the first of each group, then the second. */
export const STARTER_TEMPLATES = interleaveLists(TEMPLATE_GROUPS);

/** A prefix of `STARTER_TEMPLATES`, so seeding it earlier keeps the display order. */
export const FEATURED_TEMPLATES = STARTER_TEMPLATES.slice(
  0,
  FEATURED_COUNT_PER_GROUP * TEMPLATE_GROUPS.length,
);
