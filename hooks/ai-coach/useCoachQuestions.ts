import { getCoachSessionId, type CoachMessage } from '@clubform/domain/documents/coachChat';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { partition } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import {
  removeOpenQuestion,
  saveOpenQuestion,
  saveQuestionDraft,
  useCoachQuestionStore,
  type OpenQuestion,
} from '@/stores/coachQuestionStore';
import { useUser } from '../session/useSession';
import { useServices } from '../useServices';
import { getCoachStatusKey, useSetCoachStatus } from './useCoachStatus';

export interface CoachQuestions {
  /** Newest first. */
  openQuestions: OpenQuestion[];
  isAwaitingAnswer: boolean;
  draft: string;
  setDraft(text: string): void;
  askQuestion(body: string): void;
  /** Resends under the same id, so the server answers and counts the question once. */
  retryQuestion(question: OpenQuestion): void;
  /** Moves the question's text back into the composer. */
  editQuestion(question: OpenQuestion): void;
}

/** Keeps each question from its sending until its answer is among messages. */
export function useCoachQuestions(videoId: string, messages: CoachMessage[]): CoachQuestions {
  const { callOperation } = useServices();
  const queryClient = useQueryClient();
  const user = useUser();
  const sessionId = getCoachSessionId(videoId, user.id);
  const store = useCoachQuestionStore();
  const draft = store.drafts[sessionId] ?? '';

  const [answeredQuestions, openQuestions] = partition(
    store.openQuestions.filter((question) => question.sessionId === sessionId),
    ({ id }) => messages.some(({ question_id }) => question_id === id),
  );
  useEffect(() => answeredQuestions.forEach(({ id }) => removeOpenQuestion(id)));

  const { mutate: sendQuestion } = useMutation({
    mutationFn: ({ id, body }: OpenQuestion) =>
      callOperation('askCoach', { videoId, questionId: id, question: body }),
    onMutate: (question) => saveOpenQuestion({ ...question, error: null }),
    onSuccess: useSetCoachStatus(),
    onError(error, question) {
      saveOpenQuestion({ ...question, error });
      // Another device may have used the remaining questions.
      void queryClient.invalidateQueries({ queryKey: getCoachStatusKey(user.id) });
    },
  });

  return {
    openQuestions,
    isAwaitingAnswer: openQuestions.some(({ error }) => error === null),
    draft,
    setDraft: (text) => saveQuestionDraft(sessionId, text),
    askQuestion: (body) =>
      sendQuestion({ id: randomUUID(), sessionId, body, created_at: Date.now(), error: null }),
    retryQuestion: sendQuestion,
    editQuestion({ id, body }): void {
      saveQuestionDraft(sessionId, `${body} ${draft}`.trim());
      removeOpenQuestion(id);
    },
  };
}
