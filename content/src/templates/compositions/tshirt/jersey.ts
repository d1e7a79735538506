import { createHardShadow, createOutline } from '../../canvas/textEffects';
import { defineComposition } from '../../defineComposition';

/** A slanted team name with a swash over a large number. */
export const JERSEY = defineComposition({
  formatKey: 'tshirt-280x330',
  size: [1000, 1180],
  variants: [
    {
      key: 'tee-baseball-team',
      titles: ['Baseball team tee', '草野球のチームT'],
      tags: 'team baseball number uniform チーム 野球 背番号 ユニフォーム',
      colour: 'White',
      heading: 'Acorns',
      number: '18',
      caption: '河川敷どんぐりーズ',
      displayFont: 'lobster-400',
      numberFont: 'alfa-slab-one-400',
      bodyFont: 'zen-kaku-gothic-new-900',
      textColor: '#14573A',
      accent: '#F0A81E',
    },
    {
      key: 'tee-sixtieth-birthday',
      titles: ['Sixtieth birthday tee', '還暦祝いのT'],
      tags: 'birthday gift number family 還暦 誕生日 プレゼント 背番号',
      colour: 'Black',
      heading: 'Kanreki',
      number: '60',
      caption: 'まだまだ現役、絶好調',
      displayFont: 'oleo-script-700',
      numberFont: 'bowlby-one-sc-400',
      bodyFont: 'noto-serif-jp-900',
      textColor: '#F0443A',
      accent: '#F7DE96',
    },
  ],
  draw(canvas, variant) {
    const { textColor, accent } = variant;
    canvas.addText(variant.heading, [70, 60, 860, 290], variant.displayFont, textColor, {
      rotation: -8,
      effects: createHardShadow(accent, 0.025),
    });
    canvas.addArt(['doodle/swash', textColor], [170, 335, 700, 150], { stretches: true });
    canvas.addText(variant.number, [170, 490, 660, 500], variant.numberFont, textColor, {
      lineHeight: 1,
      effects: createOutline(0.025, accent),
    });
    canvas.addText(variant.caption, [150, 1010, 700, 76], variant.bodyFont, textColor, {
      letterSpacing: 0.12,
    });
  },
});
