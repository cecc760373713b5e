import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { getNearestFrameIndex, getRangeFraction } from '@/lib/playback/frames';
import type { PlaybackStore } from '@/stores/playbackStore';

// Each kind has its own shape, so that colour is not the only signal.
const MARKER_CLASSES = {
  strength: 'h-2 w-2 rounded-full bg-success',
  improvement: 'h-[7px] w-[7px] rotate-45 bg-accent',
  comment: 'h-2 w-2.5 rounded-[3px] rounded-bl-none bg-info',
  'key-event': 'h-2.5 w-0.5 rounded-full bg-accent',
};

export interface ScrubberMarker {
  kind: keyof typeof MARKER_CLASSES;
  timeSec: number;
}

interface ScrubberMarkersProps {
  playback: PlaybackStore;
  markers: ScrubberMarker[];
}

export const ScrubberMarkers = memo(function ScrubberMarkers({
  playback,
  markers,
}: ScrubberMarkersProps): ReactElement {
  const range = useStore(playback, (state) => state.range);
  const fps = useStore(playback, (state) => state.fps);
  return (
    <View className="h-2.5">
      {markers.map(({ kind, timeSec }, index) => {
        const fraction = getRangeFraction(getNearestFrameIndex(timeSec, fps), range);
        return (
          <View
            key={`${kind}-${index}`}
            testID={`marker-${kind}`}
            className="absolute -ml-1.5 h-2.5 w-3 items-center justify-center"
            style={{ left: `${100 * Math.min(fraction, 1)}%` }}
          >
            <View className={MARKER_CLASSES[kind]} />
          </View>
        );
      })}
    </View>
  );
});
