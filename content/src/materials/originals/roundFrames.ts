import {
  drawCircle,
  drawEllipse,
  drawRect,
  drawRegularPolygon,
  drawRing,
  drawScallopedDisc,
  drawStar,
  drawTaperedLine,
  repeatAlongPath,
} from '../../drawing/primitives';
import { repeatShape, Shape } from '../../drawing/shape';
import { CRIMSON, GOLD, INDIGO, INK, ORANGE, PINK, RED, ROSE, TAN, YELLOW } from '../colors';
import { defineDrawings } from '../defineDrawings';
import {
  drawArch,
  drawDoubleBorder,
  drawHeart,
  drawPlumSilhouette,
  drawRaindrop,
  drawSakura,
  drawSakuraPetal,
  drawSnowRing,
  drawSparkle,
  HEART_HALF_PATH,
} from './motifs';

export const ROUND_FRAMES = defineDrawings(
  { keyPrefix: 'frame', category: 'frames', tags: 'frame border フレーム 枠 わく 飾り枠' },
  {
    'sakura-wreath': {
      names: ['Cherry blossom wreath', '桜のリース'],
      tags: 'sakura spring さくら 春 花',
      draw: () => {
        const repeatOnRing = (shape: Shape, angles: number[]) =>
          Shape.fromShapes(
            angles.map(degrees => shape.moveTo(0, -86, 1, degrees * 3).rotate(degrees)),
          ).repeatRadially(2);
        const large = repeatOnRing(drawSakura().scale(0.2), [-60, -18]).add(
          repeatOnRing(drawSakuraPetal().translate(0, 50).scale(0.11), [-94, 18]),
        );
        const small = repeatOnRing(drawSakura().scale(0.11), [-81, -39, 3]);
        return [
          [GOLD, drawRing(86, 1.2).add(drawRing(82, 0.6)).subtract(large.add(small).offset(2))],
          [PINK, large],
          [ROSE, small],
        ];
      },
    },
    lace: {
      names: ['Lace doily', 'レースの枠'],
      tags: 'cute circle ガーリー かわいい 丸',
      draw: () => [
        [
          PINK,
          drawScallopedDisc(28, 90).subtract(
            drawCircle(70),
            drawRaindrop()
              .moveTo(0, -91, 0.05, 180)
              .add(drawCircle(1.8, 0, -84).rotate(180 / 28))
              .repeatRadially(28),
            drawCircle(1.5, 0, -76).repeatRadially(70),
          ),
        ],
      ],
    },
    arch: {
      names: ['Arch with sparkles', 'アーチの枠'],
      tags: 'window 窓 韓国風 キラキラ',
      draw: () => [
        [
          GOLD,
          drawArch()
            .toOutline(1.4)
            .add(drawArch().toOutline(0.7, 5))
            .overlay(
              drawSparkle()
                .moveTo(53, -74, 0.18)
                .add(drawSparkle().moveTo(-70, 56, 0.14)),
              3,
            ),
        ],
      ],
    },
    mokko: {
      names: ['Mokkō frame', '木瓜の枠'],
      tags: 'japanese もっこう 和風',
      draw: () => [[CRIMSON, drawDoubleBorder(drawRect(220, 116, 52).add(drawRect(160, 170, 56)))]],
    },
    cameo: {
      names: ['Beaded oval', 'パールの楕円枠'],
      tags: 'antique portrait アンティーク 額縁',
      draw: () => [
        [
          GOLD,
          drawDoubleBorder(drawEllipse(72, 94)).add(
            repeatAlongPath('M0-100A78 100 0 0 1 0 100A78 100 0 0 1 0-100', 65, () =>
              drawCircle(3.2),
            ),
          ),
        ],
      ],
    },
    yukiwa: {
      names: ['Snow ring frame', '雪輪の枠'],
      tags: 'japanese winter ゆきわ 和風 冬',
      draw: () => [[INDIGO, drawSnowRing().toOutline(2.6)]],
    },
    plum: {
      names: ['Plum blossom frame', '梅の枠'],
      tags: 'japanese new-year うめ 和風 正月',
      draw: () => [[RED, drawDoubleBorder(drawPlumSilhouette().add(drawCircle(78)))]],
    },
    crystal: {
      names: ['Crystal frame', '多角形の枠'],
      tags: 'geometric wedding 幾何学 結婚式',
      draw: () => [
        [
          GOLD,
          repeatShape(3, index =>
            drawRegularPolygon(6 + (index % 2), 100)
              .toOutline(1.2)
              .rotate(index * 11),
          ),
        ],
      ],
    },
    'double-circle': {
      names: ['Double circle', '二重丸の枠'],
      tags: 'round logo 円 ロゴ',
      draw: () => [[INK, drawDoubleBorder(drawCircle(100))]],
    },
    'dotted-circle': {
      names: ['Dotted circle', 'ドットの丸枠'],
      tags: 'round simple 点線 円',
      draw: () => [[ORANGE, drawCircle(2.6, 0, -98).repeatRadially(56)]],
    },
    'star-ring': {
      names: ['Ring of stars', '星の丸枠'],
      tags: 'circle ほし スター',
      draw: () => [
        [
          YELLOW,
          drawStar(5, 10)
            .translate(0, -92)
            .add(drawCircle(2, 0, -92).rotate(11.25))
            .repeatRadially(16),
        ],
      ],
    },
    'heart-line': {
      names: ['Dotted heart frame', 'ハートの枠'],
      tags: 'love oshi 推し バレンタイン',
      draw: () => [
        [
          ROSE,
          drawHeart()
            .toOutline(2.4, 8)
            .add(repeatAlongPath(HEART_HALF_PATH, 30, () => drawCircle(2.6)).mirrorX()),
        ],
      ],
    },
    rope: {
      names: ['Rope ring', 'ロープの丸枠'],
      tags: 'marine circle 縄 マリン',
      draw: () => [[TAN, drawTaperedLine('M-9-89C-2-88 2-101 9-99', 6.6).repeatRadially(54)]],
    },
  },
);
