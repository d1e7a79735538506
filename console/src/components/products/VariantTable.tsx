import { ColorSwatch, Group, Table, UnstyledButton } from '@mantine/core';
import { formatGoodsLabel } from '@surimono/contracts/lineItems';
import { formatJpy } from '@surimono/contracts/pricing';
import type { Product, ProductVariant } from '@surimono/contracts/products';
import { useLocale } from '../../hooks/useLocale';
import { ClickableRow } from '../common/ClickableRow';
import { Panel } from '../common/Panel';
import { ProductMockup } from '../common/ProductMockup';
import { StatusPill } from '../common/StatusPill';

function formatDimensions({ w, h, d }: { w: number; h: number; d?: number }): string {
  return [w, h, d].filter(Boolean).join(' × ');
}

export function VariantTable({
  product,
  onEdit,
}: {
  product: Product;
  onEdit(variant: ProductVariant): void;
}) {
  const { t, language, selectText } = useLocale();
  return (
    <Panel>
      <Table highlightOnHover miw={720}>
        <Table.Thead>
          <Table.Tr>
            <Table.Th>{t('products.size')}</Table.Th>
            <Table.Th>{t('products.color')}</Table.Th>
            <Table.Th>{t('products.body')}</Table.Th>
            <Table.Th>{t('products.printArea')}</Table.Th>
            <Table.Th>{t('orders.fields.status')}</Table.Th>
            <Table.Th ta="right">{t('products.price')}</Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {product.variants.map(variant => (
            <ClickableRow key={variant.id} onOpen={() => onEdit(variant)}>
              <Table.Td>
                <Group gap="sm" wrap="nowrap">
                  <ProductMockup product={product} variant={variant} sizePx={36} />
                  <UnstyledButton
                    fz="sm"
                    fw={700}
                    aria-label={t('common.edit', {
                      name: formatGoodsLabel({ product, variant }, language),
                    })}
                    onClick={() => onEdit(variant)}
                  >
                    {selectText(variant.sizeLabel, variant.sizeLabelJa)}
                  </UnstyledButton>
                </Group>
              </Table.Td>
              <Table.Td>
                <Group gap={8} wrap="nowrap">
                  <ColorSwatch
                    color={variant.colourHex}
                    size={16}
                    style={{ outline: '1px solid var(--mantine-color-default-border)' }}
                  />
                  {selectText(variant.colour, variant.colourJa)}
                </Group>
              </Table.Td>
              <Table.Td>{formatDimensions(variant.bodyMm)}</Table.Td>
              <Table.Td>{formatDimensions(variant.printAreaMm)}</Table.Td>
              <Table.Td>
                <StatusPill
                  label={t(variant.active ? 'products.active' : 'products.inactive')}
                  tone={variant.active ? 'success' : 'muted'}
                />
              </Table.Td>
              <Table.Td ta="right" fw={600}>
                {formatJpy(variant.unitPriceJpy)}
              </Table.Td>
            </ClickableRow>
          ))}
        </Table.Tbody>
      </Table>
    </Panel>
  );
}
