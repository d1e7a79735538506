import { Button, Group, Text, Title } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { Product } from '@surimono/contracts/products';
import { productChangesSchema } from '@surimono/contracts/staff/products';
import { Settings2 } from 'lucide-react';
import { useLocale } from '../../hooks/useLocale';
import { Panel } from '../common/Panel';
import { ProductMockup } from '../common/ProductMockup';
import { ProductDrawer } from './ProductDrawer';

export function ProductSettings({ product }: { product: Product }) {
  const { t, getName } = useLocale();
  const [isEditing, { open, close }] = useDisclosure();
  const [firstVariant] = product.variants;
  return (
    <Panel p="sm" pr="lg">
      <Group gap="xl">
        <Group mr="auto">
          {firstVariant && <ProductMockup product={product} variant={firstVariant} sizePx={76} />}
          <div>
            <Title order={2}>{getName(product)}</Title>
            <Text size="sm" c="dimmed">
              {t('products.activeCount', {
                count: product.variants.filter(({ active }) => active).length,
              })}
            </Text>
          </div>
        </Group>
        {productChangesSchema.keyof().options.map(field => (
          <div key={field}>
            <Text size="xs" c="dimmed">
              {t(`products.settings.${field}`)}
            </Text>
            <Text fz={20} fw={800}>
              {product[field]}
            </Text>
          </div>
        ))}
        <Button variant="default" leftSection={<Settings2 size={16} />} onClick={open}>
          {t('products.editSettings')}
        </Button>
      </Group>
      {isEditing && <ProductDrawer product={product} onClose={close} />}
    </Panel>
  );
}
