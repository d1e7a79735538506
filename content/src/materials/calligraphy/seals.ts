import type { FontRegistry } from '@surimono/typography';
import { drawPath, drawRect } from '../../drawing/primitives';
import { createRandom } from '../../drawing/random';
import { repeatShape, type Shape } from '../../drawing/shape';
import { RED } from '../colors';
import { defineDrawings, type Drawing } from '../defineDrawings';
import type { MaterialDefinition } from '../material';
import { CALLIGRAPHY_TAGS, outlineText, YUJI_CREDIT } from './lettering';
import { BRUSH_FONT_ID, type Word } from './words';

/** `intaglio` (白文) cuts the characters out of the ink; `relief` (朱文) prints them inside a border. */
type Carving = 'intaglio' | 'relief';

const SEALS: [word: Word, outline: 'square' | 'round', carving: Carving][] = [
  [['kotobuki', '寿', 'ことぶき', 'Long life'], 'square', 'intaglio'],
  [['fuku', '福', 'ふく', 'Good fortune'], 'round', 'intaglio'],
  [['kansha', '感謝', 'かんしゃ', 'Gratitude'], 'square', 'relief'],
  [['oshi', '推', 'おし', 'My favourite'], 'round', 'relief'],
  [['kinga-shinnen', '謹賀新年', 'きんがしんねん', 'Happy New Year'], 'square', 'intaglio'],
  [['gentei', '限定', 'げんてい', 'Limited'], 'square', 'intaglio'],
  [['iwai', '祝', 'いわい', 'Celebration'], 'round', 'relief'],
  [['kanbai-onrei', '完売御礼', 'かんばいおんれい', 'Sold out'], 'square', 'relief'],
  [['shinkan', '新刊', 'しんかん', 'New book'], 'round', 'intaglio'],
  [['hitsuji', '未', 'ひつじ', 'Year of the Sheep'], 'square', 'intaglio'],
  [['gantan', '元旦', 'がんたん', 'First day of the year'], 'square', 'relief'],
  [['daikichi', '大吉', 'だいきち', 'Great luck'], 'round', 'relief'],
  [['matsuri', '祭', 'まつり', 'Festival'], 'round', 'intaglio'],
  [['ichigo-ichie', '一期一会', 'いちごいちえ', 'Once in a lifetime'], 'square', 'intaglio'],
  [['shun', '旬', 'しゅん', 'In season'], 'square', 'relief'],
  [['gokaku', '合格', 'ごうかく', 'Passed'], 'round', 'relief'],
];

/** Sets one, two or four characters in columns that read from right to left. */
function drawSeal(fonts: FontRegistry, text: string, isRound: boolean, carving: Carving): Shape {
  const rowCount = Math.min(2, text.length);
  const columnCount = text.length / rowCount;
  const cellSize = (isRound ? 132 : 156) / rowCount;
  const characters = repeatShape(text.length, index => {
    const { width, height, paths } = outlineText(fonts, {
      text: text.charAt(index),
      fontId: BRUSH_FONT_ID,
      writingMode: 'horizontal',
    });
    const x = ((columnCount - 1) / 2 - Math.floor(index / rowCount)) * cellSize;
    const y = ((index % rowCount) - (rowCount - 1) / 2) * cellSize;
    return drawPath(paths.map(path => path.data).join(''))
      .translate(-width / 2, -height / 2)
      .moveTo(x, y, (cellSize * 0.92) / Math.max(width, height));
  }).offset(0.9);

  const width = text.length === 2 ? 116 : 200;
  const stone = drawRect(width, 200, isRound ? width / 2 : 20);
  const { sampleNoise } = createRandom(text);
  const wornStone = stone.displaceEdge((x, y) => [
    sampleNoise(x / 46, y / 46, 4) * 1.7,
    sampleNoise(x / 46 + 40, y / 46, 4) * 1.7,
  ]);
  return carving === 'intaglio'
    ? wornStone.subtract(characters)
    : wornStone.subtract(wornStone.scale(1 - 14 / width, 0.93).rotate(180)).add(characters);
}

export function defineSeals(fonts: FontRegistry): MaterialDefinition[] {
  const drawings = SEALS.map(
    ([[slug, text, reading, meaning], outline, carving]): [string, Drawing] => [
      slug,
      {
        names: [`${meaning} seal`, `${text}の印`],
        tags: `${text} ${reading} ${slug}`,
        draw: () => [[RED, drawSeal(fonts, text, outline === 'round', carving)]],
      },
    ],
  );
  return defineDrawings(
    {
      keyPrefix: 'seal',
      kind: 'calligraphy',
      category: 'seals',
      credit: YUJI_CREDIT,
      tags: `seal stamp hanko 落款 はんこ 印鑑 スタンプ ${CALLIGRAPHY_TAGS}`,
    },
    Object.fromEntries(drawings),
  );
}
