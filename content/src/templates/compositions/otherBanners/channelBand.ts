import { defineComposition } from '../../defineComposition';

/** A channel's name on a band that stays inside the area that every device shows. */
export const CHANNEL_BAND = defineComposition({
  formatKey: 'banner-2560x1440',
  size: [2560, 1440],
  variants: [
    {
      key: 'channel-cooking',
      titles: ['Cooking channel art', '料理チャンネルのアート'],
      tags: 'channel cooking food チャンネル 料理 レシピ ごはん',
      heading: 'ふたり分の台所',
      caption: '毎週 水曜・土曜の18時に更新',
      arts: ['food/fried-egg', 'food/onigiri'],
      pattern: ['pattern/gingham', '#E2553F'],
      displayFont: 'kaisei-opti-700',
      bodyFont: 'zen-maru-gothic-700',
      background: '#FFF6E6',
      bandColor: '#FFE9B0',
      textColor: '#5A2A18',
    },
    {
      key: 'channel-gaming',
      titles: ['Gaming channel art', 'ゲーム実況のアート'],
      tags: 'channel game stream チャンネル ゲーム実況 配信 おばけ',
      heading: 'おばけゲーム部',
      caption: 'だいたい毎晩 22時から生配信',
      arts: ['mascot/ghost', ['solid/game-controller', '#3A1F8F']],
      pattern: ['pattern/truchet', '#5334B8'],
      displayFont: 'dela-gothic-one-400',
      bodyFont: 'dotgothic16-400',
      background: '#3A1F8F',
      bandColor: '#B9F55A',
      textColor: '#24125E',
    },
  ],
  draw(canvas, variant) {
    const { textColor, bandColor } = variant;
    canvas.setBackground(variant.background);
    canvas.addPattern(variant.pattern, canvas.bounds, 320);
    canvas.addRect([380, 450, 1800, 540], bandColor, {
      cornerRadius: 0.5,
      stroke: { color: textColor, width: 12 },
      locked: true,
    });
    variant.arts.forEach((art, index) => {
      canvas.addArt(art, [510 + index * 1280, 590, 260, 260], { rotation: index === 0 ? -8 : 8 });
    });
    canvas.addText(variant.heading, [800, 570, 960, 170], variant.displayFont, textColor);
    canvas.addPill(variant.caption, [880, 775, 800, 92], variant.bodyFont, bandColor, textColor);
  },
});
