import { formatMonthDay } from '@clubform/domain/dates';
import { isInviteExpired } from '@clubform/domain/inviteCode';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';
import { useTeamSession } from '@/hooks/session/useSession';
import { getInviteQuery } from '@/services/teams/teamQueries';
import { InviteCodePanel } from './InviteCodePanel';
import { RotateCodeSheet } from './RotateCodeSheet';
import { shareInviteCode } from './shareInviteCode';

function describeCode(expiresAtMs: number | null): string {
  if (expiresAtMs === null) return 'Invite code';
  if (isInviteExpired(expiresAtMs)) return 'Invite code expired';
  return `Invite code · until ${formatMonthDay(expiresAtMs)}`;
}

/** The active team's current code, for coaches. */
export function TeamInvitePanel(): ReactElement {
  const { team } = useTeamSession();
  const invite = useLiveQuery(getInviteQuery(team.id));
  const [isRotateSheetOpen, setIsRotateSheetOpen] = useState(false);

  if (invite.status === 'loading') {
    return (
      <Skeleton>
        <SkeletonBlock className="h-[69px]" />
      </Skeleton>
    );
  }
  if (invite.status !== 'ready') {
    return (
      <View className="flex-row items-center gap-2 rounded-xl bg-raised py-3 pl-3.5 pr-1">
        <Text tone="muted" className="flex-1">
          The invite code didn't load.
        </Text>
        <Button label="Retry" variant="link" size="pill" onPress={invite.refresh} />
      </View>
    );
  }

  const { invite_code: code, code_expires_at: expiresAtMs } = invite.data;
  const isExpired = isInviteExpired(expiresAtMs);
  return (
    <>
      <InviteCodePanel code={code} caption={describeCode(expiresAtMs)} isExpired={isExpired}>
        {!isExpired && (
          <IconButton
            icon={Share2}
            label="Share code"
            onPress={() => shareInviteCode(team.name, code)}
          />
        )}
        <IconButton icon={RefreshCw} label="New code" onPress={() => setIsRotateSheetOpen(true)} />
      </InviteCodePanel>
      <RotateCodeSheet isOpen={isRotateSheetOpen} onClose={() => setIsRotateSheetOpen(false)} />
    </>
  );
}
