import type { DesignDocument } from '@surimono/document';
import { useMemo } from 'react';
import { useRenderedImage, type ImageRender } from './useRenderedImage';

/** Returns a preview of `document` as a PNG data URI with alpha. */
export function useDesignImage(document: DesignDocument | undefined, maxSidePx: number) {
  return useRenderedImage(
    useMemo<ImageRender | undefined>(
      () =>
        document && ((renderer, signal) => renderer.renderDataUri(document, { maxSidePx, signal })),
      [document, maxSidePx],
    ),
  );
}
