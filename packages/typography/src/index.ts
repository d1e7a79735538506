export { fitTextFrame } from './fitTextFrame';
export { FontLoadError, FontNotPreparedError } from './fonts/errors';
export { findNearestFace } from './fonts/faceSelection';
export { createFontRegistry, type FontRegistry } from './fonts/fontRegistry';
export { isArcText } from './layout/textBlock';
export { layoutText, type TextLayout } from './layoutText';
