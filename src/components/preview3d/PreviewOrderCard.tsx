import type { Product, ProductVariant } from '@surimono/contracts/products';
import { listColorVariants } from '@surimono/contracts/variantOptions';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/common/Button';
import { ThemedText } from '@/components/common/ThemedText';
import { ProductColorPicker } from '@/components/products/ProductColorPicker';
import { ProductSizeSelect } from '@/components/products/ProductSizeSelect';
import { VariantSummary } from '@/components/products/VariantSummary';
import { createThemedStyles, MAX_CONTENT_WIDTH, radii, spacing } from '@/theme';

interface PreviewOrderCardProps {
  product: Product;
  variant: ProductVariant;
  /** The variant's print area differs from the design's. */
  isRefitted: boolean;
  onSelectVariant(variant: ProductVariant): void;
  onAddToCart(): void;
}

export function PreviewOrderCard({
  product,
  variant,
  isRefitted,
  onSelectVariant,
  onAddToCart,
}: PreviewOrderCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.card,
        { marginBottom: -insets.bottom, paddingBottom: Math.max(insets.bottom, spacing.md) },
      ]}
    >
      <View style={styles.column}>
        <VariantSummary product={product} variant={variant} />
        {isRefitted && (
          <ThemedText role="status" variant="caption" tone="info">
            {t('print.preview.refitted')}
          </ThemedText>
        )}
        <ProductColorPicker
          variants={listColorVariants(product, variant)}
          selectedVariantId={variant.id}
          onSelect={onSelectVariant}
        />
        <View style={styles.row}>
          <View style={styles.size}>
            <ProductSizeSelect product={product} variant={variant} onSelect={onSelectVariant} />
          </View>
          <Button
            label={t('print.preview.addToCart')}
            onPress={onAddToCart}
            style={styles.action}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surfaceCard,
    boxShadow: '0 -2px 12px #0000001F',
  },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  size: { flexGrow: 1, flexBasis: 140 },
  action: { flexGrow: 1, flexShrink: 1 },
}));
