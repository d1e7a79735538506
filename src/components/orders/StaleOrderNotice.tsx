import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Notice } from '@/components/common/Notice';
import { useIsOnline } from '@/hooks/useIsOnline';

interface StaleOrderNoticeProps {
  query: { data: unknown; isError: boolean; refetch(): unknown };
  style?: StyleProp<ViewStyle>;
}

/** Warns that the statuses on screen are cached ones that could not be refreshed. */
export function StaleOrderNotice({ query, style }: StaleOrderNoticeProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (query.data === undefined || (isOnline && !query.isError)) {
    return null;
  }
  return (
    <Notice
      icon={WifiOff}
      title={t(isOnline ? 'commerce.orders.refreshFailed' : 'common.offlineTitle')}
      message={t('commerce.orders.stale')}
      action={isOnline ? { label: t('common.retry'), onPress: query.refetch } : undefined}
      style={style}
    />
  );
}
