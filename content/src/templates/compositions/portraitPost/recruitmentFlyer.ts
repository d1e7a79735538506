import { WHITE } from '../../../materials/colors';
import { createOutline } from '../../canvas/textEffects';
import { defineComposition } from '../../defineComposition';

/** A mascot calling out from a sunburst, above three selling points. */
export const RECRUITMENT_FLYER = defineComposition({
  formatKey: 'portrait-post',
  size: [1080, 1350],
  variants: [
    {
      key: 'staff-wanted',
      titles: ['Staff wanted', 'スタッフ募集'],
      tags: 'hiring job shop flyer 求人 募集 アルバイト お店',
      lead: 'ねこの手も借りたい！',
      heading: 'スタッフ募集',
      art: 'mascot/calico',
      points: ['週2日\nからOK', 'まかない\nつき', '未経験\n歓迎'],
      footer: '時給1,300円〜　ご応募はメッセージで',
      displayFont: 'dela-gothic-one-400',
      bodyFont: 'zen-maru-gothic-900',
      background: '#FFD53E',
      rayColor: '#FFE27A',
      textColor: '#26306B',
      accent: '#E2442F',
    },
    {
      key: 'club-members-wanted',
      titles: ['Join the swimming club', '水泳部の新歓'],
      tags: 'club school recruit swimming 部活 新歓 部員募集 サークル 水泳',
      lead: 'いっしょに泳ごう、水泳部',
      heading: '新入部員募集',
      art: 'mascot/penguin',
      points: ['初心者\n大歓迎', '練習は\n週3日', '見学\nいつでも'],
      footer: '体験会 4.14 (水) 16時　屋内プール集合',
      displayFont: 'm-plus-rounded-1c-900',
      bodyFont: 'yusei-magic-400',
      background: '#7FD3F0',
      rayColor: '#A6E2F7',
      textColor: '#123A6B',
      accent: '#1560C4',
    },
  ],
  draw(canvas, variant) {
    const { bodyFont, textColor, accent } = variant;
    canvas.setBackground(variant.background);
    canvas.addArt(['manga/sunburst', variant.rayColor], [-135, 0, 1350, 1350]);
    canvas.addText(variant.lead, [170, 60, 740, 120], bodyFont, textColor, { arc: 30 });
    canvas.addText(variant.heading, [70, 190, 940, 190], variant.displayFont, accent, {
      effects: createOutline(0.08, WHITE),
    });
    canvas.addArt(variant.art, [300, 405, 500, 465]);
    canvas.addArt(['manga/notice', WHITE], [780, 450, 170, 120], { rotation: 20 });
    canvas.addArt(['manga/notice', WHITE], [130, 450, 170, 120], { rotation: -20, flipX: true });
    variant.points.forEach((point, index) => {
      const x = 230 + index * 310;
      canvas.addCircle([x, 1035, 138], WHITE, { stroke: { color: textColor, width: 7 } });
      canvas.addText(point, [x - 108, 965, 216, 140], bodyFont, textColor, {
        fontSize: 52,
        lineHeight: 1.25,
      });
    });
    canvas.addRect([0, 1210, 1080, 140], textColor);
    canvas.addText(variant.footer, [70, 1252, 940, 54], bodyFont, WHITE);
  },
});
