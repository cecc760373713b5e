import type { ScoredMovement } from '@clubform/domain/documents/analysis';
import Maximize from 'lucide-react-native/icons/maximize';
import Minimize from 'lucide-react-native/icons/minimize';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { useRepetitionLabel } from '@/hooks/playback/useRepetitionLabel';
import type { PlaybackStore } from '@/stores/playbackStore';
import { POINTER_STYLES } from './playerStyles';

interface StageControlsProps {
  playback: PlaybackStore;
  movement: ScoredMovement | null;
  isFullScreen: boolean;
  onToggleFullScreen(): void;
}

function RepetitionBadge({
  playback,
  movement,
}: Pick<StageControlsProps, 'playback' | 'movement'>): ReactElement | null {
  const label = useRepetitionLabel(playback, movement);
  return label === null ? null : (
    <View style={POINTER_STYLES.ignore} className="absolute left-3 top-3">
      <Badge label={label} tone="on-scrim" />
    </View>
  );
}

/** The repetition badge and the buttons that lie on the video. */
export function StageControls({
  playback,
  movement,
  isFullScreen,
  onToggleFullScreen,
}: StageControlsProps): ReactElement {
  const isMuted = useStore(playback, (state) => state.isMuted);
  return (
    <>
      <RepetitionBadge playback={playback} movement={movement} />
      <View className="absolute bottom-2 right-2 flex-row gap-1.5">
        <IconButton
          icon={isMuted ? VolumeX : Volume2}
          label={isMuted ? 'Turn sound on' : 'Turn sound off'}
          variant="scrim"
          className="bg-scrim/50"
          onPress={() => playback.setState({ isMuted: !isMuted })}
        />
        <IconButton
          icon={isFullScreen ? Minimize : Maximize}
          label={isFullScreen ? 'Exit full screen' : 'Full screen'}
          variant="scrim"
          className="bg-scrim/50"
          onPress={onToggleFullScreen}
        />
      </View>
    </>
  );
}
