import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useUnreadMessageCount } from '@/hooks/messages/useUnreadMessageCount';
import { TabButton } from './TabButton';

const TABS = [
  { name: 'index', label: 'Timeline', icon: House },
  { name: 'videos', label: 'Videos', icon: Clapperboard },
  { name: 'messages', label: 'Messages', icon: MessageCircle },
  { name: 'growth', label: 'Growth', icon: TrendingUp },
  { name: 'profile', label: 'Profile', icon: UserRound },
];

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const unreadMessageCount = useUnreadMessageCount();

  function openTab(name: string): void {
    const target = state.routes.find((route) => route.name === name)?.key;
    // Lists listen for this event to scroll to the top.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-card px-2"
      style={{ paddingBottom: Math.max(insets.bottom, 8) }}
    >
      {TABS.map(({ name, label, icon }) => (
        <TabButton
          key={name}
          label={label}
          icon={icon}
          isActive={state.routes[state.index]?.name === name}
          unreadCount={name === 'messages' ? unreadMessageCount : 0}
          onPress={() => openTab(name)}
        />
      ))}
    </View>
  );
}

export function TabsLayout(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
