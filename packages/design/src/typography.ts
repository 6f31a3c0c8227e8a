import { Platform, StyleSheet } from 'react-native';

import { fontNames } from './tokens';

const FALLBACK = Platform.OS === 'web' ? ', system-ui, sans-serif' : '';

const medium = { fontFamily: fontNames.medium + FALLBACK };
const semibold = { fontFamily: fontNames.semibold + FALLBACK };
const heavy = { fontFamily: fontNames.heavy + FALLBACK };

export const typography = StyleSheet.create({
  figure: { ...heavy, fontSize: 34, lineHeight: 42 },
  title: { ...heavy, fontSize: 20, lineHeight: 26 },
  heading: { ...heavy, fontSize: 18, lineHeight: 24 },
  strong: { ...heavy, fontSize: 15, lineHeight: 21 },
  body: { ...medium, fontSize: 15, lineHeight: 21 },
  smallStrong: { ...heavy, fontSize: 14, lineHeight: 20 },
  control: { ...semibold, fontSize: 14, lineHeight: 20 },
  small: { ...medium, fontSize: 14, lineHeight: 20 },
  caption: { ...semibold, fontSize: 12, lineHeight: 16 },
  label: { ...heavy, fontSize: 11, lineHeight: 14, letterSpacing: 0.4, textTransform: 'uppercase' },
});
