import { defineComposition } from '../../defineComposition';

/** One line: an illustration, a headline, a detail and a button. */
export const LEADERBOARD = defineComposition({
  formatKey: 'banner-728x90',
  size: [728, 90],
  variants: [
    {
      key: 'leaderboard-books',
      titles: ['Book fair banner', '読書フェアのバナー'],
      tags: 'book fair autumn 読書 本 フェア 電子書籍 広告',
      heading: '秋の読書フェア',
      details: '対象の3,000冊\nポイント5倍',
      action: '本をさがす',
      art: 'retro/books',
      displayFont: 'kaisei-opti-700',
      background: '#F7ECD6',
      textColor: '#40261A',
      accent: '#A8321F',
    },
    {
      key: 'leaderboard-free-shipping',
      titles: ['Free shipping banner', '送料無料のバナー'],
      tags: 'shipping fruit online-shop 送料無料 産地直送 通販 広告',
      heading: '今だけ送料無料',
      details: '畑から直送\n7.31 (土) まで',
      action: '注文する',
      art: 'food/watermelon',
      displayFont: 'm-plus-1p-900',
      background: '#12805A',
      textColor: '#FFFFFF',
      accent: '#FFE65C',
    },
    {
      key: 'leaderboard-aquarium',
      titles: ['Night aquarium banner', '夜の水族館のバナー'],
      tags: 'aquarium event night 水族館 イベント 夜 チケット 広告',
      heading: '夜のすいぞくかん',
      details: '毎週土曜は\n21時まで開館',
      action: 'チケット',
      art: 'mascot/whale',
      displayFont: 'zen-maru-gothic-900',
      background: '#CDEBFA',
      textColor: '#12306B',
      accent: '#12306B',
    },
  ],
  draw(canvas, variant) {
    const { displayFont, textColor, background } = variant;
    canvas.setBackground(background);
    canvas.addArt(variant.art, [16, 12, 84, 66]);
    canvas.addLeftText(variant.heading, [112, 18, 310, 54], displayFont, textColor);
    canvas.addText(variant.details, [434, 22, 130, 46], displayFont, textColor);
    canvas.addPill(variant.action, [578, 24, 134, 42], displayFont, background, variant.accent);
  },
});
