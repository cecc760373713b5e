import { idSchema } from '@clubform/domain/fields';
import type { CoachStatus } from '@clubform/domain/operations/coachOperations';
import { formatCount } from '@clubform/domain/plural';
import { useLocalSearchParams } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useCoachStatus } from '@/hooks/ai-coach/useCoachStatus';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';
import { useTeamSession } from '@/hooks/session/useSession';
import { getVideoQuery } from '@/services/videos/videoQueries';
import { ChatSkeleton } from '../chat/ChatSkeleton';
import { OtherTeamState } from '../members/OtherTeamState';
import { EmptyState } from '../ui/EmptyState';
import { StackHeader } from '../ui/Header';
import { NotFoundState, QueryFallback } from '../ui/QueryFallback';
import { Screen } from '../ui/Screen';
import { CoachConversation } from './CoachConversation';

function describeQuota({ remainingQuestionCount: count }: CoachStatus): string {
  if (count === 0) return 'No questions left today';
  return `${formatCount(count, 'question')} left today`;
}

function CoachContent({
  videoId,
  status,
}: {
  videoId: string;
  status: CoachStatus | undefined;
}): ReactElement {
  const { team } = useTeamSession();
  const query = useLiveQuery(getVideoQuery(team.id, videoId));

  if (query.status !== 'ready') return <QueryFallback query={query} skeleton={<ChatSkeleton />} />;
  const video = query.data;
  if (video.team_id !== team.id) return <OtherTeamState teamId={video.team_id} />;
  if (video.status !== 'analyzed' && video.status !== 'failed') {
    return (
      <EmptyState
        icon={Hourglass}
        title="This clip is still being analyzed"
        description="The chat opens here as soon as it's ready."
      />
    );
  }
  return <CoachConversation video={video} status={status} />;
}

export function CoachScreen(): ReactElement {
  const videoId = idSchema.safeParse(useLocalSearchParams().videoId).data;
  const status = useCoachStatus();
  return (
    <Screen avoidsKeyboard>
      <StackHeader title="AI coach" subtitle={status && describeQuota(status)} />
      {videoId ? <CoachContent videoId={videoId} status={status} /> : <NotFoundState />}
    </Screen>
  );
}
