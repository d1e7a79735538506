import { Button } from '@mantine/core';
import { CloudAlert } from 'lucide-react';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useLocale } from '../../hooks/useLocale';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useLocale();
  const getErrorMessage = useErrorMessage();
  return (
    <EmptyState icon={CloudAlert} title={t('common.loadFailed')} message={getErrorMessage(error)}>
      <Button variant="default" mt="sm" onClick={onRetry}>
        {t('common.retry')}
      </Button>
    </EmptyState>
  );
}
