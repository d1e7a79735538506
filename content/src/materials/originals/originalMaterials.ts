import { interleaveLists } from '../../interleaveLists';
import { BADGES } from './badges';
import { BOTANICALS } from './botanicals';
import { CAFE_MENU } from './cafeMenu';
import { DINER_MENU } from './dinerMenu';
import { DIVIDERS } from './dividers';
import { DOODLES } from './doodles';
import { GEOMETRIC_PATTERNS } from './geometricPatterns';
import { JAPANESE_CHARMS } from './japaneseCharms';
import { JAPANESE_FESTIVALS } from './japaneseFestivals';
import { JAPANESE_MOTIF_PATTERNS } from './japaneseMotifPatterns';
import { JAPANESE_PATTERNS } from './japanesePatterns';
import { JAPANESE_PLANTS } from './japanesePlants';
import { JAPANESE_SCENERY } from './japaneseScenery';
import { MANGA_EFFECTS, SPEECH_BUBBLES } from './manga';
import { MASCOTS } from './mascots';
import { MASK_SHAPES } from './maskShapes';
import { PLAYFUL_PATTERNS } from './playfulPatterns';
import { RECTANGULAR_FRAMES } from './rectangularFrames';
import { RETRO_OBJECTS } from './retroObjects';
import { RIBBONS } from './ribbons';
import { ROUND_FRAMES } from './roundFrames';
import { SPARKLES } from './sparkles';

/** Our own illustrations and patterns. The first page shows the best of every collection. */
export const ORIGINAL_MATERIALS = [
  ...interleaveLists([
    JAPANESE_PLANTS,
    JAPANESE_SCENERY,
    JAPANESE_FESTIVALS,
    MASCOTS,
    CAFE_MENU,
    SPARKLES,
    ROUND_FRAMES,
    JAPANESE_CHARMS,
    RIBBONS,
    BOTANICALS,
    MANGA_EFFECTS,
    SPEECH_BUBBLES,
    BADGES,
    RECTANGULAR_FRAMES,
    MASK_SHAPES,
    DIVIDERS,
    DOODLES,
    DINER_MENU,
    RETRO_OBJECTS,
  ]),
  ...interleaveLists([
    JAPANESE_PATTERNS,
    JAPANESE_MOTIF_PATTERNS,
    GEOMETRIC_PATTERNS,
    PLAYFUL_PATTERNS,
  ]),
];
