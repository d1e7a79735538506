import { Anchor, Group, Title } from '@mantine/core';
import { getTokyoDate } from '@surimono/contracts/deliverySchedule';
import { Link } from 'react-router';
import { Page } from '../components/common/Page';
import { QueryView } from '../components/common/QueryView';
import { EmptyQueue } from '../components/orders/EmptyQueue';
import { OrderTable } from '../components/orders/OrderTable';
import { OverviewFigures } from '../components/overview/OverviewFigures';
import { SalesChart } from '../components/overview/SalesChart';
import { useLocale } from '../hooks/useLocale';
import { useOrdersQuery, useOverviewQuery, useSalesQuery } from '../queries/orders';

const NEXT_ORDER_COUNT = 5;

export function OverviewPage() {
  const { t, formatDate } = useLocale();
  const overviewQuery = useOverviewQuery();
  const salesQuery = useSalesQuery();
  const ordersQuery = useOrdersQuery({ queue: 'open' });
  return (
    <Page
      title={t('common.navigation.overview')}
      description={formatDate(getTokyoDate(new Date()))}
    >
      <QueryView query={overviewQuery} skeleton="figures">
        {overview => (
          <>
            <OverviewFigures overview={overview} />
            <QueryView query={salesQuery}>{sales => <SalesChart sales={sales} />}</QueryView>
            <Group justify="space-between" mb={-8}>
              <Title order={2}>{t('orders.overview.shipNext')}</Title>
              <Anchor component={Link} to="/orders" size="sm" fw={600}>
                {t('orders.overview.seeAll')}
              </Anchor>
            </Group>
            <QueryView query={ordersQuery}>
              {({ items }) =>
                items.length > 0 ? (
                  <OrderTable orders={items.slice(0, NEXT_ORDER_COUNT)} />
                ) : (
                  <EmptyQueue />
                )
              }
            </QueryView>
          </>
        )}
      </QueryView>
    </Page>
  );
}
