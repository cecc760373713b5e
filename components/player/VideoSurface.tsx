import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { configurePlayer } from '@/hooks/playback/configurePlayer';
import { connectPlayer } from '@/hooks/playback/connectPlayer';
import { useHasPlayerLoaded } from '@/hooks/playback/useHasPlayerLoaded';
import type { Rect } from '@/lib/playback/videoLayout';
import type { PlaybackStore } from '@/stores/playbackStore';
import { POINTER_STYLES } from './playerStyles';
import { StageSpinner } from './StageMessage';

interface VideoSurfaceProps {
  url: string;
  playback: PlaybackStore;
  videoRect: Rect;
  onError(message: string): void;
  /** Drawn over the video once it has loaded. */
  children: ReactNode;
}

/** Owns the native player for one URL. */
export function VideoSurface({
  url,
  playback,
  videoRect,
  onError,
  children,
}: VideoSurfaceProps): ReactElement {
  const player = useVideoPlayer(url, configurePlayer);
  const hasLoaded = useHasPlayerLoaded(player, onError);
  useEffect(() => connectPlayer(player, playback), [player, playback]);

  const { x, y, width, height } = videoRect;
  return (
    <View style={POINTER_STYLES.ignore} className="absolute inset-0">
      <View style={{ position: 'absolute', left: x, top: y, width, height }}>
        <VideoView
          player={player}
          nativeControls={false}
          contentFit="fill"
          playsInline
          allowsVideoFrameAnalysis={false}
          // Android cannot scale or clip the default SurfaceView.
          surfaceType="textureView"
          style={{ width, height }}
        />
      </View>
      {hasLoaded ? children : <StageSpinner />}
    </View>
  );
}
