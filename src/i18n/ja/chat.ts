import type { chat as english } from '../en/chat';
import type { Translation } from '../Translation';

export const chat: Translation<typeof english> = {
  support: 'Surimonoサポート',
  emptyTitle: 'お気軽にご相談ください',
  emptyMessage: 'デザインやご注文について承ります。\n画像も添付できます。',
  offline: 'インターネットに接続すると送信できます。',
  today: '今日',
  yesterday: '昨日',
  showEarlier: '以前のメッセージを表示',
  message: 'メッセージを入力',
  send: '送信',
  sending: '送信中…',
  notSent: '送信できませんでした',
  tooLong: 'メッセージは{{maximum}}文字以内で入力してください。',
  attach: '画像を添付',
  library: 'アルバムから選ぶ',
  camera: '写真を撮る',
  attachment: '添付画像',
  removeAttachment: '添付を取り消す',
  order: '注文 {{orderNumber}}',
  aboutOrder: '注文 {{orderNumber}} について',
  removeOrder: '注文の指定を取り消す',
  threads: {
    emptyTitle: 'お問い合わせはまだありません',
    emptyMessage: '会員からのメッセージがここに表示されます。',
    reply: 'スタッフ：{{preview}}',
    unread: '未読{{unreadCount}}件',
  },
};
