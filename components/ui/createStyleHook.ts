import { StyleSheet } from 'react-native';

import { COLORS, type Colors } from '../../lib/theme/colors';
import { useTheme } from '../../providers/ThemeProvider';

/** Builds a style sheet for each color scheme once, and returns a hook that picks the current one. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(createStyles(COLORS.light)),
    dark: StyleSheet.create(createStyles(COLORS.dark)),
  };
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
}
