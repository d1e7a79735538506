import { INK } from '../../../materials/colors';
import { defineComposition } from '../../defineComposition';

/** A record sliding out of its photo sleeve, beside the playlist's name. */
export const PLAYLIST = defineComposition({
  formatKey: 'video-thumbnail',
  size: [1280, 720],
  variants: [
    {
      key: 'playlist-city-pop',
      titles: ['City pop playlist', 'シティポップのプレイリスト'],
      tags: 'playlist music bgm night プレイリスト 音楽 作業用 夜 レトロ',
      script: 'City Pop',
      heading: '夜ふかしの\nドライブに',
      caption: '全20曲・80分',
      photo: { imageKey: 'image/neon-grid-magenta' },
      displayFont: 'zen-kaku-gothic-new-900',
      scriptFont: 'damion-400',
      background: ['#FF9A8B', '#FFD59A'],
      textColor: '#2A1245',
      accent: '#A3126B',
    },
    {
      key: 'playlist-study',
      titles: ['Study playlist', '勉強用BGM'],
      tags: 'playlist music bgm study プレイリスト 勉強 作業用 ピアノ',
      script: 'Quiet Piano',
      heading: '集中できる\n朝のピアノ',
      caption: '作業用・2時間',
      photo: { query: 'emerald lake', imageKey: 'image/mountains-green' },
      displayFont: 'shippori-mincho-b1-800',
      scriptFont: 'instrument-serif-400-italic',
      background: '#E9EBDF',
      textColor: '#20372E',
      accent: '#3C7A62',
    },
  ],
  draw(canvas, variant) {
    const { displayFont, textColor, accent } = variant;
    canvas.setBackground(variant.background);
    canvas.addArt(['retro/record', INK, accent], [270, 140, 440, 440]);
    canvas.addPhoto(variant.photo, [60, 130, 460, 460]);
    canvas.addLeftText(variant.script, [760, 120, 460, 110], variant.scriptFont, accent);
    canvas.addLeftText(variant.heading, [760, 245, 460, 235], displayFont, textColor, {
      lineHeight: 1.25,
    });
    canvas.addArt(['divider/waveform', accent], [760, 520, 200, 50]);
    canvas.addRightText(variant.caption, [975, 524, 245, 40], displayFont, textColor);
  },
});
