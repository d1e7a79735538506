import {
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  drawPolarCurve,
  drawRegularPolygon,
  drawRing,
  drawStar,
  repeatRandomly,
  scatterShapes,
  traceWave,
} from '../../drawing/primitives';
import { getCyclicItem } from '../../drawing/random';
import { repeatShape, type Shape } from '../../drawing/shape';
import {
  BLUE,
  BROWN,
  GREEN,
  INK,
  LILAC,
  ORANGE,
  PINK,
  RED,
  ROSE,
  SAGE,
  SKY,
  TAN,
  TEAL,
  YELLOW,
} from '../colors';
import { defineDrawings, distributeColors } from '../defineDrawings';
import {
  drawDaisyPetals,
  drawHeart,
  drawLeaf,
  drawLightning,
  drawPawPrint,
  drawRaindrop,
  drawSnowflake,
  drawSparkle,
  drawSprig,
} from './motifs';

const TILE = [200, 200] as const;

/** Scatters copies of `motifs` over the tile, from `scale` down to about half of it. */
function scatterMotifs(
  seed: string,
  count: number,
  scale: number,
  motifs: Shape[],
  maxDegrees = 180,
): Shape[] {
  return scatterShapes(seed, count, TILE[0], (random, index) =>
    getCyclicItem(motifs, index)
      .scale(scale * (1 - (index / count) * 0.5))
      .rotate(random.getFloat(-maxDegrees, maxDegrees)),
  );
}

