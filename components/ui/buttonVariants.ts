import type { Tone } from './Text';

export const BUTTON_VARIANTS = {
  /** The one main action of a screen. */
  accent: { className: 'bg-accent', tone: 'on-accent' },
  secondary: { className: 'bg-raised', tone: 'foreground' },
  inverse: { className: 'bg-foreground', tone: 'background' },
  tinted: { className: 'bg-accent/15', tone: 'accent-text' },
  ghost: { className: 'bg-transparent', tone: 'foreground' },
  link: { className: 'bg-transparent', tone: 'accent-text' },
  danger: { className: 'bg-danger/10', tone: 'danger' },
  scrim: { className: 'bg-scrim/75', tone: 'on-scrim' },
} satisfies Record<string, { className: string; tone: Tone }>;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;
