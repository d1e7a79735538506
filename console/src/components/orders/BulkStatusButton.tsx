import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { canTransitionOrder } from '@surimono/contracts/orderTransitions';
import type { BulkStatusRequest, StaffOrderSummary } from '@surimono/contracts/staff/orders';
import { useLocale } from '../../hooks/useLocale';
import { useToasts } from '../../hooks/useToasts';
import { useChangeOrderStatuses } from '../../queries/orders';
import { ConfirmationDialog } from '../common/ConfirmationDialog';

interface BulkStatusButtonProps {
  orders: StaffOrderSummary[];
  status: BulkStatusRequest['status'];
}

/** Moves those of `orders` that may go to `status`. It is absent if none may. */
export function BulkStatusButton({ orders, status }: BulkStatusButtonProps) {
  const { t } = useLocale();
  const { showBulkResult, showError } = useToasts();
  const [isConfirming, { open, close }] = useDisclosure();
  const changeStatuses = useChangeOrderStatuses();
  const orderIds = orders
    .filter(order => canTransitionOrder(order.status, status, 'staff'))
    .map(order => order.id);
  if (orderIds.length === 0) {
    return null;
  }
  const label = t(`orders.actions.${status}`);
  return (
    <>
      <Button variant={status === 'in_production' ? 'filled' : 'default'} onClick={open}>
        {orderIds.length < orders.length ? `${label} (${orderIds.length})` : label}
      </Button>
      {isConfirming && (
        <ConfirmationDialog
          title={t(`orders.confirmations.${status}.title`, { count: orderIds.length })}
          message={t(`orders.confirmations.${status}.message`)}
          confirmLabel={label}
          isDestructive={status === 'cancelled'}
          isPending={changeStatuses.isPending}
          onConfirm={() =>
            changeStatuses
              .mutateAsync({ orderIds, status })
              .then(showBulkResult, showError)
              .finally(close)
          }
          onClose={close}
        />
      )}
    </>
  );
}
