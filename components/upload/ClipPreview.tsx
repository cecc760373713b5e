import { compact } from 'es-toolkit';
import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { configurePlayer } from '@/hooks/playback/configurePlayer';
import { formatClipDuration, formatFileSize, type PickedClip } from '@/services/uploads/pickedClip';

const FILL = { width: '100%', height: '100%' } as const;

interface ClipPreviewProps {
  clip: PickedClip;
  /** At the end of the row below the video. */
  action: ReactNode;
}

export function ClipPreview({ clip, action }: ClipPreviewProps): ReactElement {
  const player = useVideoPlayer(clip.uri, (newPlayer) => {
    configurePlayer(newPlayer);
    newPlayer.muted = true;
    newPlayer.loop = true;
  });
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: player.playing });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const details = compact([
    clip.durationSec !== null && formatClipDuration(clip.durationSec),
    formatFileSize(clip.sizeBytes),
  ]);

  return (
    <Card className="overflow-hidden p-0">
      <View className="aspect-[16/10] bg-scrim">
        <VideoView
          player={player}
          nativeControls={false}
          contentFit="contain"
          playsInline
          allowsVideoFrameAnalysis={false}
          // Android cannot clip the default SurfaceView to rounded corners.
          surfaceType="textureView"
          style={FILL}
        />
        {status === 'error' && (
          <View className="absolute inset-0 justify-center px-6">
            <Text tone="on-scrim" className="text-center">
              There's no preview for this clip. You can still upload it.
            </Text>
          </View>
        )}
      </View>
      <View className="flex-row items-center gap-3 p-2">
        <IconButton
          icon={isPlaying ? Pause : Play}
          label={isPlaying ? 'Pause preview' : 'Play preview'}
          variant="secondary"
          disabled={status === 'error'}
          onPress={() => (isPlaying ? player.pause() : player.play())}
        />
        <Text variant="label" tone="muted" isNumeric className="flex-1">
          {details.join(' · ')}
        </Text>
        {action}
      </View>
    </Card>
  );
}
