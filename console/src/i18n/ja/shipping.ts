import type { shipping as english } from '../en/shipping';
import type { Translation } from '../Translation';

export const shipping: Translation<typeof english> = {
  carrier: '配送業者',
  otherCarrier: 'その他',
  carrierName: '配送業者名',
  trackingNo: '送り状番号',
  shipOrder: '{{orderNumber}}を発送',
  markShipped: '発送済みにする',
  correct: '送り状番号を訂正',
  mailHint: 'この番号はメールとアプリでお客様に通知されます。',
  checkDigitWarning: '末尾のチェックデジットが一致しません。送り状の番号と見比べてください。',
  encoding: '文字コード',
  encodings: {
    'utf-8': 'UTF-8',
    cp932: 'Shift_JIS（CP932）',
    'utf-16le': 'UTF-16（Unicodeテキスト）',
  },
  export: {
    open: '宛先CSV',
    title: '宛先をCSVで書き出す',
    submit_other: '{{count}}件を書き出す',
    submitOthers: '残りの{{count}}件を書き出す',
    unencodable:
      '次の文字はShift_JISにありません。UTF-8で書き出すか、該当の送り状を個別に作成してください。',
    hints: {
      'utf-8': '表計算ソフト向け。すべての文字を保持します。',
      cp932: '配送業者の送り状発行ソフト向け。',
    },
  },
  import: {
    title: '送り状番号を取り込む',
    drop: 'CSVファイルをドロップ、またはクリックして選択',
    hint: '「注文番号」と「送り状番号」の列が必要です。「配送業者」の列は任意です。',
    carrierHint: '配送業者の記載がない行に適用します。',
    line: '行',
    result: '取り込み内容',
    noRows: '見出し行の下にデータがありません。',
    checkDigit: '末尾の桁を要確認',
    errorCount_other: '問題のある{{count}}行は取り込まれません。',
    submit_other: '{{count}}件を更新',
    outcomes: {
      ship: '発送済みにします',
      correct: '番号を訂正します',
      unchanged: '変更なし',
      malformed_row: '列が見出しと合いません。カンマや引用符を確認してください。',
      unknown_order: 'この番号の注文はありません。',
      conflicting_rows: '同じ注文に、別の番号または配送業者を指定した行があります。',
      not_in_production: 'この注文は製作中ではありません。',
      tracking_missing: '送り状番号が空欄です。',
      tracking_rounded:
        '表計算ソフトで番号が丸められています。列の書式を「文字列」にして入力し直してください。',
      tracking_invalid: '10〜22桁の数字か、EJ123456789JPの形式で入力してください。',
      carrier_invalid: '配送業者名が長すぎます。',
    },
  },
};
