import { Group, Text, UnstyledButton } from '@mantine/core';
import { formatJpy } from '@surimono/contracts/pricing';
import { useState } from 'react';
import { useLocale } from '../../hooks/useLocale';
import { useOpenOrder } from '../../hooks/useOpenOrder';
import { useOrdersQuery } from '../../queries/orders';
import { Pager } from '../common/Pager';
import { QueryView } from '../common/QueryView';
import { Section } from '../common/Section';
import { OrderGoods } from '../orders/OrderGoods';
import { OrderStatusPill } from '../orders/OrderStatusPill';
import classes from './chat.module.css';

export function MemberOrders({ userId }: { userId: string }) {
  const { t, formatDateTime } = useLocale();
  const { openOrder } = useOpenOrder();
  const [page, setPage] = useState(1);
  const query = useOrdersQuery({ userId, page });
  return (
    <div className={classes.memberOrders}>
      <Section title={t('chat.memberOrders')}>
        <QueryView query={query}>
          {({ items, next }) => (
            <>
              {items.length === 0 && (
                <Text size="sm" c="dimmed">
                  {t('chat.noOrders')}
                </Text>
              )}
              {items.map(order => (
                <UnstyledButton
                  key={order.id}
                  className={classes.orderCard}
                  onClick={() => openOrder(order.id)}
                >
                  <Group justify="space-between" gap={4}>
                    <strong>{order.orderNumber}</strong>
                    <OrderStatusPill status={order.status} />
                  </Group>
                  <OrderGoods items={order.items} />
                  <Text size="xs" c="dimmed">
                    {formatDateTime(order.createdAt)} · {formatJpy(order.totalJpy)}
                  </Text>
                </UnstyledButton>
              ))}
              <Pager page={page} nextPage={next} onChange={setPage} />
            </>
          )}
        </QueryView>
      </Section>
    </div>
  );
}
