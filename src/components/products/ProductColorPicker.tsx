import type { ProductVariant } from '@surimono/contracts/products';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ColorSwatch } from '@/components/common/ColorSwatch';
import { useLocale } from '@/i18n/useLocale';
import { spacing } from '@/theme';

interface ProductColorPickerProps {
  /** One variant per color. */
  variants: readonly ProductVariant[];
  selectedVariantId: string;
  onSelect(variant: ProductVariant): void;
}

export function ProductColorPicker({
  variants,
  selectedVariantId,
  onSelect,
}: ProductColorPickerProps) {
  const { t } = useTranslation();
  const { selectText } = useLocale();
  return (
    <View role="radiogroup" aria-label={t('print.product.color')} style={styles.row}>
      {variants.map(variant => (
        <ColorSwatch
          key={variant.colour}
          color={variant.colourHex}
          label={selectText(variant.colour, variant.colourJa)}
          isSelected={variant.id === selectedVariantId}
          onPress={() => onSelect(variant)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
