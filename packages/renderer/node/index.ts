import { createRequire } from 'node:module';
import type { DesignDocument } from '@surimono/document';
import type { FontRegistry } from '@surimono/typography';
import type { CanvasKit } from 'canvaskit-wasm';
import {
  createSkiaImageCodec,
  renderDocumentPixels,
  type RenderOptions,
  type RenderResources,
  type RgbaPixels,
  type SkiaApi,
} from '../src';
import { withPremultipliedSurfaces } from '../src/premultipliedSurfaces';

export interface NodeRendererOptions {
  fonts: FontRegistry;
  /** Returns the PNG, JPEG or WebP bytes of an image layer's `imageRef`. */
  readImage(imageRef: string): Promise<Uint8Array>;
}

export interface NodeRenderer {
  resources: RenderResources;
  /** Returns unpremultiplied RGBA. Rejects with `MissingResourceError` for a missing font or image. */
  renderPixels(document: DesignDocument, options?: RenderOptions): Promise<RgbaPixels>;
}

let skiaPromise: Promise<SkiaApi> | undefined;

/** Loads React Native Skia's API over CanvasKit. Its root module would load React Native. */
async function loadSkia(): Promise<SkiaApi> {
  const require = createRequire(import.meta.url);
  const initializeCanvasKit: () => Promise<CanvasKit> = require('canvaskit-wasm/bin/full/canvaskit');
  const skiaWeb: {
    JsiSkApi(canvasKit: CanvasKit): SkiaApi;
  } = require('@shopify/react-native-skia/lib/commonjs/skia/web');
  return skiaWeb.JsiSkApi(withPremultipliedSurfaces(await initializeCanvasKit()));
}

/** Creates a renderer for Node. All renderers of a process share one WebAssembly instance. */
export async function createNodeRenderer({
  fonts,
  readImage,
}: NodeRendererOptions): Promise<NodeRenderer> {
  const skia = await (skiaPromise ??= loadSkia());
  const codec = createSkiaImageCodec(skia);
  const resources: RenderResources = {
    skia,
    fonts,
    async acquireImage(imageRef, maxSidePx) {
      const image = await codec.decodeImage(await readImage(imageRef), maxSidePx);
      return { image, release: () => image.dispose() };
    },
  };
  return {
    resources,
    renderPixels: (document, options) => renderDocumentPixels(resources, document, options),
  };
}
