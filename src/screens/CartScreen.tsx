import { useFocusEffect } from '@react-navigation/native';
import { isCartOrderable, type Cart, type CartItem } from '@surimono/contracts/cart';
import { calculateTotals, formatJpy } from '@surimono/contracts/pricing';
import { useQueryClient } from '@tanstack/react-query';
import Package from 'lucide-react-native/icons/package';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';
import { ArrivalEstimate } from '@/components/cart/ArrivalEstimate';
import { CardList } from '@/components/cart/CardList';
import { CartItemCard } from '@/components/cart/CartItemCard';
import { listCartRows, type CartRow } from '@/components/cart/cartRows';
import { FreeShippingMeter } from '@/components/cart/FreeShippingMeter';
import { GoodsListSkeleton } from '@/components/cart/GoodsListSkeleton';
import { PurchaseBar } from '@/components/cart/PurchaseBar';
import { QueuedLineCard } from '@/components/cart/QueuedLineCard';
import { TotalsTable } from '@/components/cart/TotalsTable';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyView } from '@/components/common/EmptyView';
import { Notice } from '@/components/common/Notice';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { useShowToast } from '@/contexts/ToastContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useQueuedLines } from '@/hooks/useQueuedLines';
import type { TabProps } from '@/navigation/routes';
import { refreshCart, useCartQuery, useEditCartMutation } from '@/queries/cart';

export function CartScreen({ navigation }: TabProps<'Cart'>) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const isOnline = useIsOnline();
  const cartQuery = useCartQuery();
  const { mutate: editCart } = useEditCartMutation();
  const queuedLines = useQueuedLines();
  const [invalidQuantities, setInvalidQuantities] = useState<Record<string, boolean>>({});
  useFocusEffect(useCallback(() => refreshCart(queryClient), [queryClient]));

  const cart = cartQuery.data;
  const newLines = queuedLines.filter(line => !line.payload.cartItemId);
  const isSending = queuedLines.some(line => !line.refusal);
  const rows = listCartRows(cart?.items ?? [], newLines);
  const hasItems = cart !== undefined && rows.length > 0;
  // For display only: Checkout is disabled until the server has priced the waiting lines.
  const waitingLines = newLines.flatMap(({ refusal, payload: { variant, quantity } }) =>
    refusal ? [] : { unitPriceJpy: variant.unitPriceJpy, quantity },
  );
  const totals =
    cart && waitingLines.length === 0
      ? cart
      : calculateTotals([...(cart?.items.filter(item => item.isAvailable) ?? []), ...waitingLines]);

  const listRef = useRef<FlatList<CartRow>>(null);
  const newestLineId = newLines[newLines.length - 1]?.id;
  useFocusEffect(
    useCallback(() => {
      if (newestLineId) {
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
      }
    }, [newestLineId]),
  );

  function changeQuantity({ id: itemId, ...item }: CartItem, quantity: number | null) {
    setInvalidQuantities(previous => ({ ...previous, [itemId]: quantity === null }));
    if (quantity !== null && quantity !== item.quantity) {
      editCart({ type: 'setQuantity', itemId, quantity });
    }
  }

  function removeItem({ id: itemId }: CartItem) {
    setInvalidQuantities(previous => ({ ...previous, [itemId]: false }));
    editCart({ type: 'remove', itemId });
    showToast({
      message: t('commerce.cart.removed'),
      action: { label: t('common.undo'), onPress: () => editCart({ type: 'restore', itemId }) },
    });
  }

  /** Says why Checkout is disabled. */
  function renderNotice(currentCart: Cart) {
    const { items, pendingOrderId: orderId } = currentCart;
    if (!isOnline) {
      return (
        <Notice
          icon={WifiOff}
          title={t('common.offlineTitle')}
          message={t('commerce.cart.offline')}
        />
      );
    }
    if (orderId) {
      return (
        <Notice
          title={t('commerce.confirmation.pending')}
          message={t('commerce.cart.paymentPending')}
          action={{
            label: t('commerce.viewOrder'),
            onPress: () => navigation.navigate('OrderConfirmation', { orderId }),
          }}
        />
      );
    }
    return items.length > 1 && !isSending && !isCartOrderable(currentCart) ? (
      <Notice tone="warning" message={t('commerce.checkout.cartNotReady')} />
    ) : null;
  }

  return (
    <Screen
      title={t('common.tabs.Cart')}
      actions={
        <Button
          compact
          variant="plain"
          icon={Package}
          label={t('commerce.orders.title')}
          onPress={() => navigation.navigate('Orders')}
        />
      }
      footer={
        hasItems && (
          <PurchaseBar
            caption={t('commerce.totals.total')}
            amount={formatJpy(totals.totalJpy)}
            label={t('commerce.cart.checkout')}
            disabled={
              !isOnline ||
              !isCartOrderable(cart) ||
              cart.items.some(item => invalidQuantities[item.id]) ||
              isSending
            }
            onPress={() => navigation.navigate('Checkout')}
          />
        )
      }
    >
      <CardList
        ref={listRef}
        data={rows}
        renderItem={({ item }) =>
          'payload' in item ? (
            <QueuedLineCard line={item} />
          ) : (
            <CartItemCard
              item={item}
              queuedProof={queuedLines.find(line => line.payload.cartItemId === item.id)}
              isQuantityInvalid={invalidQuantities[item.id] ?? false}
              onQuantityChange={quantity => changeQuantity(item, quantity)}
              onRemove={() => removeItem(item)}
            />
          )
        }
        ListHeaderComponent={hasItems ? renderNotice(cart) : null}
        ListEmptyComponent={
          <QueryView query={cartQuery} skeleton={<GoodsListSkeleton />}>
            {() => (
              <EmptyView
                icon={ShoppingCart}
                title={t('commerce.cart.emptyTitle')}
                message={t('commerce.cart.emptyMessage')}
                action={{
                  label: t('commerce.makeGoods'),
                  onPress: () => navigation.navigate('FormatPicker'),
                }}
              />
            )}
          </QueryView>
        }
        ListFooterComponent={
          cart?.arrivalDate ? (
            <>
              <Card>
                <FreeShippingMeter subtotalJpy={totals.subtotalJpy} />
                <TotalsTable totals={totals} />
              </Card>
              <ArrivalEstimate arrivalDate={cart.arrivalDate} />
            </>
          ) : null
        }
      />
    </Screen>
  );
}
