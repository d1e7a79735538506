import { IMAGE_ADJUSTMENTS } from '@surimono/document';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PanelScrollView } from '../controls/PanelScrollView';
import { PanelSlider } from '../controls/PanelSlider';
import { useImageEffect } from './useImageEffect';

export function AdjustPanel() {
  const { t } = useTranslation();
  const [parameters, changeParameters] = useImageEffect();
  return (
    <PanelScrollView>
      <View>
        {IMAGE_ADJUSTMENTS.map(({ field, minimum }) => (
          <PanelSlider
            key={field}
            label={t(`effects.fields.${field}`)}
            value={parameters?.[field] ?? 0}
            minimum={minimum}
            maximum={1}
            formatValue={value =>
              `${minimum < 0 && value > 0 ? '+' : ''}${Math.round(value * 100)}`
            }
            onChange={value => changeParameters({ [field]: value })}
          />
        ))}
      </View>
    </PanelScrollView>
  );
}
