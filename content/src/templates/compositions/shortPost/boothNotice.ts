import { WHITE } from '../../../materials/colors';
import { createLabel } from '../../canvas/textEffects';
import { defineComposition } from '../../defineComposition';

/** A fan-event booth number, large, beside a panel of the circle's art. */
export const BOOTH_NOTICE = defineComposition({
  formatKey: 'short-post',
  size: [1600, 900],
  variants: [
    {
      key: 'booth-notice-summer',
      titles: ['Booth announcement', 'スペースのお知らせ'],
      tags: 'doujin booth event notice 同人 即売会 サークル参加 スペース 告知',
      lead: 'スペースいただきました！',
      hall: '8.15 (日)　東5ホール',
      space: 'ペ-24a',
      message: '新刊は海のいきもの本です。\nステッカーも持っていきます。',
      art: 'mascot/whale',
      pattern: ['pattern/waves', '#FFFFFF'],
      displayFont: 'dela-gothic-one-400',
      bodyFont: 'zen-kaku-gothic-new-700',
      background: '#FFFDF6',
      panelColor: '#8FD6EE',
      textColor: '#14356B',
      accent: '#F0533A',
    },
    {
      key: 'booth-notice-crafts',
      titles: ['Craft fair stall', 'ハンドメイド市の出店案内'],
      tags: 'handmade market booth notice ハンドメイド マルシェ 出店 ブース 告知',
      lead: '秋の手しごと市に出店します',
      hall: '10.9 (土)　けやき広場',
      space: 'B-17',
      message: '手編みのミトンと、\n草木染めの毛糸をならべます。',
      art: 'mascot/sheep',
      pattern: ['pattern/argyle', '#C97B4A', '#FFF3DF'],
      displayFont: 'fraunces-900',
      bodyFont: 'kiwi-maru-400',
      background: '#FAF1E1',
      panelColor: '#B4602F',
      textColor: '#47301F',
      accent: '#3E6B4A',
    },
    {
      key: 'booth-notice-poetry',
      titles: ['Literary fair table', '文芸即売会のお知らせ'],
      tags: 'doujin poetry booth notice 文芸 短歌 即売会 同人 和風',
      lead: '文芸即売会に参加します',
      hall: '11.21 (日)　第一展示場',
      space: 'か-36',
      message: '第二歌集『冬の椿』が初売りです。\n見本誌もご用意しています。',
      art: 'japan/tsubaki',
      pattern: ['pattern/yagasuri', '#4A3566'],
      displayFont: 'zen-old-mincho-900',
      bodyFont: 'shippori-mincho-b1-800',
      background: '#F5F1EA',
      panelColor: '#2B1F3F',
      textColor: '#2B1F3F',
      accent: '#B52A30',
    },
  ],
  draw(canvas, variant) {
    const { bodyFont, textColor, accent } = variant;
    canvas.setBackground(variant.background);
    canvas.addRect([1000, 0, 600, 900], variant.panelColor);
    canvas.addPattern(variant.pattern, [1000, 0, 600, 900], 150, { opacity: 0.7 });
    canvas.addCircle([1300, 410, 240], variant.background);
    canvas.addArt(variant.art, [1130, 250, 340, 315]);
    canvas.addPill('サークル名', [1110, 700, 380, 88], bodyFont, textColor, variant.background);
    canvas.addLeftText(variant.lead, [108, 110, 790, 66], bodyFont, WHITE, {
      effects: createLabel(accent, 0.3),
    });
    canvas.addLeftText(variant.hall, [90, 245, 820, 68], bodyFont, textColor);
    canvas.addLeftText(variant.space, [84, 335, 830, 280], variant.displayFont, textColor);
    canvas.addRect([90, 640, 820, 5], accent);
    canvas.addLeftText(variant.message, [90, 680, 820, 135], bodyFont, textColor, {
      lineHeight: 1.6,
    });
  },
});
