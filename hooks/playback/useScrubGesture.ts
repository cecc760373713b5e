import { useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import type { PlaybackStore } from '@/stores/playbackStore';

/** Horizontal travel in points that starts a drag; vertical drags are left to the scroll view. */
const DRAG_THRESHOLD = 4;

/** Taps and drags along a track of trackWidth points, which starts at trackStart in the view. */
export function useScrubGesture(
  playback: PlaybackStore,
  trackStart: number,
  trackWidth: number,
): ComposedGesture {
  return useMemo(() => {
    function seekToPosition({ x }: { x: number }): void {
      if (trackWidth <= 0) return;
      const { range, frameIndex, seekToFrame } = playback.getState();
      const fraction = (x - trackStart) / trackWidth;
      const targetFrameIndex = Math.round(range.first + fraction * (range.last - range.first));
      if (targetFrameIndex !== frameIndex) seekToFrame(targetFrameIndex);
    }

    const drag = Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onStart((event) => {
        playback.setState({ isScrubbing: true });
        seekToPosition(event);
      })
      .onUpdate(seekToPosition)
      .onEnd(() => playback.setState({ isScrubbing: false }));
    const tap = Gesture.Tap()
      .runOnJS(true)
      .maxDistance(2 * DRAG_THRESHOLD)
      .onStart(seekToPosition);
    return Gesture.Race(drag, tap);
  }, [playback, trackStart, trackWidth]);
}
