import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '@/components/common/EmptyView';
import { LaunchView } from './LaunchView';

export function CrashView({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <LaunchView>
      <EmptyView
        icon={TriangleAlert}
        tone="danger"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
      />
    </LaunchView>
  );
}
