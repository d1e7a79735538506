import { NativeSelect, Stack, TextInput } from '@mantine/core';
import { CARRIERS } from '@surimono/contracts/carriers';
import type { ReactNode } from 'react';
import { useLocale } from '../../hooks/useLocale';

interface CarrierFieldProps {
  /** A key of `CARRIERS`, or another carrier's name. */
  value?: string;
  description?: string;
  error?: ReactNode;
  onChange(carrier: string): void;
}

export function CarrierField({ value, description, error, onChange }: CarrierFieldProps) {
  const { t, getName } = useLocale();
  const isKnown = CARRIERS.some(({ key }) => key === value);
  return (
    <Stack gap="xs">
      <NativeSelect
        label={t('shipping.carrier')}
        description={description}
        data={[
          ...CARRIERS.map(carrier => ({ value: carrier.key, label: getName(carrier) })),
          { value: '', label: t('shipping.otherCarrier') },
        ]}
        value={isKnown ? value : ''}
        onChange={event => onChange(event.currentTarget.value)}
      />
      {!isKnown && (
        <TextInput
          label={t('shipping.carrierName')}
          value={value}
          error={error}
          onChange={event => onChange(event.currentTarget.value)}
        />
      )}
    </Stack>
  );
}
