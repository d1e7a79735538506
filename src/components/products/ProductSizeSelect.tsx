import type { Product, ProductVariant } from '@surimono/contracts/products';
import { listSizeVariants } from '@surimono/contracts/variantOptions';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/common/SelectField';
import { useLocale } from '@/i18n/useLocale';

interface ProductSizeSelectProps {
  product: Pick<Product, 'variants'>;
  variant: ProductVariant;
  onSelect(variant: ProductVariant): void;
}

export function ProductSizeSelect({ product, variant, onSelect }: ProductSizeSelectProps) {
  const { t } = useTranslation();
  const { selectText } = useLocale();
  const sizeVariants = listSizeVariants(product, variant);
  return (
    <SelectField
      label={t('print.product.size')}
      options={sizeVariants.map(({ id, sizeLabel, sizeLabelJa }) => ({
        value: id,
        label: selectText(sizeLabel, sizeLabelJa),
      }))}
      value={variant.id}
      onChange={variantId => onSelect(sizeVariants.find(({ id }) => id === variantId) ?? variant)}
    />
  );
}
