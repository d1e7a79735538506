import type { PhotoAsset } from '@surimono/contracts/assets';
import type { LayerFields, Point, Rect } from '@surimono/document';
import type { FontRegistry } from '@surimono/typography';
import type { MaterialLibrary } from '../../materials/materialLibrary';

export type Box = readonly [x: number, y: number, w: number, h: number];
export type Circle = readonly [centerX: number, centerY: number, radius: number];
export type LayerFrame = Rect & { id: string };

/** One color, or the evenly spaced stops of a top-to-bottom gradient. */
export type Paint = string | readonly string[];

/** A material's key, optionally followed by colors that replace its palette by index. */
export type ArtReference = string | readonly [key: string, ...colors: string[]];

export interface PhotoRequest {
  /** The key of the built-in image that is used when `query` is absent or has no result. */
  imageKey: string;
  /** The center of the built-in image's crop, in fractions of its size. */
  imageFocus?: Partial<Point>;
  /** Searches the provider photos. */
  query?: string;
  /** The center of a provider photo's crop, in fractions of its size. */
  photoFocus?: Partial<Point>;
}

export type TemplatePhoto = Pick<
  PhotoAsset,
  'id' | 'source' | 'storagePath' | 'widthPx' | 'heightPx' | 'credit'
>;

export interface TemplateResources extends Pick<MaterialLibrary, 'getMaterial'> {
  fonts: FontRegistry;
  getPhoto(request: PhotoRequest): Promise<TemplatePhoto>;
}

type CommonField = 'rotation' | 'opacity' | 'locked' | 'flipX' | 'flipY';

export type TextEffects = NonNullable<LayerFields<'text'>['textEffectParameters']>;

/** `fontSize` is an upper limit: text is set at the largest size that fits its box unwrapped. */
export type TextOptions = Pick<
  LayerFields<'text'>,
  CommonField | 'fontSize' | 'align' | 'writingMode' | 'letterSpacing' | 'lineHeight' | 'arc'
> & { effects?: TextEffects };

export type RingTextOptions = Pick<TextOptions, 'letterSpacing' | 'effects'> & {
  fontSize: number;
  side?: 'top' | 'bottom';
  /** Degrees; `fontSize` is reduced until the text subtends no more. */
  maxArc?: number;
};

export type ArtOptions = Pick<LayerFields<'illustration'>, CommonField | 'tiling'> & {
  /** Fills the box instead of keeping the artwork's aspect ratio. */
  stretches?: boolean;
  /** Aligns the artwork with the bottom of the box instead of its middle. */
  alignsBottom?: boolean;
};

/** The arguments of `TemplateCanvas.addArt`. */
export type Motif = readonly [art: ArtReference, box: Box, options?: ArtOptions];

export type ShapeOptions = Pick<
  LayerFields<'shape'>,
  CommonField | 'stroke' | 'cornerRadius' | 'url'
>;

export type PhotoOptions = Pick<
  LayerFields<'image'>,
  CommonField | 'cornerRadius' | 'maskSourceLayerId' | 'imageEffectParameters'
>;

export type GradientOptions = Pick<LayerFields<'gradient'>, CommonField | 'maskSourceLayerId'> & {
  angle?: number;
};
