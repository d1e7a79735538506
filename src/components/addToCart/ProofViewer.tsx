import { formatGoodsLabel } from '@surimono/contracts/lineItems';
import type { Product, ProductVariant } from '@surimono/contracts/products';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/common/Card';
import { ProgressMeter } from '@/components/common/ProgressMeter';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { ThemedText } from '@/components/common/ThemedText';
import { ProductMockup } from '@/components/products/ProductMockup';
import type { PrintRender } from '@/hooks/usePrintRender';
import { useLocale } from '@/i18n/useLocale';
import { createThemedStyles, radii, spacing } from '@/theme';
import { PrintFileView } from './PrintFileView';

const MAX_STAGE_SIZE = 300;
const VIEWS = ['mockup', 'printFile'] as const;

interface ProofViewerProps {
  product: Product;
  variant: ProductVariant;
  render: PrintRender;
}

/** Shows the print render on the product or as the flat file. */
export function ProofViewer({
  product,
  variant,
  render: { renderRef, progress, error },
}: ProofViewerProps) {
  const { t } = useTranslation();
  const { language } = useLocale();
  const styles = useStyles();
  const [view, setView] = useState<(typeof VIEWS)[number]>('mockup');
  const [size, setSize] = useState(MAX_STAGE_SIZE);
  return (
    <Card style={styles.card}>
      <View
        style={[styles.stage, { minHeight: size }]}
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 && setSize(Math.min(layout.width, MAX_STAGE_SIZE))
        }
      >
        {view === 'printFile' && renderRef ? (
          <PrintFileView product={product} variant={variant} renderRef={renderRef} size={size} />
        ) : (
          <ProductMockup
            product={product}
            variant={variant}
            size={size}
            artworkPath={renderRef}
            artworkHasBleed
            label={formatGoodsLabel({ product, variant }, language)}
          />
        )}
        {!renderRef && !error && (
          <View aria-busy style={styles.progress}>
            <ThemedText variant="footnote" bold centered>
              {t('commerce.proof.rendering')}
            </ThemedText>
            <ProgressMeter label={t('commerce.proof.rendering')} fraction={progress} />
          </View>
        )}
      </View>
      <SegmentedControl
        options={VIEWS.map(value => ({ value, label: t(`commerce.proof.${value}`) }))}
        value={view}
        onChange={value => setView(value)}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { padding: spacing.md },
  stage: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  progress: {
    position: 'absolute',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceBase,
    boxShadow: '0 2px 12px #00000029',
  },
}));
