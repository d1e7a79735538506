import { defineComposition } from '../../defineComposition';

/** An omamori with a wish on it, in a halo. */
export const LUCKY_CHARM = defineComposition({
  formatKey: 'phone-wallpaper',
  size: [1290, 2796],
  variants: [
    {
      key: 'charm-good-seats',
      titles: ['Good seats charm', '良席祈願のお守り'],
      tags: 'oshi charm luck ticket 推し活 お守り 当選祈願 良席 待ち受け',
      wish: '良席祈願',
      message: 'チケットがご用意されますように',
      charm: ['japan/omamori', '#E4578A', '#FFF8EC', '#E2B552'],
      pattern: ['pattern/asanoha', '#FFFFFF'],
      ornament: ['japan/cloud', '#E2B552'],
      displayFont: 'kaisei-decol-700',
      background: ['#FBD3E0', '#E3D3F7'],
      textColor: '#8E2250',
      haloColor: '#FFF6FA',
    },
    {
      key: 'charm-exam',
      titles: ['Exam success charm', '合格祈願のお守り'],
      tags: 'exam charm luck study 受験 お守り 合格祈願 勉強 待ち受け',
      wish: '絶対合格',
      message: 'やった分だけ、春は近づく',
      charm: ['japan/omamori', '#C42F2A', '#FFF8EC', '#F0CB6A'],
      pattern: ['pattern/kikko', '#3D5687'],
      ornament: ['japan/matsu', '#8DB07C', '#35704F'],
      displayFont: 'yuji-syuku-400',
      background: ['#101F3F', '#1F3A6B'],
      textColor: '#1B2A4D',
      haloColor: '#F7E6B5',
    },
  ],
  draw(canvas, variant) {
    const { displayFont, textColor, haloColor } = variant;
    canvas.setBackground(variant.background);
    canvas.addPattern(variant.pattern, canvas.bounds, 215, { opacity: 0.6 });
    canvas.addCircle([645, 1600, 520], haloColor);
    canvas.addArt(variant.charm, [325, 900, 640, 1255]);
    canvas.addArt(variant.ornament, [-30, 1840, 400, 240]);
    canvas.addArt(variant.ornament, [940, 1180, 380, 230], { flipX: true });
    canvas.addVerticalText(variant.wish, [565, 1570, 160, 480], displayFont, textColor, {
      align: 'center',
    });
    canvas.addPill(variant.message, [165, 2260, 960, 120], displayFont, textColor, haloColor);
  },
});
