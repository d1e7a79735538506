import type { ProductInput, VariantInput } from '@surimono/server/modules/catalog/inputs';

type SizeRow = [
  label: string,
  labelJa: string,
  bodyMm: [w: number, h: number, d?: number],
  printAreaMm: [w: number, h: number],
  priceJpy: number,
];
type Colour = Pick<VariantInput, 'colour' | 'colourJa' | 'colourHex'> & { surchargeJpy?: number };

const WHITE = { colour: 'White', colourJa: 'ホワイト', colourHex: '#FAFAF8' };
const NATURAL = { colour: 'Natural', colourJa: 'ナチュラル', colourHex: '#EDE3CF' };
const HEATHER_GRAY = { colour: 'Heather grey', colourJa: '杢グレー', colourHex: '#B9BABD' };
const PINK = { colour: 'Pink', colourJa: 'ピンク', colourHex: '#F4C6D2' };
const BLACK = { colour: 'Black', colourJa: 'ブラック', colourHex: '#1C1C1F' };
const NAVY = { colour: 'Navy', colourJa: 'ネイビー', colourHex: '#1F2A48' };
const CLEAR = { colour: 'Clear', colourJa: 'クリア', colourHex: '#FFFFFF33' };

function createVariants(sizes: SizeRow[], colours: Colour[]): VariantInput[] {
  return sizes.flatMap(([sizeLabel, sizeLabelJa, [w, h, d = 0], printArea, priceJpy]) =>
    colours.map(({ surchargeJpy = 0, ...colour }) => ({
      ...colour,
      sizeLabel,
      sizeLabelJa,
      bodyMm: { w, h, d },
      printAreaMm: { w: printArea[0], h: printArea[1] },
      unitPriceJpy: priceJpy + surchargeJpy,
      active: true,
    })),
  );
}

/** Starter values, not a supplier's figures. */
export const PRODUCTS: ProductInput[] = [
  {
    type: 'tshirt',
    name: 'T-shirt',
    nameJa: 'Tシャツ',
    has3d: true,
    productionDays: 5,
    minTextSizeMm: 3,
    minStrokeWidthMm: 0.5,
    variants: createVariants(
      [
        ['S', 'S', [490, 660], [280, 330], 2800],
        ['M', 'M', [520, 700], [280, 330], 2800],
        ['L', 'L', [550, 740], [280, 330], 2800],
        ['XL', 'XL', [580, 780], [280, 330], 2800],
        ['XXL', 'XXL', [610, 820], [280, 330], 3100],
      ],
      [
        WHITE,
        NATURAL,
        HEATHER_GRAY,
        PINK,
        { ...BLACK, surchargeJpy: 600 },
        { ...NAVY, surchargeJpy: 600 },
      ],
    ),
  },
  {
    type: 'tote',
    name: 'Tote bag',
    nameJa: 'トートバッグ',
    has3d: true,
    productionDays: 5,
    minTextSizeMm: 3,
    minStrokeWidthMm: 0.5,
    variants: createVariants(
      [
        ['Flat A5', 'フラット A5', [200, 260], [150, 200], 1200],
        ['Flat A4', 'フラット A4', [260, 330], [200, 260], 1500],
        ['Flat B4', 'フラット B4', [330, 390], [250, 300], 1700],
        ['Flat A3', 'フラット A3', [380, 460], [280, 330], 1900],
        ['Canvas S', 'キャンバス S', [300, 200, 100], [160, 100], 1400],
        ['Canvas SM', 'キャンバス SM', [350, 300, 90], [220, 180], 1800],
        ['Canvas M', 'キャンバス M', [360, 370, 110], [240, 250], 2100],
        ['Canvas ML', 'キャンバス ML', [440, 380, 130], [280, 250], 2400],
        ['Canvas L', 'キャンバス L', [480, 400, 150], [300, 250], 2700],
      ],
      [NATURAL, { ...BLACK, surchargeJpy: 300 }, { ...NAVY, surchargeJpy: 300 }],
    ),
  },
  {
    type: 'tattoo',
    name: 'Tattoo sticker',
    nameJa: 'タトゥーシール',
    has3d: false,
    productionDays: 4,
    minTextSizeMm: 2,
    minStrokeWidthMm: 0.25,
    variants: createVariants(
      [
        ['Mini', 'ミニ', [50, 50], [50, 50], 300],
        ['Small', 'スモール', [75, 75], [75, 75], 400],
        ['Postcard', 'はがき', [100, 148], [100, 148], 600],
        ['A5', 'A5', [148, 210], [148, 210], 900],
        ['A4', 'A4', [210, 297], [210, 297], 1400],
      ],
      [CLEAR],
    ),
  },
  {
    type: 'polybag',
    name: 'Plastic bag',
    nameJa: 'ポリ袋',
    has3d: false,
    productionDays: 7,
    minTextSizeMm: 2.5,
    minStrokeWidthMm: 0.4,
    variants: createVariants(
      [
        ['A4', 'A4', [250, 400], [190, 250], 220],
        ['B4', 'B4', [300, 450], [240, 300], 280],
      ],
      [WHITE, CLEAR],
    ),
  },
];
