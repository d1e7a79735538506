import { WHITE } from '../../../materials/colors';
import { defineComposition } from '../../defineComposition';

/** A dish and a vertical shop name between two patterned borders. */
export const TAKEAWAY = defineComposition({
  formatKey: 'polybag-240x300',
  size: [1000, 1250],
  variants: [
    {
      key: 'bag-gyoza',
      titles: ['Gyoza takeaway bag', '餃子のお持ち帰り袋'],
      tags: 'takeaway gyoza restaurant テイクアウト 餃子 中華 飲食店',
      colour: 'White',
      name: '羽根つき堂',
      lead: '皮から手づくり\n焼きたて餃子',
      footer: 'お持ち帰り',
      art: 'food/gyoza',
      patternKey: 'pattern/raimon',
      tileWidth: 100,
      displayFont: 'dela-gothic-one-400',
      bodyFont: 'zen-kaku-gothic-new-900',
      inkColor: '#CC2420',
    },
    {
      key: 'bag-rice-balls',
      titles: ['Rice ball shop bag', 'おむすび屋さんの袋'],
      tags: 'takeaway rice lunch テイクアウト おにぎり お弁当 和風',
      colour: 'White',
      formatKey: 'polybag-190x250',
      name: 'むすび日和',
      lead: '羽釜で炊いて\nひとつずつ',
      footer: '本日中にどうぞ',
      art: 'food/onigiri',
      patternKey: 'pattern/seigaiha',
      tileWidth: 130,
      displayFont: 'zen-old-mincho-900',
      bodyFont: 'kaisei-opti-700',
      inkColor: '#1F3A66',
    },
    {
      key: 'bag-doughnuts',
      titles: ['Doughnut shop bag', 'ドーナツ屋さんの袋'],
      tags: 'takeaway doughnut sweets テイクアウト ドーナツ おやつ ポップ',
      colour: 'Clear',
      name: 'わっか商店',
      lead: 'あなまでおいしい\n揚げたてドーナツ',
      footer: 'おやつは3時',
      art: 'food/doughnut',
      patternKey: 'pattern/ichimatsu',
      tileWidth: 100,
      displayFont: 'mochiy-pop-one-400',
      bodyFont: 'zen-maru-gothic-900',
      inkColor: '#0F7A70',
    },
  ],
  draw(canvas, variant) {
    const { bodyFont, inkColor } = variant;
    for (const y of [50, 1100]) {
      canvas.addPattern([variant.patternKey, inkColor], [51, y, 898, 98], variant.tileWidth);
    }
    canvas.addVerticalText(variant.name, [740, 195, 200, 860], variant.displayFont, inkColor, {
      align: 'center',
    });
    canvas.addText(variant.lead, [80, 215, 600, 180], bodyFont, inkColor, { lineHeight: 1.45 });
    canvas.addArt(variant.art, [80, 440, 600, 430], { rotation: -6 });
    canvas.addPill(variant.footer, [130, 935, 500, 110], bodyFont, WHITE, inkColor);
  },
});
