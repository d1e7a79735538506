import type { Layer } from '@surimono/document';
import { useCallback } from 'react';
import { Image, PixelRatio, View } from 'react-native';
import { useRenderedImage, type ImageRender } from '@/hooks/useRenderedImage';
import { renderLayerPreview } from '@/rendering/renderLayerPreview';

/** A layer with its effects, fitted into a transparent square of `size` points. */
export function LayerThumbnail({ layer, size }: { layer: Layer; size: number }) {
  const sidePx = PixelRatio.getPixelSizeForLayoutSize(size);
  const { uri } = useRenderedImage(
    useCallback<ImageRender>(
      (renderer, signal) => renderLayerPreview(renderer, layer, { sidePx, signal }),
      [layer, sidePx],
    ),
  );
  const square = { width: size, height: size };
  return (
    <View aria-hidden style={square}>
      {uri !== undefined && (
        <Image source={{ uri }} resizeMode="contain" fadeDuration={0} style={square} />
      )}
    </View>
  );
}
