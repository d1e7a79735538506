import type { OrderSummary } from '@surimono/contracts/orders';
import { formatJpy } from '@surimono/contracts/pricing';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GoodsRow } from '@/components/cart/GoodsRow';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { Icon } from '@/components/common/Icon';
import { ThemedText } from '@/components/common/ThemedText';
import { Touchable } from '@/components/common/Touchable';
import { spacing } from '@/theme';
import { OrderHeading } from './OrderHeading';

const MAX_VISIBLE_LINE_COUNT = 2;

export function OrderCard({ order, onPress }: { order: OrderSummary; onPress(): void }) {
  const { t } = useTranslation();
  const hiddenLineCount = order.items.length - MAX_VISIBLE_LINE_COUNT;
  return (
    <Touchable onPress={onPress}>
      <Card>
        <OrderHeading order={order} />
        {order.items.slice(0, MAX_VISIBLE_LINE_COUNT).map(item => (
          <GoodsRow key={item.id} item={item} thumbnailSize={68}>
            <ThemedText variant="footnote" tone="muted">
              {t('commerce.pieceCount', { count: item.quantity })}
            </ThemedText>
          </GoodsRow>
        ))}
        {hiddenLineCount > 0 && (
          <ThemedText variant="footnote" tone="muted">
            {t('commerce.orders.moreLines', { count: hiddenLineCount })}
          </ThemedText>
        )}
        <Divider />
        <View style={styles.footer}>
          <ThemedText variant="footnote" tone="muted" tabular style={styles.orderNumber}>
            {t('commerce.orders.number', { orderNumber: order.orderNumber })}
          </ThemedText>
          <ThemedText bold tabular>
            {formatJpy(order.totalJpy)}
          </ThemedText>
          <Icon icon={ChevronRight} tone="muted" size={18} />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  orderNumber: { flex: 1 },
});
