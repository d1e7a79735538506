import { notifications } from '@mantine/notifications';
import type { BulkResult } from '@surimono/contracts/staff/orders';
import { useErrorMessage } from './useErrorMessage';
import { useLocale } from './useLocale';

export function useToasts() {
  const { t } = useLocale();
  const getErrorMessage = useErrorMessage();

  /** A warning or failure stays until it is dismissed. */
  function showToast(message: string, tone: 'success' | 'warning' | 'danger' = 'success') {
    notifications.show({
      message,
      color: `var(--tone-${tone})`,
      autoClose: tone === 'success' && 4000,
      withBorder: true,
      closeButtonProps: { 'aria-label': t('common.dismiss') },
    });
  }

  return {
    showToast,
    showError: (error: unknown) => showToast(getErrorMessage(error), 'danger'),
    showBulkResult({ changedOrderIds, skippedOrderIds }: BulkResult) {
      if (changedOrderIds.length > 0) {
        showToast(t('orders.bulk.changed', { count: changedOrderIds.length }));
      }
      if (skippedOrderIds.length > 0) {
        showToast(t('orders.bulk.skipped', { count: skippedOrderIds.length }), 'warning');
      }
    },
  };
}
