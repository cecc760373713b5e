import type { ScoredAnalysis } from '@clubform/domain/documents/analysis';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Info from 'lucide-react-native/icons/info';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { PlaybackStore } from '@/stores/playbackStore';
import { FindingCard } from './FindingCard';
import { IconHeading } from './IconHeading';

export function FeedbackSection({
  analysis,
  playback,
}: {
  analysis: ScoredAnalysis;
  playback: PlaybackStore;
}): ReactElement {
  return (
    <>
      {analysis.movement_id === 'general' && (
        <Notice
          icon={Info}
          message="This is a general check of balance, range of motion, rhythm and consistency. It doesn't judge this movement's technique."
        />
      )}

      <IconHeading icon={Target} tone="accent-text" title="Work on" />
      {analysis.improvements.map((finding) => (
        <FindingCard key={finding.text} finding={finding} kind="improvement" playback={playback} />
      ))}

      <IconHeading icon={CircleCheck} tone="success" title="Strengths" />
      {analysis.strengths.map((finding) => (
        <FindingCard key={finding.text} finding={finding} kind="strength" playback={playback} />
      ))}

      {analysis.skipped_checkpoints.length > 0 && (
        <>
          <IconHeading icon={EyeOff} tone="muted" title="Not checked in this clip" />
          <ListGroup>
            {analysis.skipped_checkpoints.map(({ id, name, tip }) => (
              <ListRow key={id} label={name} description={tip} />
            ))}
          </ListGroup>
        </>
      )}

      <Text variant="caption" tone="muted" className="px-4 text-center">
        These results are estimates from one camera, so check them with your coach.
      </Text>
    </>
  );
}
