import type { Member } from '@clubform/domain/documents/team';
import { searchMembers } from '@clubform/domain/memberSearch';
import { FlashList } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { useBottomPadding } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { MemberActionSheets } from './MemberActionSheets';
import { MemberRow } from './MemberRow';
import { TeamInvitePanel } from './TeamInvitePanel';

/** A team always has a coach, so its only member can see the code. */
function FirstInvitation(): ReactElement {
  return (
    <View className="px-5">
      <EmptyState
        icon={UserPlus}
        title="Invite your players"
        description="They appear here as soon as they enter this code."
      />
      <TeamInvitePanel />
    </View>
  );
}

export function MemberList({ members }: { members: Member[] }): ReactElement {
  const paddingBottom = useBottomPadding();
  const [searchText, setSearchText] = useState('');
  const [selection, setSelection] = useState<{ member: Member; key: number } | null>(null);
  const matches = useMemo(() => searchMembers(members, searchText), [members, searchText]);

  function openActions(member: Member): void {
    setSelection((previous) => ({ member, key: (previous?.key ?? 0) + 1 }));
  }

  return (
    <>
      {(members.length > 1 || searchText !== '') && (
        <View className="px-5 pb-2">
          <TextField
            label="Search members"
            icon={Search}
            placeholder="Name or position"
            value={searchText}
            autoCorrect={false}
            enterKeyHint="search"
            onChangeText={setSearchText}
          />
        </View>
      )}
      <FlashList
        data={matches}
        keyExtractor={(member) => member.user_id}
        renderItem={({ item }) => <MemberRow member={item} onOpenActions={openActions} />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom }}
        ListEmptyComponent={
          <EmptyState icon={SearchX} title="No one matches" description="Check the spelling." />
        }
        ListFooterComponent={members.length === 1 ? FirstInvitation : null}
      />
      {selection && <MemberActionSheets key={selection.key} member={selection.member} />}
    </>
  );
}
