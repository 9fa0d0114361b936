import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { palettes, type ColorScheme, type Palette } from './palettes';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): { colorScheme: ColorScheme; colors: Palette } {
  const colorScheme = useContext(ColorSchemeContext);
  return { colorScheme, colors: palettes[colorScheme] };
}

/** Builds a style sheet once per colour scheme and returns a hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Palette) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(palettes.light)),
    dark: StyleSheet.create(buildStyles(palettes.dark)),
  };
  return function useStyles() {
    return styleSheets[useContext(ColorSchemeContext)];
  };
}
