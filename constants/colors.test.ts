import { describe, expect, it } from 'vitest';
import { PALETTES } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

// WCAG 2.2, "relative luminance".
function computeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...colors) {
  const luminances = colors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))('%s palette', (_name, palette) => {
  it.each(['foreground', 'muted', 'accent-text', 'success', 'warning', 'danger', 'info', 'violet'])(
    'keeps %s text readable on every surface',
    (color) => {
      const contrasts = ['background', 'card', 'raised'].map((surface) =>
        computeContrast(palette[color], palette[surface]),
      );

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});
