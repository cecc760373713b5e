import { useQuery } from '@tanstack/react-query';
import { Image, type ImageContentFit } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { useMediaUrl } from '@/hooks/media/useMediaUrl';
import { useServices } from '@/hooks/useServices';
import { cn } from '@/lib/classNames';

interface MediaImageProps {
  mediaKey: string;
  /** Omit for a decorative image. */
  label?: string;
  contentFit?: ImageContentFit;
  blurRadius?: number;
  /** Must give the image a size. */
  className?: string;
}

/** Shows a stored image. One in the disk cache needs no URL, so it also shows offline. */
export function MediaImage({
  mediaKey,
  label = '',
  contentFit = 'cover',
  blurRadius,
  className,
}: MediaImageProps): ReactElement {
  const { imageCache } = useServices();
  const cachedUri = useQuery({
    queryKey: ['cached-image', mediaKey],
    queryFn: () => imageCache.findUri(mediaKey),
    networkMode: 'always',
    gcTime: 0,
  });
  const url = useMediaUrl(cachedUri.isPending || cachedUri.data ? null : mediaKey);
  const [retriedKey, setRetriedKey] = useState<string | null>(null);
  const uri = cachedUri.data ?? url.data;

  function requestUrlOnce(): void {
    if (retriedKey === mediaKey) return;
    setRetriedKey(mediaKey);
    void url.refetch();
  }

  return (
    <View className={cn('items-center justify-center overflow-hidden bg-raised', className)}>
      {(url.isError || url.isPaused) && !uri && <Icon as={ImageOff} tone="muted" />}
      {uri && (
        <Image
          source={cachedUri.data ? { uri } : { uri, cacheKey: mediaKey }}
          recyclingKey={mediaKey}
          accessibilityLabel={label}
          alt={label}
          contentFit={contentFit}
          blurRadius={blurRadius}
          onError={requestUrlOnce}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
