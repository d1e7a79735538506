import { Anchor } from '@mantine/core';
import { formatCarrierName, getTrackingUrl } from '@surimono/contracts/carriers';
import type { Order } from '@surimono/contracts/orders';
import { useLocale } from '../../hooks/useLocale';
import { DetailList } from '../common/DetailList';
import { ShipByDate } from '../orders/ShipByDate';

export function DeliveryDetails({ order }: { order: Order }) {
  const { t, language, formatDate } = useLocale();
  const { carrier, trackingNo } = order;
  const trackingUrl = trackingNo && getTrackingUrl(carrier, trackingNo);
  return (
    <DetailList
      rows={[
        [t('orders.fields.shipBy'), <ShipByDate order={order} />],
        [t('orders.fields.arrival'), formatDate(order.arrivalDate)],
        [t('shipping.carrier'), carrier && formatCarrierName(carrier, language)],
        [
          t('shipping.trackingNo'),
          trackingUrl ? (
            <Anchor href={trackingUrl} target="_blank" rel="noreferrer" size="sm" fw={600}>
              {trackingNo}
            </Anchor>
          ) : (
            trackingNo
          ),
        ],
      ]}
    />
  );
}
