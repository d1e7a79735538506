import { Button, Group, Stack, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { Printer } from 'lucide-react';
import { useSearchParams } from 'react-router';
import { Notice } from '../components/common/Notice';
import { QueryView } from '../components/common/QueryView';
import { JobTicket } from '../components/print/JobTicket';
import { PickList } from '../components/print/PickList';
import classes from '../components/print/print.module.css';
import type { PrintSheet } from '../components/print/PrintLink';
import { useLocale } from '../hooks/useLocale';
import { useSelectedOrdersQuery } from '../queries/orders';

export function PrintPage({ sheet }: { sheet: PrintSheet }) {
  const { t } = useLocale();
  const [searchParams] = useSearchParams();
  const query = useSelectedOrdersQuery(searchParams.get('orders')?.split(',') ?? []);
  const paidOrders = query.data?.filter(order => order.paymentStatus === 'charged') ?? [];
  const omittedCount = (query.data?.length ?? 0) - paidOrders.length;
  const title = t(`orders.print.${sheet}`);
  useDocumentTitle(`${title} · Surimono`);
  return (
    <main className={classes.page}>
      <div className={classes.toolbar}>
        <Stack w="210mm" mx="auto" py="lg">
          <Group justify="space-between">
            <Title>{title}</Title>
            <Button
              leftSection={<Printer size={16} />}
              disabled={paidOrders.length === 0}
              onClick={() => window.print()}
            >
              {t('orders.print.submit')}
            </Button>
          </Group>
          {omittedCount > 0 && (
            <Notice tone="warning">{t('orders.print.omitted', { count: omittedCount })}</Notice>
          )}
        </Stack>
      </div>
      <QueryView query={query}>
        {() =>
          sheet === 'pickList' ? (
            <PickList orders={paidOrders} />
          ) : (
            paidOrders.map(order => <JobTicket key={order.id} order={order} />)
          )
        }
      </QueryView>
    </main>
  );
}
