export * from './catalog';
export { EMOJI_FONT_CREDIT, FONT_CATEGORIES, type FontCategory } from './manifest';
export * from './previews';
