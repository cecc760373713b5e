import type { ScoredAnalysis } from '@clubform/domain/documents/analysis';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { PAGE_MARGIN, POINTER_STYLES } from '@/components/player/playerStyles';
import { StageControls } from '@/components/player/StageControls';
import { VideoStage, type PlayableClip } from '@/components/player/VideoStage';
import type { PlaybackStore } from '@/stores/playbackStore';
import { CollapsedControls } from './CollapsedControls';
import type { PlayerLayout } from './playerLayout';

const COLLAPSED_THRESHOLD = 0.7;
const COLLAPSED_RADIUS = 12;
/** Keeps the skeleton and the measured angle legible while the stage is scaled down. */
const COLLAPSED_OVERLAY_SCALE = 1.4;
const STAGE_POSITION = {
  position: 'absolute',
  overflow: 'hidden',
  transformOrigin: 'top left',
} as const;

interface CollapsingPlayerProps {
  clip: PlayableClip;
  playback: PlaybackStore;
  analysis: ScoredAnalysis | null;
  layout: PlayerLayout;
  scrollOffset: SharedValue<number>;
  onEnterFullScreen(): void;
}

/** Lies over the scroll view and shrinks into the top left corner as the content scrolls. */
export function CollapsingPlayer({
  clip,
  playback,
  analysis,
  layout,
  scrollOffset,
  onEnterFullScreen,
}: CollapsingPlayerProps): ReactElement {
  const { stageSize, collapsedScale, collapsedHeight, collapseDistance } = layout;
  const progress = useDerivedValue(() =>
    interpolate(scrollOffset.get(), [0, collapseDistance], [0, 1], Extrapolation.CLAMP),
  );
  const [isCollapsed, setIsCollapsed] = useState(false);
  useAnimatedReaction(
    () => progress.get() > COLLAPSED_THRESHOLD,
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setIsCollapsed, current);
    },
  );

  const stageStyle = useAnimatedStyle(() => ({
    borderRadius: (progress.get() * COLLAPSED_RADIUS) / collapsedScale,
    transform: [
      { translateX: progress.get() * PAGE_MARGIN },
      { scale: interpolate(progress.get(), [0, 1], [1, collapsedScale]) },
    ],
  }));
  const controlsStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [COLLAPSED_THRESHOLD, 1], [0, 1]),
  }));

  const collapsedRight = PAGE_MARGIN + stageSize.width * collapsedScale;
  return (
    <View className="absolute inset-0" style={POINTER_STYLES.childrenOnly}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={isCollapsed ? onEnterFullScreen : playback.getState().togglePlaying}
        style={{ height: collapsedHeight, width: isCollapsed ? collapsedRight : '100%' }}
      />
      {isCollapsed && (
        <Animated.View
          style={[
            {
              position: 'absolute',
              left: collapsedRight,
              right: 0,
              height: stageSize.height * collapsedScale,
            },
            controlsStyle,
          ]}
        >
          <CollapsedControls playback={playback} analysis={analysis} />
        </Animated.View>
      )}
      <Animated.View style={[STAGE_POSITION, POINTER_STYLES.childrenOnly, stageStyle]}>
        <VideoStage
          clip={clip}
          playback={playback}
          size={stageSize}
          focusRepetitions={analysis?.repetitions}
          overlayScale={isCollapsed ? COLLAPSED_OVERLAY_SCALE : 1}
        />
        {!isCollapsed && (
          <StageControls
            playback={playback}
            movement={analysis}
            isFullScreen={false}
            onToggleFullScreen={onEnterFullScreen}
          />
        )}
      </Animated.View>
    </View>
  );
}
