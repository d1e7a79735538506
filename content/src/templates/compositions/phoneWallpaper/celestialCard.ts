import { WHITE } from '../../../materials/colors';
import { defineComposition } from '../../defineComposition';

/** A gold emblem in an arch, like a tarot card. */
export const CELESTIAL_CARD = defineComposition({
  formatKey: 'phone-wallpaper',
  size: [1290, 2796],
  variants: [
    {
      key: 'wallpaper-moon',
      titles: ['The Moon wallpaper', '月のタロット風壁紙'],
      tags: 'moon tarot night elegant 月 タロット 夜空 おしゃれ 待ち受け',
      heading: 'THE MOON',
      message: '満ちる日も、欠ける日も。',
      emblemKey: 'sparkle/moon',
      imageKey: 'image/gradient-midnight',
      displayFont: 'cinzel-700',
      bodyFont: 'shippori-mincho-b1-400',
      accent: '#EDD08A',
    },
    {
      key: 'wallpaper-ribbon',
      titles: ['Ribbon name wallpaper', 'リボンの名前入り壁紙'],
      tags: 'ribbon oshi name pink リボン 推し活 名前入り ピンク 待ち受け',
      heading: 'My Dearest',
      message: 'おなまえ',
      emblemKey: 'ribbon/thin-bow',
      imageKey: 'image/satin-pink',
      displayFont: 'pinyon-script-400',
      bodyFont: 'kaisei-decol-400',
      accent: '#8C2146',
    },
  ],
  draw(canvas, variant) {
    const { accent } = variant;
    canvas.setBackground(WHITE);
    canvas.addTexture(variant.imageKey);
    canvas.addArt(['frame/arch', accent], [170, 880, 950, 1250]);
    canvas.addArt(['sparkle/halo', accent], [295, 1170, 700, 700]);
    canvas.addArt([variant.emblemKey, accent], [485, 1360, 320, 320]);
    canvas.addArt(['divider/stars', accent], [385, 1950, 520, 60]);
    canvas.addText(variant.heading, [195, 2180, 900, 160], variant.displayFont, accent);
    canvas.addText(variant.message, [245, 2365, 800, 62], variant.bodyFont, accent, {
      letterSpacing: 0.2,
    });
  },
});
