import type { ScoredAnalysis } from '@clubform/domain/documents/analysis';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ScoreRing } from '@/components/analysis/ScoreRing';
import { PlaybackTime } from '@/components/player/PlaybackTime';
import { TransportButtons } from '@/components/player/TransportButtons';
import { Text } from '@/components/ui/Text';
import { useRepetitionLabel } from '@/hooks/playback/useRepetitionLabel';
import type { PlaybackStore } from '@/stores/playbackStore';

interface CollapsedControlsProps {
  playback: PlaybackStore;
  analysis: ScoredAnalysis | null;
}

function RepetitionCaption({ playback, analysis }: CollapsedControlsProps): ReactElement {
  const label = useRepetitionLabel(playback, analysis);
  // Both lines are always reserved, so that the buttons below do not move during playback.
  return (
    <Text
      variant="caption"
      tone="muted"
      numberOfLines={2}
      maxFontSizeMultiplier={1}
      className="h-[34px]"
    >
      {label?.replace(' · ', '\n')}
    </Text>
  );
}

/** What stands beside the collapsed video. */
export function CollapsedControls({ playback, analysis }: CollapsedControlsProps): ReactElement {
  return (
    <View className="flex-1 justify-evenly pl-3 pr-3">
      <View className="flex-row items-center pr-2">
        <View className="flex-1">
          <PlaybackTime playback={playback} />
          {analysis && <RepetitionCaption playback={playback} analysis={analysis} />}
        </View>
        {analysis && <ScoreRing score={analysis.score} size="small" />}
      </View>
      <View className="items-center">
        <TransportButtons playback={playback} isCompact />
      </View>
    </View>
  );
}
