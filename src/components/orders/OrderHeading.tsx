import { formatDeliveryDate } from '@surimono/contracts/deliverySchedule';
import type { OrderSummary } from '@surimono/contracts/orders';
import { isTerminalOrderStatus } from '@surimono/contracts/orderTransitions';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '@/components/common/ThemedText';
import { useLocale } from '@/i18n/useLocale';
import { spacing } from '@/theme';
import { OrderStatusPill } from './OrderStatusPill';

/** An order's status and date, and its arrival date while it is on its way. */
export function OrderHeading({ order }: { order: OrderSummary }) {
  const { t } = useTranslation();
  const { language, formatDate } = useLocale();
  return (
    <>
      <View style={styles.row}>
        <OrderStatusPill status={order.status} />
        <ThemedText variant="footnote" tone="muted">
          {formatDate(order.createdAt)}
        </ThemedText>
      </View>
      {!isTerminalOrderStatus(order.status) && (
        <ThemedText variant="headline">
          {t('commerce.arrival.date', { date: formatDeliveryDate(order.arrivalDate, language) })}
        </ThemedText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
