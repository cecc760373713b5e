import { JOINT, type KeypointFile } from '@clubform/domain/keypoints';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { PALETTES } from '@/constants/colors';
import { createBonePath, createDotPath, projectPose } from '@/lib/playback/skeletonGeometry';
import type { Rect, Size } from '@/lib/playback/videoLayout';
import type { PlaybackStore } from '@/stores/playbackStore';
import { FindingHighlight } from './FindingHighlight';

interface SkeletonOverlayProps {
  frames: KeypointFile['frames'];
  playback: PlaybackStore;
  videoRect: Rect;
  size: Size;
  scale: number;
}

const OUTLINE = { stroke: PALETTES.dark.scrim, strokeOpacity: 0.75 };

/** The only part of the overlay that re-renders on every frame. */
function SkeletonPaths({
  frames,
  playback,
  videoRect,
  scale,
}: SkeletonOverlayProps): ReactElement | null {
  const frame = useStore(playback, (state) => frames[state.frameIndex]);
  if (!frame) return null;

  const pose = projectPose(frame.pts, videoRect);
  const bonesAndFace = createBonePath(pose) + createDotPath(pose.slice(0, JOINT.leftShoulder));
  const bodyJoints = createDotPath(pose.slice(JOINT.leftShoulder));
  return (
    <>
      <Path d={bonesAndFace} {...OUTLINE} strokeWidth={4.5 * scale} />
      <Path d={bonesAndFace} strokeWidth={2.25 * scale} />
      <Path d={bodyJoints} {...OUTLINE} strokeWidth={9.5 * scale} />
      <Path testID="skeleton-joints" d={bodyJoints} strokeWidth={7 * scale} />
    </>
  );
}

export function SkeletonOverlay(props: SkeletonOverlayProps): ReactElement {
  const { frames, playback, videoRect, size, scale } = props;
  const isSkeletonVisible = useStore(playback, (state) => state.isSkeletonVisible);
  const highlight = useStore(playback, (state) => state.highlight);
  const highlightedFrame = useStore(
    playback,
    (state) => state.highlight && frames[state.frameIndex],
  );
  return (
    <>
      {isSkeletonVisible && (
        <Svg testID="skeleton" {...size} style={StyleSheet.absoluteFill}>
          <G fill="none" stroke={PALETTES.dark['on-scrim']} strokeLinecap="round">
            <SkeletonPaths {...props} />
          </G>
        </Svg>
      )}
      {highlight && highlightedFrame && (
        <FindingHighlight
          highlight={highlight}
          pose={projectPose(highlightedFrame.pts, videoRect)}
          size={size}
          scale={scale}
        />
      )}
    </>
  );
}
