import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/colors';

export function IconHeading({
  icon,
  tone,
  title,
}: {
  icon: LucideIcon;
  tone: ColorName;
  title: string;
}): ReactElement {
  return (
    <View className="mt-1 flex-row items-center gap-2">
      <Icon as={icon} tone={tone} size={18} />
      <Text role="heading" variant="subheading" className="flex-1">
        {title}
      </Text>
    </View>
  );
}
