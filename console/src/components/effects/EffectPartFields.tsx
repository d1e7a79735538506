import { Group, Stack } from '@mantine/core';
import { useLocale } from '../../hooks/useLocale';
import { HexColorField } from '../common/HexColorField';
import { PercentSlider } from './PercentSlider';

const COLOR_FIELDS = ['color', 'shadowColor', 'highlightColor', 'inkColor', 'paperColor'] as const;
const LENGTH_FIELDS = [
  'width',
  'offsetX',
  'offsetY',
  'blur',
  'padding',
  'radius',
  'cellSize',
] as const;

type LengthField = (typeof LENGTH_FIELDS)[number];

/** One primitive of an effect, such as an outline or a shadow. */
export type EffectPart = Partial<
  Record<(typeof COLOR_FIELDS)[number], string> & Record<LengthField, number>
>;

interface EffectPartFieldsProps<Part> {
  part: Part;
  /** The end of the length sliders, as a fraction of the font size or the image's shorter side. */
  maxLength: number;
  onChange(part: Part): void;
}

function getRange(field: LengthField, maxLength: number) {
  const minimums: Partial<Record<LengthField, number>> = {
    offsetX: -maxLength,
    offsetY: -maxLength,
    cellSize: 0.002,
  };
  return [minimums[field] ?? 0, maxLength] as const;
}

export function EffectPartFields<Part extends EffectPart>({
  part,
  maxLength,
  onChange,
}: EffectPartFieldsProps<Part>) {
  const { t } = useLocale();
  return (
    <Stack gap={6} flex={1}>
      <Group grow>
        {COLOR_FIELDS.map(
          field =>
            part[field] !== undefined && (
              <HexColorField
                key={field}
                label={t(`effects.fields.${field}`)}
                value={part[field]}
                onChange={color => onChange({ ...part, [field]: color })}
              />
            ),
        )}
      </Group>
      {LENGTH_FIELDS.map(
        field =>
          part[field] !== undefined && (
            <PercentSlider
              key={field}
              label={t(`effects.fields.${field}`)}
              range={getRange(field, maxLength)}
              value={part[field]}
              onChange={length => onChange({ ...part, [field]: length })}
            />
          ),
      )}
    </Stack>
  );
}
