import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { OtherTeamState } from '@/components/members/OtherTeamState';
import { BlockedContentState } from '@/components/moderation/BlockedContentState';
import { StackHeader } from '@/components/ui/Header';
import { navigateBack } from '@/components/ui/navigateBack';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { useLinkedVideo } from '@/hooks/analysis/useLinkedVideo';
import { useOperation } from '@/hooks/queries/useOperation';
import { useTeamSession } from '@/hooks/session/useSession';
import { showToast } from '@/stores/toastStore';
import { VideoDetail } from './VideoDetail';
import { VideoDetailSkeleton } from './VideoDetailSkeleton';

/** /videos/[videoId]; the optional search parameter t is the time in seconds to show. */
export function VideoDetailScreen(): ReactElement {
  const { videoId } = useLocalSearchParams();
  const { team, user } = useTeamSession();
  const query = useLinkedVideo(videoId);
  // The mutation lives here because the row, and with it VideoDetail, is gone before it resolves.
  const deletion = useOperation('deleteVideo');

  function leaveDeletedVideo(): void {
    showToast('Video deleted');
    navigateBack();
  }

  if (query.status === 'ready' && user.blocked_user_ids.includes(query.data.owner_id)) {
    return (
      <Screen>
        <StackHeader title="Video" />
        <BlockedContentState userId={query.data.owner_id} noun="video" />
      </Screen>
    );
  }
  if (query.status === 'ready' && query.data.team_id === team.id) {
    return (
      <VideoDetail
        key={query.data.id}
        video={query.data}

        onDelete={() =>
          deletion.mutateAsync({ videoId: query.data.id }, { onSuccess: leaveDeletedVideo })
        }
      />
    );
  }
  const isDeleting = deletion.isPending || deletion.isSuccess;
  return (
    <Screen>
      <StackHeader title="Video" />
      {query.status === 'ready' && <OtherTeamState teamId={query.data.team_id} />}
      {query.status !== 'ready' &&
        (isDeleting ? (
          <VideoDetailSkeleton />
        ) : (
          <QueryFallback query={query} skeleton={<VideoDetailSkeleton />} />
        ))}
    </Screen>
  );
}
