import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { usePalette, useThemeName } from '@/hooks/theme/useTheme';
import { cn } from '@/lib/classNames';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed TextInput without a frame. It sets no line height, which misaligns text on iOS. */
export function Input({ className, ...props }: InputProps): ReactElement {
  const palette = usePalette();
  return (
    <TextInput
      placeholderTextColor={palette.muted}
      selectionColor={palette.accent}
      keyboardAppearance={useThemeName()}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={cn(
        'min-w-0 font-normal text-[16px] text-foreground web:outline-none web:placeholder-shown:text-muted',
        className,
      )}
      {...props}
    />
  );
}
