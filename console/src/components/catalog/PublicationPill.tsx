import { getTokyoDate } from '@surimono/contracts/deliverySchedule';
import type { PublicationFields } from '@surimono/contracts/staff/publication';
import { useLocale } from '../../hooks/useLocale';
import { StatusPill } from '../common/StatusPill';

const STATE_TONES = {
  draft: 'muted',
  scheduled: 'info',
  published: 'success',
  withdrawn: 'warning',
} as const;

export function PublicationPill({ state, publishedAt }: PublicationFields) {
  const { t, formatDate } = useLocale();
  const label =
    state === 'scheduled' && publishedAt
      ? t('catalog.publication.from', { date: formatDate(getTokyoDate(new Date(publishedAt))) })
      : t(`catalog.publication.states.${state}`);
  return <StatusPill label={label} tone={STATE_TONES[state]} />;
}
