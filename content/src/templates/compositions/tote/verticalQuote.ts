import { defineComposition } from '../../defineComposition';

/** A sentence in large vertical type, signed with a small illustration. */
export const VERTICAL_QUOTE = defineComposition({
  formatKey: 'tote-200x260',
  size: [1000, 1280],
  variants: [
    {
      key: 'tote-bookshop',
      titles: ['Bookshop tote', '本屋さんのトート'],
      tags: 'book reading shop text 本 読書 書店 縦書き',
      colour: 'Natural',
      quote: '読む速さより、\n買う速さが\n勝っている。',
      signature: 'TSUNDOKU\nCLUB',
      art: 'retro/books',
      displayFont: 'shippori-mincho-b1-800',
      signatureFont: 'young-serif-400',
      textColor: '#1D2B45',
    },
    {
      key: 'tote-event-haul',
      titles: ['Event haul tote', '戦利品トート'],
      tags: 'doujin event funny text 同人 即売会 戦利品 おもしろ',
      colour: 'Black',
      formatKey: 'tote-280x330',
      quote: 'この重さは、\nぜんぶ\n愛です。',
      signature: 'TODAY’S\nHAUL',
      art: ['sparkle/hearts', '#FF5C93'],
      displayFont: 'noto-sans-jp-900',
      signatureFont: 'unbounded-900',
      textColor: '#FFFFFF',
    },
    {
      key: 'tote-camera-walk',
      titles: ['Photo walk tote', 'カメラさんぽトート'],
      tags: 'camera walk hobby text カメラ 写真 さんぽ 縦書き',
      colour: 'Natural',
      formatKey: 'tote-150x200',
      quote: 'いい写真は、\nより道の先に\n落ちている。',
      signature: 'PHOTO\nWALK',
      art: 'retro/camera',
      displayFont: 'yusei-magic-400',
      signatureFont: 'josefin-sans-700',
      textColor: '#1C5E5A',
    },
  ],
  draw(canvas, variant) {
    const { textColor } = variant;
    canvas.addVerticalText(variant.quote, [340, 50, 610, 1170], variant.displayFont, textColor, {
      lineHeight: 1.3,
    });
    canvas.addArt(variant.art, [55, 890, 260, 205], { alignsBottom: true });
    canvas.addText(variant.signature, [45, 1110, 280, 116], variant.signatureFont, textColor, {
      lineHeight: 1.15,
      letterSpacing: 0.06,
    });
  },
});
