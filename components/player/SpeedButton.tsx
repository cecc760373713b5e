import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import type { PlaybackStore } from '@/stores/playbackStore';
import { MAX_CONTROL_FONT_SCALE } from './playerStyles';

/** Has a fixed width, so that a change of speed moves no other control. */
export function SpeedButton({ playback }: { playback: PlaybackStore }): ReactElement {
  const speed = useStore(playback, (state) => state.speed);
  return (
    <SpringPressable
      aria-label={`Speed ${speed}×`}
      className="h-11 justify-center"
      onPress={playback.getState().cycleSpeed}
    >
      <View className="h-9 w-[54px] items-center justify-center rounded-full bg-raised">
        <Text variant="label" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {`${speed}×`}
        </Text>
      </View>
    </SpringPressable>
  );
}
