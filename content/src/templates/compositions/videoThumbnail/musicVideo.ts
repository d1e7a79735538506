import { WHITE } from '../../../materials/colors';
import { createGlow, SOFT_SHADOW } from '../../canvas/textEffects';
import { defineComposition } from '../../defineComposition';

/** A letterboxed still with a widely spaced song title. */
export const MUSIC_VIDEO = defineComposition({
  formatKey: 'video-thumbnail',
  size: [1280, 720],
  variants: [
    {
      key: 'music-video-original',
      titles: ['Original song video', 'オリジナル曲のMV'],
      tags: 'music video song cinematic オリジナル曲 音楽 映画風 エモい',
      heading: '残光と歩く',
      caption: 'アーティスト名',
      label: 'OFFICIAL MUSIC VIDEO',
      photo: { query: 'backpacker dawn', imageKey: 'image/sea-sunset', imageFocus: { y: 0.62 } },
      displayFont: 'shippori-mincho-b1-800',
      labelFont: 'marcellus-400',
      glowColor: '#7A2A1F80',
    },
    {
      key: 'music-video-cover',
      titles: ['Cover song video', '歌ってみた'],
      tags: 'music video cover night 歌ってみた 弾き語り 音楽 夜',
      heading: '氷点下の青',
      caption: '歌ってみた／おなまえ',
      label: 'ACOUSTIC COVER',
      photo: { query: 'aurora night lake', imageKey: 'image/aurora-blue' },
      displayFont: 'yuji-mai-400',
      labelFont: 'jost-400',
      glowColor: '#1F6FE0',
    },
  ],
  draw(canvas, variant) {
    canvas.setBackground('#0A0A0C');
    canvas.addPhoto(variant.photo, [0, 84, 1280, 552]);
    canvas.addRightText(variant.heading, [530, 190, 690, 160], variant.displayFont, WHITE, {
      letterSpacing: 0.08,
      effects: createGlow(variant.glowColor),
    });
    canvas.addRightText(variant.caption, [620, 360, 590, 44], 'zen-kaku-gothic-new-700', WHITE, {
      letterSpacing: 0.25,
      effects: SOFT_SHADOW,
    });
    canvas.addText(variant.label, [240, 660, 800, 36], variant.labelFont, WHITE, {
      letterSpacing: 0.5,
    });
  },
});
