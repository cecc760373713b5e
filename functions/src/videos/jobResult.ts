import type { AnalysisOutcome, DetectedPeople } from '@clubform/domain/documents/analysis';
import { POSE_MODEL_NAME } from '../analysis/pose/modelFiles';

export interface JobResult {
  outcome: AnalysisOutcome;
  model: string;
  /** Stored, but not yet published. */
  keypointsKey: string | null;
  detectedPeople: DetectedPeople | null;
}

const FAILURE_TEXTS = {
  timeout: {
    error: 'The analysis took too long.',
    tip: 'Try again. If it happens twice, upload a shorter clip.',
  },
  internal: {
    error: 'Something went wrong on our side.',
    tip: 'Your clip is safe. Try again in a minute.',
  },
};

/** The result of a job that ended before the pipeline gave an outcome. */
export function createFailedResult(errorCode: keyof typeof FAILURE_TEXTS): JobResult {
  return {
    outcome: { ...FAILURE_TEXTS[errorCode], error_code: errorCode, score: null },
    model: POSE_MODEL_NAME,
    keypointsKey: null,
    detectedPeople: null,
  };
}
