import { WHITE } from '../../../materials/colors';
import { defineComposition } from '../../defineComposition';

/** An achievement between laurels on a glowing backdrop. */
export const MILESTONE = defineComposition({
  formatKey: 'short-post',
  size: [1600, 900],
  variants: [
    {
      key: 'followers-thanks',
      titles: ['Follower milestone', 'フォロワー1万人のお礼'],
      tags: 'thanks followers anniversary gold フォロワー 感謝 記念 お礼',
      script: 'Thank you',
      heading: '10,000',
      unit: 'FOLLOWERS',
      message: 'いつも見てくださって、ありがとうございます',
      imageKey: 'image/satin-navy',
      displayFont: 'bodoni-moda-700',
      scriptFont: 'pinyon-script-400',
      bodyFont: 'shippori-mincho-b1-800',
      background: '#0B1630',
    },
    {
      key: 'sold-out-thanks',
      titles: ['Sold out, thank you', '完売御礼'],
      tags: 'sold-out thanks doujin 完売 御礼 同人 即売会 お礼',
      script: 'Sold out',
      heading: '完売御礼',
      unit: '新刊・グッズ',
      message: 'お立ち寄りありがとうございました。再販は後日お知らせします',
      imageKey: 'image/satin-red',
      displayFont: 'yuji-syuku-400',
      scriptFont: 'playfair-display-700-italic',
      bodyFont: 'zen-old-mincho-900',
      background: '#5E0A14',
    },
  ],
  draw(canvas, variant) {
    const { bodyFont } = variant;
    const gold = '#E3BF6A';
    canvas.setBackground(variant.background);
    canvas.addPhoto({ imageKey: variant.imageKey }, canvas.bounds, { opacity: 0.5, locked: true });
    canvas.addArt(['botanical/laurel-sides', gold], [180, 60, 1240, 660]);
    canvas.addText(variant.script, [520, 190, 560, 110], variant.scriptFont, WHITE);
    canvas.addText(variant.heading, [420, 305, 760, 250], variant.displayFont, ['#FFF3C4', gold]);
    canvas.addText(variant.unit, [540, 575, 520, 52], bodyFont, WHITE, { letterSpacing: 0.3 });
    canvas.addText(variant.message, [160, 770, 1280, 52], bodyFont, WHITE, { letterSpacing: 0.08 });
  },
});
