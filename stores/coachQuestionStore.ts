import { create } from 'zustand';

/** A question whose answer has not arrived. */
export interface OpenQuestion {
  id: string;
  sessionId: string;
  body: string;
  created_at: number;
  /** null while the answer is awaited. */
  error: Error | null;
}

interface CoachQuestionState {
  /** Newest first. */
  openQuestions: OpenQuestion[];
  /** Composer text by session id, which contains the user's id. */
  drafts: Record<string, string>;
}

/** Outlasts the screen, so that leaving it to watch a moment loses no text. Never written to disk. */
export const useCoachQuestionStore = create<CoachQuestionState>()(() => ({
  openQuestions: [],
  drafts: {},
}));

export function saveOpenQuestion(question: OpenQuestion): void {
  useCoachQuestionStore.setState(({ openQuestions }) => ({
    openQuestions: [question, ...openQuestions.filter(({ id }) => id !== question.id)],
  }));
}

export function removeOpenQuestion(questionId: string): void {
  useCoachQuestionStore.setState(({ openQuestions }) => ({
    openQuestions: openQuestions.filter(({ id }) => id !== questionId),
  }));
}

export function saveQuestionDraft(sessionId: string, text: string): void {
  useCoachQuestionStore.setState(({ drafts }) => ({ drafts: { ...drafts, [sessionId]: text } }));
}
