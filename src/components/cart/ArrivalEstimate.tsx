import { formatDeliveryDate, ORDER_CUTOFF_HOUR } from '@surimono/contracts/deliverySchedule';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { useLocale } from '@/i18n/useLocale';

export function ArrivalEstimate({ arrivalDate }: { arrivalDate: string }) {
  const { t } = useTranslation();
  const { language } = useLocale();
  return (
    <Notice
      icon={Truck}
      title={t('commerce.arrival.date', { date: formatDeliveryDate(arrivalDate, language) })}
      message={t('commerce.arrival.cutoff', { hour: ORDER_CUTOFF_HOUR })}
    />
  );
}
