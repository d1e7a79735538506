import { Button, Group, Radio, Stack } from '@mantine/core';
import {
  addressExportRequestSchema,
  type AddressExportRequest,
  unencodableAddressesSchema,
} from '@surimono/contracts/staff/shipping';
import { useState } from 'react';
import { RequestError } from '../../api/httpClient';
import { useLocale } from '../../hooks/useLocale';
import { useExportAddresses } from '../../queries/shipping';
import { Dialog } from '../common/Dialog';
import { ErrorNotice } from '../common/ErrorNotice';
import { Notice } from '../common/Notice';

export function AddressExportDialog({
  orderIds,
  onClose,
}: {
  orderIds: string[];
  onClose(): void;
}) {
  const { t, language } = useLocale();
  const [encoding, setEncoding] = useState<AddressExportRequest['encoding']>('utf-8');
  const { mutate, reset, error, isPending } = useExportAddresses();
  const flaggedOrders = unencodableAddressesSchema.safeParse(
    error instanceof RequestError && error.details,
  ).data?.orders;
  const exportableIds = orderIds.filter(
    orderId => !flaggedOrders?.some(({ id }) => id === orderId),
  );
  return (
    <Dialog title={t('shipping.export.title')} size={480} onClose={onClose}>
      <Stack>
        <Stack role="radiogroup" aria-label={t('shipping.encoding')} gap="sm">
          {addressExportRequestSchema.shape.encoding.options.map(option => (
            <Radio
              key={option}
              name="encoding"
              label={t(`shipping.encodings.${option}`)}
              description={t(`shipping.export.hints.${option}`)}
              checked={option === encoding}
              onChange={() => {
                setEncoding(option);
                reset();
              }}
            />
          ))}
        </Stack>
        {flaggedOrders ? (
          <Notice tone="danger">
            {t('shipping.export.unencodable')}
            {flaggedOrders.map(({ id, orderNumber, characters }) => (
              <div key={id}>
                <strong>
                  {orderNumber}: {characters.join(' ')}
                </strong>
              </div>
            ))}
          </Notice>
        ) : (
          <ErrorNotice error={error} />
        )}
        <Group justify="end" gap="xs">
          <Button variant="default" onClick={onClose}>
            {t('common.back')}
          </Button>
          <Button
            loading={isPending}
            disabled={exportableIds.length === 0}
            onClick={() =>
              mutate({ orderIds: exportableIds, encoding, language }, { onSuccess: onClose })
            }
          >
            {t(flaggedOrders ? 'shipping.export.submitOthers' : 'shipping.export.submit', {
              count: exportableIds.length,
            })}
          </Button>
        </Group>
      </Stack>
    </Dialog>
  );
}
