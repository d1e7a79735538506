export { getToneColor, getToneTint, palettes, type ThemeColors, type Tone } from '@surimono/brand';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { control: 12, card: 16, sheet: 20, pill: 999 } as const;
export const TOUCH_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 48;
/** Forms and lists stop growing at this width on tablets. */
export const MAX_CONTENT_WIDTH = 640;
export const MOTION_DURATION_MS = 200;

export const textVariants = {
  caption: { fontSize: 11, lineHeight: 15, fontWeight: '400' },
  footnote: { fontSize: 13, lineHeight: 19, fontWeight: '400' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  headline: { fontSize: 17, lineHeight: 24, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 28, fontWeight: '700' },
  largeTitle: { fontSize: 24, lineHeight: 32, fontWeight: '700' },
  display: { fontSize: 30, lineHeight: 38, fontWeight: '800' },
} as const;
