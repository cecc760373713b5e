import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/platform/useAnnouncement';
import { cn } from '@/lib/classNames';
import { CharacterCounter } from './CharacterCounter';
import { Icon } from './Icon';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

export interface TextFieldProps extends InputProps {
  label: string;
  error?: string;
  hint?: string;
  icon?: LucideIcon;
  /** Shows a counter near this length. Unlike maxLength, it never cuts pasted text. */
  characterLimit?: number;
  /** At the end of the label's row, such as a "Forgot?" link. */
  labelAccessory?: ReactNode;
  /** Inside the frame, after the text. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  icon,
  characterLimit,
  labelAccessory,
  trailing,
  className,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View className="gap-1.5">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="caption" tone="muted" className="shrink">
          {label}
        </Text>
        {labelAccessory}
        {characterLimit !== undefined && (
          <CharacterCounter text={props.value ?? ''} maxLength={characterLimit} />
        )}
      </View>
      <View
        className={cn(
          'flex-row items-center gap-2.5 rounded-xl border border-border bg-raised pl-3.5',
          trailing ? 'pr-1' : 'pr-3.5',
          isFocused && 'border-muted',
          error && 'border-danger',
        )}
      >
        {icon && <Icon as={icon} tone="muted" size={18} />}
        <Input
          aria-label={label}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          className={cn('min-h-12 flex-1 py-3', props.multiline && 'min-h-28', className)}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {trailing}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

export function FieldMessage({
  error,
  hint,
}: Pick<TextFieldProps, 'error' | 'hint'>): ReactElement | null {
  useAnnouncement(error);
  if (!error && !hint) return null;
  return (
    <Text role={error ? 'alert' : undefined} variant="caption" tone={error ? 'danger' : 'muted'}>
      {error ?? hint}
    </Text>
  );
}
