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
