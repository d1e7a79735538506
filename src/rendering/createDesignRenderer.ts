import { Skia } from '@shopify/react-native-skia';
import { FONT_FACES } from '@surimono/fonts';
import { createFontRegistry } from '@surimono/typography';
import type { PlatformServices } from '@/platform/PlatformServices';
import { DesignRenderer, type RendererServices } from './DesignRenderer';

export function createDesignRenderer(
  { imageCodec, loadFontFile }: Pick<PlatformServices, 'imageCodec' | 'loadFontFile'>,
  readImage: RendererServices['readImage'],
): DesignRenderer {
  const fonts = createFontRegistry({ faces: FONT_FACES, loadFontFile });
  return new DesignRenderer({ skia: Skia, fonts, imageCodec, readImage });
}
