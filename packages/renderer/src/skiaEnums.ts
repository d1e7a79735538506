import type {
  AlphaType,
  BlendMode,
  ClipOp,
  ColorType,
  FillType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  PaintStyle,
  PathVerb,
  StrokeCap,
  StrokeJoin,
  TileMode,
} from './skiaTypes';

// Importing an enum's value would load React Native, which Node cannot do.
// The annotations make the compiler check each number against the library.
export const ALPHA_PREMULTIPLIED: AlphaType.Premul = 2;
export const ALPHA_UNPREMULTIPLIED: AlphaType.Unpremul = 3;
export const BLEND_SOURCE: BlendMode.Src = 1;
export const BLEND_SOURCE_IN: BlendMode.SrcIn = 5;
export const BLEND_DESTINATION_OUT: BlendMode.DstOut = 8;
export const BLEND_SOURCE_ATOP: BlendMode.SrcATop = 9;
export const CLIP_INTERSECT: ClipOp.Intersect = 1;
export const COLOR_RGBA_8888: ColorType.RGBA_8888 = 4;
export const FILL_EVEN_ODD: FillType.EvenOdd = 1;
export const FILTER_LINEAR: FilterMode.Linear = 1;
export const MIPMAP_NONE: MipmapMode.None = 0;
export const MIPMAP_NEAREST: MipmapMode.Nearest = 1;
export const STYLE_STROKE: PaintStyle.Stroke = 1;
export const TILE_CLAMP: TileMode.Clamp = 0;
export const TILE_REPEAT: TileMode.Repeat = 1;
export const TILE_DECAL: TileMode.Decal = 3;
export const VERB_MOVE: PathVerb.Move = 0;
export const VERB_LINE: PathVerb.Line = 1;
export const VERB_CLOSE: PathVerb.Close = 5;

export const STROKE_CAPS: {
  butt: StrokeCap.Butt;
  round: StrokeCap.Round;
  square: StrokeCap.Square;
} = { butt: 0, round: 1, square: 2 };

export const STROKE_JOINS: {
  miter: StrokeJoin.Miter;
  round: StrokeJoin.Round;
  bevel: StrokeJoin.Bevel;
} = { miter: 0, round: 1, bevel: 2 };

export const IMAGE_FORMATS: {
  jpeg: ImageFormat.JPEG;
  png: ImageFormat.PNG;
  webp: ImageFormat.WEBP;
} = { jpeg: 3, png: 4, webp: 6 };
