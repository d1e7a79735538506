import { formatJpy } from '@surimono/contracts/pricing';
import type { Product, ProductVariant } from '@surimono/contracts/products';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '@/components/common/ThemedText';
import { useLocale } from '@/i18n/useLocale';
import { spacing } from '@/theme';

/** A variant's name, print area and unit price. */
export function VariantSummary({
  product,
  variant,
}: {
  product: Product;
  variant: ProductVariant;
}) {
  const { t } = useTranslation();
  const { getName, selectText } = useLocale();
  return (
    <View style={styles.row}>
      <View style={styles.description}>
        <ThemedText bold>
          {t('print.product.name', {
            product: getName(product),
            color: selectText(variant.colour, variant.colourJa),
          })}
        </ThemedText>
        <ThemedText variant="caption" tone="muted">
          {t('print.product.printArea', variant.printAreaMm)}
        </ThemedText>
      </View>
      <View style={styles.price}>
        <ThemedText variant="headline" tabular>
          {formatJpy(variant.unitPriceJpy)}
        </ThemedText>
        <ThemedText variant="caption" tone="muted">
          {t('print.product.taxIncluded')}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  description: { flex: 1 },
  price: { alignItems: 'flex-end' },
});
