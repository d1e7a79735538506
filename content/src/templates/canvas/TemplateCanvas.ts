import {
  createLayer,
  createSolidFill,
  type Fill,
  type Gradient,
  type Layer,
  type ShapeLayer,
} from '@surimono/document';
import { createArtLayer, createPhotoLayer } from './assetLayers';
import type {
  ArtOptions,
  ArtReference,
  Box,
  Circle,
  GradientOptions,
  LayerFrame,
  Motif,
  Paint,
  PhotoOptions,
  PhotoRequest,
  RingTextOptions,
  ShapeOptions,
  TemplateResources,
  TextOptions,
} from './canvasTypes';
import { fitFontSize, fitTextToCircle } from './textLayers';

type LayerFactory = (frame: LayerFrame, resources: TemplateResources) => Layer | Promise<Layer>;

const SINGLE_LINE_HEIGHT = 1.1;
const MULTILINE_HEIGHT = 1.35;

function createGradient(colors: readonly string[], angle = 90): Gradient {
  const stops = colors.map((color, index) => ({ color, offset: index / (colors.length - 1) }));
  return { type: 'linear', angle, stops };
}

function createFill(paint: Paint): Fill {
  return typeof paint === 'string' ? createSolidFill(paint) : createGradient(paint);
}

function getCircleBox([centerX, centerY, radius]: Circle): Box {
  return [centerX - radius, centerY - radius, radius * 2, radius * 2];
}

function createTextLayer(
  text: string,
  fontId: string,
  paint: Paint,
  { effects, ...fields }: LayerFrame & TextOptions,
) {
  return createLayer('text', {
    fontSize: Math.min(fields.w, fields.h),
    lineHeight: text.includes('\n') ? MULTILINE_HEIGHT : SINGLE_LINE_HEIGHT,
    ...fields,
    text,
    fontId,
    fill: createFill(paint),
    sizing: 'shrink',
    textEffectParameters: effects,
  });
}

/**
 * Records a composition's layers, bottom first, in the composition's own units. Methods that add
 * one layer return its id, for use as a `maskSourceLayerId`.
 */
export class TemplateCanvas {
  readonly bounds: Box;
  background: Fill | null = null;
  private readonly entries: { frame: LayerFrame; factory: LayerFactory }[] = [];

  constructor(width: number, height: number) {
    this.bounds = [0, 0, width, height];
  }

  setBackground(paint: Paint): void {
    this.background = createFill(paint);
  }

  addText(text: string, box: Box, fontId: string, paint: Paint, options?: TextOptions): string {
    return this.addLayer(box, (frame, { fonts }) =>
      fitFontSize(createTextLayer(text, fontId, paint, { ...frame, ...options }), fonts),
    );
  }

  addLeftText(text: string, box: Box, fontId: string, paint: Paint, options?: TextOptions): string {
    return this.addText(text, box, fontId, paint, { align: 'start', ...options });
  }

  addRightText(
    text: string,
    box: Box,
    fontId: string,
    paint: Paint,
    options?: TextOptions,
  ): string {
    return this.addText(text, box, fontId, paint, { align: 'end', ...options });
  }

  addVerticalText(
    text: string,
    box: Box,
    fontId: string,
    paint: Paint,
    options?: TextOptions,
  ): string {
    return this.addText(text, box, fontId, paint, {
      writingMode: 'vertical',
      align: 'start',
      ...options,
    });
  }

  /** Centers the text's line on the top or bottom of `circle`. */
  addRingText(
    text: string,
    circle: Circle,
    fontId: string,
    paint: Paint,
    options: RingTextOptions,
  ): string {
    return this.addLayer(getCircleBox(circle), (frame, { fonts }) => {
      const layer = createTextLayer(text, fontId, paint, { ...frame, ...options, lineHeight: 1 });
      return fitTextToCircle(layer, circle, options, fonts);
    });
  }

  /** Adds a capsule of `capsuleColor` with one line of text inside it. */
  addPill(text: string, box: Box, fontId: string, textColor: string, capsuleColor: string): void {
    const [x, y, w, h] = box;
    this.addRect(box, capsuleColor, { cornerRadius: 0.5 });
    this.addText(text, [x + h * 0.4, y + h * 0.22, w - h * 0.8, h * 0.56], fontId, textColor, {
      letterSpacing: 0.06,
    });
  }

  addArt(art: ArtReference, box: Box, options?: ArtOptions): string {
    return this.addLayer(box, (frame, resources) =>
      createArtLayer(art, { ...frame, ...options }, resources),
    );
  }

  addMotifs(motifs: readonly Motif[]): void {
    motifs.forEach(motif => this.addArt(...motif));
  }

  addPattern(art: ArtReference, box: Box, tileWidth: number, options?: ArtOptions): string {
    return this.addArt(art, box, { tiling: { tileWidth }, ...options });
  }

  addShape(
    shape: ShapeLayer['shape'],
    box: Box,
    paint: Paint | null,
    options?: ShapeOptions,
  ): string {
    const fill = paint === null ? null : createFill(paint);
    return this.addLayer(box, frame => createLayer('shape', { ...frame, ...options, shape, fill }));
  }

  addRect(box: Box, paint: Paint | null, options?: ShapeOptions): string {
    return this.addShape('rectangle', box, paint, options);
  }

  addCircle(circle: Circle, paint: Paint | null, options?: ShapeOptions): string {
    return this.addShape('ellipse', getCircleBox(circle), paint, options);
  }

  addGradient(
    box: Box,
    colors: readonly string[],
    { angle, ...options }: GradientOptions = {},
  ): string {
    return this.addLayer(box, frame =>
      createLayer('gradient', { ...frame, ...options, gradient: createGradient(colors, angle) }),
    );
  }

  addPhoto(request: PhotoRequest, box: Box, options?: PhotoOptions): string {
    return this.addLayer(box, (frame, resources) =>
      createPhotoLayer(request, { ...frame, ...options }, resources),
    );
  }

  /** Adds a photo clipped to the single-color material `maskKey`, which stretches to `box`. */
  addMaskedPhoto(request: PhotoRequest, box: Box, maskKey: string, options?: PhotoOptions): void {
    const maskSourceLayerId = this.addArt(maskKey, box, { stretches: true });
    this.addPhoto(request, box, { ...options, maskSourceLayerId });
  }

  /** Covers the canvas with a locked built-in image. */
  addTexture(imageKey: string): string {
    return this.addPhoto({ imageKey }, this.bounds, { locked: true });
  }

  /** Runs in sequence, because `getPhoto` may add an image to the catalog. */
  async createLayers(resources: TemplateResources): Promise<Layer[]> {
    const layers: Layer[] = [];
    for (const { frame, factory } of this.entries) {
      layers.push(await factory(frame, resources));
    }
    return layers;
  }

  private addLayer([x, y, w, h]: Box, factory: LayerFactory): string {
    const id = `layer-${this.entries.length + 1}`;
    this.entries.push({ frame: { id, x, y, w, h }, factory });
    return id;
  }
}
