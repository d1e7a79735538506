import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { palettes, type ThemeColors } from './tokens';

export const themes = {
  dark: { colors: palettes.dark, isDark: true },
  light: { colors: palettes.light, isDark: false },
};

export const ThemeContext = createContext(themes.light);

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet for the current theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets = new Map<ThemeColors, Styles>();
  return function useStyles() {
    const { colors } = useTheme();
    const sheet = sheets.get(colors) ?? StyleSheet.create<Styles>(buildStyles(colors));
    sheets.set(colors, sheet);
    return sheet;
  };
}
