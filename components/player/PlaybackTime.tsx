import { formatPlaybackTime } from '@clubform/domain/dates';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Text } from '@/components/ui/Text';
import {
  selectDurationSec,
  selectElapsedWholeSec,
  type PlaybackStore,
} from '@/stores/playbackStore';
import { MAX_CONTROL_FONT_SCALE } from './playerStyles';

export function PlaybackTime({ playback }: { playback: PlaybackStore }): ReactElement {
  const elapsedSec = useStore(playback, selectElapsedWholeSec);
  const durationSec = useStore(playback, selectDurationSec);
  // On a narrow phone the line breaks before the slash.
  return (
    <Text variant="caption" tone="muted" isNumeric maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
      <Text
        variant="label"
        isNumeric
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        className="font-semibold"
      >
        {formatPlaybackTime(elapsedSec)}
      </Text>
      {` /\u00A0${formatPlaybackTime(durationSec)}`}
    </Text>
  );
}
