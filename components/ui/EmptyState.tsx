import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  description?: string;
  /** The one action, a pill Button. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, description, children }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-8 py-6">
      <View className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-accent/15">
        <Icon as={icon} tone="accent-text" size={28} strokeWidth={1.75} />
      </View>
      <Text role="heading" variant="subheading" className="text-center">
        {title}
      </Text>
      {description !== undefined && (
        <Text tone="muted" className="text-center">
          {description}
        </Text>
      )}
      {children && <View className="mt-3 gap-2">{children}</View>}
    </View>
  );
}
