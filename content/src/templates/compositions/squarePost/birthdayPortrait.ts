import { WHITE } from '../../../materials/colors';
import { createOutline } from '../../canvas/textEffects';
import { defineComposition } from '../../defineComposition';

/** A character in a round frame under arched lettering, with a name ribbon. */
export const BIRTHDAY_PORTRAIT = defineComposition({
  formatKey: 'square-post',
  size: [1080, 1080],
  variants: [
    {
      key: 'oshi-birthday',
      titles: ['Favourite’s birthday', '推しの生誕祭'],
      tags: 'birthday oshi ribbon cute 誕生日 推し活 生誕祭 リボン かわいい',
      heading: 'Happy Birthday',
      name: 'おなまえ 生誕祭',
      message: '生まれてきてくれて、ありがとう',
      art: 'mascot/rabbit',
      frame: ['frame/lace', '#FFFFFF'],
      pattern: ['pattern/stripes', '#FBCBD9'],
      displayFont: 'oleo-script-700',
      bodyFont: 'kaisei-decol-700',
      background: '#FDE0E8',
      panelColor: '#F59AB8',
      textColor: '#B82457',
      motifs: [
        [['ribbon/bow', '#E4578A'], [35, 500, 190, 150], { rotation: -16 }],
        [['ribbon/bow', '#E4578A'], [855, 500, 190, 150], { rotation: 16 }],
        [
          ['sparkle/trio', '#FFFFFF'],
          [60, 70, 120, 130],
        ],
        [
          ['sparkle/hearts', '#FFFFFF'],
          [900, 70, 120, 120],
        ],
      ],
    },
    {
      key: 'dog-birthday',
      titles: ['Our dog turns three', 'うちの子 3歳記念'],
      tags: 'birthday pet dog 誕生日 ペット 犬 柴犬 記念日',
      heading: '3 YEARS OLD!',
      name: 'うちの子、3歳です',
      message: 'これからも いっしょに おさんぽしようね',
      art: 'mascot/shiba',
      frame: ['frame/rope', '#FFFFFF'],
      pattern: ['pattern/paws', '#F4C752', '#F4C752'],
      displayFont: 'fredoka-700',
      bodyFont: 'm-plus-rounded-1c-900',
      background: '#FBD96B',
      panelColor: '#5DB9B0',
      textColor: '#1E5A63',
      motifs: [
        [['solid/balloon', '#E8583F'], [10, 480, 230, 230], { rotation: -14 }],
        [['solid/balloon', '#2E9A92'], [840, 480, 230, 230], { rotation: 14 }],
      ],
    },
  ],
  draw(canvas, variant) {
    const { bodyFont, textColor } = variant;
    canvas.setBackground(variant.background);
    canvas.addPattern(variant.pattern, canvas.bounds, 270);
    canvas.addCircle([540, 540, 275], variant.panelColor);
    canvas.addArt(variant.frame, [235, 235, 610, 610]);
    canvas.addMotifs(variant.motifs);
    canvas.addArt(variant.art, [370, 355, 340, 380]);
    canvas.addRingText(variant.heading, [540, 600, 475], variant.displayFont, textColor, {
      fontSize: 140,
      maxArc: 96,
      effects: createOutline(0.07, WHITE),
    });
    canvas.addArt(['ribbon/swallowtail', textColor], [150, 790, 780, 144]);
    canvas.addText(variant.name, [260, 825, 560, 72], bodyFont, WHITE, { letterSpacing: 0.06 });
    canvas.addText(variant.message, [140, 966, 800, 44], bodyFont, textColor, {
      letterSpacing: 0.06,
    });
  },
});
