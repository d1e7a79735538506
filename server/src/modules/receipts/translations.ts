import type { Language } from '@surimono/contracts/fields';
import { TAX_RATE_PERCENT } from '@surimono/contracts/pricing';

const en = {
  locale: 'en-GB',
  title: 'Receipt',
  formatAddressee: (name: string) => name,
  acknowledgement: 'Received with thanks for the printed goods below. Tax included.',
  orderNumber: 'Order number',
  paymentDate: 'Date paid',
  paymentMethod: 'Paid by',
  creditCard: 'Credit card',
  registrationNumber: 'Registration number',
  columns: ['Item', 'Unit price', 'Quantity', 'Amount'],
  subtotal: 'Subtotal',
  shipping: 'Shipping',
  total: 'Total',
  taxableAmount: `Amount taxed at ${TAX_RATE_PERCENT}%, before tax`,
  tax: `Consumption tax (${TAX_RATE_PERCENT}%)`,
};

const ja: typeof en = {
  locale: 'ja-JP',
  title: '領収書',
  formatAddressee: name => (/(様|御中)$/.test(name) ? name : `${name} 様`),
  acknowledgement: '但し、グッズ印刷代として、上記の金額（税込）を正に領収いたしました。',
  orderNumber: '注文番号',
  paymentDate: '領収日',
  paymentMethod: 'お支払い方法',
  creditCard: 'クレジットカード',
  registrationNumber: '登録番号',
  columns: ['品名', '単価', '数量', '金額'],
  subtotal: '小計',
  shipping: '送料',
  total: '合計',
  taxableAmount: `${TAX_RATE_PERCENT}%対象（税抜）`,
  tax: `消費税（${TAX_RATE_PERCENT}%）`,
};

export const RECEIPT_TRANSLATIONS: Record<Language, typeof en> = { en, ja };
