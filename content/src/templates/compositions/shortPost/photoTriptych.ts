import { defineComposition } from '../../defineComposition';

/** Three captioned photos under a title. */
export const PHOTO_TRIPTYCH = defineComposition({
  formatKey: 'short-post',
  size: [1600, 900],
  variants: [
    {
      key: 'best-views',
      titles: ['Three best views', '今年の絶景ベスト3'],
      tags: 'photo collage travel ranking 写真 コラージュ 旅行 絶景 まとめ',
      heading: '今年出会った、三つの絶景',
      script: 'Best of 2027',
      cornerRadius: 0,
      photos: [
        [
          {
            query: 'golden sunrise valley',
            imageKey: 'image/mountains-sunset',
            imageFocus: { x: 0.7 },
          },
          '黄金色の谷',
        ],
        [{ query: 'standing blue ice', imageKey: 'image/forest-winter' }, '真冬の青'],
        [
          {
            query: 'purple mountain range',
            imageKey: 'image/mountains-dawn',
            imageFocus: { x: 0.3 },
          },
          'むらさきの稜線',
        ],
      ],
      displayFont: 'zen-old-mincho-900',
      scriptFont: 'cormorant-garamond-700-italic',
      background: '#F5F2EB',
      textColor: '#23211F',
      accent: '#9B6B22',
    },
    {
      key: 'wallpaper-set',
      titles: ['Wallpaper giveaway', '壁紙配布のお知らせ'],
      tags: 'wallpaper sample collage 壁紙 配布 サンプル 作品紹介 パステル',
      heading: '空の壁紙、3枚くばります',
      script: 'Free gift',
      cornerRadius: 0.12,
      photos: [
        [{ imageKey: 'image/sea-dawn' }, 'あさ'],
        [{ imageKey: 'image/sky-spring' }, 'ひる'],
        [{ imageKey: 'image/night-sky-dream' }, 'よる'],
      ],
      displayFont: 'zen-maru-gothic-700',
      scriptFont: 'pacifico-400',
      background: '#2C2A5A',
      textColor: '#FFFFFF',
      accent: '#FFD0E4',
    },
  ],
  draw(canvas, variant) {
    const { displayFont, textColor } = variant;
    canvas.setBackground(variant.background);
    canvas.addLeftText(variant.heading, [80, 70, 1020, 84], displayFont, textColor, {
      letterSpacing: 0.06,
    });
    canvas.addRightText(variant.script, [1140, 78, 380, 72], variant.scriptFont, variant.accent);
    variant.photos.forEach(([photo, caption], index) => {
      const x = 80 + index * 490;
      canvas.addPhoto(photo, [x, 200, 460, 560], { cornerRadius: variant.cornerRadius });
      canvas.addText(caption, [x, 788, 460, 42], displayFont, textColor, { letterSpacing: 0.12 });
    });
  },
});
