import { Group } from '@mantine/core';
import { getTokyoDate } from '@surimono/contracts/deliverySchedule';
import type { OrderSummary } from '@surimono/contracts/orders';
import { OPEN_ORDER_STATUSES } from '@surimono/contracts/staff/orders';
import { CircleAlert } from 'lucide-react';
import { useLocale } from '../../hooks/useLocale';
import { StatusPill } from '../common/StatusPill';

export function ShipByDate({ order: { status, shipByDate } }: { order: OrderSummary }) {
  const { t, formatDate } = useLocale();
  const isOpen = OPEN_ORDER_STATUSES.includes(status);
  const today = getTokyoDate(new Date());
  return (
    <Group gap={8} wrap="nowrap" style={{ whiteSpace: 'nowrap' }}>
      {formatDate(shipByDate)}
      {isOpen && shipByDate < today && (
        <StatusPill label={t('orders.late')} tone="danger" icon={CircleAlert} />
      )}
      {isOpen && shipByDate === today && <StatusPill label={t('orders.today')} tone="warning" />}
    </Group>
  );
}
