import type { output as english } from '../en/output';
import type { Translation } from '../Translation';

export const output: Translation<typeof english> = {
  title: '書き出し',
  preview: '書き出す画像のプレビュー',
  pixelSize: '{{width}} × {{height}} px',
  fileType: 'ファイル形式',
  formats: { png: 'PNG', jpeg: 'JPG' },
  formatHints: {
    png: '文字やイラストをくっきり保存できます。',
    jpeg: 'ファイルサイズが小さく、写真に向いています。',
  },
  transparent: '背景を透過する',
  transparentHints: {
    png: '背景色を除いて書き出します。',
    jpeg: '透過できるのはPNGのみです。',
  },
  save: '写真に保存',
  share: '共有',
  rendering: '画像を作成しています…',
  saved: '写真に保存しました',
  credits: {
    title: 'クレジット',
    description: 'クレジット表記が必要な素材を使っています。投稿や頒布の際に記載してください。',
    copy: 'クレジットをコピー',
  },
  failures: {
    missingImage:
      '上から{{position}}番目のレイヤーの写真を読み込めませんでした。もう一度試すか、写真を差し替えてください。',
    offlineImage:
      'オフラインのため、上から{{position}}番目のレイヤーの写真を元のサイズで読み込めません。',
    missingFont:
      'フォント「{{font}}」を読み込めませんでした。もう一度試すか、別のフォントを選んでください。',
    missingEmoji:
      '上から{{position}}番目のレイヤーの絵文字を読み込めませんでした。もう一度お試しください。',
    outOfMemory: 'メモリが不足しています。ほかのアプリを終了してから、もう一度お試しください。',
  },
};
