import type { ShapeLayer } from '@surimono/document';
import { resizeLayer } from '@surimono/editor';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditor, useSelectedLayer } from '@/contexts/EditorContext';
import { useLengthUnit } from '@/hooks/useLengthUnit';
import { ColorField } from '../controls/ColorField';
import { PanelScrollView } from '../controls/PanelScrollView';
import { PanelSlider } from '../controls/PanelSlider';
import { formatPercent } from '../controls/valueFormats';

const ROUNDABLE_SHAPES: ShapeLayer['shape'][] = ['rectangle', 'line', 'speechBubble'];
const MAX_CORNER_RADIUS = 0.5;
/** A fraction of the document's shorter side. */
const MAX_LINE_WIDTH = 0.06;
const DEFAULT_STROKE_COLOR = '#141316';

export function ShapeStylePanel() {
  const { t } = useTranslation();
  const editor = useEditor();
  const layer = useSelectedLayer('shape');
  const { formatLength } = useLengthUnit();
  // A width of zero removes the border, and dragging on from there must restore its color.
  const [lastStrokeColor, setLastStrokeColor] = useState(DEFAULT_STROKE_COLOR);
  if (!layer) {
    return null;
  }
  const { id, shape, stroke } = layer;
  const { document } = editor.getState();
  const maxWidth = Math.min(document.width, document.height) * MAX_LINE_WIDTH;
  const minWidth = maxWidth / 100;

  function changeStrokeWidth(width: number) {
    const color = stroke?.color ?? lastStrokeColor;
    setLastStrokeColor(color);
    editor.updateLayer(id, { stroke: width > 0 ? { color, width } : null });
  }

  return (
    <PanelScrollView>
      {ROUNDABLE_SHAPES.includes(shape) && (
        <PanelSlider
          label={t('editor.shapeStyle.cornerRadius')}
          value={layer.cornerRadius}
          minimum={0}
          maximum={MAX_CORNER_RADIUS}
          formatValue={radius => formatPercent(radius / MAX_CORNER_RADIUS)}
          onChange={cornerRadius => editor.updateLayer(id, { cornerRadius })}
        />
      )}
      {shape === 'line' ? (
        <PanelSlider
          label={t('editor.shapeStyle.thickness')}
          value={layer.h}
          minimum={minWidth}
          maximum={maxWidth}
          step={minWidth}
          formatValue={formatLength}
          onChange={h =>
            editor.transformSelection(line => resizeLayer(line, { w: line.w, h }, { x: 0, y: 0 }))
          }
        />
      ) : (
        <PanelSlider
          label={t('editor.shapeStyle.borderWidth')}
          value={stroke?.width ?? 0}
          minimum={layer.fill ? 0 : minWidth}
          maximum={maxWidth}
          step={minWidth}
          formatValue={formatLength}
          onChange={changeStrokeWidth}
        />
      )}
      {stroke && (
        <ColorField
          label={t('editor.shapeStyle.borderColor')}
          color={stroke.color}
          onChange={color => editor.updateLayer(id, { stroke: { ...stroke, color } })}
        />
      )}
    </PanelScrollView>
  );
}
