import { FlashList } from '@shopify/flash-list';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar } from '@/components/members/Avatar';
import { MemberName } from '@/components/members/MemberName';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { OfflineBanner } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useMember, useMembers } from '@/hooks/members/useMember';
import { useUser } from '@/hooks/session/useSession';
import { BlockSheet } from './BlockSheet';

function BlockedMemberRow({
  userId,
  onUnblock,
}: {
  userId: string;
  onUnblock(): void;
}): ReactElement {
  const member = useMember(userId);
  // A block holds in every team, but only the active team's names can be read here.
  const profile = member.hasLeft ? { ...member, displayName: 'Not on this team' } : member;
  return (
    <Card className="mb-3 flex-row items-center gap-3 py-3">
      <Avatar profile={member} />
      <View className="flex-1">
        <MemberName profile={profile} />
      </View>
      <Button
        label="Unblock"
        aria-label={`Unblock ${profile.displayName}`}
        variant="secondary"
        size="pill"
        onPress={onUnblock}
      />
    </Card>
  );
}

export function BlockedMembersScreen(): ReactElement {
  const blockedUserIds = useUser().blocked_user_ids;
  const [selectedUserId, setSelectedUserId] = useState<string | null>(null);
  const { bottom } = useSafeAreaInsets();
  useMembers(blockedUserIds);

  return (
    <Screen>
      <StackHeader title="Blocked members" subtitle="Only you can see this list" />
      <OfflineBanner />
      {blockedUserIds.length === 0 ? (
        <EmptyState
          icon={UserCheck}
          title="You haven't blocked anyone"
          description="To block someone, open the menu on their post, comment or conversation."
        />
      ) : (
        <FlashList
          data={blockedUserIds}
          keyExtractor={(userId) => userId}
          contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: bottom + 12 }}
          renderItem={({ item }) => (
            <BlockedMemberRow userId={item} onUnblock={() => setSelectedUserId(item)} />
          )}
        />
      )}
      <BlockSheet userId={selectedUserId} onClose={() => setSelectedUserId(null)} />
    </Screen>
  );
}
