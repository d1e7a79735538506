import {
  getCropZoom,
  getUncroppedSize,
  mapLayers,
  MAX_CROP_ZOOM,
  setCropAspectRatio,
  setCropZoom,
  type ImageLayer,
} from '@surimono/document';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/common/Chip';
import { useEditor, useSelectedLayer } from '@/contexts/EditorContext';
import { PanelScrollView } from '../controls/PanelScrollView';
import { PanelSlider } from '../controls/PanelSlider';
import { formatPercent } from '../controls/valueFormats';
import { PanelStrip } from '../effects/PanelStrip';
import { CropWindow } from './CropWindow';

const ASPECT_PRESETS = [
  [1, 1],
  [4, 5],
  [3, 4],
  [2, 3],
  [9, 16],
  [4, 3],
  [3, 2],
  [16, 9],
] as const;
const ASPECT_TOLERANCE = 0.003;
const MAX_CORNER_RADIUS = 0.5;

export function CropPanel() {
  const { t } = useTranslation();
  const editor = useEditor();
  const layer = useSelectedLayer('image');
  if (!layer) {
    return null;
  }
  const { width, height } = getUncroppedSize(layer);
  const aspects = [
    { label: t('effects.crop.original'), ratio: width / height },
    ...ASPECT_PRESETS.map(([w, h]) => ({ label: `${w}:${h}`, ratio: w / h })),
  ];
  const replaceLayer = (replacement: ImageLayer) =>
    editor.edit(document => mapLayers(document, [layer.id], () => replacement));

  return (
    <PanelScrollView>
      <CropWindow layer={layer} onChange={crop => editor.updateLayer(layer.id, { crop })} />
      <View>
        <PanelStrip label={t('effects.crop.aspectRatio')}>
          {aspects.map(({ label, ratio }) => (
            <Chip
              key={label}
              label={label}
              selected={Math.abs(layer.w / layer.h / ratio - 1) < ASPECT_TOLERANCE}
              onPress={() => replaceLayer(setCropAspectRatio(layer, ratio))}
            />
          ))}
        </PanelStrip>
        <PanelSlider
          label={t('effects.crop.zoom')}
          value={getCropZoom(layer)}
          minimum={1}
          maximum={MAX_CROP_ZOOM}
          step={0.02}
          formatValue={formatPercent}
          onChange={zoom => replaceLayer(setCropZoom(layer, zoom))}
        />
        <PanelSlider
          label={t('effects.fields.radius')}
          value={layer.cornerRadius}
          minimum={0}
          maximum={MAX_CORNER_RADIUS}
          formatValue={radius => formatPercent(radius / MAX_CORNER_RADIUS)}
          onChange={cornerRadius => editor.updateLayer(layer.id, { cornerRadius })}
        />
      </View>
    </PanelScrollView>
  );
}
