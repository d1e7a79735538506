import type { Order } from '@surimono/contracts/orders';
import { formatJpy } from '@surimono/contracts/pricing';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';

/** Shows the order's payment status, unless it is a completed charge. */
export function PaymentNotice({ order }: { order: Order }) {
  const { t } = useTranslation();
  const amount = formatJpy(order.totalJpy);

  if (order.status === 'pending_payment') {
    return <Notice message={t('commerce.payment.pending')} />;
  }
  if (order.status === 'payment_failed') {
    return (
      <Notice
        tone="danger"
        title={t(`commerce.declineReasons.${order.declineReason ?? 'card_declined'}`)}
        message={t('commerce.payment.notCharged')}
      />
    );
  }
  switch (order.paymentStatus) {
    case 'charged':
      return null;
    case 'pending':
      return <Notice message={t('commerce.payment.chargeUnknown')} />;
    case 'refund_pending':
      return <Notice message={t('commerce.payment.refundPending', { amount })} />;
    case 'refunded':
      return <Notice tone="success" message={t('commerce.payment.refunded', { amount })} />;
    case 'declined':
    case 'voided':
      return <Notice message={t('commerce.payment.notCharged')} />;
  }
}
