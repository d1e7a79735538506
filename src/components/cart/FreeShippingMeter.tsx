import { formatJpy, FREE_SHIPPING_THRESHOLD_JPY } from '@surimono/contracts/pricing';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressMeter } from '@/components/common/ProgressMeter';
import { ThemedText } from '@/components/common/ThemedText';
import { spacing } from '@/theme';

export function FreeShippingMeter({ subtotalJpy }: { subtotalJpy: number }) {
  const { t } = useTranslation();
  const remainingJpy = FREE_SHIPPING_THRESHOLD_JPY - subtotalJpy;
  const isFree = remainingJpy <= 0;
  const label = isFree
    ? t('commerce.cart.freeShippingReached')
    : t('commerce.cart.freeShippingRemaining', { amount: formatJpy(remainingJpy) });
  return (
    <View style={styles.meter}>
      <ThemedText variant="footnote" bold tone={isFree ? 'success' : 'primary'}>
        {label}
      </ThemedText>
      <ProgressMeter
        label={label}
        fraction={subtotalJpy / FREE_SHIPPING_THRESHOLD_JPY}
        tone={isFree ? 'success' : 'accent'}
      />
    </View>
  );
}

const styles = StyleSheet.create({ meter: { gap: spacing.sm, paddingBottom: spacing.xs } });