export const PLAYFUL_PATTERNS = defineDrawings(
  {
    keyPrefix: 'pattern',
    category: 'playful',
    tags: 'pattern seamless cute ポップ かわいい 模様 柄 パターン 背景',
  },
  {
    stars: {
      names: ['Stars', '星柄'],
      tags: 'night ほし スター',
      tile: TILE,
      draw: () =>
        distributeColors(
          [YELLOW],
          scatterMotifs('stars', 20, 0.17, [drawStar(5, 100).roundCorners(8)]),
        ),
    },
    hearts: {
      names: ['Hearts', 'ハート柄'],
      tags: 'love valentine 推し バレンタイン',
      tile: [100, 100, 'staggered'],
      draw: () => [[ROSE, drawHeart().scale(0.19)]],
    },
    sparkles: {
      names: ['Sparkles', 'キラキラ柄'],
      tags: 'twinkle 星 ゆめかわ',
      tile: TILE,
      draw: () =>
        distributeColors(
          [LILAC, PINK],
          scatterMotifs('sparkles', 24, 0.22, [drawSparkle(), drawSparkle(), drawCircle(16)], 0),
        ),
    },
    sprinkles: {
      names: ['Sprinkles', 'カラースプレー'],
      tags: 'confetti birthday 紙吹雪 誕生日',
      tile: TILE,
      draw: () =>
        distributeColors(
          [ROSE, YELLOW, TEAL, LILAC],
          scatterMotifs('sprinkles', 48, 0.2, [drawLine('M-40 0H40', 30)]),
        ),
    },
    terrazzo: {
      names: ['Terrazzo', 'テラゾー'],
      tags: 'stone 石 人造大理石',
      tile: TILE,
      draw: () =>
        distributeColors(
          [TAN, PINK, GREEN, ORANGE, SAGE],
          scatterShapes('terrazzo', 60, 200, (random, index) =>
            drawPolarCurve(() => random.getFloat(0.55, 1.1) * (3 + 22 * 0.93 ** index), 6)
              .roundCorners(1)
              .rotate(random.getFloat(0, 360)),
          ),
        ),
    },
    memphis: {
      names: ['Eighties shapes', 'メンフィス'],
      tags: 'memphis retro 80年代 レトロ',
      tile: TILE,
      draw: () =>
        distributeColors(
          [INK, ROSE, TEAL, YELLOW],
          scatterMotifs('memphis', 20, 0.23, [
            drawLine(traceWave(190, 16, 2.5), 18),
            drawRegularPolygon(3, 80).toOutline(16),
            drawRing(44, 18),
            drawPath('M-70 25A70 70 0 0 1 70 25Z'),
            drawCircle(10).repeatLinearly(3, 40).repeatLinearly(3, 0, 40),
          ]),
        ),
    },
    daisies: {
      names: ['Daisies', 'デイジー柄'],
      tags: 'flower spring 花柄 春',
      tile: TILE,
      draw: () => [
        ...distributeColors([SKY], scatterMotifs('daisies', 11, 0.28, [drawDaisyPetals()])),
        ...distributeColors([YELLOW], scatterMotifs('daisies', 11, 0.28, [drawCircle(28)])),
      ],
    },
    leopard: {
      names: ['Leopard', 'ヒョウ柄'],
      tags: 'animal レオパード アニマル ギャル',
      tile: TILE,
      draw: () => [
        ...distributeColors([TAN], scatterMotifs('leopard', 22, 0.2, [drawEllipse(66, 54)])),
        ...distributeColors(
          [BROWN],
          scatterMotifs(
            'leopard',
            22,
            0.2,
            ['a', 'b', 'c', 'd', 'e'].map(seed =>
              repeatRandomly(seed, 3, (random, index) =>
                repeatShape(4, step =>
                  drawCircle(random.getFloat(15, 26), 0, -60).rotate(index * 118 + step * 19),
                ),
              )
                .roundCorners(-6)
                .scale(1.1, 0.9),
            ),
          ),
        ),
      ],
    },
    cow: {
      names: ['Cow spots', '牛柄'],
      tags: 'animal うし ダルメシアン アニマル',
      tile: TILE,
      draw: () =>
        distributeColors(
          [INK],
          scatterShapes('cow', 11, 200, (random, index) =>
            drawPolarCurve(
              radians =>
                (29 - index * 2) *
                (1 +
                  0.3 *
                    random.sampleNoise(
                      Math.cos(radians) * 0.7 + index * 9,
                      Math.sin(radians) * 0.7,
                    )),
              120,
            ),
          ),
        ),
    },
    paws: {
      names: ['Paw prints', '肉球柄'],
      tags: 'cat dog pet にくきゅう 猫 犬',
      tile: TILE,
      draw: () =>
        distributeColors([BROWN, TAN], scatterMotifs('paws', 13, 0.21, [drawPawPrint()], 60)),
    },
    leaves: {
      names: ['Sprigs', 'ボタニカル柄'],
      tags: 'leaf botanical 葉 植物 北欧',
      tile: TILE,
      draw: () =>
        distributeColors(
          [GREEN, SAGE],
          scatterMotifs('leaves', 12, 0.62, [
            drawSprig('M0 45Q-6 10 2-24', 3, drawLeaf().scale(0.3), 48),
          ]),
        ),
    },
    rainbows: {
      names: ['Rainbows', '虹柄'],
      tags: 'baby にじ レインボー',
      tile: [120, 120, 'staggered'],
      draw: () =>
        [ROSE, YELLOW, TEAL].map((color, index) => [
          color,
          drawLine(`M${index * 9 - 28} 14A1 1 0 0 1 ${28 - index * 9} 14`, 6),
        ]),
    },
    raindrops: {
      names: ['Raindrops', 'しずく柄'],
      tags: 'water 雨 梅雨 雫',
      tile: TILE,
      draw: () =>
        distributeColors(
          [SKY, BLUE, LILAC],
          scatterMotifs('raindrops', 24, 0.17, [drawRaindrop()], 0),
        ),
    },
    lightning: {
      names: ['Lightning bolts', 'イナズマ柄'],
      tags: 'rock thunder 雷 ロック',
      tile: [100, 120, 'staggered'],
      draw: () => [[YELLOW, drawLightning().scale(0.28)]],
    },
    snowflakes: {
      names: ['Snowflakes', '雪の結晶柄'],
      tags: 'winter christmas ゆき 冬 クリスマス',
      tile: TILE,
      draw: () =>
        distributeColors(
          [SKY],
          scatterMotifs('snowflakes', 18, 0.26, [drawSnowflake(), drawCircle(14)]),
        ),
    },
    cherries: {
      names: ['Cherries', 'さくらんぼ柄'],
      tags: 'fruit retro チェリー 果物 喫茶',
      tile: [120, 130, 'staggered'],
      draw: () => [
        [
          GREEN,
          drawLine('M-12 8Q-8-10 4-20Q4-4 12 12', 2).add(drawLeaf(26).moveTo(4, -20, 0.2, 85)),
        ],
        [
          RED,
          drawCircle(10)
            .subtract(drawCircle(2, -4, -3))
            .repeatLinearly(2, 24, 4)
            .translate(0, 14),
        ],
      ],
    },
  },
);
