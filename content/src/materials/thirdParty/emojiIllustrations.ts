import { interleaveLists } from '../../interleaveLists';
import { MATERIAL_CATEGORIES } from '../categories';
import type { Annotation } from './emojiAnnotations';
import { loadIconSet } from './iconSets';
import type { SvgIllustration } from './svgIllustration';

const EMOJI_SETS = [
  { keyPrefix: 'flat', setName: 'fluent-emoji-flat', tags: ['flat', 'フラット'] },
  { keyPrefix: 'noto', setName: 'noto', tags: ['colourful', 'カラフル'] },
  {
    keyPrefix: 'line',
    setName: 'fluent-emoji-high-contrast',
    tags: ['outline', 'monochrome', '線画', '単色'],
  },
];

/** Subjects that suit posts and goods, which lead each set. */
const FEATURED_EMOJI = Array.from(
  '🌸🐈🍓🎀🌈🧸🍰🌷🐰🎉💖🍡🌙🐕🎂🌻🦋☕🎈🍒🐧👑🎸💐🍙🎐🐼🍀🎁🍦🐳🎨🌿🍩🦊🎤🍁🍜🐥🎄🪐🍋🦄📚🎃🍉🐬🎧🗻🍮',
);

const UNSUPPORTED_MARKUP = /Gradient|<mask|<filter|clip-path|stroke-dasharray/;

/** Offensive subjects, and drawings with more colors than a palette holds. */
const EXCLUDED_KEYS = new Set([
  'flat/middle-finger',
  'line/middle-finger',
  'noto/middle-finger',
  'noto/lizard',
  'noto/artist',
  'noto/man-artist',
  'noto/woman-artist',
]);

/** Lists each set in turn: its featured subjects, then the rest with the categories interleaved. */
export async function listEmojiIllustrations(
  annotations: Map<string, Annotation>,
): Promise<SvgIllustration[]> {
  const emojiByCategory = MATERIAL_CATEGORIES.map(({ key }) =>
    [...annotations].filter(([, { category }]) => category === key).map(([emoji]) => emoji),
  );
  const orderedEmoji = [...new Set([...FEATURED_EMOJI, ...interleaveLists(emojiByCategory)])];

  const illustrationLists = EMOJI_SETS.map(async ({ keyPrefix, setName, tags }) => {
    const { credit, iconNamesByEmoji, findSvg } = await loadIconSet(setName);
    const seenGeometries = new Set<string>();
    return orderedEmoji.flatMap(emoji => {
      const annotation = annotations.get(emoji);
      const iconName = iconNamesByEmoji.get(emoji);
      const svg = iconName && findSvg(iconName);
      const key = `${keyPrefix}/${iconName}`;
      if (!annotation || !svg || UNSUPPORTED_MARKUP.test(svg) || EXCLUDED_KEYS.has(key)) {
        return [];
      }
      // A drawing that differs from an earlier one only in color is not a new material.
      const geometry = svg.replace(/#[0-9a-f]{3,8}"/gi, '');
      if (seenGeometries.has(geometry)) {
        return [];
      }
      seenGeometries.add(geometry);
      return {
        ...credit,
        ...annotation,
        key,
        tags: [...annotation.tags, ...tags],
        createSvg: () => svg,
      };
    });
  });
  return (await Promise.all(illustrationLists)).flat();
}
