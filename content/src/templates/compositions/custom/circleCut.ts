import { WHITE } from '../../../materials/colors';
import { createOutline } from '../../canvas/textEffects';
import { defineComposition } from '../../defineComposition';

/** A catalog entry for a fan event: a space box, a name bar and a picture. */
export const CIRCLE_CUT = defineComposition({
  formatKey: 'custom',
  size: [635, 903],
  variants: [
    {
      key: 'circle-cut-manga',
      titles: ['Circle cut, monochrome', 'モノクロのサークルカット'],
      tags: 'doujin circle-cut manga サークルカット 同人 即売会 漫画 モノクロ',
      heading: '新刊\nあります',
      genre: '創作まんが／日常・青春',
      art: 'lorelei/28',
      artBox: [-25, 350, 450, 450],
      backdrop: ['manga/halftone-fade', '#9A9A9A'],
      displayFont: 'dela-gothic-one-400',
      bodyFont: 'zen-kaku-gothic-new-900',
      panelColor: '#FFFFFF',
      textColor: '#111111',
    },
    {
      key: 'circle-cut-food',
      titles: ['Circle cut, colour', 'カラーのサークルカット'],
      tags: 'doujin circle-cut food サークルカット 同人 即売会 評論 グルメ',
      heading: 'プリン\n百皿の記録',
      genre: '評論・情報／食べ歩き',
      art: 'food/pudding',
      artBox: [45, 370, 325, 370],
      backdrop: ['manga/sunburst', '#FFE9A6'],
      displayFont: 'mochiy-pop-one-400',
      bodyFont: 'zen-maru-gothic-900',
      panelColor: '#FFD45C',
      textColor: '#4A2412',
    },
  ],
  draw(canvas, variant) {
    const { bodyFont, textColor } = variant;
    const stroke = { color: textColor, width: 12 };
    canvas.setBackground(WHITE);
    canvas.addRect([14, 160, 607, 729], variant.panelColor);
    canvas.addArt(variant.backdrop, [14, 160, 607, 620], { stretches: true });
    canvas.addArt(variant.art, variant.artBox);
    canvas.addVerticalText(variant.heading, [375, 195, 220, 550], variant.displayFont, textColor, {
      lineHeight: 1.15,
      effects: createOutline(0.09, WHITE),
    });
    canvas.addRect([14, 775, 607, 114], textColor);
    canvas.addText(variant.genre, [44, 806, 547, 52], bodyFont, WHITE);
    canvas.addRect([14, 14, 607, 875], null, { stroke });
    canvas.addRect([160, 14, 461, 146], null, { stroke, locked: true });
    canvas.addRect([14, 14, 146, 146], null, { stroke, locked: true });
    canvas.addText('サークル名', [190, 48, 400, 78], bodyFont, textColor);
  },
});
