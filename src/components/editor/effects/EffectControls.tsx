import { colord } from 'colord';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ColorField } from '../controls/ColorField';
import { PanelSlider } from '../controls/PanelSlider';
import { formatPercent } from '../controls/valueFormats';

type LengthField = 'width' | 'offsetX' | 'offsetY' | 'blur' | 'padding' | 'radius';

const RGB_LENGTH = '#RRGGBB'.length;

interface EffectControlsProps<Field extends LengthField, Effect> {
  effect: Effect;
  /** The largest value of each length, in display order. Offsets run as far in both directions. */
  maximums: Record<Field, number>;
  onChange(effect: Effect): void;
}

/** The lengths, color and opacity of an outline, shadow, extrusion or label. */
export function EffectControls<
  Field extends LengthField,
  Effect extends Record<Field, number> & { color: string },
>({ effect, maximums, onChange }: EffectControlsProps<Field, Effect>) {
  const { t } = useTranslation();
  const { color } = effect;
  return (
    <View>
      {(Object.keys(maximums) as Field[]).map(field => (
        <PanelSlider
          key={field}
          label={t(`effects.fields.${field as LengthField}`)}
          value={effect[field]}
          minimum={field.startsWith('offset') ? -maximums[field] : 0}
          maximum={maximums[field]}
          step={maximums[field] / 100}
          formatValue={value => String(Math.round((100 * value) / maximums[field]))}
          onChange={value => onChange({ ...effect, [field]: value })}
        />
      ))}
      <ColorField
        label={t('effects.fields.color')}
        color={color.slice(0, RGB_LENGTH)}
        onChange={picked =>
          onChange({ ...effect, color: picked.slice(0, RGB_LENGTH) + color.slice(RGB_LENGTH) })
        }
      />
      <PanelSlider
        label={t('effects.fields.opacity')}
        value={colord(color).alpha()}
        minimum={0}
        maximum={1}
        formatValue={formatPercent}
        onChange={alpha =>
          onChange({ ...effect, color: colord(color).alpha(alpha).toHex().toUpperCase() })
        }
      />
    </View>
  );
}
