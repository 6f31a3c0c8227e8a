import { expect, test } from 'vitest';

import { darkColors, lightColors } from './tokens';

const channels = (hex) => [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16) / 255);

function contrast(...colors) {
  const [dim, bright] = colors
    .map((color) => color.map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4)))
    .map(([red, green, blue]) => 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05)
    .sort((a, b) => a - b);
  return bright / dim;
}

test.each([darkColors, lightColors])('text keeps a contrast of 4.5 on $background', (colors) => {
  for (const tone of ['text', 'soft', 'muted', 'accent', 'waiting', 'success', 'danger']) {
    for (const surface of ['background', 'panel', 'raised']) {
      const ratio = contrast(channels(colors[tone]), channels(colors[surface]));
      expect(ratio, `${tone} on ${surface}`).toBeGreaterThanOrEqual(4.5);
    }
  }
  for (const fill of [colors.accent, colors.waiting]) {
    expect(contrast(channels(colors.onAccent), channels(fill))).toBeGreaterThanOrEqual(4.5);
  }
});
