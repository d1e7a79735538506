import { defineComposition } from '../../defineComposition';

/** A name above a row of illustrations that stand on a patterned shelf. */
export const ILLUSTRATION_ROW = defineComposition({
  formatKey: 'header',
  size: [1500, 500],
  variants: [
    {
      key: 'header-cafe-tour',
      isNew: true,
      titles: ['Café diary header', '喫茶めぐりのヘッダー'],
      tags: 'cafe sweets retro profile 喫茶店 カフェ巡り レトロ プロフィール',
      heading: '喫茶めぐり帖',
      caption: '甘いものと珈琲の記録',
      arts: ['food/coffee', 'food/pancakes', 'food/cream-soda', 'food/pudding', 'food/shortcake'],
      pattern: ['pattern/ichimatsu', '#C9362E'],
      displayFont: 'kaisei-decol-700',
      bodyFont: 'kiwi-maru-400',
      background: '#FCF0D8',
      textColor: '#A62A24',
    },
    {
      key: 'header-animals',
      titles: ['Animal friends header', 'どうぶつたちのヘッダー'],
      tags: 'animal cute illustrator profile 動物 かわいい 絵描き プロフィール',
      heading: 'ゆるいどうぶつ描いてます',
      caption: 'グッズのお知らせは固定の投稿から',
      arts: [
        'mascot/penguin',
        'mascot/sheep',
        'mascot/calico',
        'mascot/snow-tit',
        'mascot/bathing-bear',
      ],
      pattern: ['pattern/gingham', '#2E9C83'],
      displayFont: 'mochiy-pop-one-400',
      bodyFont: 'zen-maru-gothic-700',
      background: '#CDEFE3',
      textColor: '#17594B',
    },
    {
      key: 'header-lucky-charms',
      titles: ['Lucky charms header', '縁起物のヘッダー'],
      tags: 'new-year lucky japanese profile 正月 縁起物 和風 だるま',
      heading: '笑門来福',
      caption: '今年もよいこと、たくさんありますように',
      arts: [
        'japan/kadomatsu',
        'japan/sensu',
        'japan/daruma',
        'japan/kagami-mochi',
        'japan/hyotan',
      ],
      pattern: ['pattern/uroko', '#C79A3C'],
      displayFont: 'yuji-syuku-400',
      bodyFont: 'zen-old-mincho-900',
      background: '#182B4D',
      textColor: '#F8EBC8',
    },
  ],
  draw(canvas, variant) {
    const { textColor } = variant;
    canvas.setBackground(variant.background);
    canvas.addPattern(variant.pattern, [0, 440, 1500, 60], 60);
    canvas.addText(variant.heading, [300, 50, 900, 92], variant.displayFont, textColor, {
      letterSpacing: 0.1,
    });
    canvas.addText(variant.caption, [400, 156, 700, 32], variant.bodyFont, textColor, {
      letterSpacing: 0.2,
    });
    variant.arts.forEach((art, index) => {
      canvas.addArt(art, [160 + index * 245, 225, 200, 215], { alignsBottom: true });
    });
  },
});
