import type { ScoredMovement } from '@clubform/domain/documents/analysis';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Overlay } from '@/components/ui/Overlay';
import { useLayoutSize } from '@/hooks/playback/useLayoutSize';
import type { PlaybackStore } from '@/stores/playbackStore';
import { PlaybackControls } from './PlaybackControls';
import { POINTER_STYLES } from './playerStyles';
import type { ScrubberMarker } from './ScrubberMarkers';
import { StageControls } from './StageControls';
import { VideoStage, type PlayableClip } from './VideoStage';

interface FullScreenPlayerProps {
  clip: PlayableClip;
  playback: PlaybackStore;
  movement: ScoredMovement | null;
  markers: ScrubberMarker[];
  onClose(): void;
}

/** expo-video's own full screen mode cannot show the skeleton or step by frame. */
export function FullScreenPlayer({
  clip,
  playback,
  movement,
  markers,
  onClose,
}: FullScreenPlayerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [stageSize, onStageLayout] = useLayoutSize();
  return (
    <Overlay label="Full screen video" onClose={onClose}>
      <StatusBar hidden />
      <View
        className="flex-1 bg-background"
        style={{
          paddingTop: insets.top,
          paddingRight: insets.right,
          paddingBottom: Math.max(insets.bottom, 8),
          paddingLeft: insets.left,
        }}
      >
        <View className="flex-1" onLayout={onStageLayout}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            className="absolute inset-0"
            onPress={playback.getState().togglePlaying}
          />
          <View style={POINTER_STYLES.childrenOnly} className="absolute inset-0">
            <VideoStage clip={clip} playback={playback} size={stageSize} overlayScale={1.2} />
          </View>
          <StageControls
            playback={playback}
            movement={movement}
            isFullScreen
            onToggleFullScreen={onClose}
          />
        </View>
        <PlaybackControls
          playback={playback}
          markers={markers}
          hasSkeleton={clip.keypointsKey !== null}
        />
      </View>
    </Overlay>
  );
}
