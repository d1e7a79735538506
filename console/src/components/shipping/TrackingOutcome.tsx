import { Group } from '@mantine/core';
import { hasWrongCheckDigit, type TrackingRow } from '@surimono/contracts/staff/shipping';
import { CircleAlert, TriangleAlert } from 'lucide-react';
import { useLocale } from '../../hooks/useLocale';
import { StatusPill } from '../common/StatusPill';

const OUTCOME_TONES = { ship: 'success', correct: 'info', unchanged: 'muted' } as const;

export function TrackingOutcome({ row: { outcome, trackingNo } }: { row: TrackingRow }) {
  const { t } = useLocale();
  const label = t(`shipping.import.outcomes.${outcome}`);
  if (outcome === 'ship' || outcome === 'correct' || outcome === 'unchanged') {
    return (
      <Group gap={6}>
        <StatusPill label={label} tone={OUTCOME_TONES[outcome]} />
        {hasWrongCheckDigit(trackingNo) && (
          <StatusPill label={t('shipping.import.checkDigit')} tone="warning" icon={TriangleAlert} />
        )}
      </Group>
    );
  }
  return (
    <Group gap={8} wrap="nowrap" c="var(--dangerText)" fz={13}>
      <CircleAlert size={15} />
      {label}
    </Group>
  );
}
