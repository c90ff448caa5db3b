import {StyleSheet, useColorScheme} from 'react-native';

import {type Colors, darkColors, lightColors} from './colors';

type Theme = {isDark: boolean; colors: Colors};

const darkTheme: Theme = {isDark: true, colors: darkColors};
const lightTheme: Theme = {isDark: false, colors: lightColors};

/** Follows the system setting, and is dark when the system has none. */
export function useTheme(): Theme {
  return useColorScheme() === 'light' ? lightTheme : darkTheme;
}

/** Builds a style sheet once per theme and returns the hook that selects one. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (theme: Theme) => Styles): () => Styles {
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));

  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
