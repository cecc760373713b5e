import { formatPlaybackTime } from '@clubform/domain/dates';
import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { useLayoutSize } from '@/hooks/playback/useLayoutSize';
import { useScrubGesture } from '@/hooks/playback/useScrubGesture';
import { usePalette } from '@/hooks/theme/useTheme';
import { getRangeFraction } from '@/lib/playback/frames';
import {
  selectDurationSec,
  selectElapsedWholeSec,
  type PlaybackStore,
} from '@/stores/playbackStore';
import { PAGE_MARGIN } from './playerStyles';
import { ScrubberMarkers, type ScrubberMarker } from './ScrubberMarkers';

const THUMB_SIZE = 18;
const TRACK_HEIGHT = 5;
/** The page margin is part of the touch area, so that both ends are easy to reach. */
const TRACK_INSET = PAGE_MARGIN;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const styles = StyleSheet.create({
  fill: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: TRACK_HEIGHT,
    borderRadius: TRACK_HEIGHT / 2,
    transformOrigin: 'left',
  },
  thumb: {
    position: 'absolute',
    left: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
  },
});

/** Re-renders on every frame, so it changes only transforms, which need no layout pass. */
function Playhead({
  playback,
  trackWidth,
}: {
  playback: PlaybackStore;
  trackWidth: number;
}): ReactElement {
  const fraction = useStore(playback, (state) => getRangeFraction(state.frameIndex, state.range));
  const backgroundColor = usePalette().foreground;
  return (
    <>
      <View
        testID="playhead"
        style={[styles.fill, { backgroundColor, transform: [{ scaleX: fraction }] }]}
      />
      <View
        style={[
          styles.thumb,
          { backgroundColor, transform: [{ translateX: fraction * trackWidth }] },
        ]}
      />
    </>
  );
}

export function Scrubber({
  playback,
  markers,
}: {
  playback: PlaybackStore;
  markers: ScrubberMarker[];
}): ReactElement {
  const [{ width: trackWidth }, onTrackLayout] = useLayoutSize();
  const gesture = useScrubGesture(playback, TRACK_INSET, trackWidth);
  const elapsedSec = useStore(playback, selectElapsedWholeSec);
  const durationSec = useStore(playback, selectDurationSec);

  function stepOneSecond({ nativeEvent }: AccessibilityActionEvent): void {
    const { fps, stepFrames } = playback.getState();
    stepFrames(Math.ceil(fps) * (nativeEvent.actionName === 'increment' ? 1 : -1));
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label="Playback position"
        aria-valuemin={0}
        aria-valuemax={durationSec}
        aria-valuenow={elapsedSec}
        aria-valuetext={`${formatPlaybackTime(elapsedSec)} of ${formatPlaybackTime(durationSec)}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={stepOneSecond}
        style={{ height: 44, paddingTop: 9, paddingHorizontal: TRACK_INSET }}
      >
        <ScrubberMarkers playback={playback} markers={markers} />
        <View onLayout={onTrackLayout} className="h-[22px] justify-center">
          <View className="rounded-full bg-muted/25" style={{ height: TRACK_HEIGHT }} />
          <Playhead playback={playback} trackWidth={trackWidth} />
        </View>
      </View>
    </GestureDetector>
  );
}
