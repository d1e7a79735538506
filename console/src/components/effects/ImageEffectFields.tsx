import { NativeSelect, Stack } from '@mantine/core';
import {
  IMAGE_ADJUSTMENTS,
  type ImageEffectParameters,
  type ImageFilter,
} from '@surimono/document';
import { useState } from 'react';
import { useLocale } from '../../hooks/useLocale';
import { Section } from '../common/Section';
import { EffectPartFields } from './EffectPartFields';
import { EffectPartList } from './EffectPartList';
import { PercentSlider } from './PercentSlider';

const MAX_LENGTH = 0.1;
const NEW_FILTERS: ImageFilter[] = [
  { type: 'duotone', shadowColor: '#1F2A48', highlightColor: '#FFD9E8' },
  { type: 'halftone', cellSize: 0.02, inkColor: '#141316', paperColor: '#FFFFFF' },
];

interface ImageEffectFieldsProps {
  parameters: ImageEffectParameters;
  onChange(parameters: ImageEffectParameters): void;
}

export function ImageEffectFields({ parameters, onChange }: ImageEffectFieldsProps) {
  const { t } = useLocale();
  const { filter } = parameters;
  // A color matrix has no controls, so it is offered only by a preset that already has one.
  const [filters] = useState(
    filter?.type === 'colorMatrix' ? [filter, ...NEW_FILTERS] : NEW_FILTERS,
  );
  return (
    <>
      <Section title={t('effects.parts.filter')}>
        <NativeSelect
          aria-label={t('effects.parts.filter')}
          data={[
            { value: '', label: t('common.none') },
            ...filters.map(({ type }) => ({ value: type, label: t(`effects.filters.${type}`) })),
          ]}
          value={filter?.type ?? ''}
          onChange={({ currentTarget }) =>
            onChange({
              ...parameters,
              filter: filters.find(({ type }) => type === currentTarget.value) ?? null,
            })
          }
        />
        {filter && filter.type !== 'colorMatrix' && (
          <EffectPartFields
            part={filter}
            maxLength={MAX_LENGTH}
            onChange={changedFilter => onChange({ ...parameters, filter: changedFilter })}
          />
        )}
        {filter && (
          <PercentSlider
            label={t('effects.fields.intensity')}
            range={[0, 1]}
            value={parameters.intensity}
            onChange={intensity => onChange({ ...parameters, intensity })}
          />
        )}
      </Section>
      <Section title={t('effects.parts.adjustments')}>
        <Stack gap={6}>
          {IMAGE_ADJUSTMENTS.map(({ field, minimum }) => (
            <PercentSlider
              key={field}
              label={t(`effects.fields.${field}`)}
              range={[minimum, 1]}
              value={parameters[field]}
              onChange={value => onChange({ ...parameters, [field]: value })}
            />
          ))}
        </Stack>
      </Section>
      <EffectPartList
        title={t('effects.parts.outline')}
        parts={[parameters.outline]}
        maxLength={MAX_LENGTH}
        newPart={{ color: '#FFFFFF', width: 0.03 }}
        onChange={([outline = null]) => onChange({ ...parameters, outline })}
      />
      <EffectPartList
        title={t('effects.parts.shadow')}
        parts={[parameters.shadow]}
        maxLength={MAX_LENGTH}
        newPart={{ color: '#00000073', offsetX: 0.02, offsetY: 0.02, blur: 0.02 }}
        onChange={([shadow = null]) => onChange({ ...parameters, shadow })}
      />
    </>
  );
}
