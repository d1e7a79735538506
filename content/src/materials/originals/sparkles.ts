import { flattenPath } from '../../drawing/curves';
import {
  drawCircle,
  drawDiamond,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  drawRing,
  drawStar,
  drawTaperedLine,
  scatterShapes,
  traceWave,
} from '../../drawing/primitives';
import { getCyclicItem } from '../../drawing/random';
import { repeatShape, Shape } from '../../drawing/shape';
import { BLUE, GOLD, INK, LILAC, ORANGE, ROSE, SKY, TEAL, YELLOW } from '../colors';
import { defineDrawings, distributeColors } from '../defineDrawings';
import { drawCrescent, drawHeart, drawSnowflake, drawSparkle } from './motifs';

function drawTrio(shape: Shape): Shape {
  return shape.moveTo(-24, 8, 0.72).add(shape.moveTo(54, -56, 0.38), shape.moveTo(58, 60, 0.26));
}

export const SPARKLES = defineDrawings(
  { keyPrefix: 'sparkle', category: 'sparkles', tags: 'sparkle decoration キラキラ 装飾 デコ' },
  {
    trio: {
      names: ['Three sparkles', '三つのキラキラ'],
      tags: 'shine 輝き 光',
      draw: () => [[YELLOW, drawTrio(drawSparkle())]],
    },
    single: {
      names: ['Sparkle', 'きらめき'],
      tags: 'shine star 輝き 光',
      draw: () => [[YELLOW, drawSparkle()]],
    },
    'eight-point': {
      names: ['North star', '八方の星'],
      tags: 'christmas 北極星 光',
      draw: () => [
        [
          GOLD,
          drawStar(4, 100, 15)
            .scale(0.8, 1)
            .add(drawStar(4, 52, 14).rotate(45)),
        ],
      ],
    },
    orbit: {
      names: ['Orbiting sparkle', '軌道とキラキラ'],
      tags: 'y2k space 宇宙 韓国風',
      draw: () => [
        [
          LILAC,
          drawEllipse(108, 36)
            .subtract(drawEllipse(102, 31, 0, -2))
            .rotate(-22)
            .overlay(drawSparkle().scale(0.9), 3)
            .add(drawSparkle().moveTo(70, -72, 0.2)),
        ],
      ],
    },
    outline: {
      names: ['Outlined sparkles', '線画のキラキラ'],
      tags: 'line simple シンプル',
      draw: () => [
        [INK, drawTrio(drawSparkle().add(drawDiamond(40, 50)).roundCorners(-30)).toOutline(3)],
      ],
    },
    glint: {
      names: ['Glint', 'ピカッ'],
      tags: 'flash light 光 反射',
      draw: () => [
        [
          YELLOW,
          drawTaperedLine('M0-18V-100', 13, 'end')
            .add(drawTaperedLine('M0-22V-66', 9, 'end').rotate(45))
            .repeatRadially(4),
        ],
      ],
    },
    flare: {
      names: ['Lens flare', '十字の光'],
      tags: 'light フレア 輝き',
      draw: () => [
        [SKY, drawCircle(40), 0.25],
        [
          SKY,
          drawStar(4, 110, 7).add(drawStar(4, 46, 7).rotate(45), drawRing(52, 1.2), drawCircle(12)),
        ],
      ],
    },
    stardust: {
      names: ['Stardust', '星くず'],
      tags: 'night scatter ほしくず 夜空',
      draw: () =>
        distributeColors(
          [GOLD],
          scatterShapes('stardust', 44, 200, (random, index) =>
            index < 14
              ? drawSparkle().scale(0.19 - index * 0.01)
              : drawCircle(random.getFloat(0.8, 2.2)),
          ),
        ),
    },
    confetti: {
      names: ['Confetti', '紙吹雪'],
      tags: 'party birthday かみふぶき お祝い 誕生日',
      draw: () =>
        distributeColors(
          [ROSE, YELLOW, TEAL, BLUE, ORANGE],
          scatterShapes('confetti', 46, 200, (random, index) =>
            getCyclicItem(
              [
                drawPath('M-5-3L4-4L6 3L-3 4Z'),
                drawCircle(2.6),
                drawRect(10, 4),
                drawLine(traceWave(18, 2, 1.5), 2),
              ],
              index,
            )
              .scale(random.getFloat(0.6, 1.2))
              .rotate(random.getFloat(0, 360)),
          ),
        ),
    },
    'shooting-star': {
      names: ['Shooting star', '流れ星'],
      tags: 'wish night ながれぼし 七夕',
      draw: () => [
        [
          YELLOW,
          repeatShape(3, index =>
            drawTaperedLine(
              `M${-110 + index * 18} ${40 + index * 20}Q${-50 + index * 14} ${-36 + index * 22} 44 ${-46 + index * 15}`,
              7,
              'end',
            ),
          ).overlay(drawStar(5, 46).roundCorners(3).moveTo(66, -36, 1, 14), 5),
        ],
      ],
    },
    stars: {
      names: ['Three stars', '三つの星'],
      tags: 'cute ほし スター',
      draw: () => [[YELLOW, drawTrio(drawStar(5, 100, 54).roundCorners(10).rotate(-12))]],
    },
    hearts: {
      names: ['Floating hearts', 'ふわふわハート'],
      tags: 'love oshi 推し 好き',
      draw: () => [[ROSE, drawTrio(drawHeart().scale(0.82).rotate(-12))]],
    },
    moon: {
      names: ['Moon and stars', '三日月と星'],
      tags: 'night dream みかづき 夜 ゆめかわ',
      draw: () => [[GOLD, drawCrescent().add(drawTrio(drawSparkle()).moveTo(42, -26, 0.55))]],
    },
    halo: {
      names: ['Vintage rays', 'サンバースト'],
      tags: 'burst sun logo 放射 後光 ロゴ',
      draw: () => [
        [
          GOLD,
          drawLine('M0-62V-100', 1.8)
            .add(drawLine('M0-66V-84', 1.8).rotate(7.5))
            .repeatRadially(24),
        ],
      ],
    },
    'half-halo': {
      names: ['Rising rays', '半円の光'],
      tags: 'burst sunrise heading 放射 日の出 見出し',
      draw: () => [
        [
          GOLD,
          repeatShape(17, index =>
            drawTaperedLine(`M0-48V${index % 2 ? -80 : -100}`, 3.4, 'end').rotate(index * 10 - 80),
          ),
        ],
      ],
    },
    constellation: {
      names: ['Constellation', '星座'],
      tags: 'night dipper せいざ 北斗七星',
      draw: () => {
        const line = 'M-110-40L-62-46L-32-20L6 4L14 46L78 52L98 4L6 4';
        return [
          [
            GOLD,
            drawLine(line, 1.2).overlay(
              Shape.fromShapes(
                flattenPath(line)
                  .flat()
                  .map(point => drawSparkle().moveTo(...point, 0.13)),
              ),
              2,
            ),
          ],
        ];
      },
    },
    hanging: {
      names: ['Hanging stars', '吊るし星'],
      tags: 'ornament night オーナメント 夜',
      draw: () => [
        [
          GOLD,
          Shape.fromShapes(
            [80, 140, 60, 116, 76].map((length, index) =>
              drawLine(`M0 0V${length - 10}`, 1)
                .add(
                  (index % 2 ? drawStar(5, 100) : drawSparkle()).moveTo(0, length, 0.18),
                  drawCircle(2.4, 0, length / 2),
                )
                .translate(index * 38),
            ),
          ),
        ],
      ],
    },
    bubbles: {
      names: ['Soap bubbles', 'シャボン玉'],
      tags: 'water soda 泡 あわ ソーダ',
      draw: () => [
        [SKY, drawTrio(drawRing(80, 6).add(drawTaperedLine('M-60-10Q-54-52-12-60', 12)))],
      ],
    },
    snowflake: {
      names: ['Snowflake', '雪の結晶'],
      tags: 'winter christmas ゆき 冬 クリスマス',
      draw: () => [[SKY, drawSnowflake()]],
    },
    gem: {
      names: ['Shining gem', '輝く宝石'],
      tags: 'diamond jewel ダイヤ ジュエリー',
      draw: () => [
        [
          SKY,
          drawPath('M-50-50H50L84-10L0 84L-84-10Z').subtract(
            drawLine('M0-10H90M0-50L34-10L52-52M34-10L0 84', 3.4).mirrorX(),
          ),
        ],
        [
          YELLOW,
          drawSparkle()
            .moveTo(84, -62, 0.26)
            .add(drawSparkle().moveTo(-68, 48, 0.18)),
        ],
      ],
    },
    pixel: {
      names: ['Pixel sparkles', 'ドット絵のキラキラ'],
      tags: 'game retro ゲーム レトロ',
      draw: () => [
        [
          LILAC,
          drawTrio(
            drawRect(20, 40)
              .translate(0, -40)
              .add(drawRect(20, 20).translate(0, -82), drawRect(20, 20).translate(20, -20))
              .repeatRadially(4),
          ),
        ],
      ],
    },
    notes: {
      names: ['Dancing notes', 'はずむ音符'],
      tags: 'music song おんぷ 音楽 歌',
      draw: () => [
        [
          ROSE,
          drawEllipse(22, 16)
            .rotate(-20)
            .repeatLinearly(2, 76, -14)
            .translate(-18, 52)
            .add(
              drawPath('M-42 56V-54L41-72V40H34V-44L-35-29V56Z'),
              drawSparkle().moveTo(78, -40, 0.24),
              drawSparkle().moveTo(-78, -16, 0.18),
            ),
        ],
      ],
    },
  },
);
