import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { CountBadge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPRING } from '@/constants/motion';

interface TabButtonProps {
  label: string;
  icon: LucideIcon;
  isActive: boolean;
  unreadCount: number;
  onPress(): void;
}

export function TabButton({
  label,
  icon,
  isActive,
  unreadCount,
  onPress,
}: TabButtonProps): ReactElement {
  const tone = isActive ? 'accent-text' : 'muted';
  const pillStyle = useAnimatedStyle(() => ({
    opacity: withSpring(isActive ? 1 : 0, SPRING),
    transform: [{ scaleX: withSpring(isActive ? 1 : 0.6, SPRING) }],
  }));
  return (
    <Pressable
      role="tab"
      aria-selected={isActive}
      aria-label={unreadCount > 0 ? `${label}, ${unreadCount} unread` : label}
      onPress={onPress}
      className="flex-1 items-center gap-1 pt-2 active:opacity-70"
    >
      <View className="h-8 w-14 items-center justify-center">
        <Animated.View style={[StyleSheet.absoluteFill, pillStyle]}>
          <View className="flex-1 rounded-full bg-accent/15" />
        </Animated.View>
        <Icon as={icon} tone={tone} size={22} />
        <CountBadge count={unreadCount} className="absolute -top-0.5 right-1.5" />
      </View>
      <Text variant="micro" tone={tone} maxFontSizeMultiplier={1.1} className="font-medium">
        {label}
      </Text>
    </Pressable>
  );
}
