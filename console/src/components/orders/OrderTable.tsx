import { Checkbox, Table, Text, UnstyledButton } from '@mantine/core';
import { formatJpy } from '@surimono/contracts/pricing';
import type { StaffOrderSummary } from '@surimono/contracts/staff/orders';
import { useLocale } from '../../hooks/useLocale';
import { useOpenOrder } from '../../hooks/useOpenOrder';
import { ClickableRow } from '../common/ClickableRow';
import { Panel } from '../common/Panel';
import { OrderGoods } from './OrderGoods';
import { OrderStatusPill } from './OrderStatusPill';
import { ShipByDate } from './ShipByDate';

interface OrderTableProps {
  orders: StaffOrderSummary[];
  selectedIds?: string[];
  /** Without it, the table has no checkboxes. */
  onSelect?(orderIds: string[]): void;
}

export function OrderTable({ orders, selectedIds = [], onSelect }: OrderTableProps) {
  const { t, formatDateTime } = useLocale();
  const { openOrder } = useOpenOrder();
  const isAllSelected = selectedIds.length === orders.length;
  return (
    <Panel>
      <Table highlightOnHover miw={860}>
        <Table.Thead>
          <Table.Tr>
            {onSelect && (
              <Table.Th w={36} pr={0}>
                <Checkbox
                  aria-label={t('orders.selectAll')}
                  checked={isAllSelected}
                  indeterminate={!isAllSelected && selectedIds.length > 0}
                  onChange={() => onSelect(isAllSelected ? [] : orders.map(order => order.id))}
                />
              </Table.Th>
            )}
            <Table.Th>{t('orders.fields.order')}</Table.Th>
            <Table.Th>{t('orders.fields.goods')}</Table.Th>
            <Table.Th>{t('orders.fields.recipient')}</Table.Th>
            <Table.Th>{t('orders.fields.shipBy')}</Table.Th>
            <Table.Th>{t('orders.fields.status')}</Table.Th>
            <Table.Th ta="right">{t('orders.fields.total')}</Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {orders.map(order => {
            const isSelected = selectedIds.includes(order.id);
            return (
              <ClickableRow
                key={order.id}
                isSelected={isSelected}
                onOpen={() => openOrder(order.id)}
              >
                {onSelect && (
                  <Table.Td pr={0}>
                    <Checkbox
                      aria-label={t('orders.select', { orderNumber: order.orderNumber })}
                      checked={isSelected}
                      onChange={() =>
                        onSelect(
                          isSelected
                            ? selectedIds.filter(id => id !== order.id)
                            : [...selectedIds, order.id],
                        )
                      }
                    />
                  </Table.Td>
                )}
                <Table.Td style={{ whiteSpace: 'nowrap' }}>
                  <UnstyledButton fz="sm" fw={700} onClick={() => openOrder(order.id)}>
                    {order.orderNumber}
                  </UnstyledButton>
                  <Text size="xs" c="dimmed">
                    {formatDateTime(order.createdAt)}
                  </Text>
                </Table.Td>
                <Table.Td>
                  <OrderGoods items={order.items} />
                </Table.Td>
                <Table.Td w="20%" maw={110}>
                  <Text size="sm" truncate>
                    {order.address?.name}
                  </Text>
                  <Text size="xs" c="dimmed" truncate>
                    {order.member?.email ?? t('orders.deletedAccount')}
                  </Text>
                </Table.Td>
                <Table.Td>
                  <ShipByDate order={order} />
                </Table.Td>
                <Table.Td>
                  <OrderStatusPill status={order.status} />
                </Table.Td>
                <Table.Td ta="right" fw={600}>
                  {formatJpy(order.totalJpy)}
                </Table.Td>
              </ClickableRow>
            );
          })}
        </Table.Tbody>
      </Table>
    </Panel>
  );
}
