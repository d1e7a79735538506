import { WHITE } from '../../../materials/colors';
import { defineComposition } from '../../defineComposition';

/** A wide photo that darkens toward a right-aligned name. */
export const PANORAMA = defineComposition({
  formatKey: 'header',
  size: [1500, 500],
  variants: [
    {
      key: 'header-hiking',
      titles: ['Hiking log header', '山歩きのヘッダー'],
      tags: 'hiking mountain photo profile 登山 山 写真 プロフィール',
      heading: 'TRAIL NOTES',
      caption: '週末は、だいたい山にいます。',
      photo: { query: 'summit summer', imageKey: 'image/forest-mist', imageFocus: { y: 0.72 } },
      displayFont: 'bebas-neue-400',
      bodyFont: 'zen-kaku-gothic-new-700',
      shadeColor: '#0E2A1E',
    },
    {
      key: 'header-photographer',
      titles: ['Photographer header', '写真アカウントのヘッダー'],
      tags: 'photographer sunset sea profile 写真 カメラ 夕焼け 海 シンプル',
      heading: 'Golden Hour',
      caption: '日が沈むまでの三十分を撮っています',
      photo: { query: 'rocky bay sunset', imageKey: 'image/sky-sunset' },
      displayFont: 'instrument-serif-400-italic',
      bodyFont: 'shippori-mincho-b1-400',
      shadeColor: '#2A1626',
    },
    {
      key: 'header-gamer',
      titles: ['Night gamer header', 'ゲーム垢のヘッダー'],
      tags: 'game neon night profile ゲーム ネオン 夜景 かっこいい',
      heading: 'NIGHT OWL',
      caption: '毎晩22時にログイン｜フレンド募集中',
      photo: { query: 'city lights neon', imageKey: 'image/city-neon', imageFocus: { y: 0.62 } },
      displayFont: 'orbitron-900',
      bodyFont: 'm-plus-1p-700',
      shadeColor: '#070A24',
    },
  ],
  draw(canvas, variant) {
    const { shadeColor } = variant;
    canvas.setBackground(shadeColor);
    canvas.addPhoto(variant.photo, canvas.bounds);
    canvas.addGradient(
      [300, 0, 1200, 500],
      [`${shadeColor}00`, `${shadeColor}A6`, `${shadeColor}D9`],
      { angle: 0 },
    );
    canvas.addRightText(variant.heading, [720, 140, 680, 150], variant.displayFont, WHITE, {
      letterSpacing: 0.04,
    });
    canvas.addRightText(variant.caption, [720, 305, 680, 38], variant.bodyFont, WHITE, {
      letterSpacing: 0.14,
    });
  },
});
