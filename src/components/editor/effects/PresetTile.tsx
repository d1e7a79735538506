import type { Layer } from '@surimono/document';
import { View } from 'react-native';
import { ThemedText } from '@/components/common/ThemedText';
import { Touchable } from '@/components/common/Touchable';
import { LayerThumbnail } from '@/components/rendering/LayerThumbnail';
import { createThemedStyles, radii, spacing } from '@/theme';
import { getPreviewBackdrop } from './presetLayers';

const PREVIEW_SIZE = 62;
const RING_WIDTH = 2;
export const PRESET_TILE_SIZE = PREVIEW_SIZE + 4 * RING_WIDTH;

interface PresetTileProps {
  label: string;
  layer: Layer;
  isSelected: boolean;
  onPress(): void;
}

export function PresetTile({ label, layer, isSelected, onPress }: PresetTileProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => onPress()}
      style={styles.tile}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={[styles.preview, { backgroundColor: getPreviewBackdrop(layer) }]}>
          <LayerThumbnail
            layer={layer}
            size={PREVIEW_SIZE - (layer.type === 'text' ? spacing.md : 0)}
          />
        </View>
      </View>
      <ThemedText
        variant="caption"
        bold={isSelected}
        tone={isSelected ? 'accent' : 'primary'}
        numberOfLines={1}
      >
        {label}
      </ThemedText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: { alignItems: 'center', gap: 2 },
  ring: {
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderRadius: radii.card,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: colors.accentFill },
  preview: {
    width: PREVIEW_SIZE,
    height: PREVIEW_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
  },
}));
