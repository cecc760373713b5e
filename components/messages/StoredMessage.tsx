import type { DmMessage } from '@clubform/domain/documents/directMessage';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import { memo, useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { ChatBubble } from '@/components/chat/ChatBubble';
import { MediaImage } from '@/components/media/MediaImage';
import { copyText } from '@/components/ui/copyText';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { Text } from '@/components/ui/Text';
import { cn } from '@/lib/classNames';
import { ImageViewer } from './ImageViewer';

/** One size for every image, so that the list does not move when an image loads or finishes sending. */
export const MESSAGE_IMAGE_CLASSES = 'h-[220px] w-[200px] rounded-2xl';

interface StoredMessageProps {
  message: DmMessage;
  isOwn: boolean;
  senderName: string;
  caption: string | null;
  onReport(message: DmMessage): void;
}

/** Memoized, because each sent message changes the list several times. */
export const StoredMessage = memo(function StoredMessage({
  message,
  isOwn,
  senderName,
  caption,
  onReport,
}: StoredMessageProps): ReactElement {
  const { body, image_key: imageKey } = message;
  const [overlay, setOverlay] = useState<'menu' | 'viewer' | null>(null);
  const openMenu = (): void => setOverlay('menu');
  const closeOverlay = (): void => setOverlay(null);

  function reportMessage(): void {
    closeOverlay();
    onReport(message);
  }

  return (
    <View className={cn('gap-1.5', isOwn ? 'items-end' : 'items-start')}>
      {imageKey !== null && (
        <Pressable
          role="button"
          aria-label={`${senderName}: Photo`}
          onPress={() => setOverlay('viewer')}
          onLongPress={isOwn ? undefined : openMenu}
          className="active:opacity-80"
        >
          <MediaImage mediaKey={imageKey} className={MESSAGE_IMAGE_CLASSES} />
        </Pressable>
      )}
      {body !== null && (
        <Pressable
          role="button"
          aria-label={`${senderName}: ${body}`}
          onPress={openMenu}
          onLongPress={openMenu}
          className="max-w-[85%] active:opacity-80"
        >
          <ChatBubble variant={isOwn ? 'outgoing' : 'incoming'} className="max-w-full">
            {body}
          </ChatBubble>
        </Pressable>
      )}
      {caption !== null && (
        <Text variant="caption" tone="muted" isNumeric>
          {caption}
        </Text>
      )}

      <MenuSheet
        isOpen={overlay === 'menu'}
        title="Message"
        onClose={closeOverlay}
        items={[
          body !== null && { label: 'Copy text', icon: Copy, onPress: () => copyText(body) },
          !isOwn && { label: 'Report', icon: Flag, isDestructive: true, onPress: reportMessage },
        ]}
      />
      {overlay === 'viewer' && imageKey !== null && (
        <ImageViewer
          mediaKey={imageKey}
          onClose={closeOverlay}
          onReport={isOwn ? undefined : reportMessage}
        />
      )}
    </View>
  );
});
