import type { CameraView, ScoredAnalysis } from '@clubform/domain/documents/analysis';
import type { Video } from '@clubform/domain/documents/video';
import { formatCount } from '@clubform/domain/plural';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Equal from 'lucide-react-native/icons/equal';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useScoreHistory } from '@/hooks/analysis/useScoreHistory';
import { Confetti } from './Confetti';
import { ScoreRing } from './ScoreRing';

const CAMERA_VIEW_DESCRIPTIONS: Record<CameraView, string> = {
  side: 'from the side',
  front: 'from the front',
  back: 'from behind',
  oblique: 'at an angle',
};

function describeClip({ repetitions, camera_view }: ScoredAnalysis): string {
  const view = CAMERA_VIEW_DESCRIPTIONS[camera_view];
  return repetitions.length > 1
    ? `${formatCount(repetitions.length, 'rep')} · filmed ${view}`
    : `Filmed ${view}`;
}

function ScoreChangeBadge({ change }: { change: number }): ReactElement {
  if (change > 0)
    return <Badge icon={ArrowUp} tone="success" label={`Up ${change} from last time`} />;
  if (change < 0) return <Badge icon={ArrowDown} label={`Down ${-change} from last time`} />;
  return <Badge icon={Equal} label="Same as last time" />;
}

export function ScoreCard({
  video,
  analysis,
}: {
  video: Video;
  analysis: ScoredAnalysis;
}): ReactElement {
  const { previousScore, isPersonalBest } = useScoreHistory(video);
  return (
    <Card className="flex-row items-center gap-4">
      <View className="self-start">
        <ScoreRing score={analysis.score} size="large" />
        {isPersonalBest && <Confetti />}
      </View>
      <View className="flex-1 gap-1">
        <Text role="heading" variant="subheading">
          {analysis.headline}
        </Text>
        <Text variant="caption" tone="muted">
          {describeClip(analysis)}
        </Text>
        {previousScore !== null && (
          <View className="mt-0.5 flex-row flex-wrap gap-1.5">
            {isPersonalBest && <Badge icon={Trophy} tone="warning" label="Personal best" />}
            <ScoreChangeBadge change={analysis.score - previousScore} />
          </View>
        )}
      </View>
    </Card>
  );
}
