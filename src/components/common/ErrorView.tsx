import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { EmptyView } from './EmptyView';

export function ErrorView({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <EmptyView
      icon={CircleAlert}
      tone="danger"
      title={t('common.errorTitle')}
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), variant: 'tonal', onPress: onRetry }}
    />
  );
}
