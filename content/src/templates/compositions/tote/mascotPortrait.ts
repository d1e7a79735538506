import { defineComposition } from '../../defineComposition';

/** A large mascot on a colored shape, with a greeting above it. */
export const MASCOT_PORTRAIT = defineComposition({
  formatKey: 'tote-250x300',
  size: [1000, 1200],
  variants: [
    {
      key: 'tote-calico',
      titles: ['Calico tote', '三毛猫トート'],
      tags: 'cat cute shopping 猫 ねこ かわいい エコバッグ',
      colour: 'Natural',
      isNew: true,
      heading: 'OTSUKAI',
      caption: 'おつかい、いってきます',
      art: 'mascot/calico',
      backdrop: ['shape/circle', '#E2533B'],
      displayFont: 'caprasimo-400',
      bodyFont: 'zen-maru-gothic-900',
      textColor: '#1F3F6B',
    },
    {
      key: 'tote-ghost',
      titles: ['Night owl ghost tote', 'よふかしおばけトート'],
      tags: 'ghost cute night おばけ かわいい 夜 ハロウィン',
      colour: 'Black',
      formatKey: 'tote-200x260',
      heading: 'YOFUKASHI',
      caption: 'もうちょっとだけ起きてる',
      art: 'mascot/ghost',
      backdrop: ['shape/flower', '#9B7BEA'],
      displayFont: 'chewy-400',
      bodyFont: 'yusei-magic-400',
      textColor: '#FFE680',
    },
    {
      key: 'tote-lesson-penguin',
      titles: ['Child’s lesson bag', 'なまえ入りおけいこバッグ'],
      tags: 'kids name penguin school 子ども 名前入り 入園 ペンギン',
      colour: 'Navy',
      formatKey: 'tote-150x200',
      heading: 'LET’S GO!',
      caption: 'そらぐみ　おなまえ',
      art: 'mascot/penguin',
      backdrop: ['badge/scalloped', '#A9DDF3'],
      displayFont: 'fredoka-700',
      bodyFont: 'mochiy-pop-one-400',
      textColor: '#FFFFFF',
    },
  ],
  draw(canvas, variant) {
    const { textColor } = variant;
    canvas.addArt(variant.backdrop, [110, 240, 780, 780]);
    canvas.addArt(variant.art, [235, 340, 540, 570]);
    canvas.addRingText(variant.heading, [500, 690, 570], variant.displayFont, textColor, {
      fontSize: 165,
      letterSpacing: 0.05,
      maxArc: 84,
    });
    canvas.addText(variant.caption, [80, 1060, 840, 84], variant.bodyFont, textColor);
  },
});
