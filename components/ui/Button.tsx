import { cva, type VariantProps } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { PressableProps } from 'react-native';
import { cn } from '@/lib/classNames';
import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

const getButtonClasses = cva('flex-row items-center justify-center gap-2 py-2', {
  variants: { size: { large: 'min-h-[52px] rounded-xl px-5', pill: 'min-h-11 rounded-full px-4' } },
});

interface ButtonProps extends PressableProps, VariantProps<typeof getButtonClasses> {
  label: string;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'accent',
  size = 'large',
  icon,
  isLoading = false,
  disabled,
  className,
  ...props
}: ButtonProps): ReactElement {
  const { className: variantClassName, tone } = BUTTON_VARIANTS[variant];
  return (
    <SpringPressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      className={cn(
        getButtonClasses({ size }),
        variantClassName,
        disabled && 'opacity-40',
        className,
      )}
      {...props}
    >
      {isLoading ? <Spinner tone={tone} /> : icon && <Icon as={icon} tone={tone} size={18} />}
      <Text
        variant="strong"
        tone={tone}
        className={cn('shrink text-center', size === 'pill' && 'text-label')}
      >
        {label}
      </Text>
    </SpringPressable>
  );
}
