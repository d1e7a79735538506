import { defineComposition } from '../../defineComposition';

/** An initial in a wreath, over a name. */
export const MONOGRAM = defineComposition({
  formatKey: 'tote-280x250',
  size: [1000, 1000],
  variants: [
    {
      key: 'tote-oshi-initial',
      titles: ['Ribbon initial tote', '推しのイニシャルトート'],
      tags: 'oshi initial ribbon name 推し活 イニシャル リボン 名前入り',
      colour: 'Black',
      initial: 'M',
      name: 'Your Name',
      caption: 'いつでも、いちばんの味方',
      frame: ['frame/cameo', '#F9C5D8'],
      motifs: [
        [
          ['ribbon/bow', '#F27FAB'],
          [385, 20, 230, 180],
        ],
        [
          ['sparkle/trio', '#F9C5D8'],
          [800, 300, 130, 145],
        ],
        [['sparkle/trio', '#F9C5D8'], [70, 420, 130, 145], { flipX: true }],
      ],
      displayFont: 'playfair-display-700-italic',
      nameFont: 'great-vibes-400',
      bodyFont: 'kaisei-decol-700',
      textColor: '#FFFFFF',
    },
    {
      key: 'tote-graduation',
      titles: ['Graduation keepsake tote', '卒業記念のトート'],
      tags: 'graduation keepsake school wreath 卒業記念 記念品 学校 リース',
      colour: 'Natural',
      formatKey: 'tote-240x250',
      initial: '27',
      name: 'Class of 2027',
      caption: '吹奏楽部 卒業記念',
      frame: ['botanical/wreath', '#8DB07C', '#35704F', '#D9A21E'],
      motifs: [],
      displayFont: 'abril-fatface-400',
      nameFont: 'young-serif-400',
      bodyFont: 'zen-old-mincho-900',
      textColor: '#244A36',
    },
  ],
  draw(canvas, variant) {
    const { textColor } = variant;
    canvas.addArt(variant.frame, [175, 70, 650, 650]);
    canvas.addMotifs(variant.motifs);
    canvas.addText(variant.initial, [350, 240, 300, 310], variant.displayFont, textColor);
    canvas.addText(variant.name, [120, 740, 760, 130], variant.nameFont, textColor);
    canvas.addText(variant.caption, [170, 920, 660, 50], variant.bodyFont, textColor, {
      letterSpacing: 0.12,
    });
  },
});
