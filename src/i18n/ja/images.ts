import type { images as english } from '../en/images';
import type { Translation } from '../Translation';

export const images: Translation<typeof english> = {
  camera: 'カメラ',
  files: 'ファイル',
  phases: {
    uploading: 'アップロード中…',
    converting: '変換中…',
    waiting: '接続後に表示されます',
    failed: '再送信を待っています',
    refused: '読み込めないファイル',
  },
  library: {
    title: 'アップロードした画像',
    empty: '追加した画像はここからまた使えます。\nJPG・PNG・HEIC・PDF（20MBまで）',
    image: 'アップロード画像{{number}}',
    queuedImage: 'アップロード画像{{number}}、未送信',
    edit: '編集',
    stopEditing: '編集を終了',
    remove: '削除',
    removeImage: 'アップロード画像{{number}}を削除',
    removeTitle: '一覧から削除しますか？',
    removeMessage: 'この画像を使っているデザインには影響しません。',
    failure: '未送信の画像があります',
    badges: { waiting: '待機中', failed: '未送信', refused: 'エラー' },
  },
  refusal: {
    pill: '読み込めないファイルがあります',
    consequence: '画像を差し替えるかレイヤーを削除するまで、このデザインは同期・注文できません。',
    replace: '別の画像を選ぶ',
    removeLayer: 'レイヤーを削除',
  },
  removal: {
    title: '背景を削除',
    empty: '先に写真を追加してください。',
    hint: '被写体を切り抜きます。元の画像は残ります。',
    running: '背景を削除中…',
    finished: '背景を削除しました。元の画像は残ります。',
    failure: '背景を削除できませんでした。もう一度お試しください',
    noSubject: '被写体が見つかりませんでした。「消去・復元」で背景を消せます。',
    revert: '元の画像に戻す',
  },
  cleanUp: {
    title: '透過・消しゴム',
    removeWhite: '白を透明にする',
    removeWhiteHint: 'スキャンした線画の紙の色を消します',
    tolerance: '許容値',
    trim: '余白をカット',
    nothingToTrim: 'カットできる余白はありません。',
  },
  retouch: {
    title: '消去・復元',
    canvas: '編集中の画像',
    erase: '消去',
    restore: '復元',
    size: '太さ',
    hint: '1本指でなぞり、2本指で拡大・移動します。',
    fit: '画像全体を表示',
    apply: '適用',
    discardTitle: '編集内容を破棄しますか？',
    discardMessage: '画像は編集前のままになります。',
    discard: '破棄',
    keepEditing: '編集を続ける',
  },
  errors: {
    pdf_password_protected:
      'パスワード付きのPDFは読み込めません。パスワードなしで保存し直してください。',
    pdf_fonts_not_embedded:
      'PDFにフォントが埋め込まれていません。フォントを埋め込むか、文字をアウトライン化してください。',
    pdf_page_blank: 'PDFの1ページ目が空白です。読み込めるのは1ページ目のみです。',
    file_too_complex: '変換に時間がかかりすぎました。PNGで書き出してから読み込んでください。',
  },
};
