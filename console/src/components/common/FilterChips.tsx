import { Group, UnstyledButton } from '@mantine/core';
import classes from './common.module.css';

interface FilterChipsProps<Value> {
  label: string;
  options: { value: Value; label: string; count?: number }[];
  value: Value;
  onChange(value: Value): void;
}

export function FilterChips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: FilterChipsProps<Value>) {
  return (
    <Group role="group" aria-label={label} gap={8}>
      {options.map(option => (
        <UnstyledButton
          key={option.value}
          className={classes.chip}
          aria-pressed={option.value === value}
          onClick={() => onChange(option.value)}
        >
          {option.label}
          {option.count !== undefined && <span style={{ fontWeight: 400 }}>{option.count}</span>}
        </UnstyledButton>
      ))}
    </Group>
  );
}
