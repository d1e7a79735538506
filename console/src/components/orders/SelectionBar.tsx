import { Button, CloseButton, Group, Paper, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { bulkStatusSchema, type StaffOrderSummary } from '@surimono/contracts/staff/orders';
import { FileSpreadsheet, FolderArchive } from 'lucide-react';
import { useLocale } from '../../hooks/useLocale';
import { useToasts } from '../../hooks/useToasts';
import { useDownloadArchive } from '../../queries/production';
import { PrintLink } from '../print/PrintLink';
import { AddressExportDialog } from '../shipping/AddressExportDialog';
import { BulkStatusButton } from './BulkStatusButton';

export function SelectionBar({
  orders,
  onClear,
}: {
  orders: StaffOrderSummary[];
  onClear(): void;
}) {
  const { t } = useLocale();
  const { showError } = useToasts();
  const downloadArchive = useDownloadArchive();
  const [isExporting, exportDialog] = useDisclosure();
  const orderIds = orders.map(order => order.id);
  return (
    <Paper
      role="region"
      aria-label={t('orders.bulk.label')}
      pos="sticky"
      bottom={16}
      p="xs"
      radius="lg"
      shadow="lg"
      withBorder
    >
      <Group gap={8}>
        <CloseButton size="lg" aria-label={t('orders.bulk.clear')} onClick={onClear} />
        <Text size="sm" fw={700} mr="auto">
          {t('orders.bulk.selected', { count: orders.length })}
        </Text>
        <PrintLink sheet="tickets" orderIds={orderIds} />
        <PrintLink sheet="pickList" orderIds={orderIds} />
        <Button
          variant="default"
          leftSection={<FolderArchive size={16} />}
          loading={downloadArchive.isPending}
          onClick={() => downloadArchive.mutateAsync(orderIds).catch(showError)}
        >
          {t('orders.bulk.archive')}
        </Button>
        <Button
          variant="default"
          leftSection={<FileSpreadsheet size={16} />}
          onClick={exportDialog.open}
        >
          {t('shipping.export.open')}
        </Button>
        {bulkStatusSchema.options.toReversed().map(status => (
          <BulkStatusButton key={status} orders={orders} status={status} />
        ))}
      </Group>
      {isExporting && <AddressExportDialog orderIds={orderIds} onClose={exportDialog.close} />}
    </Paper>
  );
}
