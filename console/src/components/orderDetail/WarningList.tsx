import type { AcknowledgedWarning } from '@surimono/contracts/lineItems';
import { useLocale } from '../../hooks/useLocale';
import { orders } from '../../i18n/en/orders';

const isKnownCode = (code: string): code is keyof typeof orders.warnings =>
  Object.hasOwn(orders.warnings, code);

export function WarningList({ warnings }: { warnings: AcknowledgedWarning[] }) {
  const { t } = useLocale();
  return (
    <div>
      <strong>{t('orders.acknowledgedWarnings')}</strong>
      {warnings.map(({ code, layerName }, index) => (
        <div key={index}>
          {[t(`orders.warnings.${isKnownCode(code) ? code : 'other'}`), layerName]
            .filter(Boolean)
            .join(' · ')}
        </div>
      ))}
    </div>
  );
}
