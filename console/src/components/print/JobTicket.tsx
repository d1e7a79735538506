import { Group } from '@mantine/core';
import { formatGoodsLabel } from '@surimono/contracts/lineItems';
import type { OrderSummary } from '@surimono/contracts/orders';
import { sumQuantities } from '@surimono/contracts/pricing';
import { Square } from 'lucide-react';
import { useLocale } from '../../hooks/useLocale';
import { ProductMockup } from '../common/ProductMockup';
import { AddressBlock } from '../orderDetail/AddressBlock';
import { WarningList } from '../orderDetail/WarningList';
import classes from './print.module.css';

const STEPS = ['picked', 'printed', 'checked', 'packed'] as const;

export function JobTicket({ order }: { order: OrderSummary }) {
  const { t, language, formatDate, formatDateTime } = useLocale();
  return (
    <article className={classes.sheet}>
      <header>
        <h2>{order.orderNumber}</h2>
        <span>
          {t('orders.fields.shipBy')}{' '}
          <strong style={{ fontSize: '16pt' }}>{formatDate(order.shipByDate)}</strong>
        </span>
      </header>
      <Group justify="space-between" align="start" wrap="nowrap">
        {order.address && <AddressBlock address={order.address} />}
        <div style={{ flex: 'none', textAlign: 'right' }}>
          <strong>{t('orders.pieceCount', { count: sumQuantities(order.items) })}</strong>
          <div>{t(`orders.statuses.${order.status}`)}</div>
          <div>{t('orders.print.orderedAt', { time: formatDateTime(order.createdAt) })}</div>
        </div>
      </Group>
      <table>
        <thead>
          <tr>
            <th colSpan={2}>{t('orders.fields.goods')}</th>
            <th>{t('orders.print.quantity')}</th>
          </tr>
        </thead>
        <tbody>
          {order.items.map((item, index) => (
            <tr key={item.id}>
              <td width={160}>
                <ProductMockup {...item} sizePx={144} />
              </td>
              <td>
                <strong style={{ fontSize: '13pt' }}>{formatGoodsLabel(item, language)}</strong>
                <div>{item.title}</div>
                <div>{t('orders.printArea', item.variant.printAreaMm)}</div>
                <div>
                  {t('orders.print.files', { prefix: `${order.orderNumber}-${index + 1}` })}
                </div>
                {item.acknowledgedWarnings.length > 0 && (
                  <WarningList warnings={item.acknowledgedWarnings} />
                )}
              </td>
              <td>{item.quantity}</td>
            </tr>
          ))}
        </tbody>
      </table>
      <Group grow>
        {STEPS.map(step => (
          <Group key={step} gap="xs">
            <Square size={20} />
            {t(`orders.print.steps.${step}`)}
          </Group>
        ))}
      </Group>
    </article>
  );
}
