import { defineComposition } from '../../defineComposition';

/** A favorite photo as the cover art of a music player. */
export const MUSIC_PLAYER = defineComposition({
  formatKey: 'phone-wallpaper',
  size: [1290, 2796],
  variants: [
    {
      key: 'wallpaper-player-sunset',
      titles: ['Music player wallpaper', '音楽プレイヤー風の壁紙'],
      tags: 'music player photo sunset 音楽 プレイヤー風 写真 エモい 待ち受け',
      heading: 'あの日の帰り道',
      caption: 'わたしのプレイリスト',
      photo: { query: 'boardwalk purple sunset', imageKey: 'image/mountains-sunset' },
      displayFont: 'zen-kaku-gothic-new-700',
      background: ['#2A1745', '#8A3566', '#E58463'],
      cardColor: '#1A0F2E99',
      textColor: '#FFFFFF',
      accent: '#FF9DB5',
    },
    {
      key: 'wallpaper-player-favourite',
      titles: ['On repeat wallpaper', 'お気に入りをリピート'],
      tags: 'music player photo oshi 音楽 プレイヤー風 写真 推し活 ベージュ',
      heading: 'ずっと見ていたい',
      caption: '本日も1曲リピート中',
      photo: { query: 'puffin', imageKey: 'image/beach-pink' },
      displayFont: 'kiwi-maru-400',
      background: ['#EFE6D6', '#D9C7AB'],
      cardColor: '#FFFCF6',
      textColor: '#4A3A2A',
      accent: '#E0662F',
    },
  ],
  draw(canvas, variant) {
    const { displayFont, textColor, accent } = variant;
    canvas.setBackground(variant.background);
    canvas.addRect([145, 900, 1000, 1500], variant.cardColor, { cornerRadius: 0.07, locked: true });
    canvas.addPhoto(variant.photo, [215, 970, 860, 860], { cornerRadius: 0.04 });
    canvas.addLeftText(variant.heading, [215, 1885, 740, 80], displayFont, textColor);
    canvas.addLeftText(variant.caption, [215, 1980, 740, 48], displayFont, textColor, {
      opacity: 0.75,
    });
    canvas.addShape('heart', [1000, 1905, 75, 68], accent);
    canvas.addRect([215, 2094, 860, 12], textColor, { cornerRadius: 0.5, opacity: 0.25 });
    canvas.addRect([215, 2094, 520, 12], accent, { cornerRadius: 0.5 });
    canvas.addCircle([735, 2100, 20], accent);
    canvas.addCircle([645, 2250, 80], null, { stroke: { color: textColor, width: 7 } });
    for (const [x, rotation] of [
      [365, -90],
      [410, -90],
      [624, 90],
      [820, 90],
      [865, 90],
    ] as const) {
      canvas.addShape('triangle', [x, 2225, 60, 50], textColor, { rotation });
    }
  },
});
