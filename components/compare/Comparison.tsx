import Info from 'lucide-react-native/icons/info';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { PlaybackControls } from '@/components/player/PlaybackControls';
import { PAGE_MARGIN } from '@/components/player/playerStyles';
import { Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useComparedClip, type ScoredClip } from '@/hooks/analysis/useComparedClip';
import { linkPlayback } from '@/hooks/playback/linkPlayback';
import { alignClips } from '@/lib/playback/clipAlignment';
import { computeCheckpointDifferences } from './checkpointDifferences';
import { CheckpointTable, CLIP_NAMES } from './CheckpointTable';
import { ComparePane } from './ComparePane';

const PANE_GAP = 8;
const PANE_HEIGHT_TO_WIDTH = 1.4;

export function Comparison({
  firstClip,
  secondClip,
}: {
  firstClip: ScoredClip;
  secondClip: ScoredClip;
}): ReactElement {
  const first = useComparedClip(firstClip);
  const second = useComparedClip(secondClip);
  const paneWidth = (useWindowDimensions().width - 2 * PAGE_MARGIN - PANE_GAP) / 2;
  const paneSize = { width: paneWidth, height: paneWidth * PANE_HEIGHT_TO_WIDTH };

  const alignPlayback = useEffectEvent(() => {
    const unlink = linkPlayback(first.playback, second.playback, alignClips(first, second));
    first.playback.getState().pauseAtTime(first.repetition.key_event_sec);
    return unlink;
  });
  // A live update of either video, such as a new reaction, must not move the playhead.
  useEffect(() => alignPlayback(), [first.repetitionIndex, second.repetitionIndex]);

  const differences = computeCheckpointDifferences(
    { checkpoints: first.analysis.checkpoints, repetitionIndex: first.repetitionIndex },
    { checkpoints: second.analysis.checkpoints, repetitionIndex: second.repetitionIndex },
  );
  return (
    <ScrollContent>
      <View className="flex-row justify-between">
        <ComparePane clip={first} name={CLIP_NAMES.first} size={paneSize} />
        <ComparePane clip={second} name={CLIP_NAMES.second} size={paneSize} />
      </View>
      <View className="-mx-5 -mt-4">
        <PlaybackControls
          playback={first.playback}
          markers={[{ kind: 'key-event', timeSec: first.repetition.key_event_sec }]}
          hasSkeleton
        />
      </View>
      <Text variant="caption" tone="muted" className="text-center">
        {`Both clips line up at the mark: ${first.analysis.key_event_name}`}
      </Text>
      <CheckpointTable differences={differences} />
      {differences.length > 0 && first.analysis.camera_view !== second.analysis.camera_view && (
        <Notice
          icon={Info}
          message="These clips were filmed from different angles, which can change the numbers."
        />
      )}
    </ScrollContent>
  );
}
