import { sumQuantities } from '@surimono/contracts/pricing';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { useQueuedLines } from '@/hooks/useQueuedLines';
import { useAppNavigation } from '@/navigation/routes';
import { useCartQuery } from '@/queries/cart';

/** Keeps a member who came back only to correct a design from adding it a second time. */
export function InCartNotice({ designId }: { designId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const items = useCartQuery().data?.items.filter(item => item.documentHash !== null) ?? [];
  const newLines = useQueuedLines().flatMap(({ payload }) => (payload.cartItemId ? [] : payload));
  // Fixed on mount, so that the lines which this screen adds do not shift its layout.
  const [count] = useState(() =>
    sumQuantities([...items, ...newLines].filter(line => line.designId === designId)),
  );
  return (
    count > 0 && (
      <Notice
        icon={ShoppingCart}
        title={t('commerce.addToCart.inCart', { count })}
        message={t('commerce.addToCart.inCartMessage')}
        action={{
          label: t('commerce.addToCart.viewCart'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Cart' }),
        }}
      />
    )
  );
}
