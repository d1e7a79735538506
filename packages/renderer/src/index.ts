export type { SkiaApi } from './drawContext';
export * from './drawDocument';
export {
  composeColorMatrices,
  createAdjustmentMatrix,
  createChannelMatrix,
  type ColorAdjustments,
} from './effects/colorMatrices';
export * from './imageCodec';
export * from './pixels';
export * from './resources';
export {
  renderRetouchedImage,
  type BrushStroke,
  type RetouchSources,
} from './retouch/brushStrokes';
export * from './retouch/RetouchPreview';
export * from './scene/Scene';
export * from './scene/sceneFrame';
export { PROXY_SIDE_PX } from './scene/SceneImages';
export { getImageByteCount, rasterizeRegion, SurfaceAllocationError } from './surfaces';
export { getVisualBounds } from './visualBounds';
