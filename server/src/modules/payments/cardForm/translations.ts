import type { Language } from '@surimono/contracts/fields';

const en = {
  title: 'Card details',
  cardNumber: 'Card number',
  cardNumberError: 'Check the card number.',
  expiry: 'Expiry date',
  expiryPlaceholder: 'MM / YY',
  expiryError: 'Check the month and year.',
  cvc: 'Security code',
  cvcError: 'Enter the 3 or 4 digits.',
  submit: 'Use this card',
  submitting: 'Checking your card…',
  privacyNote: 'Your card details go straight to the payment provider. Surimono never stores them.',
  connectionError: 'We couldn’t reach the payment provider. Check your connection and try again.',
  challengeTitle: 'Your card issuer needs to confirm it’s you',
  challengeCancel: 'Use another card',
  challengeError: 'Your card issuer couldn’t confirm it’s you. Try again or use another card.',
};

const ja: typeof en = {
  title: 'カード情報',
  cardNumber: 'カード番号',
  cardNumberError: 'カード番号をご確認ください。',
  expiry: '有効期限',
  expiryPlaceholder: '月 / 年',
  expiryError: '有効期限をご確認ください。',
  cvc: 'セキュリティコード',
  cvcError: '3桁または4桁で入力してください。',
  submit: 'このカードを使う',
  submitting: 'カードを確認しています…',
  privacyNote: 'カード情報は決済代行会社へ直接送信され、Surimonoには保存されません。',
  connectionError:
    '決済代行会社に接続できませんでした。通信環境を確認して、もう一度お試しください。',
  challengeTitle: 'カード会社による本人認証',
  challengeCancel: '別のカードを使う',
  challengeError: '本人認証を完了できませんでした。もう一度試すか、別のカードをご利用ください。',
};

export const CARD_FORM_TRANSLATIONS: Record<Language, typeof en> = { en, ja };
