import { MAX_VIDEO_DURATION_SEC, MAX_VIDEO_SIZE_BYTES } from '@clubform/domain/limits';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Images from 'lucide-react-native/icons/images';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ClipPicker } from '@/hooks/uploads/useClipPicker';
import { formatFileSize } from '@/services/uploads/pickedClip';

export function ClipSourceCard({ picker }: { picker: ClipPicker }): ReactElement {
  const { pendingSource, pickClip } = picker;
  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3">
        <View className="h-12 w-12 items-center justify-center rounded-full bg-accent/15">
          <Icon as={Clapperboard} tone="accent-text" size={22} />
        </View>
        <View className="flex-1">
          <Text variant="subheading">Add your clip</Text>
          <Text variant="caption" tone="muted">
            Up to {MAX_VIDEO_DURATION_SEC} seconds and {formatFileSize(MAX_VIDEO_SIZE_BYTES)}
          </Text>
        </View>
      </View>
      <View className="gap-2">
        <Button
          label="Choose from gallery"
          icon={Images}
          isLoading={pendingSource === 'gallery'}
          disabled={pendingSource === 'camera'}
          onPress={() => pickClip('gallery')}
        />
        <Button
          label="Record a clip"
          icon={Video}
          variant="secondary"
          isLoading={pendingSource === 'camera'}
          disabled={pendingSource === 'gallery'}
          onPress={() => pickClip('camera')}
        />
      </View>
    </Card>
  );
}
