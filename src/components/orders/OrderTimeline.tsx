import type { Order, OrderEvent } from '@surimono/contracts/orders';
import { isTerminalOrderStatus, type OrderStatus } from '@surimono/contracts/orderTransitions';
import { formatDeliveryDate } from '@surimono/contracts/deliverySchedule';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ThemedText } from '@/components/common/ThemedText';
import { useLocale } from '@/i18n/useLocale';
import { createThemedStyles, radii, spacing } from '@/theme';

const FULFILLMENT_STATUSES = ['paid', 'in_production', 'shipped', 'delivered'] as const;

function listUpcomingStatuses(status: OrderStatus) {
  const currentIndex = FULFILLMENT_STATUSES.findIndex(candidate => candidate === status);
  return isTerminalOrderStatus(status) ? [] : FULFILLMENT_STATUSES.slice(currentIndex + 1);
}

/** The order's events, followed by the steps that it has yet to reach. */
export function OrderTimeline({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { language, formatDateTime } = useLocale();
  const styles = useStyles();
  const expectedDates: Partial<Record<OrderStatus, string>> = {
    shipped: order.shipByDate,
    delivered: order.arrivalDate,
  };
  const getEventLabel = ({ type, status }: OrderEvent) =>
    t(`commerce.events.${type === 'status_changed' ? status : type}`);

  const steps = [
    ...order.events.map(event => ({
      key: event.id,
      label: getEventLabel(event),
      time: formatDateTime(event.createdAt),
      isReached: true,
    })),
    ...listUpcomingStatuses(order.status).map(status => ({
      key: status,
      label: t(`commerce.upcomingSteps.${status}`),
      time:
        expectedDates[status] &&
        t('commerce.order.expected', { date: formatDeliveryDate(expectedDates[status], language) }),
      isReached: false,
    })),
  ];

  return (
    <View role="list" aria-label={t('commerce.order.timeline')}>
      {steps.map(({ key, label, time, isReached }, index) => {
        const nextStep = steps[index + 1];
        return (
          <View key={key} role="listitem" accessible style={styles.step}>
            <View style={styles.track}>
              <View style={[styles.marker, isReached && styles.reached]} />
              {nextStep && (
                <View style={[styles.connector, nextStep.isReached && styles.reached]} />
              )}
            </View>
            <View style={[styles.texts, nextStep && styles.spaced]}>
              <ThemedText bold={isReached} tone={isReached ? 'primary' : 'muted'}>
                {label}
              </ThemedText>
              {time !== undefined && (
                <ThemedText variant="footnote" tone="muted" tabular>
                  {time}
                </ThemedText>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const MARKER_OFFSET = 5;

const useStyles = createThemedStyles(colors => ({
  step: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center', top: MARKER_OFFSET },
  marker: {
    width: 12,
    height: 12,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.textMuted,
  },
  connector: { flex: 1, width: 2, backgroundColor: `${colors.textMuted}40` },
  reached: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  spaced: { paddingBottom: spacing.lg },
}));
