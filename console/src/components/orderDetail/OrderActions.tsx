import { Box, Button } from '@mantine/core';
import type { Order } from '@surimono/contracts/orders';
import { canTransitionOrder } from '@surimono/contracts/orderTransitions';
import { useState } from 'react';
import { useLocale } from '../../hooks/useLocale';
import { useToasts } from '../../hooks/useToasts';
import { useChangeOrderStatus } from '../../queries/orders';
import { ConfirmationDialog } from '../common/ConfirmationDialog';
import { PrintLink } from '../print/PrintLink';
import { ShipmentDialog } from '../shipping/ShipmentDialog';

const TARGET_STATUSES = ['cancelled', 'in_production', 'shipped', 'delivered'] as const;

export function OrderActions({ order }: { order: Order }) {
  const { t } = useLocale();
  const { showError } = useToasts();
  const changeStatus = useChangeOrderStatus(order.id);
  const [action, setAction] = useState<(typeof TARGET_STATUSES)[number] | 'correction'>();
  const closeDialog = () => setAction(undefined);
  return (
    <>
      <Box mr="auto">
        <PrintLink sheet="tickets" orderIds={[order.id]} />
      </Box>
      {order.status === 'shipped' && (
        <Button variant="default" onClick={() => setAction('correction')}>
          {t('shipping.correct')}
        </Button>
      )}
      {TARGET_STATUSES.filter(status => canTransitionOrder(order.status, status, 'staff')).map(
        status => (
          // The forward button keeps its key from one status to the next, and with it the focus.
          <Button
            key={status === 'cancelled' ? status : 'forward'}
            variant={status === 'cancelled' ? 'default' : 'filled'}
            onClick={() => setAction(status)}
          >
            {t(`orders.actions.${status}`)}
          </Button>
        ),
      )}
      {action === 'shipped' || action === 'correction' ? (
        <ShipmentDialog
          order={order}
          isCorrection={action === 'correction'}
          onClose={closeDialog}
        />
      ) : (
        action && (
          <ConfirmationDialog
            title={t(`orders.confirmations.${action}.title`, { count: 1 })}
            message={t(`orders.confirmations.${action}.message`)}
            confirmLabel={t(`orders.actions.${action}`)}
            isDestructive={action === 'cancelled'}
            isPending={changeStatus.isPending}
            onConfirm={() =>
              changeStatus.mutateAsync({ status: action }).catch(showError).finally(closeDialog)
            }
            onClose={closeDialog}
          />
        )
      )}
    </>
  );
}
