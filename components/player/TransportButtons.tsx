import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '@/components/ui/IconButton';
import type { PlaybackStore } from '@/stores/playbackStore';

export function TransportButtons({
  playback,
  isCompact = false,
}: {
  playback: PlaybackStore;
  isCompact?: boolean;
}): ReactElement {
  const isPlaying = useStore(playback, (state) => state.isPlaying);
  const { stepFrames, togglePlaying } = playback.getState();
  return (
    <View className="flex-row items-center">
      <IconButton icon={StepBack} label="Previous frame" onPress={() => stepFrames(-1)} />
      <IconButton
        icon={isPlaying ? Pause : Play}
        label={isPlaying ? 'Pause' : 'Play'}
        variant={isCompact ? 'secondary' : 'inverse'}
        onPress={togglePlaying}
      />
      <IconButton icon={StepForward} label="Next frame" onPress={() => stepFrames(1)} />
    </View>
  );
}
