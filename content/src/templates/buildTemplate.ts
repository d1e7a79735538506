import { CUSTOM_FORMAT_KEY, type Format } from '@surimono/contracts/formats';
import {
  createDocument,
  getMaskSourceId,
  type Layer,
  scaleLayer,
  translateLayer,
} from '@surimono/document';
import type { TemplateInput } from '@surimono/server/modules/catalog/inputs';
import type { TemplateResources } from './canvas/canvasTypes';
import type { TemplateDefinition } from './defineComposition';

type TemplateFormat = Pick<Format, 'key' | 'kind' | 'widthPx' | 'heightPx'>;

/** Old enough that a template is not marked "New". */
const STARTER_PUBLICATION_DATE = new Date('2025-01-01T00:00:00+09:00');
const MIN_BACKDROP_AREA_RATIO = 0.6;

/** Tests whether `layer` is decoration that spans the format or covers most of a digital one. */
function isBackdrop({ type, w, h }: Layer, { kind, widthPx, heightPx }: TemplateFormat): boolean {
  const spansFormat = Math.round(w) >= widthPx || Math.round(h) >= heightPx;
  const coversFormat = kind === 'digital' && w * h >= MIN_BACKDROP_AREA_RATIO * widthPx * heightPx;
  return type !== 'text' && type !== 'image' && (spansFormat || coversFormat);
}

function lockBackdrops(layers: Layer[], format: TemplateFormat): Layer[] {
  const maskSourceIds = new Set(layers.map(getMaskSourceId));
  return layers.map(layer =>
    isBackdrop(layer, format) && !maskSourceIds.has(layer.id) ? { ...layer, locked: true } : layer,
  );
}

/** Draws a definition at the size of its format, as the argument of `catalog.addTemplate`. */
export async function buildTemplate(
  {
    key,
    formatKey,
    titles: [title, titleJa],
    tags,
    colour,
    isNew,
    createCanvas,
  }: TemplateDefinition,
  formats: readonly TemplateFormat[],
  resources: TemplateResources,
): Promise<TemplateInput> {
  const listedFormat = formats.find(candidate => candidate.key === formatKey);
  if (!listedFormat) {
    throw new Error(`Template "${key}" has the unknown formatKey "${formatKey}"`);
  }
  const canvas = createCanvas();
  const [, , canvasWidth, canvasHeight] = canvas.bounds;
  const format =
    formatKey === CUSTOM_FORMAT_KEY
      ? { ...listedFormat, widthPx: canvasWidth, heightPx: canvasHeight }
      : listedFormat;
  const { widthPx: width, heightPx: height } = format;
  const scale = Math.min(width / canvasWidth, height / canvasHeight);
  const offset = { x: (width - canvasWidth * scale) / 2, y: (height - canvasHeight * scale) / 2 };
  const layers = (await canvas.createLayers(resources)).map(layer =>
    translateLayer(scaleLayer(layer, scale, { x: 0, y: 0 }), offset),
  );
  return {
    key,
    formatKey,
    title,
    titleJa,
    tags: tags.split(' '),
    colour,
    publishedAt: isNew ? undefined : STARTER_PUBLICATION_DATE,
    document: createDocument({
      width,
      height,
      background: canvas.background,
      layers: lockBackdrops(layers, format),
    }),
  };
}
