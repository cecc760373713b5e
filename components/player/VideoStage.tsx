import type { Rendition } from '@clubform/domain/documents/video';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useKeypoints } from '@/hooks/analysis/useKeypoints';
import { useRenditionSource } from '@/hooks/playback/useRenditionSource';
import type { FrameRange } from '@/lib/playback/frames';
import { computeAthleteBounds, computeVideoRect, type Size } from '@/lib/playback/videoLayout';
import type { PlaybackStore } from '@/stores/playbackStore';
import { POINTER_STYLES } from './pointerStyles';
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
  /** The frames in which the crop must contain the athlete. Default: the whole clip. */
  focusRange?: FrameRange;
  /** Multiplies the overlay's line and label sizes, to suit a stage that is small or scaled down. */
  overlayScale?: number;
}

/** The video, cropped toward the athlete, with its skeleton. */
export function VideoStage({
  clip,
  playback,
  size,
  focusRange,
  overlayScale = 1,
}: VideoStageProps): ReactElement {
  const { rendition, thumbKey, keypointsKey } = clip;
  const source = useRenditionSource(rendition.key);
  const keypoints = useKeypoints(keypointsKey);
  const frames = keypoints.data?.frames;

  const { first = 0, last = Infinity } = focusRange ?? {};
  const { width, height } = rendition;
  const focus = useMemo(
    () => computeAthleteBounds(frames?.slice(first, last + 1) ?? [], { width, height }),
    [frames, first, last, width, height],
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
