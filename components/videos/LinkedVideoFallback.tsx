import type { ReactElement } from 'react';
import { OtherTeamState } from '@/components/members/OtherTeamState';
import { BlockedContentState } from '@/components/moderation/BlockedContentState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import type { LinkedVideo } from '@/hooks/analysis/useLinkedVideo';

interface LinkedVideoFallbackProps {
  linkedVideo: LinkedVideo;
  skeleton: ReactElement;
}

/** What a screen shows while linkedVideo is not "ready". */
export function LinkedVideoFallback({
  linkedVideo,
  skeleton,
}: LinkedVideoFallbackProps): ReactElement {
  if (linkedVideo.status === 'blocked') {
    return <BlockedContentState userId={linkedVideo.ownerId} noun="video" />;
  }
  if (linkedVideo.status === 'other-team') return <OtherTeamState teamId={linkedVideo.teamId} />;
  return <QueryFallback query={linkedVideo} skeleton={skeleton} />;
}
