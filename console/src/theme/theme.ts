import {
  createTheme,
  type CSSVariablesResolver,
  darken,
  lighten,
  type MantineColorsTuple,
} from '@mantine/core';
import { getToneColor, getToneTint, palettes, type ThemeColors, type Tone } from '@surimono/brand';
import classes from './components.module.css';

const { dark, light } = palettes;
const TONES: Tone[] = ['muted', 'accent', 'danger', 'success', 'warning', 'info'];
const FONT_FAMILY =
  '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, "Noto Sans", "Hiragino Sans", "Yu Gothic UI", "Noto Sans CJK JP", sans-serif';

/** Mantine fills with shade 6 and hovers with shade 7. */
function createShades(color: string): MantineColorsTuple {
  const createTint = (amount: number) => lighten(color, amount);
  return [
    createTint(0.9),
    createTint(0.8),
    createTint(0.6),
    createTint(0.45),
    createTint(0.3),
    createTint(0.15),
    color,
    darken(color, 0.1),
    darken(color, 0.2),
    darken(color, 0.3),
  ];
}

export const theme = createTheme({
  primaryColor: 'accent',
  primaryShade: 6,
  black: light.textPrimary,
  colors: {
    accent: createShades(light.accentFill),
    red: createShades(light.dangerText),
    gray: [
      light.surfaceCard,
      light.surfaceCard,
      light.surfaceControl,
      light.surfaceControl,
      darken(light.surfaceControl, 0.1),
      light.textMuted,
      light.textMuted,
      light.textMuted,
      light.textPrimary,
      light.textPrimary,
    ],
    dark: [
      dark.textPrimary,
      dark.textMuted,
      dark.textMuted,
      dark.textMuted,
      dark.surfaceRaised,
      dark.surfaceControl,
      dark.surfaceCard,
      dark.surfaceBase,
      dark.surfaceCard,
      dark.surfaceBase,
    ],
  },
  fontFamily: FONT_FAMILY,
  headings: {
    fontFamily: FONT_FAMILY,
    sizes: {
      h1: { fontSize: '1.5rem' },
      h2: { fontSize: '1.0625rem' },
      h3: { fontSize: '0.9375rem' },
    },
  },
  radius: { sm: '0.375rem', md: '0.75rem', lg: '1rem', xl: '1.25rem' },
  defaultRadius: 'md',
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    ActionIcon: { defaultProps: { variant: 'default', size: 36 } },
    Checkbox: { defaultProps: { radius: 'sm' } },
    Drawer: {
      defaultProps: { position: 'right', padding: 'lg' },
      classNames: {
        overlay: classes.overlay,
        title: classes.dialogTitle,
        header: classes.drawerHeader,
        content: classes.drawerContent,
        body: classes.drawerBody,
      },
    },
    InputWrapper: {
      defaultProps: { inputWrapperOrder: ['label', 'input', 'error', 'description'] },
      classNames: { label: classes.fieldLabel },
    },
    Modal: {
      defaultProps: { centered: true, radius: 'xl', padding: 'lg' },
      classNames: {
        overlay: classes.overlay,
        title: classes.dialogTitle,
        content: classes.modalContent,
      },
    },
    Table: {
      defaultProps: { verticalSpacing: 'xs', horizontalSpacing: 'md' },
      classNames: { th: classes.columnHeader },
    },
  },
});

function createSchemeVariables(colors: ThemeColors): Record<string, string> {
  return {
    ...Object.fromEntries([
      ...Object.entries(colors).map(([token, color]) => [`--${token}`, color]),
      ...TONES.map(tone => [`--tone-${tone}`, getToneColor(colors, tone)]),
      ...TONES.map(tone => [`--tint-${tone}`, getToneTint(colors, tone)]),
    ]),
    '--border': `1px solid ${colors.surfaceControl}`,
    '--mantine-color-anchor': colors.accentText,
    '--mantine-color-error': colors.dangerText,
  };
}

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {
    '--paper': light.surfaceBase,
    '--paperShade': light.surfaceControl,
    '--ink': light.textPrimary,
  },
  light: createSchemeVariables(light),
  dark: createSchemeVariables(dark),
});

/** Returns the style of text of `tone` on its tint. */
export function getToneStyle(tone: Tone) {
  return { color: `var(--tone-${tone})`, backgroundColor: `var(--tint-${tone})` };
}
