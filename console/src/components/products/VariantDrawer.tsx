import { Button, Group, SimpleGrid, Switch, TextInput } from '@mantine/core';
import type { Product } from '@surimono/contracts/products';
import {
  isSameVariant,
  type VariantFields,
  variantFieldsSchema,
} from '@surimono/contracts/staff/products';
import { Copy } from 'lucide-react';
import { useLocale } from '../../hooks/useLocale';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSaveVariant } from '../../queries/products';
import { FormDrawer } from '../common/FormDrawer';
import { HexColorField } from '../common/HexColorField';
import { Notice } from '../common/Notice';
import { NumberField } from '../common/NumberField';
import { ProductMockup } from '../common/ProductMockup';
import { Section } from '../common/Section';

export interface VariantEdit {
  /** Absent for a new variant. */
  variantId?: string;
  initialValues: VariantFields;
}

interface VariantDrawerProps extends VariantEdit {
  product: Product;
  onDuplicate(values: VariantFields): void;
  onClose(): void;
}

export function VariantDrawer({
  product,
  variantId,
  initialValues,
  onDuplicate,
  onClose,
}: VariantDrawerProps) {
  const { t } = useLocale();
  const form = useSchemaForm(variantFieldsSchema, initialValues);
  const saveVariant = useSaveVariant(product.id, variantId);
  const { bodyMm, printAreaMm, colourHex } = form.values;
  const drawableVariant =
    variantFieldsSchema.safeParse({ ...initialValues, bodyMm, printAreaMm }).data ?? initialValues;
  return (
    <FormDrawer
      title={t(variantId ? 'products.editVariant' : 'products.addVariant')}
      widthPx={640}
      form={form}
      mutation={saveVariant}
      secondaryAction={
        variantId && (
          <Button
            variant="default"
            mr="auto"
            leftSection={<Copy size={16} />}
            onClick={() => !form.validate().hasErrors && onDuplicate(form.values)}
          >
            {t('common.duplicate')}
          </Button>
        )
      }
      onClose={onClose}
    >
      <Group align="start" gap="lg" wrap="nowrap">
        <ProductMockup
          product={product}
          variant={{ ...drawableVariant, colourHex }}
          sizePx={216}
          outlinesPrintArea
        />
        <SimpleGrid cols={2} flex={1} spacing="sm">
          <TextInput label={t('products.sizeLabel')} {...form.getInputProps('sizeLabel')} />
          <TextInput label={t('products.sizeLabelJa')} {...form.getInputProps('sizeLabelJa')} />
          <TextInput label={t('products.colorName')} {...form.getInputProps('colour')} />
          <TextInput label={t('products.colorNameJa')} {...form.getInputProps('colourJa')} />
          <div style={{ gridColumn: 'span 2' }}>
            <HexColorField
              label={t('products.swatch')}
              description={t('products.swatchHint')}
              value={colourHex}
              onChange={color => form.setFieldValue('colourHex', color)}
            />
          </div>
        </SimpleGrid>
      </Group>
      <Section title={t('products.body')}>
        <SimpleGrid cols={3}>
          <NumberField label={t('products.width')} {...form.getInputProps('bodyMm.w')} />
          <NumberField label={t('products.height')} {...form.getInputProps('bodyMm.h')} />
          {product.type === 'tote' && (
            <NumberField label={t('products.depth')} {...form.getInputProps('bodyMm.d')} />
          )}
        </SimpleGrid>
      </Section>
      <Section title={t('products.printArea')}>
        <SimpleGrid cols={3}>
          <NumberField label={t('products.width')} {...form.getInputProps('printAreaMm.w')} />
          <NumberField label={t('products.height')} {...form.getInputProps('printAreaMm.h')} />
        </SimpleGrid>
      </Section>
      <Section title={t('products.sale')}>
        <SimpleGrid cols={3}>
          <NumberField
            label={t('products.price')}
            leftSection="¥"

            {...form.getInputProps('unitPriceJpy')}
          />
        </SimpleGrid>
        <Switch
          label={t('products.active')}
          {...form.getInputProps('active', { type: 'checkbox' })}
        />
      </Section>
      {variantId && !isSameVariant(initialValues, form.values) && (
        <Notice tone="warning">{t('products.replacementNotice')}</Notice>
      )}
    </FormDrawer>
  );
}
