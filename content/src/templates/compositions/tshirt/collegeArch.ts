import { createOutline } from '../../canvas/textEffects';
import { defineComposition } from '../../defineComposition';

/** Arched college lettering over a mascot in a laurel. */
export const COLLEGE_ARCH = defineComposition({
  formatKey: 'tshirt-280x330',
  size: [1000, 1180],
  variants: [
    {
      key: 'college-cats',
      titles: ['Nap club college tee', 'ひるね部カレッジT'],
      tags: 'college cat club logo カレッジ 猫 ねこ 部活 ロゴ',
      colour: 'Navy',
      heading: 'HIRUNE',
      name: 'NAP CLUB',
      motto: 'よく寝て、よく食べ、また眠る',
      mascotKey: 'line/cat-face',
      displayFont: 'graduate-400',
      bodyFont: 'zen-kaku-gothic-new-900',
      textColor: '#FBF3DF',
      accent: '#F2B632',
    },
    {
      key: 'college-basketball',
      titles: ['Basketball team tee', 'バスケ部チームT'],
      tags: 'team basketball sports club チーム バスケ 部活 スポーツ',
      colour: 'Heather grey',
      heading: 'AOZORA',
      name: 'BASKETBALL',
      motto: '青空ミニバスケットボールクラブ',
      mascotKey: 'solid/basketball',
      displayFont: 'alfa-slab-one-400',
      bodyFont: 'm-plus-1p-900',
      textColor: '#17264F',
      accent: '#A81F2B',
    },
  ],
  draw(canvas, variant) {
    const { displayFont, textColor, accent } = variant;
    const effects = createOutline(0.018, textColor);
    canvas.addText(variant.heading, [30, 30, 940, 350], displayFont, textColor, {
      arc: 70,
      letterSpacing: 0.08,
      effects,
    });
    canvas.addArt(['botanical/laurel', accent], [250, 310, 500, 460]);
    canvas.addArt([variant.mascotKey, textColor], [365, 380, 270, 270]);
    canvas.addText('20', [70, 490, 160, 120], displayFont, textColor, { effects });
    canvas.addText('27', [770, 490, 160, 120], displayFont, textColor, { effects });
    canvas.addText(variant.name, [110, 790, 780, 140], displayFont, accent, {
      letterSpacing: 0.1,
      effects: createOutline(0.022, accent),
    });
    canvas.addText(variant.motto, [150, 950, 700, 48], variant.bodyFont, textColor, {
      letterSpacing: 0.12,
    });
  },
});
