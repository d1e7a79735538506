import type { Order, ReorderResponse } from '@surimono/contracts/orders';
import { canTransitionOrder } from '@surimono/contracts/orderTransitions';
import { formatJpy } from '@surimono/contracts/pricing';
import Ban from 'lucide-react-native/icons/ban';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ReceiptJapaneseYen from 'lucide-react-native/icons/receipt-japanese-yen';
import Repeat from 'lucide-react-native/icons/repeat';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '@/components/common/ConfirmationSheet';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Spinner } from '@/components/common/Spinner';
import { useShowToast } from '@/contexts/ToastContext';
import { useShowError } from '@/hooks/useShowError';
import { useAppNavigation } from '@/navigation/routes';
import { useCancelOrderMutation, useReorderMutation } from '@/queries/orders';
import { ReceiptSheet } from './ReceiptSheet';

export function OrderActions({ order }: { order: Order }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const showError = useShowError();
  const reorder = useReorderMutation(order.id);
  const cancelOrder = useCancelOrderMutation(order.id);
  const [openSheet, setOpenSheet] = useState<'receipt' | 'cancellation' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const openCart = () => navigation.popTo('Tabs', { screen: 'Cart' });
  // The lines of an order that was never paid did not leave the cart.
  const wasPaid = order.events.some(event => event.status === 'paid');

  function showReorderedCart({ unavailableItemCount: count }: ReorderResponse) {
    if (count > 0) {
      showToast({ tone: 'warning', message: t('commerce.order.reorderSkipped', { count }) });
    }
    openCart();
  }

  return (
    <>
      <ListGroup>
        {wasPaid ? (
          <ListRow
            icon={Repeat}
            label={t('commerce.order.reorder')}
            description={t('commerce.order.reorderDescription')}
            disabled={reorder.isPending}
            trailing={reorder.isPending ? <Spinner /> : undefined}
            onPress={() =>
              reorder.mutate(undefined, { onSuccess: showReorderedCart, onError: showError })
            }
          />
        ) : (
          <ListRow icon={ShoppingCart} label={t('commerce.backToCart')} onPress={openCart} />
        )}
        {order.paymentStatus === 'charged' && (
          <ListRow
            icon={ReceiptJapaneseYen}
            tone="success"
            label={t('commerce.receipt.title')}
            onPress={() => setOpenSheet('receipt')}
          />
        )}
        <ListRow
          icon={MessageCircle}
          tone="info"
          label={t('commerce.order.ask')}
          onPress={() =>
            navigation.popTo('Tabs', {
              screen: 'Chat',
              params: { orderId: order.id, orderNumber: order.orderNumber },
            })
          }
        />
        {canTransitionOrder(order.status, 'cancelled', 'member') && (
          <ListRow
            icon={Ban}
            tone="danger"
            label={t('commerce.order.cancel')}
            trailing={null}
            onPress={() => setOpenSheet('cancellation')}
          />
        )}
      </ListGroup>
      <ReceiptSheet order={order} visible={openSheet === 'receipt'} onClose={closeSheet} />
      <ConfirmationSheet
        destructive
        visible={openSheet === 'cancellation'}
        title={t('commerce.order.cancelTitle')}
        message={
          wasPaid
            ? t('commerce.order.cancelMessage', { amount: formatJpy(order.totalJpy) })
            : t('commerce.payment.chargeUnknown')
        }
        confirmLabel={t('commerce.order.cancelConfirm')}
        confirmIcon={Ban}
        cancelLabel={t('commerce.order.keep')}
        loading={cancelOrder.isPending}
        onConfirm={() =>
          cancelOrder.mutate(undefined, { onSettled: closeSheet, onError: showError })
        }
        onClose={closeSheet}
      />
    </>
  );
}
