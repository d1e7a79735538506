import { INK, WHITE } from '../../../materials/colors';
import { createExtrusion, createLabel, createOutline } from '../../canvas/textEffects';
import { defineComposition } from '../../defineComposition';

/** Outlined captions and one subject over manga focus lines. */
export const REACTION = defineComposition({
  formatKey: 'video-thumbnail',
  size: [1280, 720],
  variants: [
    {
      key: 'video-spicy-ramen',
      titles: ['Spicy ramen challenge', '激辛チャレンジ'],
      tags: 'challenge food ramen グルメ 激辛 検証 ラーメン 集中線',
      lead: '完食できたら無料',
      heading: '激辛\n20倍',
      caption: '本気で挑んだ結果…',
      art: 'food/ramen',
      displayFont: 'dela-gothic-one-400',
      bodyFont: 'noto-sans-jp-900',
      background: '#E0221B',
      lineColor: '#7A0A0A',
      burstColor: '#FFD52E',
      headingFill: ['#FFF9B0', '#FFC400'],
    },
    {
      key: 'video-big-news',
      titles: ['Big announcement', '重大発表'],
      tags: 'announcement pet cat 重大発表 ご報告 ペット 猫 集中線',
      lead: 'みなさんにご報告',
      heading: '重大\n発表',
      caption: '家族がふえました！',
      art: 'mascot/calico',
      displayFont: 'noto-serif-jp-900',
      bodyFont: 'm-plus-rounded-1c-900',
      background: '#1F5FE0',
      lineColor: '#0B2478',
      burstColor: '#FFE867',
      headingFill: ['#FFFFFF', '#C9ECFF'],
    },
    {
      key: 'video-sushi-budget',
      titles: ['Sushi feast', '寿司の食べくらべ'],
      tags: 'food sushi review グルメ 寿司 大食い 食べ比べ',
      lead: '朝5時の市場で',
      heading: '寿司\n50貫',
      caption: '一番うまいのはどれ？',
      art: 'food/sushi',
      displayFont: 'm-plus-1p-900',
      bodyFont: 'zen-kaku-gothic-new-900',
      background: '#0FA37F',
      lineColor: '#05513F',
      burstColor: '#FFF4CF',
      headingFill: ['#FFFFFF', '#FFE14A'],
    },
  ],
  draw(canvas, variant) {
    const { bodyFont } = variant;
    canvas.setBackground(variant.background);
    canvas.addArt(['manga/focus-lines-wide', variant.lineColor], canvas.bounds, {
      stretches: true,
    });
    canvas.addArt(['manga/impact', variant.burstColor], [590, 10, 720, 600], { stretches: true });
    canvas.addArt(variant.art, [740, 110, 430, 390], { rotation: 6 });
    canvas.addText(variant.heading, [50, 140, 580, 420], variant.displayFont, variant.headingFill, {
      lineHeight: 1,
      rotation: -4,
      effects: createExtrusion(INK, 0.05),
    });
    canvas.addLeftText(variant.lead, [70, 46, 520, 60], bodyFont, WHITE, {
      rotation: -4,
      effects: createLabel(INK),
    });
    canvas.addText(variant.caption, [60, 585, 1080, 112], bodyFont, INK, {
      effects: createOutline(0.13, WHITE),
    });
  },
});
