import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StackHeader } from '@/components/ui/Header';
import { navigateBack } from '@/components/ui/navigateBack';
import { Screen } from '@/components/ui/Screen';
import { LinkedVideoFallback } from '@/components/videos/LinkedVideoFallback';
import { useLinkedVideo } from '@/hooks/analysis/useLinkedVideo';
import { useOperation } from '@/hooks/queries/useOperation';
import { showToast } from '@/stores/toastStore';
import { VideoDetail } from './VideoDetail';
import { VideoDetailSkeleton } from './VideoDetailSkeleton';

/** /videos/[videoId]; the optional search parameter t is the time in seconds to show. */
export function VideoDetailScreen(): ReactElement {
  const linkedVideo = useLinkedVideo(useLocalSearchParams().videoId);
  // The mutation lives here because the row, and with it VideoDetail, is gone before it resolves.
  const deletion = useOperation('deleteVideo');

  function leaveDeletedVideo(): void {
    showToast('Video deleted.');
    navigateBack();
  }

  if (linkedVideo.status === 'ready') {
    const video = linkedVideo.data;
    return (
      <VideoDetail
        key={video.id}
        video={video}
        onDelete={() =>
          deletion.mutateAsync({ videoId: video.id }, { onSuccess: leaveDeletedVideo })
        }
      />
    );
  }
  const isDeleting = deletion.isPending || deletion.isSuccess;
  return (
    <Screen>
      <StackHeader title="Video" />
      {isDeleting ? (
        <VideoDetailSkeleton />
      ) : (
        <LinkedVideoFallback linkedVideo={linkedVideo} skeleton={<VideoDetailSkeleton />} />
      )}
    </Screen>
  );
}
