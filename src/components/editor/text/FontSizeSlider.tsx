import type { TextLayer } from '@surimono/document';
import { useTranslation } from 'react-i18next';
import { useEditor } from '@/contexts/EditorContext';
import { PanelSlider } from '../controls/PanelSlider';
import { changeFontSize } from './textEdits';
import { useFontSizeUnit } from './useFontSizeUnit';

/** The scale is logarithmic, so that small sizes get as much of the track as large ones. */
export function FontSizeSlider({ layer }: { layer: TextLayer }) {
  const { t } = useTranslation();
  const editor = useEditor();
  const { unit, pxPerUnit, minimum, maximum } = useFontSizeUnit();
  return (
    <PanelSlider
      label={t('text.format.size')}
      value={Math.log2(layer.fontSize / pxPerUnit)}
      minimum={Math.log2(minimum)}
      maximum={Math.log2(maximum)}
      step={0.01}
      formatValue={exponent => `${Math.round(2 ** exponent)} ${unit}`}
      onChange={exponent => changeFontSize(editor, layer, Math.round(2 ** exponent) * pxPerUnit)}
    />
  );
}
