import type { ScoredAnalysis } from '@clubform/domain/documents/analysis';
import { Stack } from 'expo-router';
import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { FullScreenPlayer } from '@/components/player/FullScreenPlayer';
import { PlaybackControls } from '@/components/player/PlaybackControls';
import type { ScrubberMarker } from '@/components/player/ScrubberMarkers';
import type { PlayableClip } from '@/components/player/VideoStage';
import { useLayoutSize } from '@/hooks/playback/useLayoutSize';
import type { PlaybackStore } from '@/stores/playbackStore';
import { CollapsingPlayer } from './CollapsingPlayer';
import { computePlayerLayout } from './playerLayout';

const TABS_CHILD_INDEX = 1;

export interface PlayerScrollViewHandle {
  scrollToContent(): void;
  scrollToEnd(): void;
}

interface PlayerScrollViewProps {
  ref: Ref<PlayerScrollViewHandle>;
  /** null until the rendition exists. */
  clip: PlayableClip | null;
  playback: PlaybackStore;
  analysis: ScoredAnalysis | null;
  markers: ScrubberMarker[];
  /** Between the playback controls and tabs. */
  summary: ReactNode;
  /** Sticks below the collapsed player. */
  tabs: ReactNode;
  children: ReactNode;
}

/** A scroll view whose player stays visible, because every timestamp in it seeks that player. */
export function PlayerScrollView({
  ref,
  clip,
  playback,
  analysis,
  markers,
  summary,
  tabs,
  children,
}: PlayerScrollViewProps): ReactElement {
  const layout = computePlayerLayout(useWindowDimensions(), clip?.rendition ?? null);
  const scrollRef = useRef<Animated.ScrollView>(null);
  const scrollOffset = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const [summarySize, onSummaryLayout] = useLayoutSize();
  const [viewportSize, onViewportLayout] = useLayoutSize();
  const [isFullScreen, setIsFullScreen] = useState(false);

  useImperativeHandle(ref, () => ({
    scrollToContent: () => scrollRef.current?.scrollTo({ y: summarySize.height }),
    scrollToEnd: () => scrollRef.current?.scrollToEnd(),
  }));

  const isLandscape = isFullScreen && clip !== null && clip.rendition.width > clip.rendition.height;
  // The minimum height lets the player collapse and the tabs reach the top, however short a tab is.
  const minContentHeight = tabs
    ? summarySize.height + viewportSize.height
    : layout.collapseDistance + viewportSize.height;
  const playerProps = clip && { clip, playback };
  return (
    <View className="flex-1 overflow-hidden">
      {/* A swipe from anywhere to go back would take the scrubber's drags. */}
      <Stack.Screen
        options={{
          orientation: isLandscape ? 'landscape' : 'portrait_up',
          fullScreenGestureEnabled: false,
        }}
      />
      <Animated.ScrollView
        ref={scrollRef}
        testID="video-detail-scroll"
        tabIndex={0}
        onLayout={onViewportLayout}
        onScroll={onScroll}
        scrollEventThrottle={16}
        stickyHeaderIndices={[TABS_CHILD_INDEX]}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        style={{ marginTop: clip ? layout.collapsedHeight : 0 }}
        contentContainerStyle={{ minHeight: clip ? minContentHeight : 0 }}
      >
        <View onLayout={onSummaryLayout}>
          {clip && (
            <>
              <Pressable
                accessible={false}
                tabIndex={-1}
                onPress={playback.getState().togglePlaying}
                style={{ height: layout.collapseDistance }}
              />
              {!isFullScreen && (
                <PlaybackControls
                  playback={playback}
                  markers={markers}
                  hasSkeleton={clip.keypointsKey !== null}
                />
              )}
            </>
          )}
          <View className="gap-2 px-5 pb-1 pt-3">{summary}</View>
        </View>
        <View>{tabs && <View className="bg-background px-5 pb-2 pt-1">{tabs}</View>}</View>
        <View className="gap-3 px-5 pb-6 pt-1">{children}</View>
      </Animated.ScrollView>

      {playerProps && !isFullScreen && (
        <CollapsingPlayer
          {...playerProps}
          analysis={analysis}
          layout={layout}
          scrollOffset={scrollOffset}
          onEnterFullScreen={() => setIsFullScreen(true)}
        />
      )}
      {playerProps && isFullScreen && (
        <FullScreenPlayer
          {...playerProps}
          movement={analysis}
          markers={markers}
          onClose={() => setIsFullScreen(false)}
        />
      )}
    </View>
  );
}
