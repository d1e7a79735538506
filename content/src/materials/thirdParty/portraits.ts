import { createAvatar, type Style, type StyleOptions } from '@dicebear/core';
import * as lorelei from '@dicebear/lorelei';
import * as openPeeps from '@dicebear/open-peeps';
import { interleaveLists } from '../../interleaveLists';
import type { SvgIllustration } from './svgIllustration';

const PORTRAIT_TAGS =
  'person people portrait avatar face profile 人物 人 似顔絵 アイコン 顔 プロフィール'.split(' ');

interface PortraitSet<Options extends object> {
  keyPrefix: string;
  names: [english: string, japanese: string];
  style: Style<Options>;
  /** The option that selects the hairstyle. Each of its values gives one portrait. */
  hairOption: keyof Options & string;
  options: StyleOptions<Options>;
}

function listPortraitSet<Options extends object>({
  keyPrefix,
  names,
  style,
  hairOption,
  options,
}: PortraitSet<Options>): SvgIllustration[] {
  const hairSchema = style.schema?.properties?.[hairOption];
  const hairstyles = typeof hairSchema === 'object' ? hairSchema.default : undefined;
  const { creator, title, source } = style.meta ?? {};
  if (!Array.isArray(hairstyles) || !creator) {
    throw new Error(`Portrait set "${keyPrefix}" has no creator or no option "${hairOption}"`);
  }
  return hairstyles.map((hairstyle, index) => ({
    key: `${keyPrefix}/${index + 1}`,
    category: 'people',
    name: `${names[0]} ${index + 1}`,
    nameJa: `${names[1]} ${index + 1}`,
    tags: PORTRAIT_TAGS,
    creator,
    license: 'CC0-1.0',
    provider: title,
    sourceUrl: source,
    createSvg: () =>
      createAvatar(style, {
        ...options,
        [hairOption]: [hairstyle],
        seed: `${index} ${keyPrefix}`,
        clip: false,
      }).toString(),
  }));
}

export function listPortraits(): SvgIllustration[] {
  return interleaveLists([
    listPortraitSet<lorelei.Options>({
      keyPrefix: 'lorelei',
      names: ['Gentle portrait', 'やさしい似顔絵'],
      style: lorelei,
      hairOption: 'hair',
      options: {
        beardProbability: 0,
        mouth: ['happy01', 'happy02', 'happy03', 'happy05', 'happy08', 'happy13'],
      },
    }),
    listPortraitSet<openPeeps.Options>({
      keyPrefix: 'peeps',
      names: ['Cheerful portrait', 'ポップな似顔絵'],
      style: openPeeps,
      hairOption: 'head',
      options: {
        face: ['calm', 'cheeky', 'cute', 'driven', 'smile', 'smileBig', 'smileLOL'],
        accessories: ['glasses', 'glasses2', 'glasses3'],
        facialHairProbability: 0,
        maskProbability: 0,
      },
    }),
  ]);
}
