import { compact } from 'es-toolkit';
import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { formatClipDuration, formatFileSize, type PickedClip } from '@/services/uploads/pickedClip';

const FILL = { width: '100%', height: '100%' } as const;

interface ClipPreviewProps {
  clip: PickedClip;
  onReplace(): void;
}

export function ClipPreview({ clip, onReplace }: ClipPreviewProps): ReactElement {
  const player = useVideoPlayer(clip.uri, (newPlayer) => {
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
    <View className="aspect-[4/3] overflow-hidden rounded-2xl border border-border bg-scrim">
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
      <View className="absolute inset-0 justify-between p-3">
        <Badge tone="on-scrim" label={details.join(' · ')} className="self-start" />
        {status === 'error' && (
          <Text tone="on-scrim" className="text-center">
            There's no preview for this clip. You can still upload it.
          </Text>
        )}
        <View className="flex-row items-center justify-between">
          <IconButton
            icon={isPlaying ? Pause : Play}
            label={isPlaying ? 'Pause preview' : 'Play preview'}
            variant="scrim"
            disabled={status === 'error'}
            onPress={() => (isPlaying ? player.pause() : player.play())}
          />
          <Button
            label="Replace"
            icon={RefreshCw}
            variant="scrim"
            size="pill"
            onPress={onReplace}
          />
        </View>
      </View>
    </View>
  );
}
