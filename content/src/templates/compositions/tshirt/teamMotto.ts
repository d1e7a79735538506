import { defineComposition } from '../../defineComposition';

/** A brush motto down the middle of an ink mark, with the team's name and a seal. */
export const TEAM_MOTTO = defineComposition({
  formatKey: 'tshirt-280x330',
  size: [1000, 1180],
  variants: [
    {
      key: 'tee-never-give-up',
      titles: ['Never give up tee', '不撓不屈の部活T'],
      tags: 'team calligraphy club sports 部活 筆文字 四字熟語 チーム',
      colour: 'Navy',
      wordKey: 'word/futo-fukutsu-vertical',
      wordBox: [340, 30, 320, 1120],
      lead: '最後の一本まで',
      team: '若竹剣道クラブ',
      mark: ['brush/sun', '#CE3129'],
      seal: 'seal/ichigo-ichie',
      bodyFont: 'zen-old-mincho-900',
      textColor: '#FFFFFF',
    },
    {
      key: 'tee-festival-crew',
      titles: ['Festival crew tee', '祭の担ぎ手T'],
      tags: 'festival calligraphy staff 祭り 筆文字 スタッフ 和風',
      colour: 'Black',
      wordKey: 'word/matsuri',
      wordBox: [140, 220, 720, 720],
      lead: '担げ、踊れ、夏',
      team: 'わっしょい神輿会',
      mark: ['japan/tomoe', '#B8261F'],
      seal: 'seal/fuku',
      bodyFont: 'shippori-mincho-b1-800',
      textColor: '#FFFFFF',
    },
    {
      key: 'tee-class-unity',
      titles: ['Class unity tee', '一致団結のクラスT'],
      tags: 'class school sports-day calligraphy クラスT 体育祭 文化祭 筆文字',
      colour: 'Pink',
      wordKey: 'word/icchi-danketsu-vertical',
      wordBox: [340, 30, 320, 1120],
      lead: '咲かせろ、優勝',
      team: '三年二組 体育祭',
      mark: ['shape/sakura', '#E9588A'],
      seal: 'seal/iwai',
      bodyFont: 'kaisei-opti-700',
      textColor: '#231A2E',
    },
  ],
  draw(canvas, variant) {
    const { bodyFont, textColor } = variant;
    canvas.addArt(variant.mark, [120, 200, 760, 760]);
    canvas.addArt([variant.wordKey, textColor], variant.wordBox);
    canvas.addVerticalText(variant.lead, [890, 50, 70, 480], bodyFont, textColor, {
      letterSpacing: 0.06,
    });
    canvas.addVerticalText(variant.team, [30, 610, 70, 420], bodyFont, textColor, { align: 'end' });
    canvas.addArt(variant.seal, [25, 1055, 80, 80]);
  },
});
