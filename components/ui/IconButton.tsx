import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import type { PressableProps } from 'react-native';
import { cn } from '@/lib/classNames';
import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { SpringPressable } from './SpringPressable';

interface IconButtonProps extends PressableProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  variant?: ButtonVariant;
  isLoading?: boolean;
  /** Drawn over the icon, such as a CountBadge. */
  children?: ReactNode;
}

export function IconButton({
  icon,
  label,
  variant = 'ghost',
  isLoading = false,
  disabled,
  className,
  children,
  ...props
}: IconButtonProps): ReactElement {
  const { className: variantClassName, tone } = BUTTON_VARIANTS[variant];
  return (
    <SpringPressable
      aria-label={label}
      disabled={disabled || isLoading}
      className={cn(
        'h-11 w-11 items-center justify-center rounded-full',
        variantClassName,
        disabled && 'opacity-40',
        className,
      )}
      {...props}
    >
      {isLoading ? <Spinner tone={tone} /> : <Icon as={icon} tone={tone} />}
      {children}
    </SpringPressable>
  );
}
