import { WHITE } from '../../../materials/colors';
import { SOFT_SHADOW } from '../../canvas/textEffects';
import { defineComposition } from '../../defineComposition';

/** A full photo with one sentence set vertically and a location line. */
export const VERTICAL_CAPTION = defineComposition({
  formatKey: 'story',
  size: [1080, 1920],
  variants: [
    {
      key: 'story-dusk',
      titles: ['Dusk diary', '夕暮れのひとこと'],
      tags: 'photo diary sunset poem 写真 日記 夕焼け エモい 縦書き',
      heading: '帰りたくない日の、\n空の色。',
      location: 'TWILIGHT',
      date: '2027.9.18 SAT  18:02',
      photo: { query: 'pink skyline', imageKey: 'image/sky-sunset', photoFocus: { x: 0.52 } },
      displayFont: 'shippori-mincho-b1-800',
      labelFont: 'marcellus-400',
      shadeColor: '#3A0F2A',
    },
    {
      key: 'story-fireworks',
      titles: ['Fireworks night', '花火大会の夜'],
      tags: 'fireworks summer night event 花火大会 夏 夜 縦書き',
      heading: '音より先に、\n夏がひらいた。',
      location: 'HANABI',
      date: '2027.7.31 SAT  19:30',
      photo: { imageKey: 'image/fireworks-gold' },
      displayFont: 'kaisei-opti-700',
      labelFont: 'cinzel-400',
      shadeColor: '#0B0A18',
    },
    {
      key: 'story-stargazing',
      titles: ['Stargazing', '星空の記録'],
      tags: 'stars night camp photo 星空 夜 キャンプ 写真 七夕',
      heading: '電波はないけど、\n星はある。',
      location: 'STARRY CAMP',
      date: '2027.8.12 THU  23:40',
      photo: { query: 'Milky Way granite', imageKey: 'image/night-sky-milky-way' },
      displayFont: 'zen-kurenaido-400',
      labelFont: 'josefin-sans-400',
      shadeColor: '#050C18',
    },
  ],
  draw(canvas, variant) {
    const { labelFont, shadeColor } = variant;
    canvas.setBackground(shadeColor);
    canvas.addPhoto(variant.photo, canvas.bounds);
    canvas.addGradient(canvas.bounds, [`${shadeColor}80`, `${shadeColor}33`, `${shadeColor}CC`]);
    canvas.addRect([48, 48, 984, 1824], null, { stroke: { color: '#FFFFFFB3', width: 3 } });
    canvas.addVerticalText(variant.heading, [650, 230, 300, 1040], variant.displayFont, WHITE, {
      lineHeight: 1.55,
      letterSpacing: 0.1,
      effects: SOFT_SHADOW,
    });
    canvas.addText(variant.location, [140, 1540, 800, 110], labelFont, WHITE, {
      letterSpacing: 0.25,
    });
    canvas.addText(variant.date, [140, 1670, 800, 42], 'jost-400', WHITE, { letterSpacing: 0.2 });
  },
});
