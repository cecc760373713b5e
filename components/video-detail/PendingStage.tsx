import type { Video } from '@clubform/domain/documents/video';
import Hourglass from 'lucide-react-native/icons/hourglass';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StageBackdrop } from '@/components/player/StageBackdrop';
import { StageMessage } from '@/components/player/StageMessage';

/** Takes the player's position while video has no rendition. */
export function PendingStage({ video }: { video: Video }): ReactElement {
  return (
    <View className="aspect-video overflow-hidden rounded-2xl">
      <StageBackdrop thumbKey={video.thumb_key} />
      {video.status === 'failed' ? (
        <StageMessage icon={VideoOff} message="This clip can't be played." />
      ) : (
        <StageMessage icon={Hourglass} message="The clip plays here as soon as it's ready." />
      )}
    </View>
  );
}
