import { ColorInput } from '@mantine/core';
import { colorSchema } from '@surimono/document';
import { useState } from 'react';

interface HexColorFieldProps {
  label: string;
  description?: string;
  /** `#RRGGBB`, or `#RRGGBBAA` if it is translucent. */
  value: string;
  onChange(color: string): void;
}

/** Reports only complete colors, so that a preview never receives half-typed text. */
export function HexColorField({ value, onChange, ...inputProps }: HexColorFieldProps) {
  const [typedText, setTypedText] = useState<string>();
  return (
    <ColorInput
      {...inputProps}
      format="hexa"
      withEyeDropper={false}
      fixOnBlur={false}
      value={typedText ?? value}
      onChange={text => {
        setTypedText(text);
        const color = text
          .normalize('NFKC')
          .trim()
          .toUpperCase()
          .replace(/^#?(\w{6})(FF$)?/, '#$1');
        if (colorSchema.safeParse(color).success) {
          onChange(color);
        }
      }}
      onBlur={() => setTypedText(undefined)}
    />
  );
}
