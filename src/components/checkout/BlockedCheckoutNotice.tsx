import type { Cart } from '@surimono/contracts/cart';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { useAppNavigation } from '@/navigation/routes';

/** Replaces Place order when the cart stops being orderable, and leads to the reason. */
export function BlockedCheckoutNotice({ cart }: { cart: Cart }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // Either can follow from a request whose response was lost, or from another device.
  if (cart.pendingOrderId !== null || cart.items.length === 0) {
    return (
      <Notice
        message={t('commerce.checkout.possiblyOrdered')}
        action={{ label: t('commerce.orders.title'), onPress: () => navigation.replace('Orders') }}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      message={t('commerce.checkout.cartNotReady')}
      action={{
        label: t('commerce.backToCart'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Cart' }),
      }}
    />
  );
}
