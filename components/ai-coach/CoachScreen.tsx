import type { CoachStatus } from '@clubform/domain/operations/coachOperations';
import { formatCount } from '@clubform/domain/plural';
import { useLocalSearchParams } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { ChatSkeleton } from '@/components/chat/ChatSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { LinkedVideoFallback } from '@/components/videos/LinkedVideoFallback';
import { useCoachStatus } from '@/hooks/ai-coach/useCoachStatus';
import { useLinkedVideo } from '@/hooks/analysis/useLinkedVideo';
import { hasFinishedAnalysis } from '@/hooks/analysis/useVideoAnalysis';
import { CoachConversation } from './CoachConversation';
import { WithdrawConsentButton } from './WithdrawConsentButton';

function describeQuota({ remainingQuestionCount: count }: CoachStatus): string {
  if (count === 0) return 'No questions left today';
  return `${formatCount(count, 'question')} left today`;
}

function CoachContent({ status }: { status: CoachStatus | undefined }): ReactElement {
  const linkedVideo = useLinkedVideo(useLocalSearchParams().videoId);
  if (linkedVideo.status !== 'ready') {
    return <LinkedVideoFallback linkedVideo={linkedVideo} skeleton={<ChatSkeleton />} />;
  }
  if (!hasFinishedAnalysis(linkedVideo.data)) {
    return (
      <EmptyState
        icon={Hourglass}
        title="This clip is still being analyzed"
        description="The chat opens here as soon as it's ready."
      />
    );
  }
  return <CoachConversation video={linkedVideo.data} status={status} />;
}

export function CoachScreen(): ReactElement {
  const status = useCoachStatus();
  return (
    <Screen avoidsKeyboard>
      <StackHeader title="AI coach" subtitle={status && describeQuota(status)}>
        {status?.isExternalModel && !status.isConsentRequired && <WithdrawConsentButton />}
      </StackHeader>
      <CoachContent status={status} />
    </Screen>
  );
}
