import { Group, Stack, Text } from '@mantine/core';
import { formatGoodsLabel } from '@surimono/contracts/lineItems';
import type { Order, OrderItem } from '@surimono/contracts/orders';
import { formatJpy } from '@surimono/contracts/pricing';
import { getProductAppearance, getSurfaceColor } from '@surimono/mockups';
import { useLocale } from '../../hooks/useLocale';
import { Notice } from '../common/Notice';
import { Panel } from '../common/Panel';
import { ProductMockup } from '../common/ProductMockup';
import { ZoomableImage } from '../common/ZoomableImage';
import { ProductionFileButtons } from './ProductionFileButtons';
import { WarningList } from './WarningList';

const PICTURE_SIZE_PX = 148;

export function OrderItemCard({ order, item }: { order: Order; item: OrderItem }) {
  const { t, language } = useLocale();
  const { product, variant, renderPath, acknowledgedWarnings } = item;
  return (
    <Panel p="sm">
      <Stack gap="sm">
        <Group gap="sm" align="stretch">
          <ProductMockup {...item} sizePx={PICTURE_SIZE_PX} />
          {renderPath && (
            <ZoomableImage
              storagePath={renderPath}
              label={t('orders.approvedRender')}
              style={{
                width: PICTURE_SIZE_PX,
                border: 'var(--border)',
                background: getSurfaceColor(getProductAppearance(product, variant)),
              }}
            />
          )}
          <Stack gap={2} flex="1 1 260px" miw={0} pl={4}>
            <Group justify="space-between" align="baseline" wrap="nowrap">
              <Text fw={700} fz={15}>
                {formatGoodsLabel(item, language)}
              </Text>
              <Text fw={800} fz={17} flex="none">
                {t('orders.pieceCount', { count: item.quantity })}
              </Text>
            </Group>
            <Text size="sm">{item.title}</Text>
            <Text size="xs" c="dimmed" mb="auto">
              {t('orders.printArea', variant.printAreaMm)} ·{' '}
              {t('orders.unitPrice', { price: formatJpy(item.unitPriceJpy) })}
            </Text>
            {renderPath && order.paymentStatus === 'charged' && (
              <ProductionFileButtons orderId={order.id} itemId={item.id} />
            )}
          </Stack>
        </Group>
        {acknowledgedWarnings.length > 0 && (
          <Notice tone="warning">
            <WarningList warnings={acknowledgedWarnings} />
          </Notice>
        )}
      </Stack>
    </Panel>
  );
}
