import {
  calculateDeliverySchedule,
  formatDeliveryDate,
} from '@surimono/contracts/deliverySchedule';
import { formatJpy } from '@surimono/contracts/pricing';
import type { Product, ProductVariant } from '@surimono/contracts/products';
import { listSizeVariants } from '@surimono/contracts/variantOptions';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProductShowcase } from '@/components/browse/ProductShowcase';
import { getLowestPriceJpy } from '@/components/browse/productSummary';
import { Icon } from '@/components/common/Icon';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { ThemedText } from '@/components/common/ThemedText';
import { Touchable } from '@/components/common/Touchable';
import { useLocale } from '@/i18n/useLocale';
import { spacing } from '@/theme';

interface ProductSizesCardProps {
  product: Product;
  preferredColour?: string;
  isExpanded: boolean;
  onToggle(): void;
  onSelect(variant: ProductVariant): void;
}

export function ProductSizesCard({
  product,
  preferredColour,
  isExpanded,
  onToggle,
  onSelect,
}: ProductSizesCardProps) {
  const { t } = useTranslation();
  const { language, getName, selectText } = useLocale();
  const { arrivalDate } = calculateDeliverySchedule(new Date(), product.productionDays);
  const variants = listSizeVariants(product, { colour: preferredColour });
  const [firstVariant] = variants;
  const hasOtherColors = product.variants.some(
    ({ active, colour }) => active && colour !== firstVariant?.colour,
  );
  const sharesFormat = variants.every(({ formatId }) => formatId === firstVariant?.formatId);
  return (
    <ListGroup>
      <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.summary}>
        <ProductShowcase product={product} size={92} />
        <View style={styles.labels}>
          <ThemedText variant="headline">{getName(product)}</ThemedText>
          <ThemedText tabular>
            {t('browse.home.fromPrice', { price: formatJpy(getLowestPriceJpy(product)) })}
          </ThemedText>
          <ThemedText variant="footnote" tone="muted">
            {t('browse.formats.arrival', { date: formatDeliveryDate(arrivalDate, language) })}
          </ThemedText>
        </View>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} tone="muted" size={18} />
      </Touchable>
      {isExpanded && firstVariant && hasOtherColors && (
        <ThemedText variant="footnote" tone="muted" style={styles.note}>
          {t(sharesFormat ? 'browse.formats.sharedFormatNote' : 'browse.formats.colorNote', {
            color: selectText(firstVariant.colour, firstVariant.colourJa),
          })}
        </ThemedText>
      )}
      {isExpanded &&
        variants.map(variant => (
          <ListRow
            key={variant.id}
            label={selectText(variant.sizeLabel, variant.sizeLabelJa)}
            description={t('browse.formats.printArea', variant.printAreaMm)}
            value={formatJpy(variant.unitPriceJpy)}
            onPress={() => onSelect(variant)}
          />
        ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
  },
  labels: { flex: 1 },
  note: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
