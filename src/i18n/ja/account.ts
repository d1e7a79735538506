import type { account as english } from '../en/account';
import type { Translation } from '../Translation';
import { legal } from './legal';

export const account: Translation<typeof english> = {
  legal,
  welcome: {
    promise: 'スマホでデザイン、1点からグッズに。',
    signIn: 'ログイン',
    register: '新規登録',
    createAccount: 'アカウントを作成',
    forgotPassword: 'パスワードをお忘れの方',
    or: 'または',
    continueWith: '{{provider}}で続ける',
    consent: '続行すると、以下に同意したことになります。',
    sessionExpired:
      'ログインの有効期限が切れました。もう一度ログインしてください。下書きはこの端末に残っています。',
  },
  fields: {
    email: 'メールアドレス',
    emailInvalid: 'name@example.com の形式で入力してください。',
    password: 'パスワード',
    currentPassword: '現在のパスワード',
    newPassword: '新しいパスワード',
    passwordMissing: 'パスワードを入力してください。',
    passwordLength: '{{minimum}}文字以上で入力してください。',
    showPassword: 'パスワードを表示',
    hidePassword: 'パスワードを隠す',
    displayName: '表示名',
    displayNamePlaceholder: 'ペンネーム・サークル名など',
    displayNameMissing: '表示名を入力してください。',
    tooLong: '{{maximum}}文字以内で入力してください。',
  },
  code: {
    label: '確認コード（{{length}}桁）',
    hint: '有効期限は{{minutes}}分です。届かない場合は迷惑メールフォルダをご確認ください。',
    incomplete: 'メールに記載の{{length}}桁の数字を入力してください。',
    resend: 'コードを再送信',
    resendLater: 'コードを再送信（あと{{seconds}}秒）',
    resent: '新しいコードを送信しました。',
  },
  verification: {
    title: 'メールアドレスの確認',
    prompt: 'ご注文の前に、届いたコードを入力してください。',
    enterCode: '入力する',
    message: 'メールアドレスが未確認です。\n届いたコードを入力してください。',
    submit: '確認する',
    correctEmail: 'メールアドレスを訂正',
    done: 'メールアドレスを確認しました。',
  },
  reset: {
    title: 'パスワードの再設定',
    emailMessage: 'ご登録のメールアドレスに、\n再設定用の確認コードをお送りします。',
    sendCode: 'コードを送信',
    codeMessage: '次のメールアドレスが登録済みの場合、\n確認コードが届きます。',
    submit: '再設定してログイン',
  },
  changePassword: {
    title: 'パスワードの変更',
    message: 'パスワードを変更すると、\nほかの端末ではログアウトされます。',
    done: 'パスワードを変更しました。',
  },
  profile: { edit: 'プロフィールを編集', staff: 'スタッフ' },
  menu: {
    shopping: 'お買い物',
    orders: '注文履歴',
    addresses: 'お届け先',
    settings: '設定',
    language: '言語',
    appearance: 'テーマ',
    system: '自動',
    light: 'ライト',
    dark: 'ダーク',
    about: 'このアプリについて',
    sellerNotice: '特定商取引法に基づく表記',
  },
  licenses: {
    title: 'ライセンス・クレジット',
    artwork: '素材',
    fonts: 'フォント',
    software: 'ソフトウェア',
    introduction: {
      artwork:
        'イラストと筆文字には以下の作品を使用しています。初期収録のテンプレート・パターン・標準素材の画像は、生成されたスターター素材です。提供写真のクレジットは各写真のプレビューでご確認いただけます。',
      fonts: 'すべてのフォントは、販売するグッズを含め、デザインに自由にお使いいただけます。',
      software: 'Surimonoは以下のオープンソースソフトウェアを使用しています。',
    },
  },
  signOut: {
    label: 'ログアウト',
    title: 'ログアウトしますか？',
    message: 'デザインや注文履歴は、次回ログイン時にそのままご利用いただけます。',
    unsynced_other:
      '未同期のデザインが{{count}}件あります。この端末に保存され、次回この端末でログインしたときに同期されます。',
  },
  deletion: {
    title: 'アカウントの削除',
    message: '次のアカウントを完全に削除します。',
    removed: {
      title: 'すぐに削除されるもの',
      message:
        'デザイン、アップロード画像、お気に入り、カート、お届け先、チャット履歴。残したいデザインは先に書き出してください。',
    },
    openOrders: {
      title: 'お届け前のご注文',
      message:
        '予定どおりお届けしますが、状況の確認やキャンセルはできなくなります。お届け先と印刷データはお届け完了まで保管します。',
    },
    pastOrders: {
      title: '過去のご注文',
      message: '個人を特定できない形で、金額のみ会計記録として保管します。',
    },
    start: 'アカウントを削除する',
    confirmTitle: 'アカウントを削除しますか？',
    confirmMessage: 'この操作は取り消せません。',
    confirm: '完全に削除する',
    done: 'アカウントを削除しました。',
  },
  errors: {
    invalid_request: '入力内容に誤りがあります。ご確認のうえ、もう一度お試しください。',
    unauthenticated: 'ログインの有効期限が切れました。もう一度ログインしてください。',
    forbidden: 'この操作を行う権限がありません。',
    not_found: '見つかりませんでした。削除された可能性があります。',
    request_too_large: 'データが大きすぎて送信できません。デザインの上限は2MB（写真を除く）です。',
    too_many_attempts:
      '試行回数が上限に達しました。{{retryAfterMinutes}}分後にもう一度お試しください。',
    too_many_code_attempts: 'コードの入力に5回失敗しました。コードを再送信してください。',
    internal_error: 'サーバーでエラーが発生しました。もう一度お試しください。',
    server_busy: 'ただいま混み合っています。しばらくしてからお試しください。',
    service_unavailable: '一時的にご利用いただけません。しばらくしてからお試しください。',
    invalid_credentials: 'メールアドレスかパスワードが違います。',
    invalid_id_token: 'ログインを確認できませんでした。もう一度お試しください。',
    email_unverified: 'メールアドレスの確認が済んでいません。届いたコードを入力してください。',
    provider_email_unverified:
      '連携先から確認済みのメールアドレスを取得できませんでした。連携先で確認を済ませるか、パスワードでご登録ください。',
    email_taken:
      'このメールアドレスは登録済みです。ログインするか、パスワードを再設定してください。',
    incorrect_password: '現在のパスワードが違います。',
    invalid_code:
      'コードが違うか、有効期限が切れています。最新のメールを確認するか、再送信してください。',
    unknown_provider: 'このログイン方法は現在ご利用いただけません。',
    design_deleted: 'このデザインは別の端末で削除されました。',
    document_too_large:
      'デザインが上限の2MBを超えています。細かいイラストをいくつか減らしてください。',
    unknown_format: 'このデザインのサイズまたは商品は、現在取り扱いがありません。',
    file_empty: 'ファイルが空です。',
    file_too_large: 'ファイルが上限の20MBを超えています。',
    too_many_pixels: '画像が上限の1億1,000万画素を超えています。',
    unsupported_file_type: '対応していないファイル形式です。JPG・PNG・HEIC・PDFをお使いください。',
    file_corrupt: 'ファイルが破損しているか、途中で切れています。保存し直してからお試しください。',
    upload_not_found: '画像が見つかりません。もう一度追加してください。',
  },
};
