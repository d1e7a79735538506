import { ColorSwatch, Group } from '@mantine/core';
import type { OrderSummary } from '@surimono/contracts/orders';
import { sumQuantities } from '@surimono/contracts/pricing';
import { Square } from 'lucide-react';
import { useLocale } from '../../hooks/useLocale';
import classes from './print.module.css';
import { sumBlanks } from './sumBlanks';

export function PickList({ orders }: { orders: OrderSummary[] }) {
  const { t, getName, selectText } = useLocale();
  const blanks = sumBlanks(orders);
  return (
    <article className={classes.sheet}>
      <header>
        <h2>{t('orders.print.pickList')}</h2>
        <strong>
          {t('orders.orderCount', { count: orders.length })} ·{' '}
          {t('orders.pieceCount', { count: sumQuantities(blanks) })}
        </strong>
      </header>
      <table>
        <thead>
          <tr>
            <th>{t('products.product')}</th>
            <th>{t('products.color')}</th>
            <th>{t('products.size')}</th>
            <th style={{ width: '28%' }}>{t('common.navigation.orders')}</th>
            <th>{t('orders.print.quantity')}</th>
          </tr>
        </thead>
        <tbody>
          {blanks.map(({ product, variant, quantity, orderNumbers }) => (
            <tr key={variant.id}>
              <td>
                <Group gap="xs" wrap="nowrap">
                  <Square size={18} />
                  {getName(product)}
                </Group>
              </td>
              <td>
                <Group gap={6} wrap="nowrap">
                  <ColorSwatch color={variant.colourHex} size={14} />
                  {selectText(variant.colour, variant.colourJa)}
                </Group>
              </td>
              <td>{selectText(variant.sizeLabel, variant.sizeLabelJa)}</td>
              <td style={{ fontSize: '8pt' }}>{[...orderNumbers].join(', ')}</td>
              <td>{quantity}</td>
            </tr>
          ))}
        </tbody>
      </table>
    </article>
  );
}
