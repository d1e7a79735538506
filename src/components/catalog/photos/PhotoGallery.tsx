import type { PhotoAsset } from '@surimono/contracts/assets';
import { useMemo } from 'react';
import { Button } from '@/components/common/Button';
import { ImageGallery } from '@/components/common/ImageGallery';
import { useLocale } from '@/i18n/useLocale';
import { PhotoDetails } from './PhotoDetails';

interface PhotoGalleryProps {
  photos: PhotoAsset[];
  initialIndex: number;
  isForPrint: boolean;
  chooseLabel: string;
  onChoose(photo: PhotoAsset): void;
  onClose(): void;
}

export function PhotoGallery({
  photos,
  isForPrint,
  chooseLabel,
  onChoose,
  ...galleryProps
}: PhotoGalleryProps) {
  const { getName } = useLocale();
  const images = useMemo(
    () => photos.map(photo => ({ ...photo, mediaRef: photo.storagePath, label: getName(photo) })),
    [photos, getName],
  );
  return (
    <ImageGallery
      {...galleryProps}
      images={images}
      renderFooter={photo => (
        <>
          <PhotoDetails photo={photo} isForPrint={isForPrint} />
          <Button label={chooseLabel} onPress={() => onChoose(photo)} />
        </>
      )}
    />
  );
}
