import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { darkColors, type Colors } from './tokens';

export const ColorsContext = createContext(darkColors);

export function useColors(): Colors {
  return useContext(ColorsContext);
}

/** A hook for styles that depend on the theme. Each theme's sheet is made once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colors: Colors) => Styles,
): () => Styles {
  const sheets = new Map<Colors, Styles>();
  return function useStyles() {
    const colors = useColors();
    const sheet = sheets.get(colors) ?? StyleSheet.create(describe(colors));
    sheets.set(colors, sheet);
    return sheet;
  };
}
