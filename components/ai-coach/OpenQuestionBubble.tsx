import { getErrorCode, getErrorMessage } from '@clubform/domain/errors';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChatBubble } from '@/components/chat/ChatBubble';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/platform/useAnnouncement';
import type { OpenQuestion } from '@/stores/coachQuestionStore';

interface OpenQuestionBubbleProps {
  question: OpenQuestion;
  onRetry(question: OpenQuestion): void;
  onEdit(question: OpenQuestion): void;
}

export function OpenQuestionBubble({
  question,
  onRetry,
  onEdit,
}: OpenQuestionBubbleProps): ReactElement {
  const { body, error } = question;
  const hasFailed = error !== null && getErrorCode(error) !== 'consent_required';
  const failureText = hasFailed ? `Not answered. ${getErrorMessage(error)}` : undefined;
  useAnnouncement(failureText);
  if (error === null) return <ChatBubble variant="outgoing">{body}</ChatBubble>;
  return (
    <View className="gap-1">
      <ChatBubble variant="pending">{body}</ChatBubble>
      {hasFailed && (
        <>
          <Text role="alert" variant="caption" tone="danger" className="text-right">
            {failureText}
          </Text>
          <View className="flex-row justify-end gap-2">
            <Chip label="Edit" icon={Pencil} onPress={() => onEdit(question)} />
            <Chip label="Retry" icon={RotateCw} onPress={() => onRetry(question)} />
          </View>
        </>
      )}
    </View>
  );
}
