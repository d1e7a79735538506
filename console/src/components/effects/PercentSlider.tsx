import { Group, Slider, Text } from '@mantine/core';

interface PercentSliderProps {
  label: string;
  /** `value` and `range` are fractions. */
  value: number;
  range: readonly [minimum: number, maximum: number];
  onChange(value: number): void;
}

export function PercentSlider({
  label,
  value,
  range: [minimum, maximum],
  onChange,
}: PercentSliderProps) {
  return (
    <Group gap="sm" wrap="nowrap" h={28}>
      <Text fz={13} w={104}>
        {label}
      </Text>
      <Slider
        flex={1}
        size="sm"
        thumbSize={16}
        label={null}
        thumbLabel={label}
        min={minimum}
        max={maximum}
        step={maximum < 0.5 ? 0.001 : 0.01}
        value={value}
        onChange={onChange}
      />
      <Text fz={13} c="dimmed" w={48} ta="right">
        {Number((100 * value).toFixed(1))}%
      </Text>
    </Group>
  );
}
