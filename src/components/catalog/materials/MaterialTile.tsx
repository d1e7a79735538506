import type { MaterialAsset } from '@surimono/contracts/assets';
import { colord } from 'colord';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/common/Touchable';
import { useLocale } from '@/i18n/useLocale';
import { palettes, radii, spacing } from '@/theme';
import { ArtworkView } from './ArtworkView';
import { PatternView } from './PatternView';

const MIN_PALE_BRIGHTNESS = 0.88;

export function MaterialTile({
  material,
  onChoose,
}: {
  material: MaterialAsset;
  onChoose(): void;
}) {
  const { getName } = useLocale();
  const { artwork } = material;
  // The ground follows the artwork, not the theme: black line art would vanish on a dark card.
  const isPale = artwork.palette.every(color => colord(color).brightness() > MIN_PALE_BRIGHTNESS);
  const backgroundColor = isPale ? palettes.dark.surfaceRaised : palettes.light.surfaceCard;
  return (
    <Touchable
      aria-label={getName(material)}
      onPress={onChoose}
      style={[styles.tile, { backgroundColor }]}
    >
      {material.kind === 'pattern' ? (
        <PatternView artwork={artwork} />
      ) : (
        <View style={styles.artwork}>
          <ArtworkView artwork={artwork} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: 1, overflow: 'hidden', borderRadius: radii.control },
  artwork: { position: 'absolute', inset: spacing.sm + 2 },
});
