import { Affix, Paper } from '@mantine/core';
import { Outlet } from 'react-router';
import { useLocale } from '../../hooks/useLocale';
import { useOpenOrder } from '../../hooks/useOpenOrder';
import { useOverviewQuery } from '../../queries/orders';
import { Notice } from '../common/Notice';
import { OrderDrawer } from '../orderDetail/OrderDrawer';
import classes from './layout.module.css';
import { Sidebar } from './Sidebar';

export function ConsoleLayout() {
  const { t } = useLocale();
  const { openOrderId, closeOrder } = useOpenOrder();
  const { data: overview, isRefetchError } = useOverviewQuery();
  return (
    <div className={classes.frame}>
      <Sidebar overview={overview} />
      <main className={classes.main}>
        <Outlet />
      </main>
      {openOrderId && <OrderDrawer key={openOrderId} orderId={openOrderId} onClose={closeOrder} />}
      {isRefetchError && (
        <Affix position={{ bottom: 16, right: 16 }} zIndex={100}>
          <Paper shadow="md">
            <Notice tone="warning">{t('common.disconnected')}</Notice>
          </Paper>
        </Affix>
      )}
    </div>
  );
}
