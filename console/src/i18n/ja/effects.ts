import type { effects as english } from '../en/effects';
import type { Translation } from '../Translation';

export const effects: Translation<typeof english> = {
  description:
    '文字や写真にワンタップで使えるスタイルです。変更しても保存済みのデザインは変わりません。',
  add: 'エフェクトを作成',
  edit: 'エフェクトを編集',
  sample: 'エフェクトの見本',
  hollow: '文字を中抜きにする',
  kinds: {
    text: '文字',
    image: '写真',
  },
  parts: {
    outline: 'ふち取り',
    shadow: '影',
    extrusion: '立体',
    label: '背景ラベル',
    filter: 'フィルター',
    adjustments: '色調補正',
  },
  filters: {
    colorMatrix: 'カラーグレーディング',
    duotone: 'ダブルトーン',
    halftone: '網点',
  },
  fields: {
    color: '色',
    shadowColor: '暗い部分',
    highlightColor: '明るい部分',
    inkColor: 'インク',
    paperColor: '紙',
    width: '太さ',
    offsetX: '横方向',
    offsetY: '縦方向',
    blur: 'ぼかし',
    padding: '余白',
    radius: '角の丸み',
    cellSize: '網点の大きさ',
    intensity: '強さ',
    brightness: '明るさ',
    contrast: 'コントラスト',
    saturation: '彩度',
    warmth: '色温度',
    vignette: '周辺減光',
  },
};
