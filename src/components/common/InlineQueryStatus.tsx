import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useIsOnline } from '@/hooks/useIsOnline';
import { Notice } from './Notice';

interface InlineQueryStatusProps {
  query: { isError: boolean; refetch(): unknown };
  skeleton: ReactNode;
  noticeStyle?: StyleProp<ViewStyle>;
}

/** The offline, error or loading state of a query whose data fills only part of a screen. */
export function InlineQueryStatus({ query, skeleton, noticeStyle }: InlineQueryStatusProps) {
  const { t } = useTranslation();
  if (!useIsOnline()) {
    return (
      <Notice
        icon={WifiOff}
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
        style={noticeStyle}
      />
    );
  }
  if (query.isError) {
    const action = { label: t('common.retry'), onPress: query.refetch };
    return (
      <Notice tone="danger" message={t('common.errorTitle')} action={action} style={noticeStyle} />
    );
  }
  return skeleton;
}
