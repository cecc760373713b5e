import path from 'node:path';
import { mapValues } from 'es-toolkit';
import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import { PALETTES } from './constants/colors';
import { FONT_FAMILIES, TYPE_SCALE } from './constants/typography';

export default {
  content: ['components', 'dev/app'].map((directory) =>
    path.join(__dirname, directory, '**/*.{ts,tsx}'),
  ),
  presets: [nativewindPreset],
  darkMode: 'class',
  // font-medium and its siblings select a font family instead.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      // ThemeScope sets these variables.
      ...mapValues(PALETTES.dark, (_, name) => `rgb(var(--${name}) / <alpha-value>)`),
    },
    fontFamily: FONT_FAMILIES,
    fontSize: mapValues(TYPE_SCALE, ([size, lineHeight]): [string, string] => [
      `${size}px`,
      `${lineHeight}px`,
    ]),
  },
} satisfies Config;
