import type { chat as english } from '../en/chat';
import type { Translation } from '../Translation';

export const chat: Translation<typeof english> = {
  unanswered: '未返信',
  resolve: '対応済みにする',
  empty: 'お問い合わせはまだありません',
  emptyHint: 'お客様からのメッセージがここに届きます。',
  choose: 'チャットを選んでください',
  chooseHint: '未返信のチャットが上に並びます。',
  messages: 'メッセージ',
  noMessages: 'メッセージはまだありません',
  noMessagesHint: '送信した内容は、お客様のアプリのチャットに届きます。',
  loadEarlier: '以前のメッセージを表示',
  image: '添付画像',
  attachImage: '画像を添付',
  removeImage: '添付を取り消す',
  reply: '返信',
  replyPlaceholder: '返信を入力（Ctrl+Enterで送信）',
  send: '送信',
  memberOrders: 'このお客様の注文',
  noOrders: '注文はまだありません。',
};
