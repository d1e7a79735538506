import { listColorVariants } from '@surimono/contracts/variantOptions';
import { useTranslation } from 'react-i18next';
import { ThemedText } from '@/components/common/ThemedText';
import { PanelScrollView } from '@/components/editor/controls/PanelScrollView';
import { ProductColorPicker } from '@/components/products/ProductColorPicker';
import { ProductSizeSelect } from '@/components/products/ProductSizeSelect';
import { SkinTonePicker } from '@/components/products/SkinTonePicker';
import { VariantSummary } from '@/components/products/VariantSummary';
import { useEditorDesign } from '@/contexts/EditorContext';

/** Chooses among the variants that share the design's print area. */
export function ProductPanel() {
  const { t } = useTranslation();
  const { product, variant, selectVariant } = useEditorDesign();
  if (!product || !variant) {
    return null;
  }
  const variants = product.variants.filter(({ formatId }) => formatId === variant.formatId);
  return (
    <PanelScrollView>
      <VariantSummary product={product} variant={variant} />
      {product.type === 'tattoo' ? (
        <>
          <SkinTonePicker />
          <ThemedText variant="footnote" tone="muted">
            {t('print.product.skinToneNote')}
          </ThemedText>
        </>
      ) : (
        <ProductColorPicker
          variants={listColorVariants({ variants }, variant)}
          selectedVariantId={variant.id}
          onSelect={selectVariant}
        />
      )}
      {variants.some(({ sizeLabel }) => sizeLabel !== variant.sizeLabel) && (
        <ProductSizeSelect product={{ variants }} variant={variant} onSelect={selectVariant} />
      )}
    </PanelScrollView>
  );
}
