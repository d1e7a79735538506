import { useTranslation } from 'react-i18next';
import type { GalleryImage } from '@/components/common/ImageGallery';
import { MediaImage } from '@/components/common/MediaImage';
import { Touchable } from '@/components/common/Touchable';
import { createThemedStyles, palettes, radii } from '@/theme';

const MAX_SIDE = 220;
const MIN_SIDE = 88;

interface MessageAttachmentProps extends Pick<GalleryImage, 'mediaRef' | 'widthPx' | 'heightPx'> {
  onOpen(image: GalleryImage): void;
}

export function MessageAttachment({ onOpen, ...image }: MessageAttachmentProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('chat.attachment');
  const scale = MAX_SIDE / Math.max(image.widthPx, image.heightPx);
  const size = {
    width: Math.max(MIN_SIDE, image.widthPx * scale),
    height: Math.max(MIN_SIDE, image.heightPx * scale),
  };
  return (
    <Touchable
      aria-label={label}
      onPress={() => onOpen({ ...image, label, backgroundColor: palettes.light.surfaceControl })}
    >
      <MediaImage mediaRef={image.mediaRef} rendition="proxy" style={[styles.image, size]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  image: { borderRadius: radii.card, backgroundColor: colors.surfaceControl },
}));
