import type { common as english } from '../en/common';
import type { Translation } from '../Translation';

export const common: Translation<typeof english> = {
  back: '戻る',
  cancel: 'キャンセル',
  close: '閉じる',
  done: '完了',
  save: '保存',
  delete: '削除',
  undo: '元に戻す',
  retry: '再試行',
  copy: 'コピー',
  copied: 'コピーしました',
  loading: '読み込み中',
  seeAll: 'すべて見る',
  clearSearch: '検索をクリア',
  select: '選択してください',
  offlineTitle: 'オフラインです',
  offlineMessage: '接続すると自動で読み込みます。',
  errorTitle: '読み込めませんでした',
  crashTitle: '問題が発生しました',
  crashMessage: 'デザインはこの端末に保存されています。',
  tabs: {
    Home: 'ホーム',
    MyDesigns: 'マイデザイン',
    Cart: 'カート',
    Chat: 'チャット',
    Account: 'アカウント',
  },
  permissions: {
    openSettings: '設定を開く',
    readPhotos: {
      title: '写真へのアクセスを許可',
      message: '写真を追加するには、設定でSurimonoに写真へのアクセスを許可してください。',
    },
    savePhotos: {
      title: '写真への保存を許可',
      message:
        '画像を保存するには、設定でSurimonoに写真の追加を許可してください。共有はこのまま使えます。',
    },
    camera: {
      title: 'カメラへのアクセスを許可',
      message: '撮影するには、設定でSurimonoにカメラへのアクセスを許可してください。',
    },
  },
  sync: {
    localWriteFailed: 'この端末に保存できませんでした。空き容量を増やしてください。',
    fileDamaged: 'この端末のデータの一部が破損していました。直前の変更内容をご確認ください。',
    conflictCopy:
      '「{{title}}」は別の端末でも編集されていました。両方をマイデザインに残しています。',
    recovered: '「{{title}}」は別の端末で削除されました。編集内容はコピーとして残しています。',
    designRefused: '「{{title}}」を同期できませんでした。{{reason}}',
    uploadRefused: '画像をアップロードできませんでした。{{reason}}',
    operationRefused: 'オフライン中の操作を反映できませんでした。{{reason}}',
  },
  errors: {
    offline: 'オフラインです',
    no_network: 'ネットワークに接続できません。\n通信環境をご確認ください。',
    timeout: 'サーバーから応答がありません。\n通信環境をご確認ください。',
    unknown: '問題が発生しました。\nもう一度お試しください。',
  },
};
