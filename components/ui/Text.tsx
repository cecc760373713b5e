import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { MAX_DISPLAY_FONT_SCALE, MAX_FONT_SCALE } from '@/constants/typography';
import { cn } from '@/lib/classNames';

const getTextClasses = cva('', {
  variants: {
    variant: {
      figure: 'font-bold text-figure tracking-tight',
      title: 'font-bold text-title tracking-tight',
      heading: 'font-bold text-heading tracking-tight',
      subheading: 'font-semibold text-subheading',
      body: 'font-normal text-body',
      strong: 'font-semibold text-body',
      label: 'font-medium text-label',
      caption: 'font-normal text-caption',
      micro: 'font-semibold text-micro',
    },
    tone: {
      foreground: 'text-foreground',
      muted: 'text-muted',
      background: 'text-background',
      'accent-text': 'text-accent-text',
      'on-accent': 'text-on-accent',
      'on-scrim': 'text-on-scrim',
      success: 'text-success',
      warning: 'text-warning',
      danger: 'text-danger',
    },
  },
  defaultVariants: { variant: 'body', tone: 'foreground' },
});

const TABULAR_NUMBERS: TextStyle = { fontVariant: ['tabular-nums'] };

export type Tone = NonNullable<VariantProps<typeof getTextClasses>['tone']>;

export interface TextProps extends NativeTextProps, VariantProps<typeof getTextClasses> {
  /** Gives every digit the same width. */
  isNumeric?: boolean;
}

export function Text({
  variant,
  tone,
  isNumeric,
  className,
  style,
  ...props
}: TextProps): ReactElement {
  const isDisplayText = variant === 'figure' || variant === 'title' || variant === 'heading';
  return (
    <NativeText
      maxFontSizeMultiplier={isDisplayText ? MAX_DISPLAY_FONT_SCALE : MAX_FONT_SCALE}
      className={cn(getTextClasses({ variant, tone }), className)}
      style={[isNumeric && TABULAR_NUMBERS, style]}
      {...props}
    />
  );
}
