import { defineComposition } from '../../defineComposition';

/** A band's logotype over an image in a bold shape, with tour stops below. */
export const BAND_TOUR = defineComposition({
  formatKey: 'tshirt-280x330',
  size: [1000, 1180],
  variants: [
    {
      key: 'tee-synth-band',
      titles: ['Synth band tour tee', 'バンドのツアーT'],
      tags: 'band tour live music バンド ツアー ライブ 物販',
      colour: 'Black',
      heading: 'NEON TANUKI',
      tour: '真夜中行進ツアー 2027',
      stops: '6.5 札幌／6.12 仙台／6.19 名古屋\n6.26 大阪／7.3 福岡／7.10 東京',
      imageKey: 'image/gradient-neon',
      maskKey: 'shape/sunset',
      symbol: ['shape/lightning', '#FFFFFF'],
      displayFont: 'kanit-900-italic',
      bodyFont: 'zen-kaku-gothic-new-900',
      textColor: '#FFFFFF',
      accent: '#FF4FA0',
    },
    {
      key: 'tee-dream-pop-band',
      titles: ['Dream pop band tee', 'インディーズバンドT'],
      tags: 'band indie live music バンド インディーズ ライブ 物販',
      colour: 'White',
      heading: 'Jelly Planetarium',
      tour: 'くらげ天文台 はじめての巡業',
      stops: '9.4 下北沢／9.11 京都\n9.18 松本／9.25 高松',
      imageKey: 'image/hologram-vivid',
      maskKey: 'shape/splash',
      symbol: ['sparkle/orbit', '#1F1A5E'],
      displayFont: 'shrikhand-400',
      bodyFont: 'zen-maru-gothic-900',
      textColor: '#1F1A5E',
      accent: '#7A45E0',
    },
  ],
  draw(canvas, variant) {
    const { bodyFont, textColor } = variant;
    canvas.addText(variant.heading, [40, 30, 920, 170], variant.displayFont, textColor);
    canvas.addMaskedPhoto({ imageKey: variant.imageKey }, [160, 220, 680, 680], variant.maskKey);
    canvas.addArt(variant.symbol, [330, 340, 340, 440]);
    canvas.addText(variant.tour, [100, 935, 800, 72], bodyFont, variant.accent, {
      letterSpacing: 0.06,
    });
    canvas.addText(variant.stops, [150, 1025, 700, 110], bodyFont, textColor, { lineHeight: 1.5 });
  },
});
