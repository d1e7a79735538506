import type { text as english } from '../en/text';
import type { Translation } from '../Translation';

export const text: Translation<typeof english> = {
  tools: {
    add: 'テキスト',
    edit: '文字を編集',
    fonts: 'フォント',
    format: '書式',
    noText: 'テキストを追加すると、フォントを選べます。',
  },
  presets: {
    heading: { label: '見出しを追加', sample: '見出し' },
    body: { label: '本文', sample: 'ここに本文を入力します。' },
    vertical: { label: '縦書き', sample: '縦書き' },
    arc: { label: 'アーチ文字', sample: 'アーチ文字' },
  },
  input: {
    label: 'テキストの内容',
    clear: 'すべて消去',
    tooLong: '入力できるのは{{maximum}}文字までです。あと{{excess}}文字減らすと反映されます。',
  },
  format: {
    size: 'サイズ',
    exactSize: 'サイズを数値で指定（{{unit}}）',
    invalidSize: '{{minimum}}〜{{maximum}}の整数で入力してください。',
    letterSpacing: '文字間隔',
    lineHeight: '行間',
    arc: 'カーブ',
    writingModes: { horizontal: '横書き', vertical: '縦書き' },
    align: {
      horizontal: { start: '左揃え', center: '中央揃え', end: '右揃え' },
      vertical: { start: '上揃え', center: '中央揃え', end: '下揃え' },
    },
    sizing: { auto: '自動', wrap: '折り返す', shrink: '枠に収める' },
    frame: { w: '枠の幅', h: '枠の高さ' },
  },
  fonts: {
    search: 'フォントを検索',
    closeSearch: '検索を閉じる',
    japanese: '日本語',
    groups: {
      recent: '最近',
      starred: 'お気に入り',
      'sans-serif': 'ゴシック',
      serif: '明朝・セリフ',
      display: 'デザイン',
      handwriting: '手書き',
      monospace: '等幅',
    },
    styleCount_other: '{{count}}スタイル',
    latinOnly: '英数字のみ',
    star: '{{name}}をお気に入りに登録',
    weights: {
      100: '極細',
      200: '特細',
      300: '細字',
      400: '標準',
      500: '中字',
      600: '中太',
      700: '太字',
      800: '特太',
      900: '極太',
    },
    italicWeight: '{{weight}}・斜体',
    empty: {
      recent: '使ったフォントがここに並びます。',
      starred: '星を付けたフォントが並びます。',
      noMatch: '条件に合うフォントがありません。',
      showAll: 'すべてのフォントを表示',
    },
  },
  notices: {
    missingCharacters: '表示できない文字：{{characters}}',
    missingFont: '使えないフォントがあります',
  },
};
