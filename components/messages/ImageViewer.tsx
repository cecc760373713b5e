import { StatusBar } from 'expo-status-bar';
import Flag from 'lucide-react-native/icons/flag';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MediaImage } from '@/components/media/MediaImage';
import { IconButton } from '@/components/ui/IconButton';
import { Overlay } from '@/components/ui/Overlay';
import { ZoomView } from './ZoomView';

interface ImageViewerProps {
  mediaKey: string;
  onClose(): void;
  /** Omit for the user's own image. */
  onReport?(): void;
}

export function ImageViewer({ mediaKey, onClose, onReport }: ImageViewerProps): ReactElement {
  const { top } = useSafeAreaInsets();
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Overlay label="Photo" onClose={onClose}>
      <StatusBar style="light" />
      <View className="flex-1 overflow-hidden bg-scrim">
        <ZoomView onDismiss={onClose}>
          <MediaImage
            mediaKey={mediaKey}
            label="Photo"
            contentFit="contain"
            className="flex-1 bg-transparent"
          />
        </ZoomView>
        <View className="absolute inset-x-0 flex-row justify-between px-3" style={{ top: top + 8 }}>
          <IconButton icon={X} label="Close photo" variant="scrim" onPress={onClose} />
          {onReport && (
            <IconButton icon={Flag} label="Report photo" variant="scrim" onPress={onReport} />
          )}
        </View>
      </View>
    </Overlay>
  );
}
