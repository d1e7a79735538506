import {
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  drawRing,
  drawScallopedDisc,
} from '../../drawing/primitives';
import { BLUE, CREAM, GREEN, PINK, RED, SKY, WHITE, YELLOW } from '../colors';
import { type ColorLayer, defineDrawings } from '../defineDrawings';
import { OUTLINE_COLOR, OUTLINE_WIDTH, outlineParts } from './outlineParts';

const MELON = '#3DBE7B';
const CARAMEL = '#8A4522';
const CRUST = '#DE9A4A';
const SPONGE = '#FBDD8E';

function drawCherry(x: number, y: number): ColorLayer[] {
  return [
    [OUTLINE_COLOR, drawLine('M0 0Q2-20 14-30', OUTLINE_WIDTH).translate(x, y)],
    ...outlineParts([RED, drawCircle(12, x, y)]),
    [WHITE, drawCircle(2.6, x - 4, y - 4)],
  ];
}

export const CAFE_MENU = defineDrawings(
  { keyPrefix: 'food', category: 'food', tags: 'cafe sweets retro カフェ 喫茶 スイーツ レトロ' },
  {
    'cream-soda': {
      names: ['Cream soda', 'クリームソーダ'],
      tags: 'melon float drink メロンソーダ ドリンク',
      draw: () => [
        ...outlineParts(
          [RED, drawLine('M-20-40L-44-118', 5)],
          [CREAM, drawCircle(31, -2, -62)],
          [WHITE, drawPath('M0 60H7V88Q10 98 32 102V107H0Z').mirrorX()],
          [MELON, drawPath('M0-52H46L38 34Q34 70 0 70Z').mirrorX()],
        ),
        [CREAM, drawPath('M-46-52H46L45-38Q34-28 24-38Q14-18 2-34Q-10-26-20-36Q-32-26-45-38Z')],
        [
          '#A6E8C0',
          drawRect(24, 24, 5)
            .moveTo(-12, -4, 1, 18)
            .add(drawRect(22, 22, 5).moveTo(13, 24, 1, -16)),
        ],
        [
          WHITE,
          drawCircle(3.4, 24, -10).add(
            drawCircle(2.6, -20, 28),
            drawCircle(3.4, -8, 48),
            drawCircle(2.2, 12, 52),
            drawCircle(2.2, 15, -1),
          ),
        ],
        ...drawCherry(34, -68),
      ],
    },
    pudding: {
      names: ['Custard pudding', 'プリン'],
      tags: 'dessert caramel ぷりん デザート',
      draw: () => [
        ...outlineParts(
          [SKY, drawPath('M0 34H92Q80 62 12 66V80Q16 88 42 91V97H0Z').mirrorX()],
          [SPONGE, drawPath('M0-42H32Q45-42 48-28L62 31H0Z').mirrorX()],
        ),
        [
          CARAMEL,
          drawPath(
            'M-32-42H32Q45-42 48-28L51-15Q38-6 28-16Q16 4 4-14Q-10-4-22-15Q-36-4-51-15L-48-28Q-45-42-32-42Z',
          ),
        ],
        ...outlineParts([
          WHITE,
          drawCircle(12, 16, -50)
            .add(drawCircle(15, 0, -53))
            .mirrorX(),
        ]),
        [WHITE, drawLine('M-43 4L-47 20M-66 45Q-54 53-36 54', 4)],
        ...drawCherry(0, -76),
      ],
    },
    coffee: {
      names: ['Cup of coffee', 'ホットコーヒー'],
      tags: 'drink cup 珈琲 カップ ドリンク',
      draw: () => [
        ...outlineParts(
          [WHITE, drawEllipse(90, 20, 0, 62)],
          [WHITE, drawRing(21, 8).translate(68, 10)],
          [
            WHITE,
            drawPath('M0-22H62Q64 46 26 64H0Z')
              .mirrorX()
              .add(drawEllipse(62, 17, 0, -22)),
          ],
          [CARAMEL, drawEllipse(51, 9, 0, -21)],
        ),
        [BLUE, drawPath('M0 14Q36 14 61 2L59 15Q34 27 0 27Z').mirrorX()],
        [OUTLINE_COLOR, drawLine('M0-54C-14-68 14-78 0-94', OUTLINE_WIDTH).repeatLinearly(3, 26)],
      ],
    },
    shortcake: {
      names: ['Strawberry shortcake', 'いちごのショートケーキ'],
      tags: 'cake birthday ケーキ 誕生日 苺',
      draw: () => [
        ...outlineParts(
          [SKY, drawEllipse(102, 22, 0, 62)],
          [SPONGE, drawPath('M-76 0L72-14V56L-76 68Z')],
        ),
        [WHITE, drawPath('M-76 24L72 11V34L-76 47Z')],
        [RED, drawEllipse(11, 7, -2, 29).repeatLinearly(4, 35, -3)],
        ...outlineParts(
          [WHITE, drawPath('M-76-6L28-50Q62-42 72-20V-10L-76 4Z')],
          [WHITE, drawScallopedDisc(7, 18).scale(1.1, 0.45).translate(26, -34)],
          [RED, drawPath('M0-40C12-38 22-14 18-6Q14 2 0 2Z').mirrorX().translate(26, -42)],
        ),
        [
          WHITE,
          drawEllipse(1.5, 2.4, 26, -53)
            .repeatLinearly(3, 10)
            .add(drawEllipse(1.5, 2.4, 26, -65).repeatLinearly(2, 10)),
        ],
      ],
    },
    pancakes: {
      names: ['Hotcakes', 'ホットケーキ'],
      tags: 'pancake breakfast butter パンケーキ 朝食 バター',
      draw: () => [
        ...outlineParts(
          [WHITE, drawEllipse(102, 26, 0, 46)],
          ...[30, 4, -22].map((y): ColorLayer => [
            SPONGE,
            drawEllipse(74, 22, 0, y).repeatLinearly(9, 0, 2),
          ]),
        ),
        [CRUST, drawEllipse(71, 20, 0, -31)],
        [
          CARAMEL,
          drawEllipse(46, 13, 0, -30).add(drawLine('M22-24V14M-14-22V-4', 12)).roundCorners(-6),
        ],
        ...outlineParts([YELLOW, drawRect(30, 18, 4).moveTo(0, -42, 1, -6)]),
      ],
    },
    kakigori: {
      names: ['Shaved ice with syrup', 'いちごのかき氷'],
      tags: 'summer festival かきごおり 夏 祭り',
      draw: () => {
        const ice = drawScallopedDisc(18, 60).scale(0.95, 1.15).translate(0, -14);
        return [
          ...outlineParts([WHITE, ice]),
          [
            RED,
            ice.intersect(
              drawPath('M-80-110H80V-36Q54-12 40-34Q26 2 8-28Q-8-4-22-32Q-44-8-80-44Z'),
            ),
          ],
          [WHITE, drawLine('M-30-56Q-24-70-10-74', 5)],
          ...outlineParts([SKY, drawPath('M0 22H78Q70 72 22 80L34 98H0Z').mirrorX()]),
          [WHITE, drawLine('M0 34V68M26 34L20 66M52 34Q48 50 39 60', 4).mirrorX()],
        ];
      },
    },
    toast: {
      names: ['Buttered toast', 'バタートースト'],
      tags: 'bread bakery breakfast 食パン パン 朝食',
      draw: () => {
        const slice = drawPath('M0-70C30-98 92-82 86-38Q84-22 70-14V72Q70 84 58 84H0Z').mirrorX();
        return [
          ...outlineParts([CRUST, slice]),
          [CREAM, slice.offset(-11).roundCorners(6)],
          ...outlineParts([YELLOW, drawRect(42, 34, 6).moveTo(0, 4, 1, -12)]),
          [WHITE, drawLine('M-13-1L2-4', 4)],
        ];
      },
    },
    doughnut: {
      names: ['Iced doughnut', 'いちごドーナツ'],
      tags: 'donut snack どーなつ おやつ',
      draw: () => [
        ...outlineParts(
          [CRUST, drawRing(58, 64)],
          [PINK, drawScallopedDisc(9, 56).roundCorners(-12).subtract(drawCircle(35))],
        ),
        [WHITE, drawLine('M-4-60L5-55', 4.5).repeatRadially(6)],
        [RED, drawLine('M24-42L30-49', 4.5).repeatRadially(6)],
      ],
    },
    strawberry: {
      names: ['Ripe strawberry', '完熟いちご'],
      tags: 'fruit spring 苺 イチゴ 果物 春',
      draw: () => {
        const seed = drawEllipse(2.8, 4.6);
        return [
          ...outlineParts(
            [RED, drawPath('M0-58C40-72 78-52 72-8C66 40 26 92 0 92Z').mirrorX()],
            [
              GREEN,
              drawPath(
                'M0-92H4L6-72Q30-84 50-68Q36-60 26-60Q38-50 36-36Q18-38 10-50Q8-36 0-28Z',
              ).mirrorX(),
            ],
          ),
          [
            CREAM,
            seed
              .repeatLinearly(4, 32)
              .translate(0, -10)
              .add(
                seed.repeatLinearly(3, 32).translate(0, 16),
                seed.repeatLinearly(2, 32).translate(0, 42),
                seed.translate(0, 66),
              ),
          ],
        ];
      },
    },
    lemon: {
      names: ['Lemon and slice', 'レモンと輪切り'],
      tags: 'fruit citrus summer れもん 檸檬 果物 夏',
      draw: () => [
        ...outlineParts(
          [GREEN, drawPath('M34-52Q10-96-34-82Q-10-46 34-52Z')],
          [
            YELLOW,
            drawEllipse(68, 50).add(drawEllipse(84, 14)).roundCorners(-14).moveTo(-18, -4, 1, -32),
          ],
          [YELLOW, drawCircle(48, 46, 38)],
        ),
        [WHITE, drawCircle(41, 46, 38).add(drawLine('M-68 2Q-62-22-40-34', 5))],
        [
          YELLOW,
          drawPath('M0-5L-12-34Q0-39 12-34Z').roundCorners(2).repeatRadially(8).translate(46, 38),
        ],
      ],
    },
    watermelon: {
      names: ['Watermelon slice', 'すいか'],
      tags: 'fruit summer スイカ 果物 夏',
      draw: () => {
        const wedge = drawPath('M0-90L100 90H-100Z')
          .intersect(drawCircle(170, 0, -90))
          .roundCorners(6);
        const seed = drawPath('M0-7Q9 6 0 7Z').mirrorX();
        return [
          ...outlineParts([GREEN, wedge]),
          [CREAM, wedge.intersect(drawCircle(156, 0, -90))],
          [RED, wedge.intersect(drawCircle(144, 0, -90))],
          [
            OUTLINE_COLOR,
            seed
              .translate(0, -38)
              .add(
                seed.repeatLinearly(2, 32).translate(0, -8),
                seed.repeatLinearly(3, 34).translate(0, 24),
              ),
          ],
        ];
      },
    },
    matcha: {
      names: ['Bowl of matcha', 'お抹茶'],
      tags: 'tea drink まっちゃ お茶 茶道 和風',
      draw: () => [
        ...outlineParts(
          [CARAMEL, drawRect(64, 20, 4).translate(0, 58)],
          [
            CREAM,
            drawPath('M0-36H84C88 30 70 56 0 58Z')
              .mirrorX()
              .add(drawEllipse(84, 26, 0, -36)),
          ],
          ['#86B049', drawEllipse(72, 17, 0, -35)],
        ),
        [CREAM, drawCircle(3, 30, -38).add(drawCircle(2, 42, -33), drawCircle(2, 22, -30))],
        [
          RED,
          drawCircle(6, 0, -10)
            .repeatRadially(5)
            .translate(-36, 20)
            .add(drawCircle(4, 0, -6.6).repeatRadially(5).translate(-4, 32)),
        ],
      ],
    },
  },
);
