/** Inter ships one file per weight, and Android selects a weight only by family name. */
export const FONT_FAMILIES = {
  normal: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

/** [font size, line height] in points. */
export const TYPE_SCALE = {
  figure: [32, 38],
  title: [28, 34],
  heading: [22, 28],
  subheading: [17, 23],
  body: [15, 22],
  label: [14, 19],
  caption: [12.5, 17],
  micro: [11, 14],
} as const;

/** Large system text is honoured up to this factor, beyond which controls would overlap. */
export const MAX_FONT_SCALE = 1.6;

/** The limit for figures and titles, which are large already and would break inside words. */
export const MAX_DISPLAY_FONT_SCALE = 1.25;
