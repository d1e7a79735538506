import { defineComposition } from '../../defineComposition';

/** A 91 × 55 mm card at 300 dpi, with an icon on a patterned strip. */
export const BUSINESS_CARD = defineComposition({
  formatKey: 'custom',
  size: [1075, 650],
  variants: [
    {
      key: 'card-illustrator',
      titles: ['Illustrator’s card', 'イラストレーターの名刺'],
      tags: 'business-card illustrator cute 名刺 イラストレーター 同人 かわいい',
      role: 'イラストレーター',
      name: 'おなまえ',
      contact: '@your_id\nhello@example.com',
      art: 'mascot/snow-tit',
      pattern: ['pattern/polka-dots', '#FFFFFF'],
      displayFont: 'zen-maru-gothic-900',
      bodyFont: 'quicksand-700',
      background: '#FFFFFF',
      panelColor: '#9FD3EC',
      textColor: '#24405C',
    },
    {
      key: 'card-japanese-shop',
      titles: ['Japanese shop card', '和雑貨店のショップカード'],
      tags: 'business-card shop japanese 名刺 ショップカード 和風 雑貨',
      role: '手ぬぐいと和の雑貨',
      name: 'ひょうたん舎',
      contact: '11時〜18時　水曜定休\nshop.example.com',
      art: 'japan/hyotan',
      pattern: ['pattern/seigaiha', '#F5EEDD'],
      displayFont: 'kaisei-opti-700',
      bodyFont: 'shippori-mincho-b1-400',
      background: '#F5EEDD',
      panelColor: '#234571',
      textColor: '#1C3254',
    },
    {
      key: 'card-dj',
      titles: ['DJ’s card', 'DJ・音楽活動の名刺'],
      tags: 'business-card music dj 名刺 音楽 レコード かっこいい',
      role: 'DJ / TRACK MAKER',
      name: 'YOUR NAME',
      contact: '@your_id\nbooking@example.com',
      art: 'retro/record',
      pattern: ['pattern/houndstooth', '#F7D33C'],
      displayFont: 'archivo-black-400',
      bodyFont: 'space-mono-700',
      background: '#F7D33C',
      panelColor: '#1F1D22',
      textColor: '#1F1D22',
    },
  ],
  draw(canvas, variant) {
    const { displayFont, textColor, background } = variant;
    canvas.setBackground(background);
    canvas.addRect([0, 0, 420, 650], variant.panelColor);
    canvas.addPattern(variant.pattern, [0, 0, 420, 650], 105, { opacity: 0.4 });
    canvas.addCircle([210, 325, 155], background);
    canvas.addArt(variant.art, [95, 210, 230, 230]);
    canvas.addLeftText(variant.role, [490, 160, 510, 36], displayFont, textColor, {
      letterSpacing: 0.14,
    });
    canvas.addLeftText(variant.name, [486, 215, 514, 120], displayFont, textColor, {
      letterSpacing: 0.06,
    });
    canvas.addRect([490, 375, 70, 5], textColor);
    canvas.addLeftText(variant.contact, [490, 412, 510, 96], variant.bodyFont, textColor, {
      lineHeight: 1.6,
    });
  },
});
