import { listFillColors, type Layer, type LayerPatch, type ShapeLayer } from '@surimono/document';
import { useEditor } from '@/contexts/EditorContext';
import { FillEditor } from '../controls/FillEditor';
import { PaletteEditor } from './PaletteEditor';

/** A fraction of the shape's shorter side. */
const DEFAULT_STROKE_WIDTH = 0.03;

function convertFillToStroke({ fill, w, h }: ShapeLayer): ShapeLayer['stroke'] {
  const [color] = listFillColors(fill);
  return color ? { color, width: Math.min(w, h) * DEFAULT_STROKE_WIDTH } : null;
}

/** The editor for whatever gives `layer` its color. */
export function LayerColorEditor({ layer }: { layer: Exclude<Layer, { type: 'image' }> }) {
  const editor = useEditor();
  const updateLayer = (patch: LayerPatch) => editor.updateLayer(layer.id, patch);
  switch (layer.type) {
    case 'illustration':
      return <PaletteEditor layer={layer} />;
    case 'gradient':
      return (
        <FillEditor
          fill={layer.gradient}
          allowSolid={false}
          onChange={fill => fill.type !== 'solid' && updateLayer({ gradient: fill })}
        />
      );
    case 'text':
      return <FillEditor fill={layer.fill} onChange={fill => updateLayer({ fill })} />;
    case 'shape': {
      // Without a border, a shape that loses its fill would disappear.
      const clearFill = () =>
        updateLayer({ fill: null, stroke: layer.stroke ?? convertFillToStroke(layer) });
      const canBeHollow = layer.shape !== 'line' && layer.shape !== 'qrCode';
      return (
        <FillEditor
          fill={layer.fill}
          onChange={fill => updateLayer({ fill })}
          onClear={canBeHollow ? clearFill : undefined}
        />
      );
    }
  }
}
