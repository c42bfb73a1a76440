import { StyleSheet } from 'react-native';
import { useTheme } from './ThemeProvider.js';

/** Returns a hook that gives the style sheet of `defineStyles(colors)` for the current theme. */
export function createStyles(defineStyles) {
  const styleSheets = new Map();
  return function useStyles() {
    const { colors } = useTheme();
    if (!styleSheets.has(colors)) styleSheets.set(colors, StyleSheet.create(defineStyles(colors)));
    return styleSheets.get(colors);
  };
}
