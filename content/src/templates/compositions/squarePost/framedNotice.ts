import { defineComposition } from '../../defineComposition';

/** A formal announcement centered in an ornamental frame. */
export const FRAMED_NOTICE = defineComposition({
  formatKey: 'square-post',
  size: [1080, 1080],
  variants: [
    {
      key: 'salon-opening',
      titles: ['Salon opening', 'サロンのオープン告知'],
      tags: 'opening salon elegant notice オープン サロン 上品 お知らせ',
      lead: 'ネイルサロン つきしろ',
      heading: 'GRAND\nOPEN',
      date: '3.12 FRI',
      message: 'ご予約の受付をはじめました',
      imageKey: 'image/marble-green',
      frame: ['frame/art-deco', '#DDBB6B'],
      displayFont: 'cinzel-700',
      bodyFont: 'shippori-mincho-b1-800',
      background: '#12382C',
      textColor: '#FFFFFF',
      accent: ['#F7E3A1', '#C99C45'],
      motifs: [
        [
          ['sparkle/moon', '#DDBB6B'],
          [505, 170, 70, 74],
        ],
      ],
    },
    {
      key: 'graduation-wishes',
      titles: ['Graduation wishes', '卒業おめでとう'],
      tags: 'graduation sakura spring greeting 卒業 桜 春 お祝い',
      lead: '卒業生のみなさんへ',
      heading: 'ご卒業\nおめでとう',
      date: '2027.3.19',
      message: 'あたらしい春に、幸あれ',
      imageKey: 'image/washi-pink',
      frame: 'frame/sakura-wreath',
      displayFont: 'zen-old-mincho-900',
      bodyFont: 'kiwi-maru-400',
      background: '#FFFFFF',
      textColor: '#593540',
      accent: '#B5305F',
      motifs: [
        ['japan/sakura-shower', [800, 10, 270, 270]],
        ['japan/sakura-shower', [10, 800, 270, 270]],
      ],
    },
    {
      key: 'christmas-market',
      titles: ['Christmas market', 'クリスマスマーケット'],
      tags: 'christmas winter market event クリスマス 冬 マルシェ イベント',
      lead: 'もみの木広場',
      heading: 'Christmas\nMarket',
      date: '12.18 SAT',
      message: '16時点灯・入場無料',
      imageKey: 'image/washi-red',
      frame: ['frame/flourish', '#F2D58B'],
      displayFont: 'berkshire-swash-400',
      bodyFont: 'kaisei-decol-700',
      background: '#A82626',
      textColor: '#FFFFFF',
      accent: '#FBE7B0',
      motifs: [
        [
          ['botanical/holly', '#6FB37E', '#FFFFFF'],
          [440, 150, 200, 97],
        ],
      ],
    },
  ],
  draw(canvas, variant) {
    const { displayFont, bodyFont, textColor } = variant;
    canvas.setBackground(variant.background);
    canvas.addPhoto({ imageKey: variant.imageKey }, canvas.bounds, { opacity: 0.5, locked: true });
    canvas.addArt(variant.frame, [45, 45, 990, 990]);
    canvas.addMotifs(variant.motifs);
    canvas.addText(variant.lead, [310, 275, 460, 46], bodyFont, textColor, { letterSpacing: 0.15 });
    canvas.addText(variant.heading, [220, 340, 640, 330], displayFont, variant.accent, {
      lineHeight: 1.12,
    });
    canvas.addText(variant.date, [340, 690, 400, 72], displayFont, textColor, {
      letterSpacing: 0.08,
    });
    canvas.addText(variant.message, [300, 790, 480, 42], bodyFont, textColor, {
      letterSpacing: 0.06,
    });
  },
});
