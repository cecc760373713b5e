import { getThreadId, getThreadKey } from '@clubform/domain/documents/directMessage';
import type { Member } from '@clubform/domain/documents/team';
import { searchMembers } from '@clubform/domain/memberSearch';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar } from '@/components/members/Avatar';
import { CoachBadge } from '@/components/members/CoachBadge';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { RowListSkeleton } from '@/components/ui/Skeleton';
import { TextField } from '@/components/ui/TextField';
import { toMemberProfile } from '@/hooks/members/useMember';
import { useRecipients } from '@/hooks/messages/useRecipients';
import { useTeamSession } from '@/hooks/session/useSession';

const MIN_SEARCHABLE_COUNT = 7;

function RecipientRow({ recipient }: { recipient: Member }): ReactElement | null {
  const key = getThreadKey(useTeamSession().member, recipient);
  if (!key) return null;
  return (
    <ListRow
      label={recipient.display_name}
      description={recipient.position ?? undefined}
      leading={<Avatar profile={toMemberProfile(recipient)} size={44} />}
      trailing={recipient.role === 'coach' ? <CoachBadge /> : undefined}
      onPress={() => router.replace(`/messages/${getThreadId(key)}`)}
    />
  );
}

function RecipientList({ recipients }: { recipients: Member[] }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [searchText, setSearchText] = useState('');
  const matches = searchMembers(recipients, searchText);
  return (
    <>
      {(recipients.length >= MIN_SEARCHABLE_COUNT || searchText !== '') && (
        <View className="px-5 pb-2">
          <TextField
            label="Search by name"
            icon={Search}
            value={searchText}
            onChangeText={setSearchText}
            autoCorrect={false}
            returnKeyType="search"
          />
        </View>
      )}
      <FlashList
        data={matches}
        keyExtractor={(member) => member.user_id}
        renderItem={({ item }) => <RecipientRow recipient={item} />}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 4, paddingBottom: bottom }}
        ListEmptyComponent={
          <EmptyState icon={Search} title="No one by that name" description="Check the spelling." />
        }
      />
    </>
  );
}

function RecipientPicker(): ReactElement {
  const { isCoach } = useTeamSession();
  const query = useRecipients();
  if (query.status !== 'ready')
    return <QueryFallback query={query} skeleton={<RowListSkeleton />} />;
  if (query.data.length > 0) return <RecipientList recipients={query.data} />;
  return (
    <EmptyState
      icon={Users}
      title={isCoach ? 'No players to message' : 'No coaches to message'}
      description={
        isCoach
          ? 'Share your invite code from Profile. Players show up here when they join.'
          : "People you've blocked don't show up here."
      }
    />
  );
}

export function NewMessageScreen(): ReactElement {
  const { isCoach } = useTeamSession();
  return (
    <Screen avoidsKeyboard>
      <StackHeader title="New message" subtitle={isCoach ? 'Choose a player' : 'Choose a coach'} />
      <RecipientPicker />
    </Screen>
  );
}
