const dark = {
  surfaceBase: '#18181A',
  surfaceCard: '#26262A',
  surfaceControl: '#36363B',
  /** The raised part of a control, such as the selected segment. */
  surfaceRaised: '#4E4E56',
  textPrimary: '#FFFFFF',
  textMuted: '#ABABB3',
  textOnAccent: '#FFFFFF',
  accentFill: '#D41F6B',
  accentText: '#FF8AB8',
  dangerText: '#FF8F6B',
  successText: '#5FD69B',
  warningText: '#F5C451',
  infoText: '#86BBFF',
  scrim: '#000000A0',
};

export type ThemeColors = typeof dark;

const light: ThemeColors = {
  surfaceBase: '#FFFFFF',
  surfaceCard: '#F5F4F2',
  surfaceControl: '#E9E7E4',
  surfaceRaised: '#FFFFFF',
  textPrimary: '#141316',
  textMuted: '#5B5A60',
  textOnAccent: '#FFFFFF',
  accentFill: '#D41F6B',
  accentText: '#B4155A',
  dangerText: '#B5330F',
  successText: '#0F6639',
  warningText: '#7A5000',
  infoText: '#1554AD',
  scrim: '#14131670',
};

export const palettes = { dark, light };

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

const TONE_TOKENS = {
  primary: 'textPrimary',
  muted: 'textMuted',
  onAccent: 'textOnAccent',
  accent: 'accentText',
  danger: 'dangerText',
  success: 'successText',
  warning: 'warningText',
  info: 'infoText',
} as const;

export type Tone = keyof typeof TONE_TOKENS;

export function getToneColor(colors: ThemeColors, tone: Tone): string {
  return colors[TONE_TOKENS[tone]];
}

/** Returns the translucent background that text of `tone` sits on. */
export function getToneTint(colors: ThemeColors, tone: Tone): string {
  return tone === 'accent' ? `${colors.accentFill}26` : `${getToneColor(colors, tone)}1C`;
}
