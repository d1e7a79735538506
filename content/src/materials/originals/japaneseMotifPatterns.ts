import { drawCircle, drawLine, drawRect, drawRing, scatterShapes } from '../../drawing/primitives';
import { repeatShape } from '../../drawing/shape';
import { BLUE, GOLD, GREEN, INDIGO, ORANGE, PINK, RED, ROSE, SKY } from '../colors';
import { defineDrawings, distributeColors } from '../defineDrawings';
import {
  drawDragonfly,
  drawLeaf,
  drawMapleLeaf,
  drawMist,
  drawPlover,
  drawPlumBlossom,
  drawSakura,
  drawSakuraPetal,
  drawSnowRing,
} from './motifs';

export const JAPANESE_MOTIF_PATTERNS = defineDrawings(
  {
    keyPrefix: 'pattern',
    category: 'wagara',
    tags: 'pattern seamless japanese traditional 和柄 わがら 和風 模様 パターン 背景',
  },
  {
    sakura: {
      names: ['Scattered cherry blossoms', '桜散らし'],
      tags: 'sakura spring flower さくら 春 花',
      tile: [200, 200],
      draw: () =>
        distributeColors(
          [PINK, ROSE, PINK],
          scatterShapes('sakura', 22, 200, (random, index) =>
            (index < 8 ? drawSakura() : drawSakuraPetal().translate(0, 50))
              .scale(index < 8 ? random.getFloat(0.17, 0.25) : 0.14)
              .rotate(random.getFloat(0, 360)),
          ),
        ),
    },
    karakusa: {
      names: ['Karakusa vines', '唐草'],
      tags: 'arabesque spiral からくさ 風呂敷',
      tile: [140, 170, 'staggered'],
      draw: () => {
        const vine = drawLine(
          'M-70 0C-62-42-8-42 0 0M0 0C4 30-44 38-48 6C-50-16-20-20-19 0C-19 10-32 12-33 3',
          6,
        ).add(drawLeaf(28).moveTo(-14, -25, 0.24, 55));
        return [[GREEN, vine.add(vine.scale(1, -1).translate(70))]];
      },
    },
    ume: {
      names: ['Scattered plum blossoms', '梅散らし'],
      tags: 'flower new-year うめ 正月 花',
      tile: [200, 200],
      draw: () =>
        distributeColors(
          [RED, PINK, GOLD],
          scatterShapes('ume', 24, 200, (random, index) =>
            index < 10
              ? drawPlumBlossom().scale(random.getFloat(0.14, 0.21)).rotate(random.getFloat(0, 72))
              : drawCircle(3.5),
          ),
        ),
    },
    'nami-chidori': {
      names: ['Plovers and waves', '波千鳥'],
      tags: 'bird chidori なみちどり 鳥',
      tile: [140, 120, 'staggered'],
      draw: () => [
        [
          SKY,
          repeatShape(3, index => drawRing(22 - index * 7, 3))
            .intersect(drawRect(60, 30).translate(0, -15))
            .translate(70, 10),
        ],
        [INDIGO, drawPlover().moveTo(0, 0, 0.24, -20)],
      ],
    },
    kasumi: {
      names: ['Bands of mist', '霞文'],
      tags: 'cloud kasumi かすみ 雲',
      tile: [240, 200, 'staggered'],
      draw: () => [[GOLD, drawMist().scale(0.66)]],
    },
    momiji: {
      names: ['Scattered maple leaves', '紅葉散らし'],
      tags: 'autumn もみじ こうよう 秋',
      tile: [200, 200],
      draw: () =>
        distributeColors(
          [RED, ORANGE, GOLD],
          scatterShapes('momiji', 13, 200, (random, index) =>
            drawMapleLeaf()
              .scale(0.27 - index * 0.011)
              .rotate(random.getFloat(0, 360)),
          ),
        ),
    },
    yukiwa: {
      names: ['Snow rings', '雪輪散らし'],
      tags: 'winter ゆきわ 冬 雪',
      tile: [200, 200],
      draw: () =>
        distributeColors(
          [SKY, BLUE],
          scatterShapes('yukiwa', 20, 200, (random, index) =>
            index < 7
              ? (index % 2 ? drawSnowRing().toOutline(7) : drawSnowRing()).scale(
                  random.getFloat(0.19, 0.27),
                )
              : drawCircle(3),
          ),
        ),
    },
    tombo: {
      names: ['Dragonflies', '蜻蛉'],
      tags: 'autumn yukata とんぼ 秋 浴衣',
      tile: [200, 200],
      draw: () =>
        distributeColors(
          [INDIGO],
          scatterShapes('tombo', 8, 200, random =>
            drawDragonfly().scale(0.24).rotate(random.getFloat(-80, 80)),
          ),
        ),
    },
  },
);
