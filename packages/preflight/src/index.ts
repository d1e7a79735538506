export * from './printChecker';
export * from './printConditions';
export * from './types';
