import * as SwitchPrimitive from '@rn-primitives/switch';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { cn } from '@/lib/classNames';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

interface ListRowProps {
  label: string;
  description?: string;
  value?: string;
  icon?: LucideIcon;
  /** In place of icon, such as an Avatar. */
  leading?: ReactNode;
  /** In place of the chevron; null shows nothing. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?(): void;
}

const ROW_CLASSES = 'min-h-[52px] flex-row items-center gap-3 px-4 py-2.5';

export function ListRow({
  label,
  description,
  value,
  icon,
  leading,
  isDestructive,
  onPress,
  trailing = onPress && !isDestructive && <Icon as={ChevronRight} tone="muted" size={18} />,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      {icon && <Icon as={icon} tone={isDestructive ? 'danger' : 'muted'} />}
      <View className="flex-1">
        <Text tone={isDestructive ? 'danger' : 'foreground'}>{label}</Text>
        {description !== undefined && (
          <Text variant="caption" tone="muted">
            {description}
          </Text>
        )}
      </View>
      {value !== undefined && <Text tone="muted">{value}</Text>}
      {trailing}
    </>
  );
  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Pressable role="button" onPress={onPress} className={cn(ROW_CLASSES, 'active:bg-raised')}>
      {content}
    </Pressable>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'label' | 'description' | 'icon'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const control = (
    <SwitchPrimitive.Root
      aria-label={rowProps.label}
      checked={isOn}
      onCheckedChange={onChange}
      hitSlop={8}
      className={cn('h-8 w-[52px] rounded-full p-1', isOn ? 'items-end bg-accent' : 'bg-muted/40')}
    >
      <SwitchPrimitive.Thumb className="h-6 w-6 rounded-full bg-on-scrim" />
    </SwitchPrimitive.Root>
  );
  return <ListRow {...rowProps} trailing={control} />;
}

/** A card of rows with a divider between each two. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card className="overflow-hidden p-0">
      {Children.toArray(children).map((row, index) => (
        <View key={index} className={cn(index > 0 && 'border-t border-border')}>
          {row}
        </View>
      ))}
    </Card>
  );
}
