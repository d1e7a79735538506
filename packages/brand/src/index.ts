export * from './colors';
export * from './logo';
