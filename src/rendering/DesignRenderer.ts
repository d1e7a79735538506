import { toBase64 } from '@exodus/bytes/base64.js';
import { MAX_UPLOAD_BYTES, RENDITION_EDGE_PX } from '@surimono/contracts/uploads';
import {
  getPrintRenderSize,
  type DesignDocument,
  type SizeMm,
  type SizePx,
} from '@surimono/document';
import {
  drawDocument,
  renderDocumentPixels,
  Scene,
  type ImageCodec,
  type ImageFormat,
  type ImageLease,
  type RenderOptions,
  type RenderResources,
  type RgbaPixels,
} from '@surimono/renderer';
import type { FontRegistry } from '@surimono/typography';
import type { MediaCache } from '@/sync/MediaCache';
import { ProxyImageCache } from './ProxyImageCache';

const THUMBNAIL_SIDE_PX = 480;
const THUMBNAIL_QUALITY = 85;
/** Autosave waits for the thumbnail, so continuous editing must not postpone it for ever. */
const MAX_THUMBNAIL_DELAY_MS = 15_000;
const OUTPUT_QUALITY = 95;
/** The share of reported progress that drawing takes; encoding takes the rest. */
const DRAWING_PROGRESS_SHARE = 0.8;
const PAPER_COLOR = '#FFFFFF';

export interface EncodedImage extends SizePx {
  bytes: Uint8Array;
  mimeType: `image/${ImageFormat}`;
}

export type OutputOptions = Pick<RenderOptions, 'onProgress' | 'signal'>;

export interface ExportSettings {
  format: 'png' | 'jpeg';
  /** Leaves out the background. A JPEG cannot, and ignores this. */
  transparent: boolean;
}

export interface RendererServices extends Pick<RenderResources, 'skia' | 'fonts'> {
  imageCodec: ImageCodec;
  readImage: MediaCache['readBytes'];
}

/** Returns what an export draws: without the background if transparent, otherwise on white paper. */
export function getExportContent(
  document: DesignDocument,
  { format, transparent }: ExportSettings,
) {
  return format === 'png' && transparent
    ? { document: { ...document, background: null } }
    : { document, matteColor: PAPER_COLOR };
}

/** Renders one member's designs: previews from image proxies, outputs from the originals. */
export class DesignRenderer {
  readonly fonts: FontRegistry;
  readonly previewResources: RenderResources;
  private readonly outputResources: RenderResources;
  private readonly imageCodec: ImageCodec;
  private readonly proxies: ProxyImageCache;
  private scene: Scene | undefined;

  constructor({ skia, fonts, imageCodec, readImage }: RendererServices) {
    this.fonts = fonts;
    this.imageCodec = imageCodec;
    this.proxies = new ProxyImageCache(async (imageRef, sidePx) => {
      const rendition = sidePx <= RENDITION_EDGE_PX.thumbnail ? 'thumbnail' : 'proxy';
      return imageCodec.decodeImage(await readImage(imageRef, rendition), sidePx);
    });
    this.previewResources = {
      skia,
      fonts,
      acquireImage: (imageRef, maxSidePx) => this.proxies.acquireImage(imageRef, maxSidePx),
    };
    this.outputResources = {
      skia,
      fonts,
      applyColorMatrix: imageCodec.applyColorMatrix,
      async acquireImage(imageRef, maxSidePx) {
        const image = await imageCodec.decodeImage(await readImage(imageRef), maxSidePx);
        return { image, release: () => image.dispose() };
      },
    };
  }

  createScene(bleedPx: number): Scene {
    this.scene = new Scene({
      resources: this.previewResources,
      bleedPx,
      requestFrame: callback => requestAnimationFrame(callback),
    });
    return this.scene;
  }

  /** Renders the production file: sRGB with alpha at 300 dpi, with bleed around the print area. */
  async renderPrint(
    document: DesignDocument,
    printAreaMm: SizeMm,
    options: OutputOptions = {},
  ): Promise<EncodedImage> {
    const { width, height } = getPrintRenderSize(printAreaMm);
    // A half-pixel offset would blur pixel-aligned artwork, so an odd margin is split unevenly.
    const region = {
      x: -Math.floor((width - document.width) / 2),
      y: -Math.floor((height - document.height) / 2),
      w: width,
      h: height,
    };
    const image = await this.drawOutput(document, { ...options, region });
    return this.encodeAndDispose(image, 'png', { maxPngBytes: MAX_UPLOAD_BYTES });
  }

  /** Renders a file of exactly the document's size. */
  async renderExport(
    document: DesignDocument,
    { onProgress, signal, ...settings }: ExportSettings & OutputOptions,
  ): Promise<EncodedImage> {
    const { document: content, matteColor } = getExportContent(document, settings);
    const image = await this.drawOutput(content, { matteColor, onProgress, signal });
    return this.encodeAndDispose(image, settings.format);
  }

  /** Pauses while the member is editing, so that an autosave does not interrupt a gesture. */
  async renderThumbnail(document: DesignDocument): Promise<EncodedImage> {
    const deadlineMs = Date.now() + MAX_THUMBNAIL_DELAY_MS;
    const image = await drawDocument(this.previewResources, document, {
      maxSidePx: THUMBNAIL_SIDE_PX,
      isPaused: () => Date.now() < deadlineMs && this.scene?.isBusy() === true,
    });
    return this.encodeAndDispose(image, 'webp', { quality: THUMBNAIL_QUALITY });
  }

  async renderDataUri(document: DesignDocument, options?: RenderOptions): Promise<string> {
    const image = await drawDocument(this.previewResources, document, options);
    const { bytes, mimeType } = await this.encodeAndDispose(image, 'png');
    return `data:${mimeType};base64,${toBase64(bytes)}`;
  }

  renderPixels(document: DesignDocument, options?: RenderOptions): Promise<RgbaPixels> {
    return renderDocumentPixels(this.previewResources, document, options);
  }

  /** Frees the decoded images that nothing is drawing. */
  releaseMemory(): void {
    this.proxies.evictUnusedImages(0);
  }

  private drawOutput(document: DesignDocument, { onProgress, ...options }: RenderOptions) {
    return drawDocument(this.outputResources, document, {
      ...options,
      onProgress: fraction => onProgress?.(fraction * DRAWING_PROGRESS_SHARE),
    });
  }

  /** Encodes as WebP instead when the PNG would exceed `maxPngBytes`. */
  private async encodeAndDispose(
    image: ImageLease['image'],
    format: ImageFormat,
    { quality = OUTPUT_QUALITY, maxPngBytes = Infinity } = {},
  ): Promise<EncodedImage> {
    const encodeAs = async (outputFormat: ImageFormat): Promise<EncodedImage> => ({
      bytes: await this.imageCodec.encodeImage(image, outputFormat, quality),
      mimeType: `image/${outputFormat}`,
      width: image.width(),
      height: image.height(),
    });
    try {
      const encodedImage = await encodeAs(format);
      return encodedImage.bytes.length > maxPngBytes ? await encodeAs('webp') : encodedImage;
    } finally {
      image.dispose();
    }
  }
}
