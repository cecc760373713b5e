import type { ScoredMovement } from '@clubform/domain/documents/analysis';
import type { AnswerSubject, Moment } from '@clubform/domain/documents/coachChat';
import type { CoachClip } from '../coachModel';
import type { ClipCheckpoint } from '../retrieval/clipCheckpoints';

export interface Question {
  /** The output of normalizeText. */
  text: string;
  clip: CoachClip;
  /** The subjects of the conversation's earlier answers, oldest first. */
  earlierSubjects: AnswerSubject[];
}

/** A question about a clip that has a score. */
export interface ScoredQuestion extends Question {
  analysis: ScoredMovement;
  /** In order of priority. */
  checkpoints: ClipCheckpoint[];
  /** The first of checkpoints. */
  priority: ClipCheckpoint;
}

/** An answer before it is worded for its reader. */
export interface Draft {
  intent: string;
  /** What the clip shows. "You" is the athlete, and becomes "they" for any other reader. */
  observation?: string;
  /** Paragraphs that every reader gets unchanged. */
  advice?: string[];
  /** A cue and drill in words that address the athlete. */
  correction?: ClipCheckpoint['correction'];
  moments?: Moment[];
  checkpointId?: string;
  articleId?: string;
}

/** Returns null for a question that it does not recognize. */
export type Responder<Input extends Question = ScoredQuestion> = (question: Input) => Draft | null;
