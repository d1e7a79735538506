export { MIN_IMAGE_DPI } from './checks/resolution';
export * from './printChecker';
export * from './printConditions';
export * from './timeSlicer';
export * from './types';
