import type { Rendition } from '@surimono/contracts/uploads';
import { useMediaUrl } from '../../queries/media';
import { Picture, type PictureProps } from './Picture';

interface MediaImageProps extends Pick<PictureProps, 'label' | 'style'> {
  storagePath: string | null;
  rendition?: Rendition;
}

export function MediaImage({ storagePath, rendition, ...pictureProps }: MediaImageProps) {
  return <Picture {...useMediaUrl(storagePath, rendition)} {...pictureProps} />;
}
