import type { products as english } from '../en/products';
import type { Translation } from '../Translation';

export const products: Translation<typeof english> = {
  description: 'サイズ・カラー・価格を管理します。過去の注文には影響しません。',
  product: '商品',
  size: 'サイズ',
  color: 'カラー',
  body: '本体寸法（mm）',
  printArea: '印刷範囲（mm）',
  price: '税込価格',
  sale: '販売',
  active: '販売中',
  inactive: '販売停止',
  activeCount_other: '{{count}}種類を販売中',
  addVariant: 'バリエーションを追加',
  editVariant: 'バリエーションを編集',
  editSettings: '設定を変更',
  sizeLabel: 'サイズ名（英語）',
  sizeLabelJa: 'サイズ名（日本語）',
  colorName: 'カラー名（英語）',
  colorNameJa: 'カラー名（日本語）',
  swatch: '本体の色',
  swatchHint: '透明な素材は不透明度を下げてください。',
  width: '幅',
  height: '高さ',
  depth: 'マチ',
  replacementNotice:
    'サイズ名・カラー名・印刷範囲を変えると別のバリエーションになります。保存すると新しく追加され、現在のものは販売停止になります。',
  settings: {
    productionDays: '製作日数',
    minTextSizeMm: '最小文字サイズ（mm）',
    minStrokeWidthMm: '最小線幅（mm）',
  },
  settingHints: {
    productionDays: '営業日数です。今後の注文の出荷期限に反映されます。',
    minTextSizeMm: 'これより小さい文字は、アプリの印刷チェックで警告されます。',
    minStrokeWidthMm: 'これより細い線は、アプリの印刷チェックで警告されます。',
  },
};
