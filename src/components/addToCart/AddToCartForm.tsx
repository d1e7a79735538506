import { calculateDeliverySchedule } from '@surimono/contracts/deliverySchedule';
import { listColorVariants } from '@surimono/contracts/variantOptions';
import { BLEED_MM, convertMmToPx, getPrintAreaSize, refitDocument } from '@surimono/document';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ArrivalEstimate } from '@/components/cart/ArrivalEstimate';
import { Notice } from '@/components/common/Notice';
import { SectionHeading } from '@/components/common/SectionHeading';
import { ProductColorPicker } from '@/components/products/ProductColorPicker';
import { ProductSizeSelect } from '@/components/products/ProductSizeSelect';
import { SkinTonePicker } from '@/components/products/SkinTonePicker';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useGoodsForm } from '@/hooks/useGoodsForm';
import { useLocale } from '@/i18n/useLocale';
import type { ProductDesign } from '@/queries/productDesign';
import { spacing } from '@/theme';
import { InCartNotice } from './InCartNotice';
import { ProofApproval } from './ProofApproval';
import { SizeChartSheet } from './SizeChartSheet';
import { SizeQuantityRow } from './SizeQuantityRow';

export function AddToCartForm({ design }: { design: ProductDesign }) {
  const { t } = useTranslation();
  const { selectText } = useLocale();
  const { designs } = useWorkspace();
  const { draft, product } = design;
  const { variant, sizes, selectVariant, setQuantity } = useGoodsForm(product, design.variant);
  const [isChartOpen, setIsChartOpen] = useState(false);

  const isRefitted = variant.formatId !== draft.formatId;
  const { w, h } = variant.printAreaMm;
  const document = useMemo(
    () =>
      isRefitted
        ? refitDocument(design.document, getPrintAreaSize({ w, h }), convertMmToPx(BLEED_MM))
        : design.document,
    [design.document, isRefitted, w, h],
  );
  const colorVariants = listColorVariants(product, variant);
  const lines = sizes.flatMap(({ quantity, ...size }) =>
    quantity ? [{ ...size, quantity, cartItemId: null }] : [],
  );

  function resolveDesignId() {
    const { id: variantId, formatId } = variant;
    if (isRefitted) {
      return designs.createDesign({ title: draft.title, formatId, variantId, document });
    }
    if (variantId !== draft.variantId) {
      designs.updateDesign(draft.id, { variantId });
    }
    return draft.id;
  }

  return (
    <ProofApproval
      screenTitle={t('commerce.addToCart.title')}
      submitLabel={t('commerce.addToCart.submit')}
      subject={{ title: draft.title, document, product, lines, resolveDesignId }}
      variant={variant}
      notice={<InCartNotice designId={draft.id} />}
      disabled={sizes.some(size => size.quantity === null)}
    >
      {isRefitted && <Notice message={t('commerce.addToCart.refitted')} />}
      {sizes.length === 0 && (
        <Notice tone="danger" message={t('commerce.errors.variant_unavailable')} />
      )}
      {colorVariants.some(({ id }) => id !== variant.id) && (
        <View style={styles.section}>
          <SectionHeading
            title={t('commerce.addToCart.color', {
              color: selectText(variant.colour, variant.colourJa),
            })}
          />
          <ProductColorPicker
            variants={colorVariants}
            selectedVariantId={variant.id}
            onSelect={selectVariant}
          />
        </View>
      )}
      {product.type === 'tattoo' && (
        <View style={styles.section}>
          <SectionHeading title={t('commerce.addToCart.skinTone')} />
          <SkinTonePicker />
        </View>
      )}
      <View style={styles.section}>
        <SectionHeading
          title={t('commerce.addToCart.sizeAndQuantity')}
          action={{ label: t('commerce.sizeChart.title'), onPress: () => setIsChartOpen(true) }}
          style={styles.actionHeading}
        />
        {product.variants.some(({ formatId }) => formatId !== variant.formatId) && (
          <ProductSizeSelect product={product} variant={variant} onSelect={selectVariant} />
        )}
        {sizes.map(size => (
          <SizeQuantityRow
            key={size.variant.sizeLabel}
            {...size}
            isOnlySize={sizes.length === 1}
            onChange={quantity => setQuantity(size.variant, quantity)}
          />
        ))}
      </View>
      <ArrivalEstimate
        arrivalDate={calculateDeliverySchedule(new Date(), product.productionDays).arrivalDate}
      />
      <SizeChartSheet
        product={product}
        variant={variant}
        visible={isChartOpen}
        onClose={() => setIsChartOpen(false)}
      />
    </ProofApproval>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  actionHeading: { marginBottom: -spacing.sm },
});
