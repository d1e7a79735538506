import { defineComposition } from '../../defineComposition';

/** Three stems or fruits on a color block, like a market poster. */
export const MARKET_POSTER = defineComposition({
  formatKey: 'tote-250x300',
  size: [1000, 1200],
  variants: [
    {
      key: 'tote-flower-market',
      titles: ['Flower market tote', 'フラワーマーケットのトート'],
      tags: 'flower tulip spring nordic 花 チューリップ 春 北欧',
      colour: 'Natural',
      formatKey: 'tote-280x330',
      heading: 'Flower Market',
      caption: '花を買って帰る日',
      panelKey: 'shape/arch',
      displayFont: 'gloock-400',
      bodyFont: 'kaisei-opti-700',
      panelColor: '#F4AFC0',
      textColor: '#1F5A3C',
      motifs: [
        ['botanical/tulip', [355, 370, 290, 620]],
        [['botanical/tulip', '#1F5A3C', '#FFFFFF'], [165, 600, 200, 390], { rotation: -8 }],
        [['botanical/tulip', '#1F5A3C', '#F8C53A'], [635, 600, 200, 390], { rotation: 8 }],
      ],
    },
    {
      key: 'tote-lemon-farm',
      titles: ['Lemon farm tote', 'レモン農園のトート'],
      tags: 'lemon fruit market summer レモン 果物 マルシェ 夏',
      colour: 'Navy',
      heading: 'LEMON FARM',
      caption: 'しおかぜ育ちの島レモン',
      panelKey: 'shape/stamp',
      displayFont: 'lilita-one-400',
      bodyFont: 'zen-maru-gothic-700',
      panelColor: '#BFE6F2',
      textColor: '#FFDD55',
      motifs: [['food/lemon', [205, 340, 590, 560]]],
    },
    {
      key: 'tote-camellia',
      titles: ['Camellia tote', '椿のトート'],
      tags: 'camellia flower japanese winter 椿 花 和風 レトロ',
      colour: 'Black',
      formatKey: 'tote-200x260',
      heading: 'CAMELLIA',
      caption: '冬に咲く、ということ',
      panelKey: 'shape/katomado',
      displayFont: 'cinzel-700',
      bodyFont: 'zen-old-mincho-900',
      panelColor: '#F3E8CF',
      textColor: '#F3E8CF',
      motifs: [['japan/tsubaki', [255, 490, 500, 430]]],
    },
  ],
  draw(canvas, variant) {
    const { textColor } = variant;
    canvas.addText(variant.heading, [60, 40, 880, 160], variant.displayFont, textColor);
    canvas.addArt([variant.panelKey, variant.panelColor], [130, 220, 740, 810], {
      stretches: true,
    });
    canvas.addMotifs(variant.motifs);
    canvas.addText(variant.caption, [130, 1070, 740, 70], variant.bodyFont, textColor, {
      letterSpacing: 0.18,
    });
  },
});
