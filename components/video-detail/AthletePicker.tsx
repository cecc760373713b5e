import type { DetectedPeople } from '@clubform/domain/documents/analysis';
import type { Rendition, Video } from '@clubform/domain/documents/video';
import { clamp, orderBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { VideoStage } from '@/components/player/VideoStage';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { useLayoutSize } from '@/hooks/playback/useLayoutSize';
import { useOperation } from '@/hooks/queries/useOperation';
import { cn } from '@/lib/classNames';
import { computeVideoRect, WHOLE_FRAME } from '@/lib/playback/videoLayout';
import { createPlaybackStore, type PlaybackStore } from '@/stores/playbackStore';
import { ReanalyzeButton } from './ReanalyzeButton';

const MAX_HEIGHT_TO_WINDOW = 0.45;
/** A detected box ends at the outermost joints, inside the body's outline. */
const BOX_PADDING = 8;

type PersonBox = DetectedPeople['boxes'][number];

interface AthletePickerProps {
  video: Video;
  rendition: Rendition;
  people: DetectedPeople;
  onDone(): void;
}

function createStillPlayback({ fps, frame_count }: Rendition, timeSec: number): PlaybackStore {
  const playback = createPlaybackStore(fps, frame_count);
  playback.getState().pauseAtTime(timeSec);
  return playback;
}

export function AthletePicker({
  video,
  rendition,
  people,
  onDone,
}: AthletePickerProps): ReactElement {
  const [playback] = useState(() => createStillPlayback(rendition, people.t_sec));
  const [pickedBox, setPickedBox] = useState<PersonBox | null>(null);
  const reanalysis = useOperation('reanalyzeVideo', { onSuccess: onDone });
  const [{ width }, onLayout] = useLayoutSize();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_TO_WINDOW;
  const size = { width, height: Math.min(maxHeight, (width * rendition.height) / rendition.width) };
  const videoRect = computeVideoRect(size, rendition, WHOLE_FRAME);

  const boxesFromLeft = orderBy(people.boxes, ['x'], ['asc']);
  // A small box goes on top of a large one that overlaps it, so that both can be tapped.
  const boxesFromLargest = orderBy(people.boxes, [(box) => box.width * box.height], ['desc']);

  function submitPick(): void {
    if (!pickedBox) return;
    const x = clamp(pickedBox.x + pickedBox.width / 2, 0, 1);
    const y = clamp(pickedBox.y + pickedBox.height / 2, 0, 1);
    reanalysis.mutate({ videoId: video.id, athletePoint: { t_sec: people.t_sec, x, y } });
  }

  return (
    <>
      <Text tone="muted">Tap the person who should be analyzed.</Text>
      <View
        role="radiogroup"
        aria-label="People in the clip"
        onLayout={onLayout}
        className="overflow-hidden rounded-xl"
      >
        <VideoStage
          clip={{ rendition, thumbKey: video.thumb_key, keypointsKey: null }}
          playback={playback}
          size={size}
        />
        {boxesFromLargest.map((box) => {
          const isSelected = pickedBox ? box === pickedBox : box.is_athlete;
          const position = boxesFromLeft.indexOf(box) + 1;
          return (
            <Pressable
              key={position}
              role="radio"
              aria-checked={isSelected}
              aria-label={`Person ${position} from the left`}
              hitSlop={BOX_PADDING}
              onPress={() => setPickedBox(box)}
              className={cn(
                'absolute items-center justify-end rounded-lg border-2 pb-1',
                isSelected ? 'border-accent bg-accent/20' : 'border-dashed border-on-scrim',
              )}
              style={{
                left: videoRect.x + box.x * videoRect.width - BOX_PADDING,
                top: videoRect.y + box.y * videoRect.height - BOX_PADDING,
                width: box.width * videoRect.width + 2 * BOX_PADDING,
                height: box.height * videoRect.height + 2 * BOX_PADDING,
              }}
            >
              <Badge label={String(position)} tone="on-scrim" />
            </Pressable>
          );
        })}
      </View>
      <ReanalyzeButton
        video={video}
        request={reanalysis}
        isDisabled={!pickedBox || pickedBox.is_athlete}
        onPress={submitPick}
      />
    </>
  );
}
