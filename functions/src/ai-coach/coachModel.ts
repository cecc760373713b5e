import type { AnalysisOutcome, CheckpointResult } from '@clubform/domain/documents/analysis';
import type { CoachMessage } from '@clubform/domain/documents/coachChat';

/** A scored clip of the same athlete and movement. */
export interface EarlierClip {
  practicedOn: string;
  score: number;
  checkpoints: CheckpointResult[];
}

export interface CoachClip {
  /** As the athlete picked or typed it, so it is user text. */
  movementLabel: string;
  analysis: AnalysisOutcome;
  /** false when a coach or teammate asks about someone else's clip. */
  isOwnClip: boolean;
  /** Newest first. */
  earlierClips: EarlierClip[];
}

export type CoachTurn = Pick<CoachMessage, 'role' | 'body' | 'topic' | 'subject'>;

export interface CoachRequest {
  question: string;
  /** Oldest first. */
  history: CoachTurn[];
  clip: CoachClip;
  /** Names that an external model must remove from all text that it sends. */
  privateNames: string[];
}

export type CoachAnswer = Pick<
  CoachMessage,
  'topic' | 'body' | 'moments' | 'suggested_questions' | 'subject'
>;

/** Receives only questions that passed the safety screening. */
export interface CoachModel {
  /** true when questions leave the backend, which requires the user's consent. */
  isExternal: boolean;
  answerQuestion(request: CoachRequest): Promise<CoachAnswer>;
}
