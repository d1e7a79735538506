import { defineComposition } from '../../defineComposition';

/** A vertical headline between a patterned cap and an illustration. */
export const SKYSCRAPER = defineComposition({
  formatKey: 'banner-160x600',
  size: [160, 600],
  variants: [
    {
      key: 'skyscraper-new-rice',
      titles: ['New rice banner', '新米のバナー'],
      tags: 'rice autumn food 新米 お米 秋 通販 縦書き',
      heading: '新米入荷',
      lead: '今年も、つやつやです。',
      action: '産地から買う',
      art: 'food/onigiri',
      patternKey: 'pattern/ichimatsu',
      displayFont: 'yuji-boku-400',
      bodyFont: 'zen-old-mincho-900',
      background: '#F4E5BF',
      textColor: '#2A211B',
      accent: '#B22D24',
    },
    {
      key: 'skyscraper-day-spa',
      titles: ['Day spa banner', '日帰り温泉のバナー'],
      tags: 'onsen sauna relax 温泉 銭湯 サウナ 日帰り 縦書き',
      heading: '日帰り温泉',
      lead: '手ぶらで、ととのう。',
      action: '割引券をもらう',
      art: 'mascot/bathing-bear',
      patternKey: 'pattern/seigaiha',
      displayFont: 'kaisei-decol-700',
      bodyFont: 'zen-maru-gothic-700',
      background: '#DDF0F7',
      textColor: '#173F6B',
      accent: '#1F5C99',
    },
    {
      key: 'skyscraper-exam-course',
      titles: ['Winter course banner', '冬期講習のバナー'],
      tags: 'school exam winter 塾 冬期講習 受験 縦書き',
      heading: '冬期講習',
      lead: 'この冬で、差をつける。',
      action: '資料を請求',
      art: 'japan/daruma',
      patternKey: 'pattern/uroko',
      displayFont: 'noto-sans-jp-900',
      bodyFont: 'biz-udpgothic-700',
      background: '#14264F',
      textColor: '#FFFFFF',
      accent: '#FFD23D',
    },
  ],
  draw(canvas, variant) {
    const { bodyFont, textColor, accent, background } = variant;
    canvas.setBackground(background);
    canvas.addPattern([variant.patternKey, accent], [0, 0, 160, 40], 40);
    canvas.addVerticalText(variant.lead, [120, 62, 22, 300], bodyFont, textColor, {
      letterSpacing: 0.1,
    });
    canvas.addVerticalText(variant.heading, [22, 58, 90, 335], variant.displayFont, textColor);
    canvas.addArt(variant.art, [20, 408, 120, 116]);
    canvas.addPill(variant.action, [10, 542, 140, 38], bodyFont, background, accent);
  },
});
