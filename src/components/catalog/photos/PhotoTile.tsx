import type { PhotoAsset } from '@surimono/contracts/assets';
import { clampNumber } from '@surimono/document';
import { StyleSheet } from 'react-native';
import { MediaImage } from '@/components/common/MediaImage';
import { ThemedText } from '@/components/common/ThemedText';
import { Touchable } from '@/components/common/Touchable';
import { useLocale } from '@/i18n/useLocale';
import { radii, spacing } from '@/theme';

interface PhotoTileProps {
  photo: PhotoAsset;
  onChoose(): void;
  onPreview(): void;
}

const MIN_ASPECT_RATIO = 0.6;
const MAX_ASPECT_RATIO = 2;

export function PhotoTile({ photo, onChoose, onPreview }: PhotoTileProps) {
  const name = useLocale().getName(photo);
  const aspectRatio = clampNumber(
    photo.widthPx / photo.heightPx,
    MIN_ASPECT_RATIO,
    MAX_ASPECT_RATIO,
  );
  return (
    <Touchable
      aria-label={name}
      accessibilityActions={[{ name: 'longpress' }]}
      onAccessibilityAction={onPreview}
      onPress={onChoose}
      onLongPress={onPreview}
      style={styles.tile}
    >
      <MediaImage
        // A recycled tile must not show its previous photo while the next one loads.
        key={photo.id}
        mediaRef={photo.storagePath}
        placeholderColor={photo.dominantColor}
        style={[styles.image, { aspectRatio }]}
      />
      <ThemedText variant="caption" tone="muted" numberOfLines={1} style={styles.caption}>
        {(photo.source === 'provider' && photo.creator) || name}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.xs },
  image: { borderRadius: radii.control },
  caption: { paddingHorizontal: 2 },
});
