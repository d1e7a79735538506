import { Text } from '@mantine/core';
import type { Tone } from '@surimono/brand';
import type { Order } from '@surimono/contracts/orders';
import { formatCardSummary, type PaymentStatus } from '@surimono/contracts/payments';
import { formatJpy } from '@surimono/contracts/pricing';
import { useLocale } from '../../hooks/useLocale';
import { DetailList } from '../common/DetailList';
import { StatusPill } from '../common/StatusPill';

const PAYMENT_TONES: Record<PaymentStatus, Tone> = {
  pending: 'warning',
  charged: 'success',
  declined: 'warning',
  voided: 'muted',
  refund_pending: 'warning',
  refunded: 'info',
};

export function PaymentDetails({ order }: { order: Order }) {
  const { t } = useLocale();
  const { paymentStatus, declineReason, card, paymentId } = order;
  return (
    <DetailList
      rows={[
        [
          t('orders.fields.status'),
          <StatusPill
            label={t(`orders.paymentStatuses.${paymentStatus}`)}
            tone={PAYMENT_TONES[paymentStatus]}
          />,
        ],
        [
          t('orders.fields.declineReason'),
          declineReason && t(`orders.declineReasons.${declineReason}`),
        ],
        [t('orders.fields.card'), card && formatCardSummary(card)],
        [t('orders.fields.subtotal'), formatJpy(order.subtotalJpy)],
        [t('orders.fields.shipping'), formatJpy(order.shippingJpy)],
        [t('orders.fields.total'), <strong>{formatJpy(order.totalJpy)}</strong>],
        [
          t('orders.fields.paymentId'),
          paymentId && (
            <Text size="xs" c="dimmed" truncate title={paymentId}>
              {paymentId}
            </Text>
          ),
        ],
      ]}
    />
  );
}
