import { Group, SimpleGrid } from '@mantine/core';
import { useLocale } from '../../hooks/useLocale';
import { useOrderQuery } from '../../queries/orders';
import { DrawerLayout } from '../common/DrawerLayout';
import { QueryView } from '../common/QueryView';
import { Section } from '../common/Section';
import { SideDrawer } from '../common/SideDrawer';
import { OrderStatusPill } from '../orders/OrderStatusPill';
import { DeliveryDetails } from './DeliveryDetails';
import { OrderActions } from './OrderActions';
import { OrderItemCard } from './OrderItemCard';
import { OrderTimeline } from './OrderTimeline';
import { PaymentDetails } from './PaymentDetails';
import { RecipientDetails } from './RecipientDetails';

export function OrderDrawer({ orderId, onClose }: { orderId: string; onClose(): void }) {
  const { t } = useLocale();
  const query = useOrderQuery(orderId);
  const title = (
    <Group component="span" gap="sm">
      {query.data?.orderNumber ?? t('orders.fields.order')}
      {query.data && <OrderStatusPill status={query.data.status} />}
    </Group>
  );
  return (
    <SideDrawer title={title} size={820} onClose={onClose}>
      <DrawerLayout actions={query.data && <OrderActions order={query.data} />}>
        <QueryView query={query}>
          {order => (
            <>
              <Section title={t('orders.fields.goods')}>
                {order.items.map(item => (
                  <OrderItemCard key={item.id} order={order} item={item} />
                ))}
              </Section>
              <SimpleGrid cols={{ base: 1, sm: 2 }} spacing="xl" verticalSpacing="lg">
                <Section title={t('orders.fields.recipient')}>
                  <RecipientDetails order={order} />
                </Section>
                <Section title={t('orders.fields.delivery')}>
                  <DeliveryDetails order={order} />
                </Section>
                <Section title={t('orders.fields.timeline')}>
                  <OrderTimeline events={order.events} />
                </Section>
                <Section title={t('orders.fields.payment')}>
                  <PaymentDetails order={order} />
                </Section>
              </SimpleGrid>
            </>
          )}
        </QueryView>
      </DrawerLayout>
    </SideDrawer>
  );
}
