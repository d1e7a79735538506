import { MIN_WHITE_POINT } from '@surimono/document';
import { useTranslation } from 'react-i18next';
import { SwitchField } from '@/components/common/SwitchField';
import { useEditor, useSelectedLayer } from '@/contexts/EditorContext';
import { PanelRow } from '../controls/PanelRow';
import { PanelScrollView } from '../controls/PanelScrollView';
import { PanelSlider } from '../controls/PanelSlider';
import { formatPercent } from '../controls/valueFormats';
import { RetouchAction } from '../retouch/RetouchAction';
import { TrimAction } from './TrimAction';

/** The tools for scanned artwork, all of which work offline. */
export function CleanUpPanel() {
  const { t } = useTranslation();
  const editor = useEditor();
  const layer = useSelectedLayer('image');
  if (!layer) {
    return null;
  }
  return (
    <PanelScrollView>
      <SwitchField
        label={t('images.cleanUp.removeWhite')}
        description={t('images.cleanUp.removeWhiteHint')}
        value={layer.removesWhite}
        onChange={removesWhite => editor.updateLayer(layer.id, { removesWhite })}
      />
      {layer.removesWhite && (
        <PanelSlider
          label={t('images.cleanUp.tolerance')}
          value={1 - layer.whitePoint}
          minimum={0}
          maximum={1 - MIN_WHITE_POINT}
          step={0.01}
          formatValue={formatPercent}
          onChange={tolerance => editor.updateLayer(layer.id, { whitePoint: 1 - tolerance })}
        />
      )}
      <PanelRow>
        <TrimAction layer={layer} />
        <RetouchAction layer={layer} />
      </PanelRow>
    </PanelScrollView>
  );
}
