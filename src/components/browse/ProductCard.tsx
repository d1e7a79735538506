import { formatJpy } from '@surimono/contracts/pricing';
import type { Product } from '@surimono/contracts/products';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/common/Card';
import { ThemedText } from '@/components/common/ThemedText';
import { Touchable } from '@/components/common/Touchable';
import { useLocale } from '@/i18n/useLocale';
import { useAppNavigation } from '@/navigation/routes';
import { spacing } from '@/theme';
import { ProductShowcase } from './ProductShowcase';
import { getLowestPriceJpy } from './productSummary';

export function ProductCard({ product }: { product: Product }) {
  const { t } = useTranslation();
  const { getName } = useLocale();
  const navigation = useAppNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('FormatPicker', { productId: product.id })}>
      <Card style={styles.card}>
        <ProductShowcase product={product} size={116} />
        <ThemedText bold>{getName(product)}</ThemedText>
        <ThemedText variant="footnote" tone="muted" tabular>
          {t('browse.home.fromPrice', { price: formatJpy(getLowestPriceJpy(product)) })}
        </ThemedText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, padding: spacing.md, paddingTop: spacing.sm } });
