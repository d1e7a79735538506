import type { ImageEffectParameters, ImageFilter } from '@surimono/document';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ColorField } from '../controls/ColorField';
import { PanelSlider } from '../controls/PanelSlider';
import { formatPercent } from '../controls/valueFormats';

type ColorFieldName = 'shadowColor' | 'highlightColor' | 'inkColor' | 'paperColor';

interface FilterControlsProps {
  filter: ImageFilter;
  intensity: number;
  onChange(fields: Partial<ImageEffectParameters>): void;
}

export function FilterControls({ filter, intensity, onChange }: FilterControlsProps) {
  const { t } = useTranslation();
  const renderColorField = (field: ColorFieldName, color: string) => (
    <ColorField
      label={t(`effects.fields.${field}`)}
      color={color}
      onChange={picked => onChange({ filter: { ...filter, [field]: picked } })}
    />
  );
  return (
    <View>
      <PanelSlider
        label={t('effects.fields.intensity')}
        value={intensity}
        minimum={0}
        maximum={1}
        formatValue={formatPercent}
        onChange={value => onChange({ intensity: value })}
      />
      {filter.type === 'duotone' && (
        <>
          {renderColorField('shadowColor', filter.shadowColor)}
          {renderColorField('highlightColor', filter.highlightColor)}
        </>
      )}
      {filter.type === 'halftone' && (
        <>
          <PanelSlider
            label={t('effects.fields.cellSize')}
            value={filter.cellSize}
            minimum={0.005}
            maximum={0.08}
            step={0.001}
            formatValue={cellSize => String(Math.round(cellSize * 1000))}
            onChange={cellSize => onChange({ filter: { ...filter, cellSize } })}
          />
          {renderColorField('inkColor', filter.inkColor)}
          {renderColorField('paperColor', filter.paperColor)}
        </>
      )}
    </View>
  );
}
