import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { cn } from '@/lib/classNames';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';

interface OutboxImageProps {
  fileName: string;
  progress: number | null;
  /** Must give the image a size. */
  className: string;
}

/** An unsent image from the device's own file, with its upload progress. */
export function OutboxImage({ fileName, progress, className }: OutboxImageProps): ReactElement {
  const { fileSystem } = useServices();
  const uriQuery = useQuery({
    queryKey: ['persisted-file', fileName],
    queryFn: () => fileSystem.getPersistedUri(fileName),
    networkMode: 'always',
    staleTime: Infinity,
  });

  return (
    <View className={cn('items-center justify-center overflow-hidden bg-raised', className)}>
      {uriQuery.isError && <Icon as={ImageOff} tone="muted" />}
      {uriQuery.isSuccess && (
        <Image
          source={{ uri: uriQuery.data }}
          accessibilityLabel="Unsent photo"
          alt="Unsent photo"
          style={StyleSheet.absoluteFill}
        />
      )}
      {progress !== null && (
        <View className="absolute inset-x-0 bottom-0 gap-1.5 bg-scrim/75 p-3">
          <Text variant="caption" tone="on-scrim" isNumeric className="font-semibold">
            Sending {Math.round(progress * 100)}%
          </Text>
          <ProgressBar fraction={progress} label="Photo upload" />
        </View>
      )}
    </View>
  );
}
