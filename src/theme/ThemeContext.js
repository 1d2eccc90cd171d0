import { createContext, useContext, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES } from './palettes';

const THEMES = {
  dark: { scheme: 'dark', colors: PALETTES.dark },
  light: { scheme: 'light', colors: PALETTES.light },
};

const ThemeContext = createContext(THEMES.dark);

/** Applies the palette of `scheme`, 'dark' or 'light', to its subtree. Providers can nest. */
export function ThemeProvider({ scheme, children }) {
  return <ThemeContext value={THEMES[scheme]}>{children}</ThemeContext>;
}

/** Returns `{ scheme, colors }`. */
export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns the style sheet that `createStyles(colors)` defines for the current palette. */
export function useStyles(createStyles) {
  const { colors } = useTheme();
  return useMemo(() => StyleSheet.create(createStyles(colors)), [createStyles, colors]);
}

/** Resolves `color`, which is a palette token or a literal colour. */
export function useColor(color) {
  return useTheme().colors[color] ?? color;
}

/** Resolves `color` like useColor, for an area that is not text. */
export function useFillColor(color) {
  const { colors } = useTheme();
  return colors.fills[color] ?? colors[color] ?? color;
}
