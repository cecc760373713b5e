import { formatPracticeDate } from '@clubform/domain/dates';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ScoreRing } from '@/components/analysis/ScoreRing';
import { VideoStage } from '@/components/player/VideoStage';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { ComparedClip } from '@/hooks/analysis/useComparedClip';
import { useMember } from '@/hooks/members/useMember';
import type { Size } from '@/lib/playback/videoLayout';

const OVERLAY_SCALE = 0.8;

function RepetitionStepper({ clip, name }: { clip: ComparedClip; name: string }): ReactElement {
  const { repetitionIndex, selectRepetition, analysis } = clip;
  const repetitionCount = analysis.repetitions.length;
  return (
    <View className="-mt-1 flex-row items-center">
      <IconButton
        icon={ChevronLeft}
        label={`Previous rep of clip ${name}`}
        disabled={repetitionIndex === 0}
        onPress={() => selectRepetition(repetitionIndex - 1)}
      />
      <Text variant="caption" isNumeric className="flex-1 text-center font-semibold">
        {`Rep ${repetitionIndex + 1}/${repetitionCount}`}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={`Next rep of clip ${name}`}
        disabled={repetitionIndex === repetitionCount - 1}
        onPress={() => selectRepetition(repetitionIndex + 1)}
      />
    </View>
  );
}

/** name is the letter by which the list of differences refers to this clip. */
export function ComparePane({
  clip,
  name,
  size,
}: {
  clip: ComparedClip;
  name: string;
  size: Size;
}): ReactElement {
  const { video, analysis, rendition, repetition, playback } = clip;
  const owner = useMember(video.owner_id);

  return (
    <View testID={`compare-pane-${name}`} className="gap-2" style={{ width: size.width }}>
      <View className="flex-row items-center gap-2">
        <ScoreRing score={analysis.score} size="small" />
        <View className="flex-1">
          <Text variant="label" numberOfLines={1} className="font-semibold">
            {formatPracticeDate(video.practiced_on)}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {owner.displayName}
          </Text>
        </View>
      </View>
      <View className="overflow-hidden rounded-xl">
        <VideoStage
          clip={{ rendition, thumbKey: video.thumb_key, keypointsKey: analysis.keypoints_key }}
          playback={playback}
          size={size}
          focusRepetitions={[repetition]}
          overlayScale={OVERLAY_SCALE}
        />
        <Badge label={name} tone="on-scrim" className="absolute left-2 top-2" />
      </View>
      {analysis.repetitions.length > 1 && <RepetitionStepper clip={clip} name={name} />}
    </View>
  );
}
