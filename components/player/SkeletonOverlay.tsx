import { JOINT, type KeypointFile } from '@clubform/domain/keypoints';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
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

const OUTLINE = {
  stroke: PALETTES.dark.scrim,
  strokeOpacity: 0.75,
  strokeLinecap: 'round',
  fill: 'none',
} as const;
const LINE = { stroke: PALETTES.dark['on-scrim'], strokeLinecap: 'round', fill: 'none' } as const;

/** Re-renders on every frame while the skeleton is visible. */
export function SkeletonOverlay({
  frames,
  playback,
  videoRect,
  size,
  scale,
}: SkeletonOverlayProps): ReactElement | null {
  const isSkeletonVisible = useStore(playback, (state) => state.isSkeletonVisible);
  const highlight = useStore(playback, (state) => state.highlight);
  const frame = useStore(playback, (state) =>
    isSkeletonVisible || highlight ? frames[state.frameIndex] : undefined,
  );
  if (!frame) return null;

  const pose = projectPose(frame.pts, videoRect);
  const bones = createBonePath(pose);
  const faceDots = createDotPath(pose.slice(0, JOINT.leftShoulder));
  const bodyDots = createDotPath(pose.slice(JOINT.leftShoulder));
  return (
    <>
      {isSkeletonVisible && (
        <Svg testID="skeleton" {...size} style={StyleSheet.absoluteFill}>
          <Path d={bones + faceDots} {...OUTLINE} strokeWidth={4.5 * scale} />
          <Path d={bones + faceDots} {...LINE} strokeWidth={2.25 * scale} />
          <Path d={bodyDots} {...OUTLINE} strokeWidth={9.5 * scale} />
          <Path testID="skeleton-joints" d={bodyDots} {...LINE} strokeWidth={7 * scale} />
        </Svg>
      )}
      {highlight && (
        <FindingHighlight highlight={highlight} pose={pose} size={size} scale={scale} />
      )}
    </>
  );
}
