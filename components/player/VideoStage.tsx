import type { Repetition } from '@clubform/domain/documents/analysis';
import type { Rendition } from '@clubform/domain/documents/video';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useKeypoints } from '@/hooks/analysis/useKeypoints';
import { useRenditionSource } from '@/hooks/playback/useRenditionSource';
import { computeAthleteBounds, computeVideoRect, type Size } from '@/lib/playback/videoLayout';
import type { PlaybackStore } from '@/stores/playbackStore';
import { POINTER_STYLES } from './playerStyles';
import { SkeletonOverlay } from './SkeletonOverlay';
import { StageBackdrop } from './StageBackdrop';
import { StageError, StageSpinner } from './StageMessage';
import { VideoSurface } from './VideoSurface';

export interface PlayableClip {
  rendition: Rendition;
  thumbKey: string | null;
  keypointsKey: string | null;
}

interface VideoStageProps {
  clip: PlayableClip;
  playback: PlaybackStore;
  size: Size;
  /** The crop contains the athlete from the first of these to the last. Omit to show the whole frame. */
  focusRepetitions?: Repetition[];
  /** Multiplies the overlay's line and label sizes, to suit a stage that is small or scaled down. */
  overlayScale?: number;
}

/** The video, cropped toward the athlete, with its skeleton. */
export function VideoStage({
  clip,
  playback,
  size,
  focusRepetitions = [],
  overlayScale = 1,
}: VideoStageProps): ReactElement {
  const { rendition, thumbKey, keypointsKey } = clip;
  const source = useRenditionSource(rendition.key);
  const keypoints = useKeypoints(keypointsKey);
  const frames = keypoints.data?.frames;

  const { width, height } = rendition;
  const startSec = focusRepetitions[0]?.start_sec ?? Infinity;
  const endSec = focusRepetitions.at(-1)?.end_sec ?? Infinity;
  const focus = useMemo(
    () =>
      computeAthleteBounds(frames?.filter(({ t }) => t >= startSec && t <= endSec) ?? [], {
        width,
        height,
      }),
    [frames, startSec, endSec, width, height],
  );
  const videoRect = computeVideoRect(size, rendition, focus);

  return (
    <View className="overflow-hidden" style={[size, POINTER_STYLES.childrenOnly]}>
      <StageBackdrop thumbKey={thumbKey} />
      {source.status === 'loading' && <StageSpinner />}
      {source.status === 'error' && <StageError error={source.error} onRetry={source.retry} />}
      {source.status === 'ready' && (
        <VideoSurface
          key={source.issuedAtMs}
          url={source.url}
          playback={playback}
          videoRect={videoRect}
          onError={source.onPlayerError}
        >
          {frames && (
            <SkeletonOverlay
              frames={frames}
              playback={playback}
              videoRect={videoRect}
              size={size}
              scale={overlayScale}
            />
          )}
        </VideoSurface>
      )}
      {source.status === 'ready' && keypoints.isError && (
        <View className="absolute bottom-3 left-3">
          <Button
            label="Reload skeleton"
            icon={RotateCw}
            variant="scrim"
            size="pill"
            onPress={() => keypoints.refetch()}
          />
        </View>
      )}
    </View>
  );
}
