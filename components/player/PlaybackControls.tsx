import PersonStanding from 'lucide-react-native/icons/person-standing';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '@/components/ui/IconButton';
import type { PlaybackStore } from '@/stores/playbackStore';
import { PlaybackTime } from './PlaybackTime';
import { Scrubber } from './Scrubber';
import type { ScrubberMarker } from './ScrubberMarkers';
import { SpeedButton } from './SpeedButton';
import { TransportButtons } from './TransportButtons';

interface PlaybackControlsProps {
  playback: PlaybackStore;
  markers: ScrubberMarker[];
  hasSkeleton: boolean;
}

export function PlaybackControls({
  playback,
  markers,
  hasSkeleton,
}: PlaybackControlsProps): ReactElement {
  const isSkeletonVisible = useStore(playback, (state) => state.isSkeletonVisible);
  return (
    <View>
      <Scrubber playback={playback} markers={markers} />
      <View className="flex-row items-center px-5">
        <View className="flex-1">
          <PlaybackTime playback={playback} />
        </View>
        <TransportButtons playback={playback} />
        <View className="min-w-[100px] flex-1 flex-row items-center justify-end gap-1">
          <SpeedButton playback={playback} />
          {hasSkeleton && (
            <IconButton
              icon={PersonStanding}
              label="Skeleton"
              role="switch"
              aria-checked={isSkeletonVisible}
              variant={isSkeletonVisible ? 'tinted' : 'secondary'}
              onPress={() => playback.setState({ isSkeletonVisible: !isSkeletonVisible })}
            />
          )}
        </View>
      </View>
    </View>
  );
}
