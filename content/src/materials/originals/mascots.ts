import {
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  drawScallopedDisc,
} from '../../drawing/primitives';
import { BLUE, CREAM, INDIGO, PINK, RED, SKY, TAN, WHITE, YELLOW } from '../colors';
import { type ColorLayer, defineDrawings } from '../defineDrawings';
import { OUTLINE_COLOR, OUTLINE_WIDTH, outlineParts } from './outlineParts';

const GINGER = '#E9A352';

/** Draws eyes and cheeks; (`x`, `y`) is midway between the eyes. */
function drawFace(x: number, y: number, eyeOffset: number): ColorLayer[] {
  return [
    [OUTLINE_COLOR, drawEllipse(4.2, 5, eyeOffset).mirrorX().translate(x, y)],
    [
      PINK,
      drawEllipse(8, 5, eyeOffset + 11, 12)
        .mirrorX()
        .translate(x, y),
    ],
  ];
}

function drawMuzzle(x: number, y: number, scale = 1): ColorLayer {
  const muzzle = drawEllipse(4.6, 3.4).add(drawLine('M0 0V6Q5 13 11 7', 2.6).mirrorX());
  return [OUTLINE_COLOR, muzzle.moveTo(x, y, scale)];
}

export const MASCOTS = defineDrawings(
  {
    keyPrefix: 'mascot',
    category: 'animals',
    tags: 'mascot cute character ゆるい かわいい キャラクター',
  },
  {
    calico: {
      names: ['Sitting calico', 'おすわり三毛猫'],
      tags: 'cat pet ねこ ネコ ペット',
      draw: () => {
        const head = drawPath('M0-72H18L50-98L58-54C76-14 46 10 0 10Z').mirrorX().roundCorners(5);
        const body = drawPath('M0-4H34C54 26 68 96 36 96H0Z').mirrorX();
        return [
          ...outlineParts([GINGER, drawLine('M44 84C92 86 70 40 88 26', 15)], [WHITE, body]),
          [GINGER, body.intersect(drawCircle(26, -56, 56))],
          ...outlineParts(
            [RED, drawEllipse(38, 14, 0, 6)],
            [WHITE, head],
            [YELLOW, drawCircle(7, 0, 26)],
          ),
          [GINGER, head.intersect(drawCircle(42, 48, -82))],
          [
            OUTLINE_COLOR,
            head
              .intersect(drawCircle(36, -52, -84))
              .add(drawLine('M0 62V96M22 64V96M54-30L76-34M54-20L75-16', 3).mirrorX()),
          ],
          ...drawFace(0, -34, 24),
          drawMuzzle(0, -26),
        ];
      },
    },
    shiba: {
      names: ['Shiba with a bandana', 'バンダナの柴犬'],
      tags: 'dog pet しばいぬ いぬ 犬 ペット',
      draw: () => {
        const head = drawPath('M0-58H20Q40-92 62-94Q76-66 70-36C102 20 66 60 0 60Z')
          .mirrorX()
          .roundCorners(6);
        return [
          ...outlineParts(
            [RED, drawPath('M0 30H62Q66 56 0 100Z').mirrorX().roundCorners(4)],
            [GINGER, head],
          ),
          [
            WHITE,
            drawEllipse(44, 34, 42, 34)
              .add(
                drawEllipse(24, 44, 0, 30),
                drawEllipse(8, 5.5, 27, -28),
                drawPath('M38-56Q46-74 57-78Q62-62 59-46Z'),
                drawCircle(3, 0, 82),
                drawCircle(3, 18, 71),
              )
              .mirrorX()
              .intersect(head.add(drawEllipse(30, 12, 0, 77))),
          ],
          ...drawFace(0, -7, 31),
          drawMuzzle(0, 10, 1.6),
        ];
      },
    },
    'sleeping-tabby': {
      names: ['Sleeping tabby', 'おひるね茶トラ'],
      tags: 'cat nap sleep ねこ 猫 昼寝',
      draw: () => [
        ...outlineParts(
          [GINGER, drawPath('M-50 50C-70-20-10-52 36-48C104-42 114 50 62 50Z')],
          [
            GINGER,
            drawPath('M0-34H14L40-56L46-20C60 16 36 36 0 36Z')
              .mirrorX()
              .roundCorners(4)
              .moveTo(-48, 14, 1, -6),
          ],
          [GINGER, drawLine('M88 34Q76 56 18 50', 17)],
        ),
        [WHITE, drawEllipse(21, 15, -46, 33).add(drawLine('M18 50L27 51', 17))],
        [
          '#B8682B',
          drawLine('M22-44Q28-32 24-20M46-43Q50-30 44-18M68-33Q70-22 63-12', 7).add(
            drawLine('M-51-17L-50-6', 4.5).repeatLinearly(3, 11, -1),
          ),
        ],
        [OUTLINE_COLOR, drawLine('M14 0Q22 8 30 0', 3.2).mirrorX().moveTo(-48, 14, 1, -6)],
        drawMuzzle(-46, 26, 0.9),
      ],
    },
    'snow-tit': {
      names: ['Long-tailed tit', 'シマエナガ'],
      tags: 'bird winter しまえなが 小鳥 鳥 冬',
      draw: () => [
        [
          OUTLINE_COLOR,
          drawLine('M50 40L104 4', 15).add(
            drawLine('M18 60V82M10 84L18 78L26 84', OUTLINE_WIDTH).mirrorX(),
          ),
        ],
        ...outlineParts(
          [TAN, drawEllipse(13, 32).moveTo(66, 16, 1, -12).mirrorX()],
          [WHITE, drawPath('M0-72C44-72 62-40 68 0C74 46 44 68 0 68Z').mirrorX()],
        ),
        ...drawFace(0, -22, 22),
        [OUTLINE_COLOR, drawPath('M-7-15H7L0-5Z').roundCorners(1.5)],
      ],
    },
    ghost: {
      names: ['Friendly ghost', 'ゆるいおばけ'],
      tags: 'halloween night お化け ハロウィン 夜',
      draw: () => [
        ...outlineParts([
          WHITE,
          drawPath(
            'M-62-20C-62-108 62-108 62-20C62 20 70 50 84 76Q62 92 46 74Q28 98 8 78Q-14 98-30 76Q-50 90-66 72Z',
          )
            .add(drawLine('M56 8L82-12', 22).mirrorX())
            .roundCorners(4)
            .roundCorners(-4),
        ]),
        ...drawFace(0, -34, 21),
        ...outlineParts([RED, drawPath('M-7-18H7Q7-6 0-6T-7-18Z')]),
      ],
    },
    sheep: {
      names: ['Fluffy sheep', 'もこもこひつじ'],
      tags: 'zodiac wool 羊 未年 干支',
      draw: () => [
        [OUTLINE_COLOR, drawLine('M26 60V92', 14).mirrorX()],
        ...outlineParts(
          [WHITE, drawScallopedDisc(12, 70).scale(1.05, 0.88)],
          [YELLOW, drawCircle(18, 44, -18).mirrorX()],
          [CREAM, drawEllipse(38, 36, 0, 4)],
          [WHITE, drawScallopedDisc(7, 22).scale(1.1, 0.58).translate(0, -32)],
        ),
        [OUTLINE_COLOR, drawLine('M42-28C56-30 56-10 46-12', 3).mirrorX()],
        ...drawFace(0, 4, 16),
        drawMuzzle(0, 15, 0.8),
      ],
    },
    rabbit: {
      names: ['Rabbit with a bow', 'リボンのうさぎ'],
      tags: 'bunny pet ウサギ 兎 ペット',
      draw: () => [
        ...outlineParts([
          WHITE,
          drawEllipse(62, 50, 0, 22)
            .add(drawEllipse(19, 50).moveTo(27, -52, 1, 8).mirrorX())
            .roundCorners(-4),
        ]),
        [PINK, drawEllipse(8, 31).moveTo(28, -56, 1, 8).mirrorX()],
        ...outlineParts(
          [RED, drawPath('M0 80L36 64V98Z').roundCorners(4).mirrorX()],
          [RED, drawCircle(7, 0, 80)],
        ),
        ...drawFace(0, 20, 25),
        drawMuzzle(0, 30, 0.9),
      ],
    },
    'bathing-bear': {
      names: ['Polar bear in a bath', 'おふろのしろくま'],
      tags: 'onsen sauna くま 白熊 温泉 銭湯 サウナ',
      draw: () => [
        ...outlineParts(
          [
            WHITE,
            drawPath('M0-62C44-62 58-30 62 36H0Z')
              .add(drawCircle(14, 42, -52))
              .mirrorX(),
          ],
          [SKY, drawLine('M-16-68H16', 16)],
          [TAN, drawPath('M0 30H88L78 94H0Z').mirrorX().roundCorners(4)],
        ),
        [
          OUTLINE_COLOR,
          drawLine('M0 72H81M16 30V94M50 30L46 94M84 6C72-8 96-18 84-34', 3)
            .add(drawLine('M15-24Q22-17 29-24', 3.4))
            .mirrorX(),
        ],
        ...outlineParts([WHITE, drawEllipse(15, 12, 40, 32).mirrorX()]),
        [PINK, drawEllipse(9, 6, 36, -6).mirrorX()],
        drawMuzzle(0, -13, 1.25),
      ],
    },
    penguin: {
      names: ['Penguin in a scarf', 'マフラーのペンギン'],
      tags: 'bird aquarium winter ぺんぎん 水族館 冬',
      draw: () => [
        ...outlineParts(
          [YELLOW, drawEllipse(19, 9, 25, 90).mirrorX()],
          [
            INDIGO,
            drawPath('M0-92C40-92 52-60 54-26Q84 6 86 38Q70 36 62 24C66 70 44 88 0 88Z')
              .mirrorX()
              .roundCorners(3),
          ],
        ),
        [
          WHITE,
          drawEllipse(23, 27, 19, -42)
            .add(drawEllipse(46, 54, 0, 28))
            .mirrorX(),
        ],
        ...outlineParts(
          [RED, drawLine('M28-8L32 26', 15)],
          [RED, drawLine('M-48-18Q0 0 48-18', 13)],
          [YELLOW, drawEllipse(7, 3.5, 0, -38)],
        ),
        ...drawFace(0, -47, 19),
      ],
    },
    whale: {
      names: ['Little whale', 'しおふきくじら'],
      tags: 'sea ocean クジラ 鯨 海',
      draw: () => {
        const body = drawPath(
          'M-98 20C-98-50 10-56 34 0Q48 22 64 6Q70-2 68-14Q48-20 48-44Q68-42 76-28Q86-42 104-40Q104-18 86-12C90 46 40 68-24 68Q-98 68-98 20Z',
        ).roundCorners(2);
        return [
          ...outlineParts(
            [BLUE, body],
            [SKY, drawPath('M3-48C2-84 34-92 34-74C34-62 14-70 3-48Z').mirrorX().translate(-36, 4)],
          ),
          [WHITE, body.intersect(drawEllipse(84, 26, -44, 58))],
          ...drawFace(-44, 8, 24),
          [OUTLINE_COLOR, drawLine('M-52 16Q-44 24-36 16', 3)],
        ];
      },
    },
  },
);
