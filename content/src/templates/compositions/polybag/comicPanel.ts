import { WHITE } from '../../../materials/colors';
import { defineComposition } from '../../defineComposition';

/** A mascot speaking from a comic panel, for a booth's book sets. */
export const COMIC_PANEL = defineComposition({
  formatKey: 'polybag-240x300',
  size: [1000, 1250],
  variants: [
    {
      key: 'bag-new-book-set',
      titles: ['New release set bag', '新刊セットの袋'],
      tags: 'doujin booth book set 同人 即売会 新刊セット ショッパー',
      colour: 'White',
      speech: '新刊、\n出ました！',
      footer: 'サークル名　2027 SUMMER',
      art: 'mascot/ghost',
      bubbleKey: 'bubble/shout',
      backdrop: ['manga/sunburst', '#FFE97A'],
      displayFont: 'dela-gothic-one-400',
      panelColor: '#FFC928',
      textColor: '#26222B',
    },
    {
      key: 'bag-aquarium-shop',
      titles: ['Aquarium shop bag', '水族館のおみやげ袋'],
      tags: 'souvenir aquarium whale おみやげ 水族館 くじら ショッパー',
      colour: 'Clear',
      formatKey: 'polybag-190x250',
      speech: 'また\nあおうね',
      footer: 'しおさい水族館のおみやげ',
      art: 'mascot/whale',
      bubbleKey: 'bubble/trembling',
      backdrop: ['manga/swirl', '#C5ECF8'],
      displayFont: 'zen-maru-gothic-900',
      panelColor: '#9ADCF2',
      textColor: '#173A70',
    },
  ],
  draw(canvas, variant) {
    const { displayFont, textColor } = variant;
    canvas.addRect([60, 60, 880, 1000], variant.panelColor, { locked: true });
    canvas.addArt(variant.backdrop, [60, 60, 880, 1000], { stretches: true, locked: true });
    canvas.addRect([60, 60, 880, 1130], null, {
      stroke: { color: textColor, width: 16 },
      locked: true,
    });
    canvas.addArt([variant.bubbleKey, textColor], [230, 95, 680, 500], { stretches: true });
    canvas.addText(variant.speech, [365, 235, 410, 220], displayFont, textColor, {
      lineHeight: 1.2,
    });
    canvas.addArt(variant.art, [120, 570, 540, 450], { rotation: -6 });
    canvas.addRect([60, 1060, 880, 130], textColor);
    canvas.addText(variant.footer, [110, 1095, 780, 62], displayFont, WHITE, {
      letterSpacing: 0.06,
    });
  },
});
