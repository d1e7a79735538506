import { WHITE } from '../../../materials/colors';
import { defineComposition } from '../../defineComposition';

/** A classic tattoo: one motif in rays, with a banner across it. */
export const BANNER_EMBLEM = defineComposition({
  formatKey: 'tattoo-75x75',
  size: [1000, 1000],
  variants: [
    {
      key: 'tattoo-daruma',
      titles: ['Daruma emblem', '七転八起のだるま'],
      tags: 'daruma lucky japanese だるま 縁起物 和風 応援',
      text: '七転八起',
      art: 'japan/daruma',
      displayFont: 'zen-old-mincho-900',
      rayColor: '#1F1D22',
      bannerColor: '#1F1D22',
    },
    {
      key: 'tattoo-sweet-berry',
      titles: ['Strawberry emblem', 'いちごのエンブレム'],
      tags: 'strawberry retro cute festival いちご レトロ かわいい フェス',
      text: 'STAY SWEET',
      art: 'food/strawberry',
      displayFont: 'rye-400',
      rayColor: '#D23B32',
      bannerColor: '#1D6B62',
    },
  ],
  draw(canvas, variant) {
    canvas.addArt(['sparkle/halo', variant.rayColor], [85, 50, 830, 830]);
    canvas.addArt(variant.art, [265, 200, 470, 520]);
    canvas.addArt(['ribbon/swallowtail', variant.bannerColor], [70, 700, 860, 190], {
      stretches: true,
    });
    canvas.addText(variant.text, [200, 738, 600, 112], variant.displayFont, WHITE, {
      letterSpacing: 0.1,
    });
  },
});
