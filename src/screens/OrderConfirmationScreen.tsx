import type { Order } from '@surimono/contracts/orders';
import Ban from 'lucide-react-native/icons/ban';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { EmptyView } from '@/components/common/EmptyView';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { ConfirmedOrder } from '@/components/orders/ConfirmedOrder';
import { PendingPayment } from '@/components/orders/PendingPayment';
import type { ScreenProps } from '@/navigation/routes';
import { useOrderQuery } from '@/queries/orders';

export function OrderConfirmationScreen({ navigation, route }: ScreenProps<'OrderConfirmation'>) {
  const { t } = useTranslation();
  const { orderId } = route.params;
  const query = useOrderQuery(orderId);
  const isDeclined = query.data?.status === 'payment_failed';

  function renderOutcome(order: Order) {
    switch (order.status) {
      case 'pending_payment':
        return <PendingPayment />;
      case 'payment_failed':
        return (
          <EmptyView
            icon={CreditCard}
            tone="danger"
            title={t(`commerce.declineReasons.${order.declineReason ?? 'card_declined'}`)}
            message={t('commerce.confirmation.declinedMessage')}
          />
        );
      case 'cancelled':
        return (
          <EmptyView
            icon={Ban}
            title={t('commerce.events.cancelled')}
            message={t('commerce.payment.chargeUnknown')}
          />
        );
      default:
        return <ConfirmedOrder order={order} />;
    }
  }

  return (
    <Screen
      scroll
      leading="close"
      title={t(isDeclined ? 'commerce.statuses.payment_failed' : 'commerce.confirmation.title')}
      footer={
        isDeclined ? (
          <>
            <Button
              label={t('commerce.confirmation.tryAnotherCard')}
              onPress={() =>
                navigation.replace('Checkout', { address: query.data?.address ?? undefined })
              }
            />
            <Button
              variant="tonal"
              label={t('commerce.backToCart')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Cart' })}
            />
          </>
        ) : (
          <Button
            variant={query.data?.paymentStatus === 'charged' ? 'filled' : 'tonal'}
            label={t('commerce.viewOrder')}
            onPress={() => navigation.replace('OrderDetail', { orderId })}
          />
        )
      }
    >
      <QueryView query={query} skeleton={<PendingPayment />}>
        {renderOutcome}
      </QueryView>
    </Screen>
  );
}
