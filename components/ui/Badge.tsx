import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { cn } from '@/lib/classNames';
import { Icon } from './Icon';
import { Text } from './Text';

export const TONE_BACKGROUNDS = {
  muted: 'bg-raised',
  'accent-text': 'bg-accent/15',
  success: 'bg-success/10',
  warning: 'bg-warning/10',
  danger: 'bg-danger/10',
  'on-scrim': 'bg-scrim/75',
};

interface BadgeProps {
  label: string;
  tone?: keyof typeof TONE_BACKGROUNDS;
  icon?: LucideIcon;
  iconTone?: ColorName;
  className?: string;
}

export function Badge({
  label,
  tone = 'muted',
  icon,
  iconTone = tone,
  className,
}: BadgeProps): ReactElement {
  return (
    <View
      className={cn(
        'flex-row items-center gap-1 rounded-full px-2 py-0.5',
        tone === 'on-scrim' && 'px-2.5 py-1',
        TONE_BACKGROUNDS[tone],
        className,
      )}
    >
      {icon && <Icon as={icon} tone={iconTone} size={13} />}
      <Text variant="caption" tone={tone} numberOfLines={1} className="shrink font-semibold">
        {label}
      </Text>
    </View>
  );
}

const MAX_SHOWN_COUNT = 9;

/** An unread count; renders nothing for 0. */
export function CountBadge({
  count,
  className,
}: {
  count: number;
  className?: string;
}): ReactElement | null {
  if (count === 0) return null;
  return (
    <View
      className={cn(
        'min-h-[18px] min-w-[18px] items-center justify-center rounded-full bg-accent px-1',
        className,
      )}
    >
      <Text variant="micro" tone="on-accent" isNumeric>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}
