import { formatJpy, MIN_QUANTITY } from '@surimono/contracts/pricing';
import type { ProductVariant } from '@surimono/contracts/products';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QuantityError } from '@/components/cart/QuantityError';
import { QuantityStepper } from '@/components/cart/QuantityStepper';
import { ThemedText } from '@/components/common/ThemedText';
import { useLocale } from '@/i18n/useLocale';
import { spacing } from '@/theme';

interface SizeQuantityRowProps {
  variant: ProductVariant;
  /** Null while the typed text is invalid. */
  quantity: number | null;
  /** One of several sizes may be left at 0. */
  isOnlySize: boolean;
  onChange(quantity: number | null): void;
}

export function SizeQuantityRow({ variant, quantity, isOnlySize, onChange }: SizeQuantityRowProps) {
  const { t } = useTranslation();
  const sizeName = useLocale().selectText(variant.sizeLabel, variant.sizeLabelJa);
  const minimum = isOnlySize ? MIN_QUANTITY : 0;
  return (
    <>
      <View style={styles.row}>
        <View style={styles.texts}>
          <ThemedText bold>{isOnlySize ? t('commerce.quantity.label') : sizeName}</ThemedText>
          <ThemedText variant="footnote" tone="muted" tabular>
            {t('commerce.unitPrice', { price: formatJpy(variant.unitPriceJpy) })}
          </ThemedText>
        </View>
        <QuantityStepper
          goodsLabel={sizeName}
          value={quantity}
          minimum={minimum}
          onChange={onChange}
        />
      </View>
      {quantity === null && <QuantityError minimum={minimum} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
