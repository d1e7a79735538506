import { INK, WHITE } from '../../../materials/colors';
import { createOutline } from '../../canvas/textEffects';
import { defineComposition } from '../../defineComposition';

/** A mascot looking over a message card. */
export const QUESTION_BOX = defineComposition({
  formatKey: 'story',
  size: [1080, 1920],
  variants: [
    {
      key: 'story-questions',
      titles: ['Ask me anything', '質問募集'],
      tags: 'question cute bird 質問 募集 かわいい シマエナガ',
      lead: 'Q & A',
      heading: 'しつもん\nぼしゅう中',
      message: 'お絵かきのこと、\nすきなおやつのこと。\nなんでも聞いてください！',
      action: '今夜21時にお返事します',
      art: 'mascot/snow-tit',
      pattern: ['pattern/snowflakes', '#FFFFFF'],
      displayFont: 'mochiy-pop-one-400',
      bodyFont: 'zen-maru-gothic-700',
      background: '#B5DDF2',
      textColor: '#1F4C7A',
      accent: '#1F6FB8',
    },
    {
      key: 'story-closed-today',
      titles: ['Closed today', '臨時休業のお知らせ'],
      tags: 'closed notice shop holiday 臨時休業 お知らせ お店 お休み',
      lead: 'CLOSED TODAY',
      heading: '本日は\nお休みです',
      message: '設備の点検のため、\n一日お休みをいただきます。\nご迷惑をおかけします。',
      action: 'あすは15時から営業します',
      art: 'mascot/bathing-bear',
      pattern: ['pattern/igeta', '#FFF4DC'],
      displayFont: 'kaisei-opti-700',
      bodyFont: 'kiwi-maru-400',
      background: '#F5CF8E',
      textColor: '#5A2E1B',
      accent: '#B9442A',
    },
  ],
  draw(canvas, variant) {
    const { displayFont, bodyFont, textColor, accent } = variant;
    canvas.setBackground(variant.background);
    canvas.addPattern(variant.pattern, canvas.bounds, 360, { opacity: 0.45 });
    canvas.addText(variant.lead, [240, 240, 600, 60], displayFont, accent, { letterSpacing: 0.2 });
    canvas.addText(variant.heading, [110, 330, 860, 400], displayFont, textColor, {
      lineHeight: 1.25,
      effects: createOutline(0.08, WHITE),
    });
    canvas.addArt(variant.art, [290, 770, 520, 440]);
    canvas.addRect([100, 1160, 880, 460], WHITE, {
      cornerRadius: 0.12,
      stroke: { color: INK, width: 8 },
    });
    canvas.addText(variant.message, [170, 1230, 740, 280], bodyFont, textColor, {
      lineHeight: 1.75,
    });
    canvas.addPill(variant.action, [200, 1570, 680, 100], bodyFont, WHITE, accent);
  },
});
