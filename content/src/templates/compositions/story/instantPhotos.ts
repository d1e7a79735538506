import { convertDegreesToRadians } from '@surimono/document';
import { WHITE } from '../../../materials/colors';
import { defineComposition } from '../../defineComposition';

/** Two taped instant photos with handwritten notes. */
export const INSTANT_PHOTOS = defineComposition({
  formatKey: 'story',
  size: [1080, 1920],
  variants: [
    {
      key: 'story-trip-album',
      titles: ['Trip scrapbook', '旅の思い出アルバム'],
      tags: 'collage travel photo diary コラージュ 旅行 写真 思い出 手書き',
      heading: 'Weekend trip',
      message: 'また来年も\n来ようね。',
      prints: [
        [{ query: 'friends valley', imageKey: 'image/mountains-green' }, 'ずっと見たかった景色'],
        [{ query: 'beach aerial', imageKey: 'image/beach-turquoise' }, '2日目は海へ！'],
      ],
      displayFont: 'caveat-700',
      bodyFont: 'yusei-magic-400',
      background: '#F3E9D6',
      pattern: ['pattern/grid', '#DCCBAA'],
      textColor: '#3F3328',
      accent: '#E9805B',
      art: 'retro/camera',
    },
    {
      key: 'story-sky-album',
      titles: ['Sky collection', '今月の空あつめ'],
      tags: 'collage sky photo diary コラージュ 空 写真 日記 パステル',
      heading: 'Sky collection',
      message: '上を向いて\n歩いた記録',
      prints: [
        [{ query: 'boardwalk purple sunset', imageKey: 'image/sky-pastel' }, 'むらさきの帰り道'],
        [{ query: 'sunlit clouds', imageKey: 'image/sky-sunset' }, '雲が光ってた'],
      ],
      displayFont: 'pacifico-400',
      bodyFont: 'hachi-maru-pop-400',
      background: '#DCD5F3',
      pattern: ['pattern/gingham', '#CBC0EE'],
      textColor: '#43357A',
      accent: '#F7C95C',
      art: 'mascot/snow-tit',
    },
  ],
  draw(canvas, variant) {
    const { bodyFont, textColor } = variant;
    canvas.setBackground(variant.background);
    canvas.addPattern(variant.pattern, canvas.bounds, 216);
    canvas.addText(variant.heading, [100, 150, 880, 180], variant.displayFont, textColor, {
      rotation: -4,
    });
    variant.prints.forEach(([photo, caption], index) => {
      const rotation = index === 0 ? -5 : 5;
      const [x, y] = [90 + index * 310, 400 + index * 690];
      // Parts above and below the print's center shift sideways when it tilts.
      const slope = -Math.tan(convertDegreesToRadians(rotation));
      canvas.addRect([x, y, 600, 680], WHITE, { rotation });
      canvas.addPhoto(photo, [x + 32 - 45 * slope, y + 32, 536, 526], { rotation });
      canvas.addText(caption, [x + 50 + 278 * slope, y + 592, 500, 50], bodyFont, textColor, {
        rotation,
      });
      canvas.addArt(
        ['ribbon/tape', variant.accent],
        [x + 190 + index * 170, y - 30 + index * 20, 230, 56],
        { rotation: rotation * 2, opacity: 0.85 },
      );
    });
    canvas.addArt(variant.art, [750, 690, 260, 210], { rotation: 10 });
    canvas.addVerticalText(variant.message, [110, 1240, 190, 440], bodyFont, textColor, {
      lineHeight: 1.5,
    });
  },
});
