import { createOutline } from '../../canvas/textEffects';
import { defineComposition } from '../../defineComposition';

/** A word repeated in outline, with its middle line solid. */
export const REPEATED_THANKS = defineComposition({
  formatKey: 'polybag-190x250',
  size: [1000, 1250],
  variants: [
    {
      key: 'bag-thank-you',
      titles: ['Thank you bag', 'サンキューバッグ'],
      tags: 'thanks shop simple retro ショッパー ありがとう シンプル 古着',
      colour: 'White',
      word: 'THANK YOU',
      message: 'よい一日になりますように',
      symbolKey: 'line/smiling-face-with-smiling-eyes',
      displayFont: 'archivo-black-400',
      bodyFont: 'zen-kaku-gothic-new-900',
      inkColor: '#D9261F',
    },
    {
      key: 'bag-maido',
      titles: ['Maido bag', 'まいどあり袋'],
      tags: 'thanks shop japanese funny ショッパー まいど 商店街 文字',
      colour: 'Clear',
      formatKey: 'polybag-240x300',
      word: 'まいどあり！',
      message: 'またどうぞ　ねこのひげ商店街',
      symbolKey: 'seal/fuku',
      displayFont: 'm-plus-rounded-1c-900',
      bodyFont: 'zen-maru-gothic-900',
      inkColor: '#1A3FA8',
    },
  ],
  draw(canvas, variant) {
    const { word, displayFont, inkColor } = variant;
    for (const y of [70, 550]) {
      canvas.addText(`${word}\n${word}`, [50, y, 900, 320], displayFont, inkColor, {
        lineHeight: 1.2,
        effects: { ...createOutline(0.028, inkColor), hollow: true },
      });
    }
    canvas.addText(word, [50, 397, 900, 146], displayFont, inkColor, {
      effects: createOutline(0.02, inkColor),
    });
    canvas.addArt([variant.symbolKey, inkColor], [410, 905, 180, 180]);
    canvas.addText(variant.message, [100, 1115, 800, 60], variant.bodyFont, inkColor, {
      letterSpacing: 0.1,
    });
  },
});
