import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface StatCardProps {
  icon: LucideIcon;
  label: string;
  value: number;
  unit: string;
}

export function StatCard({ icon, label, value, unit }: StatCardProps): ReactElement {
  const figure = value.toLocaleString('en-US');
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${figure} ${unit}`}
      className="flex-auto gap-1"
    >
      <View className="flex-row items-center gap-1.5">
        <Icon as={icon} tone="accent-text" size={15} />
        <Text variant="caption" tone="muted" className="shrink">
          {label}
        </Text>
      </View>
      <View className="flex-row flex-wrap items-baseline gap-x-1">
        <Text variant="figure" isNumeric>
          {figure}
        </Text>
        <Text variant="caption" tone="muted">
          {unit}
        </Text>
      </View>
    </Card>
  );
}
