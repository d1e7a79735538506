import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEditor, useSelectedLayer } from '@/contexts/EditorContext';
import { PanelScrollView } from '../controls/PanelScrollView';
import { PanelSlider } from '../controls/PanelSlider';
import { formatDegrees, formatPercent } from '../controls/valueFormats';
import { FontSizeField } from './FontSizeField';
import { FontSizeSlider } from './FontSizeSlider';
import { TextFlowControls } from './TextFlowControls';
import { TextFrameControls } from './TextFrameControls';

/** The steps beside zero snap to it, so that a finger can straighten the text again. */
const ARC_STEP_DEGREES = 10;

export function TextFormatPanel() {
  const { t } = useTranslation();
  const editor = useEditor();
  const layer = useSelectedLayer('text');
  if (!layer) {
    return null;
  }
  return (
    <PanelScrollView>
      <TextFlowControls layer={layer} />
      <View>
        <FontSizeSlider layer={layer} />
        <PanelSlider
          label={t('text.format.letterSpacing')}
          value={layer.letterSpacing}
          minimum={-0.2}
          maximum={1}
          step={0.01}
          formatValue={formatPercent}
          onChange={letterSpacing => editor.updateLayer(layer.id, { letterSpacing })}
        />
        <PanelSlider
          label={t('text.format.lineHeight')}
          value={layer.lineHeight}
          minimum={0.7}
          maximum={3}
          step={0.05}
          formatValue={formatPercent}
          onChange={lineHeight => editor.updateLayer(layer.id, { lineHeight })}
        />
        {layer.writingMode === 'horizontal' && (
          <PanelSlider
            label={t('text.format.arc')}
            value={layer.arc}
            minimum={-360}
            maximum={360}
            step={ARC_STEP_DEGREES}
            formatValue={formatDegrees}
            onChange={arc =>
              editor.updateLayer(layer.id, { arc: Math.abs(arc) > ARC_STEP_DEGREES ? arc : 0 })
            }
          />
        )}
      </View>
      <TextFrameControls layer={layer} />
      <FontSizeField layer={layer} />
    </PanelScrollView>
  );
}
