interface JapaneseName {
  name: string;
  /** Readings and style terms for search, separated by spaces. */
  keywords: string;
}

const ROUNDED = '丸ゴシック まるごしっく 丸文字 まるもじ rounded';
const HANDWRITTEN = '手書き てがき handwriting';
const BRUSH = `ゆうじ 毛筆 もうひつ 筆文字 ふでもじ 書道 しょどう 和風 わふう brush calligraphy ${HANDWRITTEN}`;
const POP = 'ポップ かわいい pop cute display';

/** The Japanese names of the Japanese families, by family id. The font packages do not have them. */
export const JAPANESE_NAMES: Readonly<Record<string, JapaneseName>> = {
  'biz-udpgothic': { name: 'BIZ UDPゴシック', keywords: 'ビズ ユニバーサルデザイン' },
  'dela-gothic-one': { name: 'デラゴシック', keywords: '極太 ごくぶと インパクト heavy' },
  dotgothic16: { name: 'ドットゴシック16', keywords: 'レトロ ゲーム ピクセル pixel retro' },
  'hachi-maru-pop': { name: 'はちまるポップ', keywords: `丸文字 まるもじ ${POP}` },
  'kaisei-decol': { name: '解星デコール', keywords: 'かいせいでこーる かわいい レトロ retro' },
  'kaisei-opti': { name: '解星オプティ', keywords: 'かいせいおぷてぃ モダン modern' },
  'kiwi-maru': { name: 'キウイ丸', keywords: `きういまる ${ROUNDED}` },
  'kosugi-maru': { name: '小杉丸ゴシック', keywords: `こすぎまる ${ROUNDED}` },
  'm-plus-1p': { name: 'エムプラス 1p', keywords: '角ゴシック かくごしっく M+' },
  'm-plus-rounded-1c': { name: 'エムプラス 丸ゴシック', keywords: `M+ ${ROUNDED}` },
  'mochiy-pop-one': { name: 'モッチーポップ', keywords: `漫画 まんが manga ${POP}` },
  'noto-sans-jp': { name: 'Noto 角ゴシック', keywords: 'のとさんず かくごしっく gothic' },
  'noto-serif-jp': { name: 'Noto 明朝', keywords: 'のとせりふ mincho' },
  'rampart-one': { name: 'ランパート', keywords: '立体 りったい 袋文字 ふくろもじ outline 3d' },
  'sawarabi-gothic': { name: 'さわらびゴシック', keywords: '角ゴシック かくごしっく' },
  'shippori-mincho-b1': { name: 'しっぽり明朝 B1', keywords: 'しっぽりみんちょう 和風 わふう' },
  yomogi: { name: 'よもぎフォント', keywords: 'ペン字 ぺんじ pen' },
  'yuji-boku': { name: '佑字 朴（ぼく）', keywords: BRUSH },
  'yuji-mai': { name: '佑字 舞（まい）', keywords: BRUSH },
  'yuji-syuku': { name: '佑字 肅（しゅく）', keywords: BRUSH },
  'yusei-magic': { name: '油性マジック', keywords: `ゆせいまじっく marker ${HANDWRITTEN}` },
  'zen-kaku-gothic-new': { name: 'ZEN角ゴシック New', keywords: 'ぜんかくごしっく' },
  'zen-kurenaido': { name: 'ZEN紅道', keywords: `ぜんくれないどう ペン字 pen ${HANDWRITTEN}` },
  'zen-maru-gothic': { name: 'ZEN丸ゴシック', keywords: `ぜんまるごしっく ${ROUNDED}` },
  'zen-old-mincho': { name: 'ZENオールド明朝', keywords: 'ぜんおーるどみんちょう 和風 わふう' },
};
