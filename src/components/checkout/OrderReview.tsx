import type { Cart } from '@surimono/contracts/cart';
import { useTranslation } from 'react-i18next';
import { ArrivalEstimate } from '@/components/cart/ArrivalEstimate';
import { ItemizedTotals } from '@/components/cart/ItemizedTotals';
import { Button } from '@/components/common/Button';
import { useSalesTerms } from '@/hooks/useSalesTerms';
import { useAppNavigation } from '@/navigation/routes';
import { TermList } from './TermList';

/** What the law requires on the final confirmation screen (特定商取引法 第12条の6). */
export function OrderReview({ cart }: { cart: Cart }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <ItemizedTotals purchase={cart} />
      {cart.arrivalDate !== null && <ArrivalEstimate arrivalDate={cart.arrivalDate} />}
      <TermList terms={useSalesTerms(['payment', 'cancellation', 'returns'])} />
      <Button
        compact
        variant="tonal"
        label={t('commerce.sellerNotice.title')}
        onPress={() => navigation.navigate('SellerNotice')}
      />
    </>
  );
}
