import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { orderQueueSchema } from '@surimono/contracts/staff/orders';
import { FileUp } from 'lucide-react';
import { FilterChips } from '../components/common/FilterChips';
import { Page } from '../components/common/Page';
import { PagedView } from '../components/common/PagedView';
import { SearchField } from '../components/common/SearchField';
import { EmptyQueue } from '../components/orders/EmptyQueue';
import { OrderQueue } from '../components/orders/OrderQueue';
import { TrackingImportDrawer } from '../components/shipping/TrackingImportDrawer';
import { useListParameters } from '../hooks/useListParameters';
import { useLocale } from '../hooks/useLocale';
import { useOrdersQuery, useOverviewQuery } from '../queries/orders';

/** In the order of the day's work. */
const QUEUES = [
  'open',
  'paid',
  'in_production',
  'shipped',
  'delivered',
  'cancelled',
  'pending_payment',
  'payment_failed',
  'all',
] as const;

export function OrdersPage() {
  const { t } = useLocale();
  const { parameters, q, page, updateParameters } = useListParameters();
  const queue = orderQueueSchema.catch(q ? 'all' : 'open').parse(parameters.queue);
  const query = useOrdersQuery({ queue, q, page });
  const { data: overview } = useOverviewQuery();
  const [isImporting, importDrawer] = useDisclosure();
  const counts: Partial<Record<typeof queue, number>> | undefined = overview && {
    open: overview.paidCount + overview.inProductionCount,
    paid: overview.paidCount,
    in_production: overview.inProductionCount,
  };
  return (
    <Page
      title={t('common.navigation.orders')}
      description={t('orders.description')}
      actions={
        <>
          <SearchField
            label={t('orders.search')}
            value={q}
            onSearch={text => updateParameters({ q: text, queue: '' })}
          />
          <Button variant="default" leftSection={<FileUp size={16} />} onClick={importDrawer.open}>
            {t('shipping.import.title')}
          </Button>
        </>
      }
    >
      <FilterChips
        label={t('orders.fields.status')}
        options={QUEUES.map(value => ({
          value,
          label: t(`orders.statuses.${value}`),
          count: q ? undefined : counts?.[value],
        }))}
        value={queue}
        onChange={value => updateParameters({ queue: value })}
      />
      <PagedView query={query} emptyState={q ? undefined : <EmptyQueue />}>
        {orders => <OrderQueue key={[queue, q, page].join()} orders={orders} />}
      </PagedView>
      {isImporting && <TrackingImportDrawer onClose={importDrawer.close} />}
    </Page>
  );
}
