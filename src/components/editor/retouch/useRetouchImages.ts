import { MAX_IMAGE_EDGE_PX } from '@surimono/contracts/uploads';
import { setEditedImage, type ImageLayer } from '@surimono/document';
import {
  limitSize,
  renderRetouchedImage,
  type BrushStroke,
  type RetouchSources,
} from '@surimono/renderer';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { useDesignRenderer } from '@/contexts/DesignRendererContext';
import { useEditor } from '@/contexts/EditorContext';
import { usePlatform } from '@/contexts/PlatformContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAttemptCount } from '@/hooks/useAttemptCount';
import { encodeWithAlpha } from '@/rendering/prepareImageUpload';

const PREVIEW_SIDE_PX = 2048;

function disposeSources({ image, originalImage }: RetouchSources) {
  new Set([image, originalImage]).forEach(source => source.dispose());
}

/** Loads a layer's images for the brush's preview, and saves strokes as a new image of the layer. */
export function useRetouchImages(layer: ImageLayer) {
  const editor = useEditor();
  const { imageCodec } = usePlatform();
  const { media, uploads } = useWorkspace();
  const { skia } = useDesignRenderer().previewResources;
  const [attemptCount, retry] = useAttemptCount();
  const [result, setResult] = useState<{ sources?: RetouchSources; error?: unknown }>({});

  const loadSources = useCallback(
    async (maxSidePx: number): Promise<RetouchSources> => {
      const { imageRef, originalImageRef, sourceSize } = layer;
      const [bytes, originalBytes] = await Promise.all([
        media.readBytes(imageRef),
        originalImageRef === null ? null : media.readBytes(originalImageRef),
      ]);
      const image = await imageCodec.decodeImage(bytes, maxSidePx);
      try {
        const originalImage = originalBytes
          ? await imageCodec.decodeImage(originalBytes, maxSidePx)
          : image;
        return { size: limitSize(sourceSize!, MAX_IMAGE_EDGE_PX), image, originalImage };
      } catch (error) {
        image.dispose();
        throw error;
      }
    },
    [layer, media, imageCodec],
  );

  useEffect(() => {
    let isMounted = true;
    setResult({});
    const loading = loadSources(PREVIEW_SIDE_PX).then(
      sources => ({ sources }),
      (error: unknown) => ({ sources: undefined, error }),
    );
    void loading.then(outcome => isMounted && setResult(outcome));
    return () => {
      isMounted = false;
      void loading.then(({ sources }) => sources && disposeSources(sources));
    };
  }, [loadSources, attemptCount]);

  const saving = useMutation({
    async mutationFn(strokes: BrushStroke[]) {
      const sources = await loadSources(MAX_IMAGE_EDGE_PX);
      let retouchedImage;
      try {
        retouchedImage = renderRetouchedImage(skia, sources, strokes);
      } finally {
        disposeSources(sources);
      }
      const bytes = await encodeWithAlpha(imageCodec, retouchedImage).finally(() =>
        retouchedImage.dispose(),
      );
      const { size } = sources;
      const imageRef = await uploads.addFile(bytes, 'image', { size });
      editor.edit(document =>
        uploads.replaceUploadedRefs(
          setEditedImage(document, layer.id, { imageRef, sourceSize: size }),
        ),
      );
    },
  });

  return { ...result, retry, saving };
}
