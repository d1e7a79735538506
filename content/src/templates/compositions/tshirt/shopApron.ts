import { createOutline } from '../../canvas/textEffects';
import { defineComposition } from '../../defineComposition';

/** A crest and a shop's name between vertical lines of text, like a trader's apron. */
export const SHOP_APRON = defineComposition({
  formatKey: 'tshirt-280x330',
  size: [1000, 1180],
  variants: [
    {
      key: 'tee-bathhouse',
      titles: ['Bathhouse tee', '銭湯のT'],
      tags: 'bathhouse fuji retro shop 銭湯 富士山 レトロ 和風 お店',
      colour: 'White',
      name: 'ゆげの湯',
      rightNote: '薪で沸かした',
      leftNote: 'やわらかい湯',
      footer: '午後三時より　年中無休',
      crest: 'japan/fuji-sunrise',
      patternKey: 'pattern/seigaiha',
      displayFont: 'kaisei-opti-700',
      textColor: '#1F3F6B',
    },
    {
      key: 'tee-fishmonger',
      titles: ['Fishmonger’s tee', '大漁の魚屋T'],
      tags: 'wave fish shop japanese 波 魚屋 大漁 和風 前掛け',
      colour: 'Navy',
      name: 'ざぶん水産',
      rightNote: '朝どれ直送',
      leftNote: '目利き一筋',
      footer: '商売繁盛　大漁満足',
      crest: ['japan/wave', '#4F9AD6', '#CFE9F7', '#FFFFFF'],
      patternKey: 'pattern/sankuzushi',
      displayFont: 'zen-old-mincho-900',
      textColor: '#FAF3E0',
    },
  ],
  draw(canvas, variant) {
    const { displayFont, textColor } = variant;
    canvas.addRect([50, 40, 900, 1040], null, { stroke: { color: textColor, width: 14 } });
    canvas.addArt(variant.crest, [185, 110, 630, 430]);
    canvas.addVerticalText(variant.rightNote, [835, 100, 76, 450], displayFont, textColor, {
      align: 'center',
    });
    canvas.addVerticalText(variant.leftNote, [89, 100, 76, 450], displayFont, textColor, {
      align: 'center',
    });
    canvas.addText(variant.name, [100, 580, 800, 230], displayFont, textColor, {
      effects: createOutline(0.012, textColor),
    });
    canvas.addText(variant.footer, [150, 830, 700, 58], displayFont, textColor, {
      letterSpacing: 0.15,
    });
    canvas.addPattern([variant.patternKey, textColor], [50, 930, 900, 150], 150);
  },
});
