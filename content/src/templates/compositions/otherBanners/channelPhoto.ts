import { INK, WHITE } from '../../../materials/colors';
import { SOFT_SHADOW } from '../../canvas/textEffects';
import { defineComposition } from '../../defineComposition';

/** A channel's symbol and name in the middle of a full photo. */
export const CHANNEL_PHOTO = defineComposition({
  formatKey: 'banner-2560x1440',
  size: [2560, 1440],
  variants: [
    {
      key: 'channel-road-trip',
      titles: ['Road trip channel art', '車旅チャンネルのアート'],
      tags: 'channel travel road photo チャンネル 旅行 車中泊 写真',
      heading: 'SLOW ROAD',
      caption: '軽バンでめぐる、遠まわりの旅',
      symbolKey: 'solid/mountains',
      photo: { query: 'road forest clearing', imageKey: 'image/forest-night' },
      displayFont: 'special-gothic-expanded-one-400',
      bodyFont: 'zen-kaku-gothic-new-700',
      shadeColor: '#06281E40',
    },
    {
      key: 'channel-sleep-radio',
      titles: ['Bedtime reading channel art', '朗読チャンネルのアート'],
      tags: 'channel reading night stars チャンネル 朗読 睡眠 星空',
      heading: 'おやすみ朗読室',
      caption: '眠る前の十五分に、物語をひとつ',
      symbolKey: 'sparkle/moon',
      photo: { imageKey: 'image/aurora-pink', imageFocus: { y: 0.75 } },
      displayFont: 'shippori-mincho-b1-400',
      bodyFont: 'kiwi-maru-400',
      shadeColor: '#050A1A26',
    },
  ],
  draw(canvas, variant) {
    canvas.setBackground(INK);
    canvas.addPhoto(variant.photo, canvas.bounds);
    canvas.addRect(canvas.bounds, variant.shadeColor);
    canvas.addArt([variant.symbolKey, WHITE], [1220, 515, 120, 120]);
    canvas.addText(variant.heading, [560, 645, 1440, 190], variant.displayFont, WHITE, {
      letterSpacing: 0.12,
      effects: SOFT_SHADOW,
    });
    canvas.addText(variant.caption, [700, 855, 1160, 64], variant.bodyFont, WHITE, {
      letterSpacing: 0.25,
      effects: SOFT_SHADOW,
    });
  },
});
