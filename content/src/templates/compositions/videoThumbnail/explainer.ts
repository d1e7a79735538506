import { WHITE } from '../../../materials/colors';
import { createLabel } from '../../canvas/textEffects';
import { defineComposition } from '../../defineComposition';
import { addPriceBadge } from '../../parts/addPriceBadge';

/** A lesson's promise on three bars, with a presenter beside it. */
export const EXPLAINER = defineComposition({
  formatKey: 'video-thumbnail',
  size: [1280, 720],
  variants: [
    {
      key: 'explainer-budget',
      titles: ['Budgeting basics', '家計管理の解説'],
      tags: 'lesson money beginner 解説 家計簿 節約 初心者 ビジネス',
      lead: '10分でわかる',
      heading: '続く家計簿',
      caption: 'コツは3つだけ',
      badge: '初心者\n向け',
      portraitKey: 'lorelei/1',
      displayFont: 'noto-sans-jp-900',
      background: '#12305C',
      gridColor: '#24497F',
      accent: '#FFDD33',
    },
    {
      key: 'explainer-drawing',
      titles: ['Drawing lesson', 'お絵かき講座'],
      tags: 'lesson drawing illustration 講座 イラスト メイキング 描き方',
      lead: 'もう迷わない',
      heading: '髪の描き方',
      caption: '毛束で考えよう',
      badge: '添削\nつき',
      portraitKey: 'lorelei/31',
      displayFont: 'zen-maru-gothic-900',
      background: '#B8324F',
      gridColor: '#C9506A',
      accent: '#FFE9C7',
    },
  ],
  draw(canvas, variant) {
    const { displayFont, background, accent } = variant;
    canvas.setBackground(background);
    canvas.addPattern(['pattern/grid', variant.gridColor], canvas.bounds, 240);
    canvas.addCircle([1110, 520, 265], accent);
    canvas.addArt(variant.portraitKey, [850, 250, 500, 500], { flipX: true });
    canvas.addLeftText(variant.lead, [84, 95, 620, 96], displayFont, background, {
      effects: createLabel(WHITE),
    });
    canvas.addLeftText(variant.heading, [56, 250, 780, 190], displayFont, accent);
    canvas.addLeftText(variant.caption, [60, 470, 680, 110], displayFont, WHITE);
    canvas.addArt(['doodle/underline', accent], [60, 585, 640, 70]);
    addPriceBadge(canvas, variant.badge, [1150, 135, 95], {
      badge: ['bubble/circle', WHITE],
      fontId: displayFont,
      textColor: background,
    });
  },
});
