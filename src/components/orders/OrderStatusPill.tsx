import type { OrderStatus } from '@surimono/contracts/orderTransitions';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Printer from 'lucide-react-native/icons/printer';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '@/components/common/StatusPill';
import type { Tone } from '@/theme';

const STATUS_APPEARANCES: Record<OrderStatus, { tone: Tone; icon: LucideIcon }> = {
  pending_payment: { tone: 'warning', icon: Clock },
  paid: { tone: 'info', icon: CircleCheck },
  in_production: { tone: 'accent', icon: Printer },
  shipped: { tone: 'success', icon: Truck },
  delivered: { tone: 'success', icon: PackageCheck },
  cancelled: { tone: 'muted', icon: Ban },
  payment_failed: { tone: 'danger', icon: CircleAlert },
};

export function OrderStatusPill({ status }: { status: OrderStatus }) {
  const { t } = useTranslation();
  return <StatusPill label={t(`commerce.statuses.${status}`)} {...STATUS_APPEARANCES[status]} />;
}
