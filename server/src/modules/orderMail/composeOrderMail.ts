import { formatAddressLines } from '@surimono/contracts/addresses';
import { formatCarrierName, getTrackingUrl } from '@surimono/contracts/carriers';
import { formatDeliveryDate } from '@surimono/contracts/deliverySchedule';
import { formatGoodsLabel } from '@surimono/contracts/lineItems';
import type { Order, OrderEvent } from '@surimono/contracts/orders';
import { formatJpy } from '@surimono/contracts/pricing';
import type { Seller } from '@surimono/contracts/seller';
import type { User } from '@surimono/contracts/users';
import type { MailMessage } from '../../adapters/mailer';
import { type MailedStatus, ORDER_MAIL_TRANSLATIONS } from './translations';

interface OrderMailInput {
  order: Order;
  /** The order may have moved on since this event. */
  event: { type: OrderEvent['type']; status: MailedStatus };
  recipient: Pick<User, 'email' | 'displayName' | 'language'>;
  seller: Seller;
}

export function composeOrderMail({ order, event, recipient, seller }: OrderMailInput): MailMessage {
  const { language } = recipient;
  const { address, carrier, trackingNo } = order;
  const text = ORDER_MAIL_TRANSLATIONS[language];
  const { topic, introduction } =
    event.type === 'tracking_corrected' ? text.trackingCorrected : text.statuses[event.status];
  const isDeliveryExpected = event.status === 'paid' || event.status === 'shipped';

  function describeRefund() {
    if (order.paymentStatus === 'refund_pending' || order.paymentStatus === 'refunded') {
      return text.formatRefund(formatJpy(order.totalJpy));
    }
    return order.paymentStatus === 'pending' ? text.chargeUnknown : text.notCharged;
  }

  const paragraphs = [
    [text.formatGreeting(recipient.displayName)],
    [introduction, event.status === 'cancelled' && describeRefund()],
    [
      text.formatRow(text.orderNumber, order.orderNumber),
      isDeliveryExpected &&
        text.formatRow(text.arrivalDate, formatDeliveryDate(order.arrivalDate, language)),
    ],
    event.status === 'shipped' && trackingNo
      ? [
          carrier && text.formatRow(text.carrier, formatCarrierName(carrier, language)),
          text.formatRow(text.trackingNo, trackingNo),
          getTrackingUrl(carrier, trackingNo),
        ]
      : [],
    ...order.items.map(item => [
      item.title,
      formatGoodsLabel(item, language),
      `${formatJpy(item.unitPriceJpy)} × ${item.quantity} = ${formatJpy(item.lineTotalJpy)}`,
    ]),
    [
      text.formatRow(text.subtotal, formatJpy(order.subtotalJpy)),
      text.formatRow(text.shipping, formatJpy(order.shippingJpy)),
      text.formatRow(text.total, formatJpy(order.totalJpy)),
    ],
    isDeliveryExpected && address
      ? [text.address, ...formatAddressLines(address), address.name]
      : [],
    [text.closing],
    [seller.name, seller.address, seller.email],
  ];

  return {
    to: recipient.email,
    subject: text.formatSubject(topic, order.orderNumber),
    text: paragraphs
      .map(lines => lines.filter(Boolean).join('\n'))
      .filter(Boolean)
      .join('\n\n'),
  };
}
