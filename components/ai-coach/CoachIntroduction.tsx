import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/Screen';

interface CoachIntroductionProps {
  hasScore: boolean;
  isExternalModel: boolean;
}

export function CoachIntroduction({
  hasScore,
  isExternalModel,
}: CoachIntroductionProps): ReactElement {
  const modelNote = isExternalModel ? ' An AI service outside Clubform writes the answers.' : '';
  return (
    <ScrollContent className="gap-0">
      <EmptyState
        icon={Sparkles}
        title="What would you like to know?"
        description={
          hasScore
            ? 'Ask about the score, a body part or a rep, or get a drill for next time.'
            : 'This clip has no score, but you can ask how to film it, or about practice.'
        }
      />
      <Notice
        icon={Lock}
        message={`Your team can't see this chat.${modelNote} If something hurts, tell a coach or doctor.`}
      />
    </ScrollContent>
  );
}
