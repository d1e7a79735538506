import { defineComposition } from '../../defineComposition';

/** A photo in a window shape, with a script accent and a vertical headline beside it. */
export const ARCH_PHOTO = defineComposition({
  formatKey: 'square-post',
  size: [1080, 1080],
  variants: [
    {
      key: 'kyoto-walk',
      titles: ['A walk in the old capital', '古都さんぽ'],
      tags: 'travel kyoto photo 旅行 京都 写真 和風 おでかけ',
      heading: '古都を、\nゆっくり歩く。',
      script: 'Slow trip',
      caption: '一泊二日でめぐる、朝の景色と甘味の旅',
      photo: {
        query: 'Kyoto temple',
        imageKey: 'image/mountains-sunset',
        imageFocus: { x: 0.7 },
        photoFocus: { x: 0.6 },
      },
      maskKey: 'shape/arch',
      displayFont: 'shippori-mincho-b1-800',
      scriptFont: 'cormorant-garamond-700-italic',
      background: '#F2ECDF',
      textColor: '#2B3328',
      accent: '#A67C26',
      motifs: [
        ['japan/mist', [560, 730, 300, 120]],
        ['japan/momiji', [50, 60, 150, 150], { rotation: -20 }],
      ],
    },
    {
      key: 'seaside-stay',
      titles: ['Seaside holiday', '海辺の休日'],
      tags: 'hotel sea travel photo ホテル 海 旅行 写真 夏',
      heading: '窓をあけたら、\n海でした。',
      script: 'Seaside stay',
      caption: '全室オーシャンビュー｜夏のご予約受付中',
      photo: {
        query: 'calm sea cape',
        imageKey: 'image/sea-summer',
        imageFocus: { x: 0.58 },
        photoFocus: { x: 0.4 },
      },
      maskKey: 'shape/panes',
      displayFont: 'zen-kaku-gothic-new-700',
      scriptFont: 'damion-400',
      background: '#17456B',
      textColor: '#FFFFFF',
      accent: '#F7D774',
      motifs: [
        [['japan/chidori', '#FFFFFF'], [860, 760, 140, 114], { flipX: true }],
        [['japan/chidori', '#F7D774'], [770, 700, 80, 66], { flipX: true }],
      ],
    },
    {
      key: 'forest-walk',
      titles: ['Guided forest walk', '森のガイドウォーク'],
      tags: 'forest walk nature photo 森林浴 さんぽ 自然 写真 ナチュラル',
      heading: '深呼吸から、\nはじめよう。',
      script: 'Forest walk',
      caption: '毎週日曜 朝7時から｜ガイドと歩く90分',
      photo: { query: 'young deer woods', imageKey: 'image/forest-mist' },
      maskKey: 'shape/leaf',
      displayFont: 'kiwi-maru-400',
      scriptFont: 'instrument-serif-400-italic',
      background: '#F3EFE4',
      textColor: '#2E4634',
      accent: '#A5552F',
      motifs: [['botanical/olive', [640, 640, 320, 268]]],
    },
  ],
  draw(canvas, variant) {
    const { displayFont, textColor } = variant;
    canvas.setBackground(variant.background);
    canvas.addMaskedPhoto(variant.photo, [80, 70, 610, 780], variant.maskKey);
    canvas.addMotifs(variant.motifs);
    canvas.addVerticalText(variant.heading, [770, 80, 230, 620], displayFont, textColor, {
      lineHeight: 1.5,
      letterSpacing: 0.08,
    });
    canvas.addLeftText(variant.script, [80, 864, 620, 92], variant.scriptFont, variant.accent);
    canvas.addLeftText(variant.caption, [80, 980, 920, 38], displayFont, textColor, {
      letterSpacing: 0.08,
    });
  },
});
