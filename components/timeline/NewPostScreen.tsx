import { formatCalendarDate } from '@clubform/domain/dates';
import { idSchema } from '@clubform/domain/fields';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StackHeader } from '@/components/ui/Header';
import { OfflineBanner } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useIsHydrated } from '@/hooks/platform/useIsHydrated';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';
import { useTeamSession } from '@/hooks/session/useSession';
import { getVideoQuery } from '@/services/videos/videoQueries';
import { useDraftStore } from '@/stores/draftStore';
import { enqueueOutboxItem } from '@/stores/outboxStore';
import { PostForm } from './PostForm';
import { PostSkeleton } from './PostSkeleton';

function NewPostForm(): ReactElement {
  const { user, team } = useTeamSession();
  const videoId = idSchema.safeParse(useLocalSearchParams().videoId).data;
  const videoQuery = useLiveQuery(videoId ? getVideoQuery(team.id, videoId) : null);
  const isHydrated = useIsHydrated(useDraftStore);
  if (!isHydrated || (videoId && videoQuery.status === 'loading')) {
    return <PostSkeleton postCount={1} />;
  }

  const video = videoQuery.status === 'ready' ? videoQuery.data : null;
  const isOwnVideo = video?.owner_id === user.id && video.team_id === team.id;
  return (
    <PostForm
      draftId="new"
      initialContent={{ body: '', video_id: null, practiced_on: formatCalendarDate(new Date()) }}
      overrides={isOwnVideo ? { video_id: video.id, practiced_on: video.practiced_on } : {}}
      submitLabel="Post"
      save={(content) => enqueueOutboxItem(team.id, { kind: 'post', ...content })}
      onSaved={() => router.dismissTo('/')}
    />
  );
}

export function NewPostScreen(): ReactElement {
  const { team } = useTeamSession();
  return (
    <Screen avoidsKeyboard>
      <StackHeader title="New post" subtitle={`Only ${team.name} can see it`} />
      <OfflineBanner detail="Your post sends when you're back." />
      <NewPostForm />
    </Screen>
  );
}
