import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { navigateBack } from './navigateBack';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  /** The small line above the title. */
  overline: string;
  overlineIcon?: LucideIcon;
  /** Actions at the end of the row. */
  children?: ReactNode;
}

export function TabHeader({
  title,
  overline,
  overlineIcon,
  children,
}: TabHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2 px-5 pb-3 pt-3">
      <View className="flex-1">
        <View className="flex-row items-center gap-1.5">
          {overlineIcon && <Icon as={overlineIcon} tone="muted" size={12} />}
          <Text variant="caption" tone="muted" numberOfLines={1} className="shrink">
            {overline}
          </Text>
        </View>
        <Text role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  /** After the title, such as a CoachBadge. */
  titleAccessory?: ReactNode;
  onBack?(): void;
  /** Actions at the end of the row. */
  children?: ReactNode;
}

export function StackHeader({
  title,
  subtitle,
  titleAccessory,
  onBack = navigateBack,
  children,
}: StackHeaderProps): ReactElement {
  return (
    <View className="min-h-[60px] flex-row items-center gap-1 py-2 pl-1.5 pr-3">
      <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          {title !== '' && (
            <Text role="heading" variant="subheading" numberOfLines={1} className="shrink">
              {title}
            </Text>
          )}
          {titleAccessory}
        </View>
        {subtitle !== undefined && (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

export function SectionHeading({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View className="mt-3 flex-row items-center gap-2">
      <Text role="heading" variant="subheading" className="flex-1">
        {title}
      </Text>
      {children}
    </View>
  );
}
