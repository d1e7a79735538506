import { Button, NativeSelect, SimpleGrid, Skeleton } from '@mantine/core';
import {
  importEncodingSchema,
  type TrackingPreviewQuery,
} from '@surimono/contracts/staff/shipping';
import { useState } from 'react';
import { useLocale } from '../../hooks/useLocale';
import { useToasts } from '../../hooks/useToasts';
import { useUsualCarrier } from '../../hooks/useUsualCarrier';
import { useImportShipments, usePreviewShipments } from '../../queries/shipping';
import { DrawerLayout } from '../common/DrawerLayout';
import { ErrorNotice } from '../common/ErrorNotice';
import { FileDropZone } from '../common/FileDropZone';
import { SideDrawer } from '../common/SideDrawer';
import { CarrierField } from './CarrierField';
import { TrackingPreview } from './TrackingPreview';

type ImportSettings = TrackingPreviewQuery & { file?: File };

export function TrackingImportDrawer({ onClose }: { onClose(): void }) {
  const { t } = useLocale();
  const { showBulkResult } = useToasts();
  const [usualCarrier] = useUsualCarrier();
  const [settings, setSettings] = useState<ImportSettings>({
    encoding: 'utf-8',
    carrier: usualCarrier,
  });
  const preview = usePreviewShipments();
  const importShipments = useImportShipments();
  const shipments = (preview.data ?? []).flatMap(({ orderId, outcome, trackingNo, carrier }) =>
    orderId && (outcome === 'ship' || outcome === 'correct')
      ? { orderId, action: outcome, trackingNo, carrier }
      : [],
  );

  function updateSettings(changes: Partial<ImportSettings>) {
    const { file, ...query } = { ...settings, ...changes };
    setSettings({ file, ...query });
    if (file) {
      preview.mutate({ file, ...query });
    }
  }

  function submitShipments() {
    importShipments.mutate(
      { shipments },
      {
        onSuccess(result) {
          showBulkResult(result);
          // A new preview shows what became of the skipped orders.
          return result.skippedOrderIds.length > 0 ? updateSettings({}) : onClose();
        },
      },
    );
  }

  return (
    <SideDrawer title={t('shipping.import.title')} size={900} onClose={onClose}>
      <DrawerLayout
        error={importShipments.error}
        actions={
          <>
            <Button variant="default" onClick={onClose}>
              {t('common.cancel')}
            </Button>
            <Button
              disabled={shipments.length === 0}
              loading={importShipments.isPending}
              onClick={submitShipments}
            >
              {t('shipping.import.submit', { count: shipments.length })}
            </Button>
          </>
        }
      >
        <FileDropZone
          label={settings.file?.name ?? t('shipping.import.drop')}
          hint={t('shipping.import.hint')}
          accept=".csv,.tsv,.txt"
          onDrop={([file]) => updateSettings({ file })}
        />
        <SimpleGrid cols={2}>
          <NativeSelect
            label={t('shipping.encoding')}
            data={importEncodingSchema.options.map(value => ({
              value,
              label: t(`shipping.encodings.${value}`),
            }))}
            value={settings.encoding}
            onChange={event =>
              updateSettings({ encoding: importEncodingSchema.parse(event.currentTarget.value) })
            }
          />
          <CarrierField
            description={t('shipping.import.carrierHint')}
            value={settings.carrier}
            onChange={carrier => updateSettings({ carrier })}
          />
        </SimpleGrid>
        <ErrorNotice error={preview.error} />
        {preview.isPending && <Skeleton height={160} aria-busy />}
        {preview.data && <TrackingPreview rows={preview.data} />}
      </DrawerLayout>
    </SideDrawer>
  );
}
