import { PixelRatio, Platform, StyleSheet, type TextStyle } from 'react-native';

import { fontNames } from './tokens';

const isBrowser = Platform.OS === 'web';

/** A length that grows with the user's text size. */
export function withText(points: number): number {
  return isBrowser
    ? (`${points / 16}rem` as unknown as number)
    : points * PixelRatio.getFontScale();
}

function sheetOf(measure: (points: number) => number) {
  const font = (weight: keyof typeof fontNames, size: number, lineHeight: number): TextStyle => ({
    fontFamily: fontNames[weight] + (isBrowser ? ', system-ui, sans-serif' : ''),
    fontSize: measure(size),
    lineHeight: measure(lineHeight),
  });
  return StyleSheet.create({
    figure: font('heavy', 34, 42),
    title: font('heavy', 20, 26),
    heading: font('heavy', 18, 24),
    strong: font('heavy', 15, 21),
    body: font('medium', 15, 21),
    // Safari zooms the page in on any smaller input.
    input: font('medium', 16, 22),
    smallStrong: font('heavy', 14, 20),
    control: font('semibold', 14, 20),
    small: font('medium', 14, 20),
    caption: font('semibold', 12, 16),
    label: { ...font('heavy', 11, 14), letterSpacing: 0.4, textTransform: 'uppercase' },
  });
}

export const fixedTypography = sheetOf((points) => points);

/** A phone scales any text to the user's setting. A browser does so only for sizes in rem. */
export const typography = isBrowser ? sheetOf(withText) : fixedTypography;
