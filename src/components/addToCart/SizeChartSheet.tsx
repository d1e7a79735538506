import { formatJpy } from '@surimono/contracts/pricing';
import type { Product, ProductVariant } from '@surimono/contracts/products';
import { listSizeVariants } from '@surimono/contracts/variantOptions';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Sheet } from '@/components/common/Sheet';
import { ThemedText } from '@/components/common/ThemedText';
import { useLocale } from '@/i18n/useLocale';
import { createThemedStyles, spacing } from '@/theme';

const COLUMN_WEIGHTS = [1.4, 1.05, 1, 0.85];

interface SizeChartSheetProps {
  product: Product;
  variant: ProductVariant;
  visible: boolean;
  onClose(): void;
}

function formatCentimeters({ w, h, d }: { w: number; h: number; d?: number }) {
  return (d ? [w, h, d] : [w, h]).map(lengthMm => lengthMm / 10).join('×');
}

export function SizeChartSheet({ product, variant, ...sheetProps }: SizeChartSheetProps) {
  const { t } = useTranslation();
  const { selectText } = useLocale();
  const styles = useStyles();
  const header = (['size', 'body', 'printArea', 'price'] as const).map(name =>
    t(`commerce.sizeChart.${name}`),
  );
  const rows = listSizeVariants(product, variant).map(size => [
    selectText(size.sizeLabel, size.sizeLabelJa),
    formatCentimeters(size.bodyMm),
    formatCentimeters(size.printAreaMm),
    formatJpy(size.unitPriceJpy),
  ]);
  return (
    <Sheet {...sheetProps} title={t('commerce.sizeChart.title')}>
      <ThemedText variant="footnote" tone="muted">
        {t(`commerce.sizeChart.notes.${product.type}`)}
      </ThemedText>
      <View role="table" aria-label={t('commerce.sizeChart.title')} tabIndex={0}>
        {[header, ...rows].map((cells, rowIndex) => (
          <View key={rowIndex} role="row" style={styles.row}>
            {cells.map((cell, columnIndex) => (
              <ThemedText
                key={columnIndex}
                role={rowIndex === 0 ? 'columnheader' : 'cell'}
                variant="footnote"
                tabular
                tone={rowIndex === 0 ? 'muted' : 'primary'}
                bold={rowIndex === 0 || columnIndex === 0}
                style={[{ flex: COLUMN_WEIGHTS[columnIndex] }, columnIndex > 0 && styles.number]}
              >
                {cell}
              </ThemedText>
            ))}
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.surfaceControl,
  },
  number: { textAlign: 'right' },
}));
