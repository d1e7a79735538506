import { Group, Text, Title, Tooltip } from '@mantine/core';
import { formatJpy } from '@surimono/contracts/pricing';
import type { DailySales } from '@surimono/contracts/staff/orders';
import { useLocale } from '../../hooks/useLocale';
import { Panel } from '../common/Panel';
import classes from './overview.module.css';

const MIN_AXIS_JPY = 10_000;
const DAYS_PER_LABEL = 7;

/** Rounds up to two significant digits, the second even, so that the half is a round figure too. */
function getAxisMaximum(sales: DailySales): number {
  const peakJpy = Math.max(MIN_AXIS_JPY, ...sales.map(day => day.totalJpy));
  const stepJpy = 10 ** Math.floor(Math.log10(peakJpy)) / 5;
  return Math.ceil(peakJpy / stepJpy) * stepJpy;
}

export function SalesChart({ sales }: { sales: DailySales }) {
  const { t, formatDate } = useLocale();
  const axisMaximumJpy = getAxisMaximum(sales);
  const sumField = (field: 'totalJpy' | 'orderCount') =>
    sales.reduce((sum, day) => sum + day[field], 0);
  return (
    <Panel p="lg" pr={28}>
      <Group justify="space-between" align="baseline" mb="lg">
        <Title order={2}>{t('orders.overview.sales', { dayCount: sales.length })}</Title>
        <Group gap="xs" align="baseline">
          <Text size="sm" c="dimmed">
            {t('orders.orderCount', { count: sumField('orderCount') })}
          </Text>
          <Text fz={20} fw={800}>
            {formatJpy(sumField('totalJpy'))}
          </Text>
        </Group>
      </Group>
      <div className={classes.chart}>
        <div className={classes.valueAxis} aria-hidden>
          {[1, 0.5, 0].map(fraction => (
            <span key={fraction}>{formatJpy(axisMaximumJpy * fraction)}</span>
          ))}
        </div>
        <div className={classes.plot}>
          {sales.map(({ date, totalJpy, orderCount }) => {
            const label = [
              formatDate(date),
              formatJpy(totalJpy),
              t('orders.orderCount', { count: orderCount }),
            ].join(' · ');
            return (
              <Tooltip key={date} label={label}>
                <div role="img" aria-label={label} className={classes.column}>
                  <div style={{ height: `${(100 * totalJpy) / axisMaximumJpy}%` }} />
                </div>
              </Tooltip>
            );
          })}
        </div>
        <div className={classes.dateAxis} aria-hidden>
          {sales.map(({ date }, index) => (
            <span key={date}>
              {(sales.length - 1 - index) % DAYS_PER_LABEL === 0 && formatDate(date)}
            </span>
          ))}
        </div>
      </div>
    </Panel>
  );
}
