import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { EmptyView } from './EmptyView';

export function OfflineView({ message }: { message?: string }) {
  const { t } = useTranslation();
  return (
    <EmptyView
      icon={WifiOff}
      title={t('common.offlineTitle')}
      message={message ?? t('common.offlineMessage')}
    />
  );
}
