import { resolvePalette, type IllustrationLayer } from '@surimono/document';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '@/components/common/Divider';
import { IconButton } from '@/components/common/IconButton';
import { useEditor } from '@/contexts/EditorContext';
import { ColorPicker } from '../controls/ColorPicker';
import { PanelRow } from '../controls/PanelRow';
import { SwatchRow } from '../controls/SwatchRow';

/** Replaces the colors of an illustration or pattern, one palette entry at a time. */
export function PaletteEditor({ layer }: { layer: IllustrationLayer }) {
  const { t } = useTranslation();
  const editor = useEditor();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const palette = resolvePalette(layer);
  const setColors = (colours: string[]) => editor.updateLayer(layer.id, { colours });
  return (
    <>
      <PanelRow>
        <IconButton
          icon={RotateCcw}
          variant="tonal"
          iconSize={20}
          label={t('editor.color.reset')}
          disabled={layer.colours.length === 0}
          onPress={() => setColors([])}
        />
        <SwatchRow
          label={t('editor.color.paletteEntries')}
          colors={palette}
          selectedIndex={selectedIndex}
          getSwatchLabel={index => t('editor.color.paletteEntry', { number: index + 1 })}
          onSelect={(_, index) => setSelectedIndex(index)}
        />
      </PanelRow>
      <Divider />
      <ColorPicker
        color={palette[selectedIndex] ?? null}
        onChange={color =>
          setColors(palette.map((entry, index) => (index === selectedIndex ? color : entry)))
        }
      />
    </>
  );
}
