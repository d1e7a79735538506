import { formatJpy, type Totals } from '@surimono/contracts/pricing';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { SummaryRow } from './SummaryRow';

export function TotalsTable({ totals }: { totals: Totals }) {
  const { t } = useTranslation();
  return (
    <View style={styles.table}>
      <SummaryRow label={t('commerce.totals.subtotal')} value={formatJpy(totals.subtotalJpy)} />
      <SummaryRow
        label={t('commerce.totals.shipping')}
        value={totals.shippingJpy === 0 ? t('commerce.totals.free') : formatJpy(totals.shippingJpy)}
      />
      <SummaryRow
        emphasized
        label={t('commerce.totals.total')}
        value={formatJpy(totals.totalJpy)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ table: { gap: spacing.sm } });
