// The only definition of the app's colours: tailwind.config.ts and SVG code both read it.

const dark = {
  background: '#0A0A0F',
  card: '#141419',
  raised: '#1F1F28',
  border: '#27272B',
  foreground: '#F5F5F7',
  muted: '#A1A1AA',
  accent: '#FF6B2C',
  'on-accent': '#0A0A0F',
  'accent-text': '#FF6B2C',
  success: '#30D158',
  warning: '#FFD60A',
  danger: '#FF6B61',
  info: '#5AC8FA',
  violet: '#C9A2FF',
  /** Badges, scrims and the skeleton's outline lie on video, so they do not follow the theme. */
  scrim: '#0A0A0F',
  'on-scrim': '#FFFFFF',
};

export type ColorName = keyof typeof dark;
export type Palette = Record<ColorName, string>;

const light: Palette = {
  ...dark,
  background: '#FAFAFA',
  card: '#FFFFFF',
  raised: '#EFEFF2',
  border: '#E7E7E9',
  foreground: '#18181B',
  muted: '#62626B',
  'accent-text': '#B03809',
  success: '#126B30',
  warning: '#825500',
  danger: '#B91F1C',
  info: '#0B5FA5',
  violet: '#6D28D9',
};

export const PALETTES = { dark, light };
export type ThemeName = keyof typeof PALETTES;
