import type { Member } from '@clubform/domain/documents/team';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/members/Avatar';
import { MemberName } from '@/components/members/MemberName';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { toMemberProfile } from '@/hooks/members/useMember';
import { useUser } from '@/hooks/session/useSession';

interface MemberRowProps {
  member: Member;
  onOpenActions(member: Member): void;
}

function describeMember({ role, position }: Member): string | null {
  if (role === 'coach') return position;
  return position ? `Player · ${position}` : 'Player';
}

export function MemberRow({ member, onOpenActions }: MemberRowProps): ReactElement {
  const user = useUser();
  const profile = toMemberProfile(member);
  const description = describeMember(member);
  return (
    <View testID="member-row" className="min-h-16 flex-row items-center gap-3 py-2 pl-5 pr-3">
      <Avatar profile={profile} size={44} />
      <View className="flex-1">
        <MemberName profile={profile} />
        {description && (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {description}
          </Text>
        )}
      </View>
      {user.blocked_user_ids.includes(member.user_id) && <Badge label="Blocked" tone="danger" />}
      {member.user_id === user.id ? (
        <Badge label="You" className="mr-1" />
      ) : (
        <IconButton
          icon={Ellipsis}
          label={`Options for ${member.display_name}`}
          onPress={() => onOpenActions(member)}
        />
      )}
    </View>
  );
}
