import { WHITE } from '../../../materials/colors';
import { SOFT_SHADOW } from '../../canvas/textEffects';
import { defineComposition } from '../../defineComposition';

/** A book cover with a paper band, beside its specifications and price. */
export const BOOK_RELEASE = defineComposition({
  formatKey: 'square-post',
  size: [1080, 1080],
  variants: [
    {
      key: 'new-novel',
      titles: ['New novel announcement', '新刊のお知らせ（小説）'],
      tags: 'doujin book novel release 同人誌 新刊 小説 告知 即売会',
      heading: '新刊\n出ます',
      bookTitle: '夜明けまで\nあと三駅',
      blurb: '終電で出会う、五つの短編。',
      details: '文庫判／128ページ\n全年齢・短編集\nしおり付き',
      price: '¥800',
      footer: '5.23 (日)　東2ホール　あ-12b　サークル名',
      photo: { query: 'red dawn misty', imageKey: 'image/city-twilight' },
      displayFont: 'shippori-mincho-b1-800',
      bodyFont: 'zen-kaku-gothic-new-700',
      background: '#F1EBE1',
      textColor: '#26223F',
      accent: '#CE4430',
    },
    {
      key: 'new-photo-zine',
      titles: ['New photo zine', '写真ZINEのお知らせ'],
      tags: 'zine photo book release 写真集 新刊 告知 通販',
      heading: '写真集\nできた',
      bookTitle: '青いところ\nだけ集めた',
      blurb: '水辺をめぐった一年の記録。',
      details: 'A5判／48ページ\nフルカラー\nポストカード付き',
      price: '¥1,200',
      footer: '7.10 (土) 21時から　通販の受付スタート',
      photo: {
        query: 'rocky island aerial',
        imageKey: 'image/water-deep',
        photoFocus: { x: 0.75 },
      },
      displayFont: 'zen-kaku-gothic-new-900',
      bodyFont: 'biz-udpgothic-700',
      background: '#F7DF4E',
      textColor: '#10394F',
      accent: '#0C6C9C',
    },
  ],
  draw(canvas, variant) {
    const { displayFont, bodyFont, textColor, accent } = variant;
    canvas.setBackground(variant.background);
    canvas.addRect([98, 108, 540, 760], '#00000026');
    canvas.addPhoto(variant.photo, [80, 90, 540, 760]);
    canvas.addVerticalText(variant.bookTitle, [390, 135, 190, 440], displayFont, WHITE, {
      letterSpacing: 0.1,
      effects: SOFT_SHADOW,
    });
    canvas.addRect([78, 700, 544, 152], WHITE);
    canvas.addText(variant.blurb, [110, 750, 480, 50], displayFont, textColor);
    canvas.addLeftText(variant.heading, [690, 84, 320, 270], displayFont, textColor, {
      lineHeight: 1.2,
    });
    canvas.addRect([694, 400, 306, 4], textColor);
    canvas.addLeftText(variant.details, [694, 435, 306, 190], bodyFont, textColor, {
      lineHeight: 1.9,
    });
    canvas.addRect([694, 656, 306, 4], textColor);
    canvas.addLeftText(variant.price, [690, 720, 310, 130], displayFont, accent);
    canvas.addRect([0, 940, 1080, 140], textColor);
    canvas.addText(variant.footer, [80, 984, 920, 50], bodyFont, WHITE, { letterSpacing: 0.05 });
  },
});
