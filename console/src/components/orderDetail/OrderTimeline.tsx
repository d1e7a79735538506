import { Text, Timeline } from '@mantine/core';
import type { OrderEvent } from '@surimono/contracts/orders';
import { useLocale } from '../../hooks/useLocale';

export function OrderTimeline({ events }: { events: OrderEvent[] }) {
  const { t, formatDateTime } = useLocale();
  return (
    <Timeline
      role="list"
      active={events.length}
      bulletSize={12}
      lineWidth={2}
      style={{ '--mantine-spacing-xl': '14px' }}
    >
      {events.map(({ id, type, status, actorName, actorRole, createdAt }) => (
        <Timeline.Item
          key={id}
          role="listitem"
          title={t(`orders.events.${type === 'status_changed' ? status : type}`)}
        >
          <Text size="xs" c="dimmed">
            {actorName ?? t(`orders.actors.${actorRole}`)} · {formatDateTime(createdAt)}
          </Text>
        </Timeline.Item>
      ))}
    </Timeline>
  );
}
