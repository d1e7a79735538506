import { defineComposition } from '../../defineComposition';

/** An event as a ticket with a dated stub. */
export const TICKET = defineComposition({
  formatKey: 'short-post',
  size: [1600, 900],
  variants: [
    {
      key: 'ticket-live',
      titles: ['Tickets on sale', 'チケット発売のお知らせ'],
      tags: 'ticket live band music チケット ライブ バンド 発売 告知',
      lead: 'ねむれないラジオ 初ワンマン',
      heading: 'MIDNIGHT\nSIGNAL',
      details: '開場 18:00／開演 19:00　前売 3,500円',
      date: '9.25\nSAT',
      action: '発売中',
      imageKey: 'image/stage-violet',
      displayFont: 'unbounded-900',
      bodyFont: 'zen-kaku-gothic-new-900',
      paperColor: '#F3FF5C',
      textColor: '#1D0F3D',
      accent: '#6A22D6',
    },
    {
      key: 'ticket-rakugo',
      titles: ['Rakugo afternoon', '落語会のご案内'],
      tags: 'ticket theatre comedy 落語 寄席 公演 チケット 和風',
      lead: '笑う門には福きたる',
      heading: '新春\nこたつ寄席',
      details: '十四時開演　木戸銭 二千円　公民館の大広間',
      date: '1.24\n(日)',
      action: '予約受付',
      imageKey: 'image/foil-gold',
      displayFont: 'zen-old-mincho-900',
      bodyFont: 'kaisei-opti-700',
      paperColor: '#FFF9EA',
      textColor: '#241C1A',
      accent: '#B92B27',
    },
  ],
  draw(canvas, variant) {
    const { bodyFont, textColor, paperColor, accent } = variant;
    canvas.setBackground(textColor);
    canvas.addTexture(variant.imageKey);
    canvas.addRect([110, 150, 1030, 600], paperColor, { cornerRadius: 0.06, locked: true });
    canvas.addRect([1140, 150, 350, 600], accent, { cornerRadius: 0.1, locked: true });
    canvas.addArt(['divider/dots', paperColor], [900, 444, 530, 12], { rotation: 90 });
    canvas.addLeftText(variant.lead, [180, 205, 890, 54], bodyFont, accent, { letterSpacing: 0.1 });
    canvas.addLeftText(variant.heading, [176, 280, 890, 330], variant.displayFont, textColor, {
      lineHeight: 1.05,
    });
    canvas.addRect([180, 630, 890, 4], textColor);
    canvas.addLeftText(variant.details, [180, 658, 890, 46], bodyFont, textColor);
    canvas.addText(variant.date, [1205, 260, 245, 260], bodyFont, paperColor, { lineHeight: 1.1 });
    canvas.addPill(variant.action, [1205, 580, 245, 84], bodyFont, accent, paperColor);
  },
});
