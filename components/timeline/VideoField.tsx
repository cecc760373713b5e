import type { Video } from '@clubform/domain/documents/video';
import { router } from 'expo-router';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { AttachedVideo } from '@/hooks/timeline/useAttachedVideo';
import { VideoPicker } from './VideoPicker';
import { VideoRow } from './VideoRow';

interface VideoFieldProps {
  attachment: AttachedVideo;
  onChange(video: Video | null): void;
}

export function VideoField({ attachment, onChange }: VideoFieldProps): ReactElement {
  const [isPicking, setIsPicking] = useState(false);
  const removeButton = <IconButton icon={X} label="Remove clip" onPress={() => onChange(null)} />;

  return (
    <View className="gap-1.5">
      <Text variant="caption" tone="muted">
        Clip (optional)
      </Text>
      <ListGroup>
        {attachment.status === 'ready' && (
          <VideoRow video={attachment.video} trailing={removeButton} />
        )}
        {attachment.status === 'loading' && (
          <ListRow icon={Clapperboard} label="Clip attached" trailing={removeButton} />
        )}
        {attachment.status === 'missing' && (
          <ListRow icon={Clapperboard} label="Attach a clip" onPress={() => setIsPicking(true)} />
        )}
      </ListGroup>
      <Sheet isOpen={isPicking} title="Attach a clip" onClose={() => setIsPicking(false)}>
        <VideoPicker
          onPick={(video) => {
            setIsPicking(false);
            onChange(video);
          }}
          onUpload={() => {
            setIsPicking(false);
            router.push('/upload');
          }}
        />
      </Sheet>
    </View>
  );
}
