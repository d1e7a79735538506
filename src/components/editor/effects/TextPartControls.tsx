import type { TextEffectParameters } from '@surimono/document';
import { EffectControls } from './EffectControls';
import type { TextPart } from './textParts';

interface TextPartControlsProps {
  /** One of the parts that `parameters` has. */
  part: TextPart;
  parameters: TextEffectParameters;
  onChange(parameters: TextEffectParameters): void;
}

export function TextPartControls({
  part: { kind, index },
  parameters,
  onChange,
}: TextPartControlsProps) {
  const { strokes, shadows, extrusion, label } = parameters;
  const changeFields = (fields: Partial<TextEffectParameters>) =>
    onChange({ ...parameters, ...fields });
  const replaceItem = <Item,>(items: Item[], replacement: Item) =>
    items.map((item, itemIndex) => (itemIndex === index ? replacement : item));

  switch (kind) {
    case 'strokes':
      return (
        <EffectControls
          effect={strokes[index]!}
          maximums={{ width: 0.3 }}
          onChange={stroke => changeFields({ strokes: replaceItem(strokes, stroke) })}
        />
      );
    case 'shadows':
      return (
        <EffectControls
          effect={shadows[index]!}
          maximums={{ blur: 0.4, offsetX: 0.5, offsetY: 0.5 }}
          onChange={shadow => changeFields({ shadows: replaceItem(shadows, shadow) })}
        />
      );
    case 'extrusion':
      return (
        <EffectControls
          effect={extrusion!}
          maximums={{ offsetX: 1.5, offsetY: 1.5 }}
          onChange={changed => changeFields({ extrusion: changed })}
        />
      );
    case 'label':
      return (
        <EffectControls
          effect={label!}
          maximums={{ padding: 1, radius: 1.5 }}
          onChange={changed => changeFields({ label: changed })}
        />
      );
  }
}
