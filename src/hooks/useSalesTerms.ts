import { ORDER_CUTOFF_HOUR, TRANSIT_DAYS } from '@surimono/contracts/deliverySchedule';
import {
  FLAT_SHIPPING_JPY,
  formatJpy,
  FREE_SHIPPING_THRESHOLD_JPY,
  TAX_RATE_PERCENT,
} from '@surimono/contracts/pricing';
import { useTranslation } from 'react-i18next';

const TERM_NAMES = ['price', 'fees', 'payment', 'delivery', 'cancellation', 'returns'] as const;

/** Returns the shop's terms of sale, which Checkout and the seller notice state identically. */
export function useSalesTerms(names: readonly (typeof TERM_NAMES)[number][] = TERM_NAMES) {
  const { t } = useTranslation();
  return names.map(name => ({
    label: t(`commerce.terms.${name}.label`),
    text: t(`commerce.terms.${name}.text`, {
      taxRate: TAX_RATE_PERCENT,
      shipping: formatJpy(FLAT_SHIPPING_JPY),
      threshold: formatJpy(FREE_SHIPPING_THRESHOLD_JPY),
      transitDays: TRANSIT_DAYS,
      hour: ORDER_CUTOFF_HOUR,
    }),
  }));
}
