import { getPolarPoint } from '../../drawing/curves';
import {
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  drawRing,
  drawTaperedLine,
} from '../../drawing/primitives';
import { repeatShape, type Shape } from '../../drawing/shape';
import {
  BROWN,
  CREAM,
  CRIMSON,
  GOLD,
  GREEN,
  INK,
  ORANGE,
  PINK,
  RED,
  ROSE,
  SAGE,
  TAN,
  WHITE,
} from '../colors';
import { defineDrawings } from '../defineDrawings';
import {
  drawFanPaper,
  drawLeaf,
  drawPineCrown,
  drawPlumBlossom,
  drawPlumSilhouette,
  drawSakura,
  drawStamens,
} from './motifs';

export const JAPANESE_CHARMS = defineDrawings(
  { keyPrefix: 'japan', category: 'japanese', tags: 'japan japanese 和風 和 日本' },
  {
    daruma: {
      names: ['Daruma doll', 'だるま'],
      tags: 'luck new-year 達磨 縁起物 合格 正月',
      draw: () => [
        [RED, drawPath('M0-96C46-96 66-62 70-28C96 20 88 94 30 96H0Z').mirrorX()],
        [CREAM, drawPath('M0-60C26-78 54-60 52-26C52 6 30 16 0 16Z').mirrorX()],
        [
          INK,
          drawRing(12, 2)
            .add(drawCircle(7))
            .translate(24, -30)
            .add(
              drawTaperedLine('M7-46Q26-62 44-46', 7),
              drawTaperedLine('M10-10Q30-14 40 0', 5),
              drawLine('M0 0Q8 0 14 5', 2.6),
            )
            .mirrorX(),
        ],
        [
          GOLD,
          drawTaperedLine('M34 28Q48 54 34 82', 9)
            .add(drawTaperedLine('M54 20Q72 46 56 74', 8))
            .mirrorX()
            .add(drawPlumBlossom().moveTo(0, 55, 0.22)),
        ],
      ],
    },
    sensu: {
      names: ['Folding fan', '扇子'],
      tags: 'celebration new-year せんす 扇 正月 お祝い',
      draw: () => [
        [BROWN, repeatShape(9, index => drawLine('M0 12V-50', 3).rotate((index - 4) * 17))],
        [RED, drawFanPaper()],
        [
          CRIMSON,
          repeatShape(8, index =>
            drawPath('M0 0V-110L16.7-108.7Z').rotate(index * 17.5 - 70),
          ).intersect(drawFanPaper()),
          0.35,
        ],
        [
          GOLD,
          drawRing(97, 7)
            .intersect(drawFanPaper())
            .add(
              drawPlumBlossom().moveTo(0, -69, 0.18),
              drawPlumBlossom().moveTo(46, -52, 0.11).mirrorX(),
            ),
        ],
      ],
    },
    torii: {
      names: ['Torii gate', '鳥居'],
      tags: 'shrine travel とりい 神社 初詣 京都',
      draw: () => [
        [
          RED,
          drawPath('M0-66H86L83-52H0ZM46-54H60L68 80H50ZM0-28H84V-15H0ZM0-54H7V-26H0Z').mirrorX(),
        ],
        [INK, drawPath('M0-76Q60-76 104-88L97-69Q56-62 0-62ZM47 74H71V92H47Z').mirrorX()],
      ],
    },
    orizuru: {
      names: ['Paper crane', '折り鶴'],
      tags: 'origami peace おりづる 折り紙 鶴',
      draw: () => [
        [CRIMSON, drawPath('M-14 6L-34-84L26-6Z').add(drawPath('M14 54L108-22L44 56Z'))],
        [
          RED,
          drawPath('M-30 56L-76-24L-102-4L-74-40L-8 34Z')
            .overlay(drawPath('M-28 56L-12 4L10-6L42 56L6 48Z'), 1.6)
            .overlay(drawPath('M-6 46L16-14L92-80L46 36Z'), 1.6),
        ],
      ],
    },
    temari: {
      names: ['Temari ball', '手毬'],
      tags: 'toy new-year てまり 正月',
      draw: () => [
        [CRIMSON, drawCircle(100)],
        [
          GOLD,
          drawLeaf(26)
            .toOutline(2.4)
            .rotate(22.5)
            .repeatRadially(8)
            .subtract(drawLeaf(26).repeatRadially(8)),
        ],
        [PINK, drawLeaf(24).scale(0.97).toOutline(3).repeatRadially(8)],
        [CREAM, drawLeaf(20).moveTo(0, -46, 0.34).repeatRadially(8).add(drawCircle(11))],
      ],
    },
    omamori: {
      names: ['Omamori charm', 'お守り'],
      tags: 'amulet luck おまもり 祈願 神社',
      draw: () => [
        [ROSE, drawPath('M0-62H30L54-36V100H0Z').mirrorX().roundCorners(7)],
        [
          CREAM,
          drawRect(42, 92, 3)
            .translate(0, 40)
            .add(drawSakura().moveTo(38, 76, 0.11), drawSakura().moveTo(-38, 14, 0.11)),
        ],
        [
          GOLD,
          drawLine('M0-62C22-90 12-108 0-108M0-36C40-66 46-16 0-36L20-12', 3.6)
            .mirrorX()
            .add(drawCircle(6, 0, -36)),
        ],
      ],
    },
    kadomatsu: {
      names: ['Kadomatsu', '門松'],
      tags: 'new-year bamboo かどまつ 正月 年賀状',
      draw: () => {
        const repeatStalks = (shape: Shape) =>
          shape.translate(0, -30).add(shape.translate(27).mirrorX());
        return [
          [
            SAGE,
            repeatStalks(
              drawRect(25, 110)
                .translate(0, 5)
                .add(drawEllipse(12.5, 24, 0, -50)),
            ),
          ],
          [CREAM, repeatStalks(drawEllipse(8.5, 19, 0, -50))],
          [GREEN, drawPineCrown().moveTo(34, 22, 0.42).mirrorX()],
          [TAN, drawRect(9, 60, 2).repeatLinearly(10, 10).translate(0, 68)],
          [BROWN, drawRect(102, 3.4, 1.7).repeatLinearly(2, 0, 7).translate(0, 74)],
          [RED, drawPlumSilhouette().moveTo(0, 30, 0.2)],
          [CREAM, drawStamens(5, 46).moveTo(0, 30, 0.2)],
        ];
      },
    },
    'kagami-mochi': {
      names: ['Kagami mochi', '鏡餅'],
      tags: 'new-year rice-cake かがみもち 正月',
      draw: () => {
        const cakes = drawRect(140, 48, 24)
          .translate(0, 10)
          .overlay(drawRect(104, 42, 21).translate(0, -30), 2.4);
        return [
          [
            TAN,
            cakes
              .offset(2.4)
              .add(drawRect(170, 14, 2).translate(0, 42), drawRect(104, 50).translate(0, 72)),
          ],
          [RED, drawPath('M-68 35H68L0 84Z')],
          [WHITE, cakes.add(drawPath('M-52 37H52L0 74Z'))],
          [ORANGE, drawEllipse(24, 20, 0, -70)],
          [GREEN, drawLeaf(26).moveTo(0, -88, 0.32, 70)],
        ];
      },
    },
    ema: {
      names: ['Ema wishing plaque', '絵馬'],
      tags: 'shrine wish えま 神社 合格祈願',
      draw: () => [
        [TAN, drawPath('M0-62L92-30V66H-92V-30Z').roundCorners(3)],
        [BROWN, drawLine('M-98-28L0-63L98-28', 9, 'sharp')],
        [
          RED,
          drawLine('M0-40V-76C30-110 50-70 0-76L22-54', 3.6)
            .mirrorX()
            .add(drawCircle(5, 0, -40)),
        ],
      ],
    },
    tomoe: {
      names: ['Mitsudomoe crest', '三つ巴'],
      tags: 'kamon taiko drum みつどもえ 家紋 太鼓 祭り',
      draw: () => [
        [
          INK,
          repeatShape(120, (_, t) => {
            const radius = 17 * (1 - t) ** 1.2 + 0.5;
            return drawCircle(
              radius,
              ...getPolarPoint(74 + 12 * Math.min(1, t * 1.6) - radius, t * 2.5),
            );
          })
            .add(drawCircle(32, 0, -42))
            .roundCorners(-7)
            .repeatRadially(3)
            .add(drawRing(95, 9)),
        ],
      ],
    },
    pagoda: {
      names: ['Five-storey pagoda', '五重塔'],
      tags: 'temple kyoto travel ごじゅうのとう 寺 京都 旅行',
      draw: () => [
        [
          INK,
          repeatShape(5, index =>
            drawPath('M0-14H16Q34-2 58-4L52 4H24V20H7V9H0Z')
              .mirrorX()
              .moveTo(0, index * (23 + index), 0.72 + index * 0.08),
          ).add(
            drawLine('M0-62V0', 2.4),
            drawRect(11, 2.6, 1.3).repeatLinearly(6, 0, 5.4).translate(0, -34),
            drawRect(74, 7).translate(0, 131),
          ),
        ],
      ],
    },
    hyotan: {
      names: ['Lucky gourd', '瓢箪'],
      tags: 'sake ひょうたん 縁起物 酒',
      draw: () => [
        [
          GOLD,
          drawCircle(54, 0, 44)
            .add(drawCircle(36, 0, -38), drawRect(18, 30, 3).translate(0, -80))
            .roundCorners(-10)
            .rotate(18),
        ],
        [RED, drawLine('M0-6H24M0-6C50-30 56 26 0-6Q16 20 18 44', 4).mirrorX().rotate(18)],
      ],
    },
  },
);
