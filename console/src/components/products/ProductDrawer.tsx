import type { Product } from '@surimono/contracts/products';
import { productChangesSchema } from '@surimono/contracts/staff/products';
import { useLocale } from '../../hooks/useLocale';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useEditProduct } from '../../queries/products';
import { FormDrawer } from '../common/FormDrawer';
import { NumberField } from '../common/NumberField';

export function ProductDrawer({ product, onClose }: { product: Product; onClose(): void }) {
  const { t, getName } = useLocale();
  const { productionDays, minTextSizeMm, minStrokeWidthMm } = product;
  const form = useSchemaForm(productChangesSchema, {
    productionDays,
    minTextSizeMm,
    minStrokeWidthMm,
  });
  const editProduct = useEditProduct(product.id);
  return (
    <FormDrawer
      title={getName(product)}
      widthPx={440}
      form={form}
      mutation={editProduct}
      onClose={onClose}
    >
      {productChangesSchema.keyof().options.map(field => (
        <NumberField
          key={field}
          label={t(`products.settings.${field}`)}
          description={t(`products.settingHints.${field}`)}
          {...form.getInputProps(field)}
        />
      ))}
    </FormDrawer>
  );
}
