import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { PickedImage } from '@/hooks/media/useImagePicker';

interface SendImageSheetProps {
  image: PickedImage;
  recipientName: string;
  onSend(uri: string): Promise<void>;
  onClose(): void;
}

/** Confirms a picked image, because a sent message cannot be deleted. */
export function SendImageSheet({
  image,
  recipientName,
  onSend,
  onClose,
}: SendImageSheetProps): ReactElement {
  const send = useMutation({ mutationFn: () => onSend(image.uri), onSuccess: onClose });
  return (
    <Sheet isOpen title="Send this photo?" onClose={onClose}>
      <View className="h-56 overflow-hidden rounded-xl bg-raised">
        <Image
          source={{ uri: image.uri }}
          accessibilityLabel="Chosen photo"
          alt="Chosen photo"
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      </View>
      <Text tone="muted">It goes to {recipientName}. You can't take it back once it's sent.</Text>
      <ErrorNotice error={send.error} />
      <Button label="Send photo" isLoading={send.isPending} onPress={() => send.mutate()} />
    </Sheet>
  );
}
