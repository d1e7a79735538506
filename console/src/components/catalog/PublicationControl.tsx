import { SegmentedControl, Text, TextInput } from '@mantine/core';
import type { FormErrors } from '@mantine/form';
import {
  type PublicationFields,
  type PublicationState,
  publicationStateSchema,
} from '@surimono/contracts/staff/publication';
import { useLocale } from '../../hooks/useLocale';
import { Section } from '../common/Section';

interface PublicationControlProps {
  form: {
    values: PublicationFields;
    errors: FormErrors;
    setValues(values: Partial<PublicationFields>): void;
  };
  /** An item that does not exist yet cannot be withdrawn. */
  isNew?: boolean;
}

/** Returns the value of a `datetime-local` input that shows `timestamp` in Asia/Tokyo. */
function formatInputValue(timestamp: string): string {
  return new Date(timestamp)
    .toLocaleString('sv-SE', { timeZone: 'Asia/Tokyo' })
    .replace(' ', 'T')
    .slice(0, 16);
}

export function PublicationControl({ form, isNew }: PublicationControlProps) {
  const { t } = useLocale();
  const { state, publishedAt } = form.values;
  const states = publicationStateSchema.options.filter(option => !isNew || option !== 'withdrawn');
  return (
    <Section title={t('catalog.publication.title')}>
      <SegmentedControl<PublicationState>
        aria-label={t('catalog.publication.title')}
        data={states.map(value => ({ value, label: t(`catalog.publication.states.${value}`) }))}
        value={state}
        onChange={value => form.setValues({ state: value, publishedAt: null })}
      />
      <Text size="xs" c="dimmed">
        {t(`catalog.publication.hints.${state}`)}
      </Text>
      {state === 'scheduled' && (
        <TextInput
          type="datetime-local"
          label={t('catalog.publication.time')}
          defaultValue={publishedAt ? formatInputValue(publishedAt) : ''}
          error={form.errors.publishedAt && t('catalog.publication.timeRequired')}
          onChange={({ currentTarget: { value } }) =>
            form.setValues({ publishedAt: value ? `${value}:00+09:00` : null })
          }
        />
      )}
    </Section>
  );
}
