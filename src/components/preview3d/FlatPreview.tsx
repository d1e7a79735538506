import type { Product, ProductVariant } from '@surimono/contracts/products';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Notice } from '@/components/common/Notice';
import { ProductMockup } from '@/components/products/ProductMockup';
import { spacing } from '@/theme';

interface FlatPreviewProps {
  product: Product;
  variant: ProductVariant;
  artworkUri: string | undefined;
  message: string;
  onRetry(): void;
}

/** Replaces the 3D view when it cannot be shown. */
export function FlatPreview({ product, variant, artworkUri, message, onRetry }: FlatPreviewProps) {
  const { t } = useTranslation();
  const [size, setSize] = useState(0);
  return (
    <View style={styles.container}>
      <Notice
        tone="warning"
        title={t('print.preview.failedTitle')}
        message={message}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
      <View
        style={styles.picture}
        onLayout={({ nativeEvent: { layout } }) => setSize(Math.min(layout.width, layout.height))}
      >
        <ProductMockup product={product} variant={variant} size={size}>
          {artworkUri !== undefined && (
            <Image source={{ uri: artworkUri }} style={StyleSheet.absoluteFill} />
          )}
        </ProductMockup>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.sm, padding: spacing.lg },
  picture: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
