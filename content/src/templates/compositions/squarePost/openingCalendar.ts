import { WHITE } from '../../../materials/colors';
import { defineComposition } from '../../defineComposition';
import { addCalendar } from '../../parts/addCalendar';

/** A shop's calendar for one month, with its closing days circled. */
export const OPENING_CALENDAR = defineComposition({
  formatKey: 'square-post',
  size: [1080, 1080],
  variants: [
    {
      key: 'calendar-april',
      titles: ['April opening days', '4月の営業日カレンダー'],
      tags: 'calendar shop spring sakura カレンダー 営業日 お店 春 桜',
      month: 4,
      heading: '月の営業日',
      hours: '10:00–18:00（L.O. 17:30）',
      closedDays: [7, 14, 20, 21, 28],
      art: 'japan/sakura-branch',
      artBox: [680, 30, 430, 225],
      displayFont: 'dm-serif-display-400',
      bodyFont: 'kaisei-opti-700',
      background: '#FBE6E8',
      textColor: '#54343A',
      accent: '#CB3F68',
      markColor: '#F9C4D1',
    },
    {
      key: 'calendar-november',
      titles: ['November opening days', '11月の営業日カレンダー'],
      tags: 'calendar cafe coffee autumn カレンダー 営業日 カフェ 珈琲 秋',
      month: 11,
      heading: '月のお休み',
      hours: '8:00–17:00　モーニングは11時まで',
      closedDays: [1, 8, 15, 22, 29],
      art: 'food/coffee',
      artBox: [780, 40, 220, 210],
      displayFont: 'calistoga-400',
      bodyFont: 'zen-maru-gothic-700',
      background: '#E5C79C',
      textColor: '#43291A',
      accent: '#A83E1C',
      markColor: '#F1D29B',
    },
  ],
  draw(canvas, variant) {
    const { month, bodyFont, textColor, accent, markColor } = variant;
    canvas.setBackground(variant.background);
    canvas.addRect([70, 270, 940, 650], WHITE, { cornerRadius: 0.05, locked: true });
    canvas.addArt(variant.art, variant.artBox, { flipX: true });
    canvas.addText(String(month), [70, 50, 170, 210], variant.displayFont, accent);
    canvas.addLeftText(variant.heading, [245, 130, 420, 90], bodyFont, textColor);
    addCalendar(canvas, [100, 295, 880, 600], {
      month,
      fontId: bodyFont,
      textColor,
      sundayColor: accent,
      marks: { days: variant.closedDays, color: markColor },
    });
    canvas.addCircle([102, 990, 22], markColor, { stroke: { color: WHITE, width: 5 } });
    canvas.addLeftText('お休み', [140, 968, 160, 42], bodyFont, textColor);
    canvas.addRightText(variant.hours, [340, 968, 665, 42], bodyFont, textColor);
  },
});
