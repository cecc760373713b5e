import { listSuggestedQuestions } from '@clubform/domain/coachSuggestions';
import type { CoachMessage } from '@clubform/domain/documents/coachChat';
import type { Video } from '@clubform/domain/documents/video';
import { getErrorCode } from '@clubform/domain/errors';
import type { CoachStatus } from '@clubform/domain/operations/coachOperations';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChatBubble } from '@/components/chat/ChatBubble';
import { ChatList } from '@/components/chat/ChatList';
import { ChatSkeleton } from '@/components/chat/ChatSkeleton';
import { TypingIndicator } from '@/components/chat/TypingIndicator';
import { OfflineBanner } from '@/components/ui/Notice';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useCoachQuestions } from '@/hooks/ai-coach/useCoachQuestions';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';
import { useUser } from '@/hooks/session/useSession';
import { getCoachMessagesQuery } from '@/services/ai-coach/coachQueries';
import type { OpenQuestion } from '@/stores/coachQuestionStore';
import { AnswerBubble } from './AnswerBubble';
import { ClipSummary } from './ClipSummary';
import { CoachAvatar } from './CoachAvatar';
import { CoachIntroduction } from './CoachIntroduction';
import { ConsentSheet } from './ConsentSheet';
import { OpenQuestionBubble } from './OpenQuestionBubble';
import { QuestionBar } from './QuestionBar';

const TYPING_ROW = (
  <View className="flex-row gap-2">
    <CoachAvatar />
    <TypingIndicator label="The AI coach is typing" />
  </View>
);

interface CoachConversationProps {
  video: Video;
  status: CoachStatus | undefined;
}

export function CoachConversation({ video, status }: CoachConversationProps): ReactElement {
  const user = useUser();
  const query = useLiveQuery(getCoachMessagesQuery(video.team_id, user.id, video.id));
  const messages = query.status === 'ready' ? query.data : [];
  const questions = useCoachQuestions(video.id, messages);
  if (query.status !== 'ready') return <QueryFallback query={query} skeleton={<ChatSkeleton />} />;

  const { openQuestions, retryQuestion, editQuestion } = questions;
  const rows = [...openQuestions, ...messages];
  const hasScore = video.score !== null;
  const suggestions =
    messages[0]?.suggested_questions ??
    listSuggestedQuestions({ hasScore, isOwnClip: video.owner_id === user.id });
  // The server asks for consent, and only for a question that would reach the external model.
  const heldQuestion = openQuestions.find(
    ({ error }) => getErrorCode(error) === 'consent_required',
  );

  function renderRow(row: OpenQuestion | CoachMessage): ReactElement {
    if (!('role' in row)) {
      return <OpenQuestionBubble question={row} onRetry={retryQuestion} onEdit={editQuestion} />;
    }
    if (row.role === 'assistant') return <AnswerBubble message={row} />;
    return <ChatBubble variant="outgoing">{row.body}</ChatBubble>;
  }

  return (
    <>
      <OfflineBanner detail="Reconnect to ask the AI coach." />
      <ClipSummary video={video} />
      {rows.length === 0 ? (
        <CoachIntroduction hasScore={hasScore} isExternalModel={status?.isExternalModel ?? false} />
      ) : (
        <ChatList
          messages={rows}
          renderMessage={renderRow}
          hasMore={query.hasMore}
          onLoadMore={query.loadMore}
          footer={questions.isAwaitingAnswer ? TYPING_ROW : null}
          scrollKey={rows[0]?.id}
        />
      )}
      <QuestionBar
        questions={questions}
        suggestions={suggestions}
        isAtDailyLimit={status?.remainingQuestionCount === 0}
      />
      {heldQuestion && (
        <ConsentSheet
          onAgreed={() => retryQuestion(heldQuestion)}
          onDecline={() => editQuestion(heldQuestion)}
        />
      )}
    </>
  );
}
