import { WHITE } from '../../../materials/colors';
import { createExtrusion } from '../../canvas/textEffects';
import { defineComposition } from '../../defineComposition';
import { addPriceBadge } from '../../parts/addPriceBadge';

/** A prize on a burst, a headline, and two numbered steps for entering. */
export const GIVEAWAY = defineComposition({
  formatKey: 'short-post',
  size: [1600, 900],
  variants: [
    {
      key: 'giveaway-cake',
      titles: ['Cake giveaway', 'プレゼントキャンペーン'],
      tags: 'campaign giveaway cake キャンペーン プレゼント 抽選 ケーキ',
      lead: 'おかげさまで3周年',
      heading: 'ケーキ引換券\nプレゼント',
      winners: '抽選で\n30名',
      steps: ['① フォロー', '② この投稿をシェア'],
      deadline: '応募は 3.31 (水) まで',
      art: 'food/shortcake',
      displayFont: 'mochiy-pop-one-400',
      bodyFont: 'm-plus-rounded-1c-900',
      background: '#F2587C',
      rayColor: '#F5718F',
      textColor: '#6B1230',
      accent: '#FFE55C',
    },
    {
      key: 'photo-contest',
      titles: ['Photo contest', 'フォトコンテスト'],
      tags: 'campaign contest camera キャンペーン 写真 コンテスト 募集',
      lead: 'あなたの一枚を大募集',
      heading: 'わたしの街の\n写真コンテスト',
      winners: '大賞\n3万円',
      steps: ['① 街を撮る', '② タグをつけて投稿'],
      deadline: 'しめきり 9.30 (木)',
      art: 'retro/camera',
      displayFont: 'zen-kaku-gothic-new-900',
      bodyFont: 'biz-udpgothic-700',
      background: '#F08A24',
      rayColor: '#F39C42',
      textColor: '#173A45',
      accent: '#FFF3C9',
    },
  ],
  draw(canvas, variant) {
    const { bodyFont, textColor, accent } = variant;
    canvas.setBackground(variant.background);
    canvas.addArt(['manga/sunburst', variant.rayColor], [-40, -900, 2600, 2600]);
    canvas.addCircle([1270, 400, 260], WHITE);
    canvas.addArt(variant.art, [1075, 235, 390, 320], { rotation: -6 });
    addPriceBadge(canvas, variant.winners, [1440, 160, 120], {
      badge: ['badge/starburst', accent],
      fontId: bodyFont,
      textColor,
    });
    canvas.addPill(variant.lead, [80, 80, 640, 96], bodyFont, textColor, accent);
    canvas.addLeftText(variant.heading, [80, 205, 890, 380], variant.displayFont, WHITE, {
      lineHeight: 1.25,
      effects: createExtrusion(textColor, 0.05),
    });
    canvas.addLeftText(variant.deadline, [84, 605, 800, 60], bodyFont, textColor);
    canvas.addRect([0, 710, 1600, 190], textColor);
    variant.steps.forEach((step, index) => {
      canvas.addPill(step, [80 + index * 740, 750, 700, 110], bodyFont, textColor, WHITE);
    });
  },
});
