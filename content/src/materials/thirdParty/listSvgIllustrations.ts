import type { CategoryKey } from '../categories';
import { loadEmojiAnnotations } from './emojiAnnotations';
import { listEmojiIllustrations } from './emojiIllustrations';
import { listPortraits } from './portraits';
import { listSilhouettes } from './silhouettes';
import type { SvgIllustration } from './svgIllustration';

/** Emoji in these categories are repetitive or look like interface icons, so they come last. */
const LOW_PRIORITY_CATEGORIES: CategoryKey[] = ['people', 'symbols'];

/** Lists every third-party illustration, best first. */
export async function listSvgIllustrations(): Promise<SvgIllustration[]> {
  const annotations = loadEmojiAnnotations();
  const icons = [
    ...(await listEmojiIllustrations(annotations)),
    ...(await listSilhouettes(annotations)),
  ];
  const isLowPriority = ({ category }: SvgIllustration) =>
    LOW_PRIORITY_CATEGORIES.includes(category);
  return [
    ...icons.filter(icon => !isLowPriority(icon)),
    ...listPortraits(),
    ...icons.filter(isLowPriority),
  ];
}
