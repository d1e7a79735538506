import { WHITE } from '../../../materials/colors';
import { defineComposition } from '../../defineComposition';
import { addPriceBadge } from '../../parts/addPriceBadge';

/** A headline over three ticked benefits, with a portrait and a button bar. */
export const CHECKLIST_OFFER = defineComposition({
  formatKey: 'ad-banner',
  size: [1200, 628],
  variants: [
    {
      key: 'ad-english-lesson',
      titles: ['Online English lessons', 'オンライン英会話'],
      tags: 'lesson school english trial 英会話 教室 習い事 無料体験',
      heading: '1日15分の英会話',
      points: ['朝6時から夜24時まで', '予約は5分前でOK', '教材費は0円'],
      action: 'まずは無料で体験する',
      remark: 'Hello!',
      portraitKey: 'lorelei/26',
      displayFont: 'zen-maru-gothic-900',
      background: '#E2F5EF',
      textColor: '#124A44',
      accent: '#E8562F',
      discColor: '#FFD75E',
    },
    {
      key: 'ad-seminar',
      titles: ['Online seminar', 'オンラインセミナー'],
      tags: 'seminar business webinar セミナー ビジネス 講座 参加無料',
      heading: 'ネットショップ入門',
      points: ['売れる写真の撮りかた', '値段の決めかた', '梱包と発送のコツ'],
      action: '5.20 (木) 19時　参加を申し込む',
      remark: '参加\n無料',
      portraitKey: 'lorelei/39',
      displayFont: 'noto-sans-jp-900',
      background: '#F3F5FA',
      textColor: '#15254F',
      accent: '#2457D6',
      discColor: '#BFD4FF',
    },
  ],
  draw(canvas, variant) {
    const { displayFont, textColor, accent } = variant;
    canvas.setBackground(variant.background);
    canvas.addCircle([965, 380, 200], variant.discColor);
    canvas.addArt([variant.portraitKey, textColor], [765, 155, 400, 400], { flipX: true });
    addPriceBadge(canvas, variant.remark, [1090, 110, 78], {
      badge: ['bubble/circle', accent],
      fontId: displayFont,
      textColor: WHITE,
    });
    canvas.addLeftText(variant.heading, [60, 60, 800, 112], displayFont, textColor);
    variant.points.forEach((point, index) => {
      const y = 218 + index * 88;
      canvas.addArt(['doodle/check', textColor, accent], [66, y, 62, 56]);
      canvas.addLeftText(point, [150, y + 2, 580, 52], displayFont, textColor);
    });
    canvas.addRect([0, 512, 1200, 116], accent);
    canvas.addText(variant.action, [100, 542, 1000, 56], displayFont, WHITE, {
      letterSpacing: 0.08,
    });
  },
});
