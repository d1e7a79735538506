import { WHITE } from '../../../materials/colors';
import { defineComposition } from '../../defineComposition';
import { addPriceBadge } from '../../parts/addPriceBadge';

/** A fan-event price list: one featured book above three smaller items. */
export const BOOTH_MENU = defineComposition({
  formatKey: 'portrait-post',
  size: [1080, 1350],
  variants: [
    {
      key: 'booth-menu-pop',
      titles: ['Booth price list', 'ポップなお品書き'],
      tags: 'doujin booth price-list event お品書き おしながき 同人 即売会 新刊 グッズ',

      heading: 'おしながき',
      event: '5.4 (火)　サークル名',
      space: '東A\n12b',
      bookTitle: 'ねこと\n純喫茶',
      details: 'B5／32ページ／フルカラー\n喫茶店めぐりのイラスト集',
      price: '¥1,000',
      cover: { imageKey: 'image/watercolor-aqua' },
      coverMotifs: [
        ['mascot/calico', [115, 470, 260, 290]],
        ['food/cream-soda', [345, 500, 112, 260]],
      ],
      items: [
        ['mascot/calico', 'アクリルスタンド', '¥800'],
        ['food/pudding', 'キーホルダー', '¥600'],
        ['food/doughnut', 'ステッカー', '¥200'],
      ],
      displayFont: 'mochiy-pop-one-400',
      bodyFont: 'zen-maru-gothic-700',
      background: '#FFD84D',
      pattern: ['pattern/polka-dots', '#FFE68C'],
      headingColor: '#33262A',
      cardColor: '#FFFFFF',
      textColor: '#33262A',
      accent: '#E23D5B',
      cornerRadius: 0.06,
    },
    {
      key: 'booth-menu-japanese',
      titles: ['Booth price list, Japanese', '和風のお品書き'],
      tags: 'doujin booth price-list event お品書き おしながき 同人 即売会 和風',
      heading: 'お品書き',
      event: '10.17 (日)　サークル名',
      space: '西け\n08a',
      bookTitle: '月夜の\n花ごよみ',
      details: 'A5／64ページ／箔押し表紙\n四季の草花をめぐる連作',
      price: '900円',
      cover: { imageKey: 'image/foil-gold' },
      coverMotifs: [['japan/tsubaki', [120, 470, 330, 290]]],
      items: [
        ['japan/omamori', 'お守り風チャーム', '700円'],
        ['japan/temari', '手まり缶バッジ', '300円'],
        ['japan/sensu', 'ミニ扇子', '1,200円'],
      ],
      displayFont: 'zen-old-mincho-900',
      bodyFont: 'kaisei-opti-700',
      background: '#1B2C4F',
      pattern: ['pattern/asanoha', '#34497A'],
      headingColor: '#F6ECD6',
      cardColor: '#F9F2E2',
      textColor: '#1F2238',
      accent: '#B5302B',
      cornerRadius: 0,
    },
    {
      key: 'booth-menu-pixel',
      titles: ['Booth price list, pixel', 'ドット風のお品書き'],
      tags: 'doujin booth price-list game お品書き おしながき 同人 即売会 ゲーム ゆめかわ',
      heading: 'アイテム一覧',
      event: '8.14 (土)　サークル名',
      space: '南C\n27a',
      bookTitle: 'おばけの\nよふかし',
      details: 'A5／44ページ／まんが\n描きおろし12ページ入り',
      price: '¥700',
      cover: { imageKey: 'image/hologram-pastel' },
      coverMotifs: [['mascot/ghost', [135, 475, 300, 280]]],
      items: [
        ['mascot/ghost', 'ぬいキーホルダー', '¥1,500'],
        ['retro/cassette', 'ミニサントラ', '¥500'],
        ['sparkle/gem', 'キラキラシール', '¥300'],
      ],
      displayFont: 'dotgothic16-400',
      bodyFont: 'm-plus-rounded-1c-700',
      background: '#C9B8F2',
      pattern: ['pattern/wavy-check', '#D9CCF8'],
      headingColor: '#2C1F5E',
      cardColor: '#FFFBFF',
      textColor: '#2C1F5E',
      accent: '#6B3FD4',
      cornerRadius: 0.02,
    },
  ],
  draw(canvas, variant) {
    const { displayFont, bodyFont, textColor, headingColor, cardColor, accent, cornerRadius } =
      variant;
    canvas.setBackground(variant.background);
    canvas.addPattern(variant.pattern, canvas.bounds, 135);
    canvas.addLeftText(variant.heading, [56, 50, 720, 140], displayFont, headingColor, {
      letterSpacing: 0.04,
    });
    canvas.addLeftText(variant.event, [60, 200, 700, 44], bodyFont, headingColor, {
      letterSpacing: 0.08,
    });
    addPriceBadge(canvas, variant.space, [915, 145, 110], {
      badge: ['shape/circle', accent],
      fontId: bodyFont,
      textColor: WHITE,
    });
    canvas.addRect([56, 280, 968, 560], cardColor, {
      cornerRadius: cornerRadius / 2,
      locked: true,
    });
    canvas.addPhoto(variant.cover, [96, 316, 376, 488]);
    canvas.addMotifs(variant.coverMotifs);
    canvas.addText(
      variant.bookTitle.replace('\n', ''),
      [120, 360, 328, 60],
      displayFont,
      textColor,
    );
    canvas.addPill('新刊', [520, 320, 160, 64], bodyFont, WHITE, accent);
    canvas.addLeftText(variant.bookTitle, [520, 400, 460, 190], displayFont, textColor, {
      lineHeight: 1.2,
    });
    canvas.addLeftText(variant.details, [520, 605, 460, 90], bodyFont, textColor, {
      lineHeight: 1.55,
    });
    canvas.addRightText(variant.price, [600, 710, 384, 100], displayFont, accent);
    variant.items.forEach(([art, name, price], index) => {
      const x = 56 + index * 331;
      canvas.addRect([x, 865, 306, 429], cardColor, { cornerRadius, locked: true });
      canvas.addArt(art, [x + 43, 900, 220, 220]);
      canvas.addText(name, [x + 20, 1146, 266, 36], bodyFont, textColor);
      canvas.addText(price, [x + 30, 1196, 246, 66], displayFont, accent);
    });
  },
});
