import { WHITE } from '../../../materials/colors';
import { createOutline } from '../../canvas/textEffects';
import { defineComposition } from '../../defineComposition';

/** A streamer's avatar on a badge, beside a bouncy title and a start time. */
export const LIVE_STREAM = defineComposition({
  formatKey: 'video-thumbnail',
  size: [1280, 720],
  variants: [
    {
      key: 'stream-chat',
      titles: ['Chat stream', '雑談配信'],
      tags: 'stream chat cute 配信 雑談 かわいい サムネ',
      isNew: true,
      lead: '初見さんも大歓迎！',
      heading: 'まったり\n雑談配信',
      time: '今夜 21:00 スタート',
      art: 'mascot/sheep',
      pattern: ['pattern/wavy-check', '#FFD0E1'],
      ornament: ['sparkle/hearts', '#F0508C'],
      displayFont: 'mochiy-pop-one-400',
      bodyFont: 'zen-maru-gothic-900',
      background: '#FFE6EF',
      badgeColor: '#9ADCE0',
      textColor: '#7A2350',
      accent: '#F0508C',
    },
    {
      key: 'stream-karaoke',
      titles: ['Singing stream', '歌枠配信'],
      tags: 'stream singing music 配信 歌枠 カラオケ サムネ',
      lead: 'リクエスト受付中',
      heading: '真夜中の\n歌枠です',
      time: '2.6 (土) 24:00 から',
      art: 'mascot/penguin',
      pattern: ['pattern/sparkles', '#5A49B8', '#7A68D8'],
      ornament: ['sparkle/notes', '#FFE066'],
      displayFont: 'm-plus-1p-900',
      bodyFont: 'm-plus-rounded-1c-700',
      background: '#241B57',
      badgeColor: '#FFD7EA',
      textColor: '#7A45E0',
      accent: '#D6287E',
    },
  ],
  draw(canvas, variant) {
    const { bodyFont, textColor } = variant;
    canvas.setBackground(variant.background);
    canvas.addPattern(variant.pattern, canvas.bounds, 320);
    canvas.addArt(['badge/scalloped', variant.badgeColor], [765, 115, 490, 500]);
    canvas.addArt(variant.art, [840, 195, 340, 340], { flipX: true, rotation: 5 });
    canvas.addArt(variant.ornament, [1110, 30, 140, 130]);
    canvas.addPill(variant.lead, [110, 50, 560, 84], bodyFont, variant.accent, WHITE);
    canvas.addText(variant.heading, [70, 160, 660, 400], variant.displayFont, variant.accent, {
      lineHeight: 1.15,
      rotation: -3,
      effects: createOutline(0.055, WHITE, textColor),
    });
    canvas.addPill(variant.time, [90, 586, 600, 92], bodyFont, WHITE, textColor);
  },
});
