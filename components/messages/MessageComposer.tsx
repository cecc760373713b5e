import { MAX_MESSAGE_LENGTH } from '@clubform/domain/limits';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState, type ReactElement } from 'react';
import { PhotoPermissionSheet } from '@/components/media/PhotoPermissionSheet';
import { Composer } from '@/components/ui/Composer';
import { IconButton } from '@/components/ui/IconButton';
import { useImagePicker, type PickedImage } from '@/hooks/media/useImagePicker';
import type { Conversation } from '@/hooks/messages/useConversation';
import { useSendMessage } from '@/hooks/messages/useSendMessage';
import { useUser } from '@/hooks/session/useSession';
import { saveTextDraft, useDraftStore } from '@/stores/draftStore';
import { showErrorToast } from '@/stores/toastStore';
import { SendImageSheet } from './SendImageSheet';

export function MessageComposer({ conversation }: { conversation: Conversation }): ReactElement {
  const draftKey = `${useUser().id}/thread/${conversation.threadId}`;
  const text = useDraftStore((state) => state.texts[draftKey] ?? '');
  const { sendText, sendImage } = useSendMessage(conversation);
  const { pickImage, permissionSheet } = useImagePicker();
  const [pickedImage, setPickedImage] = useState<PickedImage | null>(null);

  // The field is cleared first, so that a second tap cannot send the text again.
  function sendDraft(body: string): void {
    saveTextDraft(draftKey, '');
    sendText(body).catch((error: unknown) => {
      saveTextDraft(draftKey, body);
      showErrorToast(error);
    });
  }

  return (
    <>
      <Composer
        placeholder="Message"
        value={text}
        onChangeText={(nextText) => saveTextDraft(draftKey, nextText)}
        onSend={sendDraft}
        maxLength={MAX_MESSAGE_LENGTH}
        leading={
          <IconButton
            icon={ImageIcon}
            label="Add a photo"
            variant="secondary"
            onPress={() => pickImage().then(setPickedImage)}
          />
        }
      />
      {pickedImage && (
        <SendImageSheet
          image={pickedImage}
          recipientName={conversation.peer.displayName}
          onSend={sendImage}
          onClose={() => setPickedImage(null)}
        />
      )}
      <PhotoPermissionSheet {...permissionSheet} />
    </>
  );
}
