import { Button, Group, Loader, Text } from '@mantine/core';
import { Download } from 'lucide-react';
import { useLocale } from '../../hooks/useLocale';
import { useToasts } from '../../hooks/useToasts';
import { useDownloadProductionFile, useProductionSetQuery } from '../../queries/production';
import { ErrorNotice } from '../common/ErrorNotice';
import { Notice } from '../common/Notice';

export function ProductionFileButtons({ orderId, itemId }: { orderId: string; itemId: string }) {
  const { t } = useLocale();
  const { showError } = useToasts();
  const { data: productionSet, error } = useProductionSetQuery(orderId);
  const downloadFile = useDownloadProductionFile();
  if (error && !productionSet) {
    return <ErrorNotice error={error} />;
  }
  if (productionSet?.status === 'failed') {
    return <Notice tone="danger">{t('orders.files.failed')}</Notice>;
  }
  if (productionSet?.status !== 'ready') {
    return (
      <Group role="status" aria-busy gap="xs" h={30}>
        <Loader size={14} />
        <Text size="xs" c="dimmed">
          {t('orders.files.pending')}
        </Text>
      </Group>
    );
  }
  return (
    <Group gap={6}>
      {productionSet.files
        .filter(file => file.itemId === itemId)
        .map(file => (
          <Button
            key={file.kind}
            variant="default"
            size="xs"
            leftSection={<Download size={14} />}
            loading={downloadFile.isPending && downloadFile.variables.kind === file.kind}
            onClick={() => downloadFile.mutateAsync(file).catch(showError)}
          >
            {t(`orders.files.${file.kind}`)}
          </Button>
        ))}
    </Group>
  );
}
