import type { errors as english } from '../en/errors';
import type { Translation } from '../Translation';

export const errors: Translation<typeof english> = {
  asset_duplicate: 'このファイルはすでに登録されています。',
  attribution_incomplete:
    '提供写真には提供元とライセンスが、クレジット表記が必要なライセンスには作者名が必要です。',
  csv_column_duplicate: '「{{column}}」の列が2つあります。どちらかを削除してください。',
  csv_column_missing:
    '「注文番号」と「送り状番号」の見出し行が見つかりません。見出しと文字コードを確認してください。',
  csv_encoding_mismatch:
    '選択中の文字コードでは読み込めません。文字コードを変えるか、「CSV UTF-8」形式で保存し直してください。',
  csv_malformed:
    '{{lineNumber}}行目までに、閉じられていない引用符があります。修正してもう一度お試しください。',
  csv_too_many_rows:
    '一度に取り込めるのは{{maximum, number}}行までです。ファイルを分けてください。',
  file_corrupt: 'ファイルが壊れているか、途中で切れています。',
  file_empty: 'ファイルが空です。',
  file_too_large: 'ファイルは20MBまでです。',
  forbidden: 'このアカウントにはスタッフ権限がありません。',
  email_unverified: '先にアプリでメールアドレスを確認してください。',
  internal_error: '問題が発生しました。もう一度お試しください。',
  invalid_credentials: 'メールアドレスまたはパスワードが違います。',
  invalid_request: '入力内容に誤りがあります。確認してもう一度お試しください。',
  invalid_transition: 'この注文は直前に別の操作で更新されたため、変更は行われませんでした。',
  license_not_allowed: '商用利用や改変を禁じるライセンスの作品は登録できません。',
  network_error: 'サーバーに接続できません。通信環境を確認してください。',
  no_production_files: '未払い・キャンセル済みの注文には印刷データがありません。',
  not_found: '対象が見つかりません。',
  production_files_pending:
    '{{orderNumber}}の印刷データがまだ用意できていません。選択から外すか、後でお試しください。',
  server_busy: 'サーバーが混み合っています。少し待ってからお試しください。',
  service_unavailable: 'サーバーを利用できません。少し待ってからお試しください。',
  svg_invalid: 'SVGファイルとして読み込めません（{{cause}}）',
  svg_too_large: 'データが複雑すぎます。単純化してください（{{cause}}）',
  svg_unsupported_feature: 'アプリで描画できないSVGの機能が使われています（{{cause}}）',
  too_many_attempts: '試行回数が多すぎます。数分後にお試しください。',
  too_many_pixels: '画像は1億1,000万画素までです。',
  unsupported_file_type: 'JPG・PNG・WebP・HEICの画像を選んでください。',
  upload_not_found: '画像がサーバーに見つかりません。追加し直してください。',
  uploads_failed:
    '{{failedCount}}件のファイルを追加できませんでした。理由は各ファイルの欄をご覧ください。',
};
