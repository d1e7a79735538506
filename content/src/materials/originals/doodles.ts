import {
  drawLine,
  drawPath,
  drawRect,
  drawTaperedLine,
  traceSpiral,
} from '../../drawing/primitives';
import { INDIGO, INK, PINK, RED, ROSE, YELLOW } from '../colors';
import { defineDrawings } from '../defineDrawings';

export const DOODLES = defineDrawings(
  { keyPrefix: 'doodle', category: 'ornaments', tags: 'doodle pen 手描き風 手書き 落書き' },
  {
    arrow: {
      names: ['Curved arrow', 'カーブ矢印'],
      tags: 'pointer やじるし',
      draw: () => [[INK, drawLine('M-96 40Q-30-46 90-20M62-50L92-20L56 2', 6)]],
    },
    'loop-arrow': {
      names: ['Looping arrow', 'くるりん矢印'],
      tags: 'pointer やじるし',
      draw: () => [
        [
          INK,
          drawLine(
            'M-100 40C-30 56 30 0 0-30C-30-54-56 6 0 18C40 26 74 0 94-30M66-26L96-33L99-2',
            5,
          ),
        ],
      ],
    },
    circle: {
      names: ['Pen circle', 'ぐるっと囲み'],
      tags: 'highlight 丸 強調',
      draw: () => [
        [
          RED,
          drawTaperedLine('M50-52C-30-74-116-34-106 14C-94 66 84 66 106 4C120-44 30-66-50-42', 6),
        ],
      ],
    },
    underline: {
      names: ['Swoosh underline', 'シュッと下線'],
      tags: 'highlight アンダーライン 強調',
      draw: () => [
        [
          RED,
          drawTaperedLine('M-120 4Q0-16 120-8', 7).add(drawTaperedLine('M-84 18Q10 2 92 8', 5)),
        ],
      ],
    },
    swash: {
      names: ['Team swash', 'チームロゴの下線'],
      tags: 'baseball tail 野球 ユニフォーム',
      draw: () => [
        [
          INDIGO,
          drawPath(
            'M112-26C134-4 96 4 60 4C0 4-60 16-108 40L-98 20L-120 10C-50-10 20-6 70-5C100-5 120-10 112-26Z',
          ),
        ],
      ],
    },
    marker: {
      names: ['Highlighter stroke', 'マーカー'],
      tags: 'highlight 蛍光ペン 強調',
      draw: () => [
        [
          YELLOW,
          drawPath('M-114-12Q0-20 120-16L116 0L121 2L114 14Q0 10-120 18Z').roundCorners(2),
          0.85,
        ],
      ],
    },
    scribble: {
      names: ['Scribble', 'ぬりつぶし'],
      tags: 'mask crayon マスク クレヨン',
      draw: () => [
        [PINK, drawLine('M-90-10L-44-60L-84 40L8-62L-44 60L56-56L6 62L90-34L58 54L94 16', 27)],
      ],
    },
    check: {
      names: ['Tick', 'チェックマーク'],
      tags: 'check done 確認',
      draw: () => [
        [INK, drawRect(130, 130, 14).toOutline(7)],
        [RED, drawLine('M-36-8L-4 32Q34-40 88-72', 15)],
      ],
    },
    hanamaru: {
      names: ['Hanamaru', 'はなまる'],
      tags: 'flower school 花丸 合格 満点',
      draw: () => [
        [
          RED,
          drawLine(traceSpiral(54, 2.6), 6).add(
            drawLine('M-24-60C-34-108 34-108 24-60', 6).repeatRadially(8),
          ),
        ],
      ],
    },
    heart: {
      names: ['Pen heart', '手描き風ハート'],
      tags: 'love 好き 推し',
      draw: () => [
        [
          ROSE,
          drawTaperedLine('M10 88C-130 0-70-130 2-34', 11).add(
            drawTaperedLine('M-4-24C50-140 150-20-14 92', 11),
          ),
        ],
      ],
    },
  },
);
