import { Switch } from '@mantine/core';
import type { TextEffectParameters } from '@surimono/document';
import { useLocale } from '../../hooks/useLocale';
import { EffectPartList } from './EffectPartList';

const MAX_PART_COUNT = 4;

interface TextEffectFieldsProps {
  parameters: TextEffectParameters;
  onChange(parameters: TextEffectParameters): void;
}

export function TextEffectFields({ parameters, onChange }: TextEffectFieldsProps) {
  const { t } = useLocale();
  return (
    <>
      <EffectPartList
        title={t('effects.parts.outline')}
        parts={parameters.strokes}
        maxCount={MAX_PART_COUNT}
        maxLength={0.3}
        newPart={{ color: '#FF4F9A', width: 0.06 }}
        onChange={strokes => onChange({ ...parameters, strokes })}
      />
      <EffectPartList
        title={t('effects.parts.shadow')}
        parts={parameters.shadows}
        maxCount={MAX_PART_COUNT}
        maxLength={0.4}
        newPart={{ color: '#00000073', offsetX: 0.05, offsetY: 0.05, blur: 0.04 }}
        onChange={shadows => onChange({ ...parameters, shadows })}
      />
      <EffectPartList
        title={t('effects.parts.extrusion')}
        parts={[parameters.extrusion]}
        maxLength={1}
        newPart={{ color: '#22D3EE', offsetX: 0.1, offsetY: 0.1 }}
        onChange={([extrusion = null]) => onChange({ ...parameters, extrusion })}
      />
      <EffectPartList
        title={t('effects.parts.label')}
        parts={[parameters.label]}
        maxLength={1}
        newPart={{ color: '#FFD83D', padding: 0.2, radius: 0.2 }}
        onChange={([label = null]) => onChange({ ...parameters, label })}
      />
      <Switch
        label={t('effects.hollow')}
        checked={parameters.hollow}
        onChange={event => onChange({ ...parameters, hollow: event.currentTarget.checked })}
      />
    </>
  );
}
