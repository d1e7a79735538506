import { WHITE } from '../../../materials/colors';
import { createExtrusion } from '../../canvas/textEffects';
import { defineComposition } from '../../defineComposition';

/** A favorite's name across a big heart. */
export const OSHI_HEART = defineComposition({
  formatKey: 'tshirt-280x330',
  size: [1000, 1180],
  variants: [
    {
      key: 'tee-oshi-name',
      titles: ['Favourite’s name tee', '推しの名前T'],
      tags: 'oshi name heart live 推し活 名前入り ハート 参戦服',
      colour: 'Pink',
      lead: 'MY ONE AND ONLY',
      name: 'おなまえ',
      message: 'しか勝たん',
      crest: ['ribbon/bow', '#8E1746'],
      heartColors: ['#FF6FA5', '#E0246F'],
      displayFont: 'mochiy-pop-one-400',
      leadFont: 'caprasimo-400',
      textColor: '#8E1746',
      outlineColor: '#8E1746',
    },
    {
      key: 'tee-oshi-forever',
      titles: ['Fan for life tee', '一生推しますT'],
      tags: 'oshi crown heart live 推し活 王冠 ハート 参戦服 青',
      colour: 'Black',
      lead: 'FOREVER YOUR FAN',
      name: '一生推す',
      message: '担当カラーは青',
      crest: ['badge/crown', '#FFD84D'],
      heartColors: ['#5FD4FF', '#3A55F0'],
      displayFont: 'noto-serif-jp-900',
      leadFont: 'cinzel-900',
      textColor: '#BFE9FF',
      outlineColor: '#16248A',
    },
  ],
  draw(canvas, variant) {
    const { displayFont, textColor } = variant;
    canvas.addRingText(variant.lead, [500, 760, 670], variant.leadFont, textColor, {
      fontSize: 84,
      letterSpacing: 0.05,
      maxArc: 72,
    });
    const maskSourceLayerId = canvas.addArt('shape/heart', [90, 270, 820, 713]);
    canvas.addGradient([90, 270, 820, 713], variant.heartColors, { maskSourceLayerId });
    canvas.addArt(variant.crest, [385, 165, 230, 180]);
    canvas.addText(variant.name, [150, 460, 700, 200], displayFont, WHITE, {
      rotation: -6,
      effects: createExtrusion(variant.outlineColor, 0.05),
    });
    canvas.addArt(['sparkle/trio', textColor], [770, 780, 150, 166]);
    canvas.addArt(['sparkle/trio', textColor], [80, 780, 150, 166], { flipX: true });
    canvas.addText(variant.message, [170, 1010, 660, 116], displayFont, textColor);
  },
});
