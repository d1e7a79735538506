export { fitTextFrame } from './fitTextFrame';
export { FontLoadError, FontNotPreparedError } from './fonts/errors';
export { findNearestFace, type FaceDescriptor } from './fonts/faceSelection';
export {
  createFontRegistry,
  prepareDocumentFonts,
  type FontRegistry,
  type FontRegistryOptions,
  type FontRequest,
} from './fonts/fontRegistry';
export { isArcText, type TextLine } from './layout/textBlock';
export type { ColorLayer } from './layout/traceOutlines';
export { layoutText, type TextLayout } from './layoutText';
