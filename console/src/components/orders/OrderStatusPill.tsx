import type { OrderStatus } from '@surimono/contracts/orderTransitions';
import { Ban, CircleAlert, CircleCheck, Clock, PackageCheck, Printer, Truck } from 'lucide-react';
import { useLocale } from '../../hooks/useLocale';
import { type PillAppearance, StatusPill } from '../common/StatusPill';

const APPEARANCES: Record<OrderStatus, PillAppearance> = {
  pending_payment: { tone: 'warning', icon: Clock },
  paid: { tone: 'info', icon: CircleCheck },
  in_production: { tone: 'accent', icon: Printer },
  shipped: { tone: 'success', icon: Truck },
  delivered: { tone: 'success', icon: PackageCheck },
  cancelled: { tone: 'muted', icon: Ban },
  payment_failed: { tone: 'danger', icon: CircleAlert },
};

export function OrderStatusPill({ status }: { status: OrderStatus }) {
  const { t } = useLocale();
  return <StatusPill label={t(`orders.statuses.${status}`)} {...APPEARANCES[status]} />;
}
