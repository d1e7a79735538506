import { WHITE } from '../../../materials/colors';
import { createOutline } from '../../canvas/textEffects';
import { defineComposition } from '../../defineComposition';

/** A title over five dated rows. */
export const WEEKLY_SCHEDULE = defineComposition({
  formatKey: 'story',
  size: [1080, 1920],
  variants: [
    {
      key: 'stream-schedule',
      titles: ['Stream schedule', '今週の配信スケジュール'],
      tags: 'stream schedule weekly 配信 スケジュール 予定表 ゆめかわ',
      script: 'Weekly Stream',
      heading: '今週の配信予定',
      footer: '時間は変わることがあります',
      imageKey: 'image/hologram-pastel',
      rows: [
        ['5.10\nMON', '21:00　まったり雑談'],
        ['5.12\nWED', '20:00　ホラーゲーム実況'],
        ['5.14\nFRI', '22:00　お絵かき作業'],
        ['5.15\nSAT', '19:00　リクエスト歌枠'],
        ['5.16\nSUN', '20:00　記念コラボ'],
      ],
      displayFont: 'shrikhand-400',
      bodyFont: 'm-plus-rounded-1c-900',
      background: '#E9DDF8',
      textColor: '#3A2A78',
      accent: '#6C47D9',
      cornerRadius: 0.5,
    },
    {
      key: 'food-truck-schedule',
      titles: ['Food truck schedule', 'キッチンカーの出店予定'],
      tags: 'food-truck schedule shop キッチンカー 出店 スケジュール マルシェ',
      script: 'Curry Wagon',
      heading: '今週の出店場所',
      footer: '売り切れしだい終了します',
      imageKey: 'image/wood-hinoki',
      rows: [
        ['6.8\nTUE', '11:00　駅前ひろば'],
        ['6.9\nWED', '11:30　図書館の中庭'],
        ['6.11\nFRI', '17:00　川ぞい夜市'],
        ['6.12\nSAT', '10:00　青空マルシェ'],
        ['6.13\nSUN', '10:00　海浜公園'],
      ],
      displayFont: 'alfa-slab-one-400',
      bodyFont: 'yusei-magic-400',
      background: '#EED9AE',
      textColor: '#3D2616',
      accent: '#27603F',
      cornerRadius: 0.06,
    },
  ],
  draw(canvas, variant) {
    const { bodyFont, textColor, accent, cornerRadius } = variant;
    canvas.setBackground(variant.background);
    canvas.addTexture(variant.imageKey);
    canvas.addText(variant.script, [90, 220, 900, 170], variant.displayFont, accent, {
      effects: createOutline(0.07, WHITE),
    });
    canvas.addText(variant.heading, [200, 410, 680, 76], bodyFont, textColor, {
      letterSpacing: 0.15,
    });
    variant.rows.forEach(([date, plan], index) => {
      const y = 560 + index * 210;
      canvas.addRect([90, y, 900, 180], WHITE, { cornerRadius, locked: true });
      canvas.addRect([104, y + 14, 152, 152], accent, { cornerRadius });
      canvas.addText(date, [124, y + 42, 112, 96], bodyFont, WHITE, { lineHeight: 1.15 });
      canvas.addLeftText(plan, [295, y + 58, 660, 64], bodyFont, textColor, { fontSize: 50 });
    });
    canvas.addText(variant.footer, [200, 1640, 680, 44], bodyFont, textColor);
  },
});
