import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View, type PressableProps } from 'react-native';
import { cn } from '@/lib/classNames';
import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants';
import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

interface ChipProps extends PressableProps {
  label: string;
  icon?: LucideIcon;
  /** Set it, to true or false, on a chip that toggles. */
  isSelected?: boolean;
  selectedVariant?: ButtonVariant;
}

/** A 36 pt pill inside a 44 pt touch target. */
export function Chip({
  label,
  icon,
  isSelected,
  selectedVariant = 'inverse',
  className,
  ...props
}: ChipProps): ReactElement {
  const variant = BUTTON_VARIANTS[isSelected ? selectedVariant : 'secondary'];
  return (
    <SpringPressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      className="min-h-11 min-w-11 justify-center"
      {...props}
    >
      <View
        className={cn(
          'min-h-9 flex-row items-center justify-center gap-1.5 rounded-full px-3.5',
          variant.className,
          className,
        )}
      >
        {icon && <Icon as={icon} tone={variant.tone} size={16} />}
        <Text variant="label" tone={variant.tone} numberOfLines={1} className="shrink">
          {label}
        </Text>
      </View>
    </SpringPressable>
  );
}

/** A horizontally scrolling row of chips with the page margin built in. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-5"
    >
      {children}
    </ScrollView>
  );
}
