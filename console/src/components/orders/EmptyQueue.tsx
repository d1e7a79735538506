import { PackageCheck } from 'lucide-react';
import { useLocale } from '../../hooks/useLocale';
import { EmptyState } from '../common/EmptyState';

export function EmptyQueue() {
  const { t } = useLocale();
  return (
    <EmptyState icon={PackageCheck} title={t('orders.empty')} message={t('orders.emptyHint')} />
  );
}
