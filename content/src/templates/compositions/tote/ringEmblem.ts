import { defineComposition } from '../../defineComposition';

/** A shop's name around a ring, with its symbol in the middle. */
export const RING_EMBLEM = defineComposition({
  formatKey: 'tote-240x250',
  size: [1000, 1000],
  variants: [
    {
      key: 'bakery-emblem',
      titles: ['Bakery emblem tote', 'パン屋さんのロゴトート'],
      tags: 'bakery bread shop logo パン ベーカリー お店 ロゴ',
      colour: 'Natural',
      heading: 'KOMUGI BAKERY',
      caption: 'まいにち焼きたて こむぎ堂',
      symbolKey: 'solid/bread',
      displayFont: 'young-serif-400',
      bodyFont: 'zen-maru-gothic-900',
      textColor: '#5A301B',
      accent: '#C8502A',
      ringKey: 'frame/dotted-circle',
    },
    {
      key: 'harbor-emblem',
      titles: ['Harbour market tote', 'みなと朝市のトート'],
      tags: 'marine anchor market logo マリン いかり 朝市 ロゴ',
      colour: 'Navy',
      formatKey: 'tote-300x250',
      heading: 'HARBOUR MARKET',
      caption: 'しおかぜ埠頭の日曜朝市',
      symbolKey: 'line/anchor',
      displayFont: 'staatliches-400',
      bodyFont: 'zen-kaku-gothic-new-700',
      textColor: '#FAF5E8',
      accent: '#7CC7E0',
      ringKey: 'frame/rope',
    },
  ],
  draw(canvas, variant) {
    const { textColor, accent } = variant;
    canvas.addCircle([500, 500, 470], null, { stroke: { color: textColor, width: 14 } });
    canvas.addArt([variant.ringKey, accent], [215, 215, 570, 570]);
    canvas.addRingText(variant.heading, [500, 500, 375], variant.displayFont, textColor, {
      fontSize: 124,
      letterSpacing: 0.08,
    });
    canvas.addRingText(variant.caption, [500, 500, 378], variant.bodyFont, textColor, {
      fontSize: 68,
      letterSpacing: 0.14,
      side: 'bottom',
      maxArc: 140,
    });
    canvas.addArt([variant.symbolKey, textColor], [320, 320, 360, 360]);
    for (const x of [100, 852]) {
      canvas.addArt(['shape/star', accent], [x, 505, 48, 48]);
    }
  },
});
