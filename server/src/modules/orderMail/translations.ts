import type { Language } from '@surimono/contracts/fields';
import type { OrderStatus } from '@surimono/contracts/orderTransitions';

const en = {
  formatSubject: (topic: string, orderNumber: string) => `${topic} (Surimono order ${orderNumber})`,
  formatGreeting: (name: string) => `Hello ${name},`,
  formatRow: (label: string, value: string) => `${label}: ${value}`,
  statuses: {
    paid: {
      topic: 'Your order is confirmed',
      introduction:
        'Thank you for your order. We’ve received your payment. You can cancel in the app until we start printing.',
    },
    payment_failed: {
      topic: 'Your payment didn’t go through',
      introduction:
        'Your card was declined, so this order wasn’t placed and you haven’t been charged. Your cart is saved: open the app to try another card.',
    },
    shipped: {
      topic: 'Your order has shipped',
      introduction: 'Your order is on its way. Tracking can take a few hours to appear.',
    },
    cancelled: {
      topic: 'Your order is cancelled',
      introduction: 'This order has been cancelled.',
    },
  },
  trackingCorrected: {
    topic: 'Your tracking number has changed',
    introduction: 'We’ve corrected the tracking details of your order. Sorry for the confusion.',
  },
  formatRefund: (amount: string) =>
    `We’re refunding ${amount} to your card. How soon it appears depends on your card issuer.`,
  notCharged: 'You haven’t been charged.',
  chargeUnknown: 'If your card was charged, we’ll refund the full amount automatically.',
  orderNumber: 'Order number',
  arrivalDate: 'Expected arrival',
  carrier: 'Carrier',
  trackingNo: 'Tracking number',
  subtotal: 'Subtotal',
  shipping: 'Shipping',
  total: 'Total (tax included)',
  address: 'Delivery address',
  closing: 'Questions? Open this order in the app and tap “Ask about this order”.',
};

const ja: typeof en = {
  formatSubject: (topic, orderNumber) => `【Surimono】${topic}（注文番号 ${orderNumber}）`,
  formatGreeting: name => `${name} 様`,
  formatRow: (label, value) => `${label}：${value}`,
  statuses: {
    paid: {
      topic: 'ご注文を承りました',
      introduction:
        'ご注文ありがとうございます。お支払いを確認いたしました。\n製作開始までは、アプリからキャンセルできます。',
    },
    payment_failed: {
      topic: 'お支払いを完了できませんでした',
      introduction:
        'カードが承認されなかったため、ご注文は確定しておらず、請求も発生していません。\nカートの内容は保存されています。アプリから別のカードでお試しください。',
    },
    shipped: {
      topic: '商品を発送しました',
      introduction:
        'ご注文の商品を発送いたしました。\n配送状況の反映には数時間かかる場合があります。',
    },
    cancelled: {
      topic: 'ご注文をキャンセルしました',
      introduction: '下記のご注文をキャンセルいたしました。',
    },
  },
  trackingCorrected: {
    topic: '追跡番号の訂正',
    introduction: '配送情報を下記のとおり訂正いたしました。ご迷惑をおかけし申し訳ございません。',
  },
  formatRefund: amount =>
    `${amount}をご利用のカードへ返金いたします。反映時期はカード会社により異なります。`,
  notCharged: '請求は発生していません。',
  chargeUnknown: '決済が完了していた場合は、自動的に全額を返金いたします。',
  orderNumber: '注文番号',
  arrivalDate: 'お届け予定日',
  carrier: '配送業者',
  trackingNo: '追跡番号',
  subtotal: '小計',
  shipping: '送料',
  total: '合計（税込）',
  address: 'お届け先',
  closing:
    'ご不明な点は、アプリの注文詳細にある「この注文について問い合わせる」からご連絡ください。',
};

export const ORDER_MAIL_TRANSLATIONS: Record<Language, typeof en> = { en, ja };

export type MailedStatus = keyof typeof en.statuses;

export function isMailedStatus(status: OrderStatus): status is MailedStatus {
  return status in en.statuses;
}
