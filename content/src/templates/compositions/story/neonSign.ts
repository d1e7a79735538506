import { WHITE } from '../../../materials/colors';
import { createGlow } from '../../canvas/textEffects';
import { defineComposition } from '../../defineComposition';

/** A neon symbol and name on a dark brick wall. */
export const NEON_SIGN = defineComposition({
  formatKey: 'story',
  size: [1080, 1920],
  variants: [
    {
      key: 'neon-happy-hour',
      titles: ['Neon happy hour', 'ネオンのハッピーアワー'],
      tags: 'neon bar night drink ネオン バー 夜 カクテル',
      heading: 'Happy\nHour',
      lead: '17時から19時まで',
      details: 'カクテル全品 500円\nバー よりみち',
      symbolKey: 'line/cocktail-glass',
      displayFont: 'pacifico-400',
      bodyFont: 'zen-maru-gothic-700',
      background: '#120A1E',
      brickColor: '#241535',
      glowColor: '#FF2E97',
      accent: '#4DE8FF',
    },
    {
      key: 'neon-late-ramen',
      titles: ['Neon late-night ramen', 'ネオンの深夜ラーメン'],
      tags: 'neon ramen night restaurant ネオン ラーメン 深夜 レトロ',
      heading: '深夜の\nラーメン',
      lead: '金・土は朝4時まで',
      details: '〆の一杯、あります\n夜鳴きそば 三日月',
      symbolKey: 'line/steaming-bowl',
      displayFont: 'kosugi-maru-400',
      bodyFont: 'm-plus-rounded-1c-700',
      background: '#07131A',
      brickColor: '#11262F',
      glowColor: '#FF5A1F',
      accent: '#7CFFB2',
    },
  ],
  draw(canvas, variant) {
    const { bodyFont, accent } = variant;
    canvas.setBackground(variant.background);
    canvas.addPattern(['pattern/bricks', variant.brickColor], canvas.bounds, 216);
    canvas.addRect([100, 260, 880, 1100], '#00000059', {
      cornerRadius: 0.1,
      stroke: { color: `${accent}2E`, width: 34 },
      locked: true,
    });
    canvas.addRect([100, 260, 880, 1100], null, {
      cornerRadius: 0.1,
      stroke: { color: accent, width: 9 },
      locked: true,
    });
    canvas.addArt([variant.symbolKey, accent], [380, 350, 320, 320]);
    canvas.addText(variant.heading, [170, 710, 740, 540], variant.displayFont, '#FFF6F0', {
      lineHeight: 1.2,
      rotation: -5,
      effects: createGlow(variant.glowColor),
    });
    canvas.addText(variant.lead, [140, 1440, 800, 84], bodyFont, WHITE, {
      effects: createGlow(variant.glowColor),
    });
    canvas.addText(variant.details, [200, 1560, 680, 140], bodyFont, accent, {
      lineHeight: 1.6,
      letterSpacing: 0.1,
    });
  },
});
