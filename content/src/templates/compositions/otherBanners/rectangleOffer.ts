import { defineComposition } from '../../defineComposition';

/** A two-line offer, a small illustration and a button. */
export const RECTANGLE_OFFER = defineComposition({
  formatKey: 'banner-300x250',
  size: [300, 250],
  variants: [
    {
      key: 'rectangle-morning-set',
      titles: ['Breakfast set banner', 'モーニングのバナー'],
      tags: 'cafe breakfast offer モーニング カフェ 朝食 広告',
      lead: '朝7時から11時まで',
      heading: 'モーニング',
      offer: '珈琲つき\n500円',
      action: 'お店をさがす',
      art: 'food/toast',
      displayFont: 'mochiy-pop-one-400',
      background: '#FFE08A',
      textColor: '#4A2A16',
      accent: '#C93A1F',
    },
    {
      key: 'rectangle-adoption',
      titles: ['Cat adoption day banner', '保護猫譲渡会のバナー'],
      tags: 'cat adoption event 保護猫 譲渡会 ねこ 広告',
      lead: 'ずっとのおうち、さがしています',
      heading: 'ねこの譲渡会',
      offer: '2.21 (日)\n入場無料',
      action: '参加方法を見る',
      art: 'mascot/calico',
      displayFont: 'zen-maru-gothic-900',
      background: '#CFEBE4',
      textColor: '#1B4A47',
      accent: '#17756B',
    },
    {
      key: 'rectangle-beer-garden',
      titles: ['Beer garden banner', 'ビアガーデンのバナー'],
      tags: 'beer summer party ビアガーデン ビール 夏 飲み放題',
      lead: '屋上で、夜風と乾杯',
      heading: 'ビアガーデン',
      offer: '飲み放題\n2,000円',
      action: '席を予約する',
      art: 'food/beer',
      displayFont: 'dela-gothic-one-400',
      background: '#1648A8',
      textColor: '#FFFFFF',
      accent: '#FFD83D',
    },
  ],
  draw(canvas, variant) {
    const { displayFont, textColor, accent, background } = variant;
    canvas.setBackground(background);
    canvas.addRect([6, 6, 288, 238], null, {
      cornerRadius: 0.04,
      stroke: { color: textColor, width: 1.5 },
    });
    canvas.addText(variant.lead, [24, 18, 252, 17], 'zen-kaku-gothic-new-700', textColor, {
      letterSpacing: 0.06,
    });
    canvas.addText(variant.heading, [22, 38, 256, 48], displayFont, textColor);
    canvas.addArt(variant.art, [30, 94, 100, 96], { rotation: -6 });
    canvas.addText(variant.offer, [142, 100, 134, 82], displayFont, accent, { lineHeight: 1.2 });
    canvas.addPill(
      variant.action,
      [50, 199, 200, 34],
      'zen-kaku-gothic-new-900',
      background,
      accent,
    );
  },
});
