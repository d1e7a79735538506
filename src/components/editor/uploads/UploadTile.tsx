import FileImage from 'lucide-react-native/icons/file-image';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { MediaImage } from '@/components/common/MediaImage';
import { Touchable } from '@/components/common/Touchable';
import { Checkerboard } from '@/components/rendering/Checkerboard';
import type { LibraryImage } from '@/queries/uploads';
import { createThemedStyles, radii, spacing } from '@/theme';
import { UploadStatusBar } from './UploadStatusBar';

interface UploadTileProps {
  image: LibraryImage;
  /** Counted from 1, for screen readers. */
  number: number;
  isRemoving: boolean;
  onChoose(): void;
  onRemove(): void;
}

export function UploadTile({ image, number, isRemoving, onChoose, onRemove }: UploadTileProps) {
  const { source, upload, entry } = image;
  const { t } = useTranslation();
  const styles = useStyles();
  const offersRemoval = isRemoving || Boolean(entry?.refusal);
  const imageLabel = upload ? 'image' : 'queuedImage';
  return (
    <Touchable
      aria-label={t(`images.library.${offersRemoval ? 'removeImage' : imageLabel}`, { number })}
      onPress={offersRemoval ? onRemove : onChoose}
      onLongPress={onRemove}
      style={styles.tile}
    >
      {source.sourceSize && !entry?.refusal ? (
        <>
          <Checkerboard />
          <MediaImage mediaRef={source.imageRef} style={StyleSheet.absoluteFill} />
        </>
      ) : (
        <Icon icon={FileImage} tone="muted" size={24} />
      )}
      {entry && !upload && <UploadStatusBar entry={entry} />}
      {offersRemoval && (
        <View style={styles.badge}>
          <Icon icon={Trash} tone="danger" size={14} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    margin: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceControl,
  },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceCard,
  },
}));
