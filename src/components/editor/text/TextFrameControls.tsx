import { centerLayer, getCenter, type TextLayer } from '@surimono/document';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { useEditor } from '@/contexts/EditorContext';
import { PanelSlider } from '../controls/PanelSlider';
import { formatPercent } from '../controls/valueFormats';
import { getInlineSide } from './textEdits';

const SIZING_MODES = ['auto', 'wrap', 'shrink'] as const;

/** The sizing mode, and the sides of the frame that it fixes as fractions of the canvas. */
export function TextFrameControls({ layer }: { layer: TextLayer }) {
  const { t } = useTranslation();
  const editor = useEditor();
  const { width, height } = editor.getState().document;
  const canvasSize = { w: width, h: height };
  const fixedSides = ({ auto: [], wrap: [getInlineSide(layer)], shrink: ['w', 'h'] } as const)[
    layer.sizing
  ];

  function resizeFrame(side: 'w' | 'h', fraction: number) {
    const resizedLayer = { ...layer, [side]: fraction * canvasSize[side] };
    const { x, y, w, h } = centerLayer(resizedLayer, getCenter(layer));
    editor.updateLayer(layer.id, { x, y, w, h });
  }

  return (
    <View>
      <SegmentedControl
        options={SIZING_MODES.map(value => ({ value, label: t(`text.format.sizing.${value}`) }))}
        value={layer.sizing}
        onChange={sizing => editor.updateLayer(layer.id, { sizing })}
      />
      {fixedSides.map(side => (
        <PanelSlider
          key={side}
          label={t(`text.format.frame.${side}`)}
          value={layer[side] / canvasSize[side]}
          minimum={0.05}
          maximum={1}
          step={0.01}
          formatValue={formatPercent}
          onChange={fraction => resizeFrame(side, fraction)}
        />
      ))}
    </View>
  );
}
