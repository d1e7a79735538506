import { useTranslation } from 'react-i18next';
import { useEditor, useSelectedLayer } from '@/contexts/EditorContext';
import { useLengthUnit } from '@/hooks/useLengthUnit';
import { PanelScrollView } from '../controls/PanelScrollView';
import { PanelSlider } from '../controls/PanelSlider';
import { formatDegrees } from '../controls/valueFormats';

/** The scale slider doubles the tile this many times, up to the document's shorter side. */
const MAX_TILE_EXPONENT = 6;

export function PatternPanel() {
  const { t } = useTranslation();
  const editor = useEditor();
  const layer = useSelectedLayer('illustration');
  const { formatLength } = useLengthUnit();
  if (!layer?.tiling) {
    return null;
  }
  const { id, tiling } = layer;
  const { width, height } = editor.getState().document;
  const getTileWidth = (exponent: number) =>
    Math.min(width, height) * 2 ** (exponent - MAX_TILE_EXPONENT);
  return (
    <PanelScrollView>
      <PanelSlider
        label={t('editor.pattern.scale')}
        value={Math.log2(tiling.tileWidth / getTileWidth(0))}
        minimum={0}
        maximum={MAX_TILE_EXPONENT}
        formatValue={exponent => formatLength(getTileWidth(exponent))}
        onChange={exponent =>
          editor.updateLayer(id, { tiling: { ...tiling, tileWidth: getTileWidth(exponent) } })
        }
      />
      <PanelSlider
        label={t('editor.fill.angle')}
        value={tiling.angle}
        minimum={-180}
        maximum={180}
        step={5}
        formatValue={formatDegrees}
        onChange={angle => editor.updateLayer(id, { tiling: { ...tiling, angle } })}
      />
    </PanelScrollView>
  );
}
