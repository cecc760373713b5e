import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/members/Avatar';
import { CoachBadge } from '@/components/members/CoachBadge';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useOwnProfile } from '@/hooks/account/useOwnProfile';
import { EditProfileSheet } from './EditProfileSheet';

const MAX_HEADING_NAME_LENGTH = 20;

export function ProfileHeader(): ReactElement {
  const profile = useOwnProfile();
  const [isEditing, setIsEditing] = useState(false);
  const isLongName = profile.displayName.length > MAX_HEADING_NAME_LENGTH;
  return (
    <View className="flex-row items-center gap-3.5 pb-1.5 pt-3">
      <Avatar profile={profile} size={isLongName ? 48 : 68} />
      <View className="flex-1 gap-1">
        <Text role="heading" numberOfLines={3} variant={isLongName ? 'subheading' : 'heading'}>
          {profile.displayName}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          {profile.isCoach ? <CoachBadge /> : <Badge label="Player" />}
          {profile.position && (
            <Text variant="caption" tone="muted" numberOfLines={2} className="shrink">
              {profile.position}
            </Text>
          )}
        </View>
      </View>
      <IconButton
        icon={Pencil}
        label="Edit profile"
        variant="secondary"
        onPress={() => setIsEditing(true)}
      />
      <EditProfileSheet isOpen={isEditing} onClose={() => setIsEditing(false)} />
    </View>
  );
}
