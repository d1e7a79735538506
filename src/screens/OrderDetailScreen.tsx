import { formatCardSummary } from '@surimono/contracts/payments';
import { useTranslation } from 'react-i18next';
import { AddressText } from '@/components/addresses/AddressText';
import { GoodsListSkeleton } from '@/components/cart/GoodsListSkeleton';
import { ItemizedTotals } from '@/components/cart/ItemizedTotals';
import { SummaryRow } from '@/components/cart/SummaryRow';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { SectionHeading } from '@/components/common/SectionHeading';
import { OrderActions } from '@/components/orders/OrderActions';
import { OrderHeading } from '@/components/orders/OrderHeading';
import { OrderTimeline } from '@/components/orders/OrderTimeline';
import { PaymentNotice } from '@/components/orders/PaymentNotice';
import { StaleOrderNotice } from '@/components/orders/StaleOrderNotice';
import { TrackingCard } from '@/components/orders/TrackingCard';
import type { ScreenProps } from '@/navigation/routes';
import { useOrderQuery } from '@/queries/orders';

export function OrderDetailScreen({ route }: ScreenProps<'OrderDetail'>) {
  const { t } = useTranslation();
  const query = useOrderQuery(route.params.orderId);
  const title = query.data
    ? t('commerce.orders.number', { orderNumber: query.data.orderNumber })
    : t('commerce.order.title');
  return (
    <Screen scroll title={title}>
      <StaleOrderNotice query={query} />
      <QueryView query={query} skeleton={<GoodsListSkeleton />}>
        {order => (
          <>
            <PaymentNotice order={order} />
            <Card>
              <OrderHeading order={order} />
              <Divider />
              <OrderTimeline order={order} />
            </Card>
            {order.trackingNo !== null && (
              <TrackingCard carrier={order.carrier} trackingNo={order.trackingNo} />
            )}
            <SectionHeading title={t('commerce.order.items')} />
            <Card>
              <ItemizedTotals purchase={order} />
              {order.card && (
                <SummaryRow
                  label={t('commerce.checkout.cardStep')}
                  value={formatCardSummary(order.card)}
                />
              )}
            </Card>
            {order.address && (
              <>
                <SectionHeading title={t('commerce.checkout.addressStep')} />
                <Card>
                  <AddressText address={order.address} />
                </Card>
              </>
            )}
            <OrderActions order={order} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
