import { drawCircle, drawLine, drawPath, drawRect, drawRing } from '../../drawing/primitives';
import { CREAM, INDIGO, PINK, RED, SKY, TEAL, WHITE, YELLOW } from '../colors';
import { type ColorLayer, defineDrawings } from '../defineDrawings';
import { OUTLINE_COLOR, outlineParts } from './outlineParts';

function drawBook(color: string, width: number, x: number, y: number): ColorLayer[] {
  return [
    ...outlineParts([color, drawRect(width, 30, 5).translate(x, y)]),
    [
      CREAM,
      drawRect(4, 30)
        .repeatLinearly(2, width - 32)
        .add(drawRect(width * 0.4, 12, 2))
        .translate(x, y),
    ],
  ];
}

export const RETRO_OBJECTS = defineDrawings(
  { keyPrefix: 'retro', category: 'objects', tags: 'retro hobby レトロ 趣味 雑貨' },
  {
    cassette: {
      names: ['Cassette tape', 'カセットテープ'],
      tags: 'music playlist 音楽 プレイリスト 昭和',
      draw: () => [
        ...outlineParts(
          [PINK, drawRect(196, 126, 9)],
          [CREAM, drawRect(164, 74, 5).translate(0, -12)],
        ),
        [TEAL, drawRect(164, 26).translate(0, -2)],
        ...outlineParts([PINK, drawPath('M0 42H50L58 63H0Z').mirrorX()]),
        [
          OUTLINE_COLOR,
          drawRect(112, 34, 17)
            .translate(0, -2)
            .add(drawLine('M-66-34H66', 2.6), drawCircle(4, 32, 53).mirrorX()),
        ],
        [
          WHITE,
          drawRing(9, 5)
            .translate(38, -2)
            .mirrorX()
            .add(drawRect(34, 12, 2).translate(0, -2)),
        ],
      ],
    },
    record: {
      names: ['Vinyl record', 'レコード'],
      tags: 'music jazz dj 音楽 ジャズ アナログ',
      draw: () => [
        [OUTLINE_COLOR, drawCircle(100)],
        [RED, drawCircle(36)],
        [
          CREAM,
          drawLine('M22-82A85 85 0 0 1 82-22M18-68A70 70 0 0 1 68-18M14-53A55 55 0 0 1 53-14', 2)
            .repeatRadially(2)
            .add(drawCircle(4), drawRing(28, 1.4)),
        ],
      ],
    },
    books: {
      names: ['Stack of books', '積ん読の本'],
      tags: 'reading library 読書 ほん 図書館 本屋',
      draw: () => [
        ...drawBook(INDIGO, 184, 0, 51),
        ...drawBook(RED, 156, -8, 17),
        ...drawBook(YELLOW, 164, 10, -17),
        ...drawBook(TEAL, 132, -4, -51),
      ],
    },
    camera: {
      names: ['Film camera', 'フィルムカメラ'],
      tags: 'photo travel 写真 かめら 旅行',
      draw: () => [
        ...outlineParts(
          [RED, drawRect(24, 14, 3).translate(-60, -60)],
          [CREAM, drawRect(190, 116, 14)],
          [TEAL, drawRect(190, 60).translate(0, 12)],
          [SKY, drawRect(28, 14, 3).translate(64, -40)],
          [CREAM, drawCircle(43, 0, 8)],
          [INDIGO, drawCircle(28, 0, 8)],
        ),
        [WHITE, drawLine('M-17 4Q-15-7-4-9', 4.5)],
      ],
    },
  },
);
