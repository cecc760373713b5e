import { getErrorCode, getErrorMessage } from '@clubform/domain/errors';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { OpenQuestion } from '@/stores/coachQuestionStore';
import { ChatBubble } from '../chat/ChatBubble';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';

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
  if (error === null) return <ChatBubble variant="outgoing">{body}</ChatBubble>;
  return (
    <View className="gap-1">
      <ChatBubble variant="pending">{body}</ChatBubble>
      {getErrorCode(error) !== 'consent_required' && (
        <>
          <Text role="alert" variant="caption" tone="danger" className="text-right">
            Not answered. {getErrorMessage(error)}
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
