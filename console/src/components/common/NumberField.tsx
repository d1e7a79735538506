import { TextInput, type TextInputProps } from '@mantine/core';
import { convertToHalfWidth, parseInteger } from '@surimono/contracts/inputNormalization';

interface NumberFieldProps extends Omit<TextInputProps, 'onChange'> {
  /** Receives the text itself if it is not a number, which the form's schema then refuses. */
  onChange(value: number | string): void;
}

function parseNumber(text: string): number | null {
  const halfWidthText = convertToHalfWidth(text).replace('。', '.');
  return /^\d*\.\d{1,2}$/.test(halfWidthText) ? Number(halfWidthText) : parseInteger(text);
}

/** Accepts full-width digits and thousands separators, and never rewrites what is being typed. */
export function NumberField({ value, onChange, ...inputProps }: NumberFieldProps) {
  return (
    <TextInput
      {...inputProps}
      inputMode="decimal"
      autoComplete="off"
      defaultValue={value}
      onChange={({ currentTarget }) =>
        onChange(parseNumber(currentTarget.value) ?? currentTarget.value)
      }
    />
  );
}
