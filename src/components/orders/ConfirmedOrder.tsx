import { formatDeliveryDate } from '@surimono/contracts/deliverySchedule';
import type { Order } from '@surimono/contracts/orders';
import { formatJpy, sumQuantities } from '@surimono/contracts/pricing';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GoodsThumbnail } from '@/components/cart/GoodsThumbnail';
import { SummaryRow } from '@/components/cart/SummaryRow';
import { Card } from '@/components/common/Card';
import { ThemedText } from '@/components/common/ThemedText';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useLocale } from '@/i18n/useLocale';
import { spacing } from '@/theme';
import { OrderStatusPill } from './OrderStatusPill';

const MAX_THUMBNAIL_COUNT = 4;

export function ConfirmedOrder({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { language } = useLocale();
  const { email } = useCurrentUser();
  // Several sizes of one design and color look the same.
  const distinctItems = [
    ...new Map(
      order.items.map(item => [`${item.renderPath}:${item.variant.colour}`, item]),
    ).values(),
  ].slice(0, MAX_THUMBNAIL_COUNT);
  return (
    <View style={styles.page}>
      <View style={styles.goods}>
        {distinctItems.map(item => (
          <GoodsThumbnail key={item.id} item={item} size={distinctItems.length === 1 ? 220 : 128} />
        ))}
      </View>
      <View style={styles.message}>
        <View>
          <OrderStatusPill status={order.status} />
        </View>
        <ThemedText role="heading" variant="largeTitle" centered>
          {t('commerce.confirmation.thanks')}
        </ThemedText>
        <ThemedText tone="muted" centered>
          {t('commerce.confirmation.mailed', { email })}
        </ThemedText>
      </View>
      <Card>
        <SummaryRow
          emphasized
          label={t('commerce.confirmation.arrival')}
          value={formatDeliveryDate(order.arrivalDate, language)}
        />
        <SummaryRow label={t('commerce.confirmation.orderNumber')} value={order.orderNumber} />
        <SummaryRow
          label={t('commerce.quantity.label')}
          value={t('commerce.pieceCount', { count: sumQuantities(order.items) })}
        />
        <SummaryRow label={t('commerce.totals.total')} value={formatJpy(order.totalJpy)} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
  goods: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
  message: { alignItems: 'center', gap: spacing.sm },
});
