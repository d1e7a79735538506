import { MAX_QUANTITY, MIN_QUANTITY } from '@surimono/contracts/pricing';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';

export function QuantityError({ minimum = MIN_QUANTITY }: { minimum?: number }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="danger"
      message={t('commerce.quantity.error', { minimum, maximum: MAX_QUANTITY })}
    />
  );
}
