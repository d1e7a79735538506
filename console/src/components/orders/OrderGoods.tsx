import { Group, Text } from '@mantine/core';
import { formatGoodsLabel } from '@surimono/contracts/lineItems';
import type { OrderItem } from '@surimono/contracts/orders';
import { sumQuantities } from '@surimono/contracts/pricing';
import { useLocale } from '../../hooks/useLocale';
import { ProductMockup } from '../common/ProductMockup';

/** Summarizes an order's lines by the first one. */
export function OrderGoods({ items }: { items: OrderItem[] }) {
  const { t, language } = useLocale();
  const [firstItem, ...otherItems] = items;
  return (
    firstItem && (
      <Group gap="sm" wrap="nowrap">
        <ProductMockup {...firstItem} sizePx={44} />
        <div style={{ minWidth: 0 }}>
          <Text size="sm" lineClamp={2}>
            {formatGoodsLabel(firstItem, language)}
          </Text>
          <Text size="xs" c="dimmed" lineClamp={1}>
            {t('orders.pieceCount', { count: sumQuantities(items) })}
            {otherItems.length > 0 && ` · ${t('orders.moreLines', { count: otherItems.length })}`}
          </Text>
        </div>
      </Group>
    )
  );
}
