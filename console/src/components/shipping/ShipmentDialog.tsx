import { Button, Group, Stack, TextInput } from '@mantine/core';
import { type Order, shipmentSchema } from '@surimono/contracts/orders';
import { hasWrongCheckDigit } from '@surimono/contracts/staff/shipping';
import { z } from 'zod';
import { useLocale } from '../../hooks/useLocale';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useUsualCarrier } from '../../hooks/useUsualCarrier';
import { useChangeOrderStatus, useCorrectShipment } from '../../queries/orders';
import { Dialog } from '../common/Dialog';
import { ErrorNotice } from '../common/ErrorNotice';
import { Notice } from '../common/Notice';
import { CarrierField } from './CarrierField';

const completeShipmentSchema = shipmentSchema.pipe(
  z.object({ trackingNo: z.string().min(1), carrier: z.string().min(1) }),
);

interface ShipmentDialogProps {
  order: Order;
  /** Fixed when the dialog opens, so that it cannot overwrite a concurrent shipment. */
  isCorrection: boolean;
  onClose(): void;
}

export function ShipmentDialog({ order, isCorrection, onClose }: ShipmentDialogProps) {
  const { t } = useLocale();
  const [usualCarrier, setUsualCarrier] = useUsualCarrier();
  const form = useSchemaForm(completeShipmentSchema, {
    carrier: order.carrier ?? usualCarrier,
    trackingNo: order.trackingNo ?? '',
  });
  const changeStatus = useChangeOrderStatus(order.id);
  const correctShipment = useCorrectShipment(order.id);
  const { error, isPending } = isCorrection ? correctShipment : changeStatus;

  const handleSubmit = form.onSubmit(shipment => {
    setUsualCarrier(shipment.carrier);
    if (isCorrection) {
      correctShipment.mutate(shipment, { onSuccess: onClose });
    } else {
      changeStatus.mutate({ ...shipment, status: 'shipped' }, { onSuccess: onClose });
    }
  });

  return (
    <Dialog
      title={
        isCorrection
          ? t('shipping.correct')
          : t('shipping.shipOrder', { orderNumber: order.orderNumber })
      }
      onClose={onClose}
    >
      <form noValidate onSubmit={handleSubmit}>
        <Stack>
          <CarrierField {...form.getInputProps('carrier')} />
          <TextInput
            label={t('shipping.trackingNo')}
            description={t('shipping.mailHint')}
            autoComplete="off"
            data-autofocus
            {...form.getInputProps('trackingNo')}
          />
          {hasWrongCheckDigit(form.values.trackingNo) && (
            <Notice tone="warning">{t('shipping.checkDigitWarning')}</Notice>
          )}
          <ErrorNotice error={error} />
          <Group justify="end" gap="xs">
            <Button variant="default" onClick={onClose}>
              {t('common.back')}
            </Button>
            <Button type="submit" loading={isPending}>
              {isCorrection ? t('common.save') : t('shipping.markShipped')}
            </Button>
          </Group>
        </Stack>
      </form>
    </Dialog>
  );
}
