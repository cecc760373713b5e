import type { AnalysisFailure, AnalysisOutcome } from '@clubform/domain/documents/analysis';
import { getFilmingTip, matchMovement } from '@clubform/domain/movements';
import type { Sport } from '@clubform/domain/sports';
import { lowerFirst, sumBy } from 'es-toolkit';
import type { PoseTrack } from '../poseTrack';
import { createSegments, type Frame } from './body/frames';
import { getFramesAround } from './body/frameSearch';
import { getFacingDirection } from './body/posture';
import { classifyView } from './classifyView';
import type { MovementDefinition, Repetition } from './definition';
import { GENERAL_MOVEMENT_ID, MOVEMENT_DEFINITIONS } from './movementDefinitions';
import { createAngleSeries } from './scoring/angleSeries';
import { evaluateCheckpoint } from './scoring/evaluateCheckpoint';
import { writeFindings } from './scoring/findings';
import { computeScore, summarizeCheckpoints, summarizeRepetitions } from './scoring/scores';
import { getSkippedTip } from './scoring/wording';

export interface MovementOptions {
  movementLabel: string;
  sport: Sport | null;
}

const MIN_TRACKED_SEC = 0.5;
const MIN_POSTURE_CHECKPOINT_COUNT = 2;
const FACING_RADIUS_SEC = 0.1;

function detectRepetitions(definition: MovementDefinition, segments: Frame[][]): Repetition[] {
  const repetitions = definition.detectRepetitions(segments).map((repetition) => {
    const { frames, events } = repetition;
    const viewFrame = events[definition.viewEvent ?? definition.keyEvent] ?? events.start;
    return {
      ...repetition,
      forward: getFacingDirection(getFramesAround(frames, viewFrame, FACING_RADIUS_SEC)),
    };
  });
  const view = classifyView(repetitions.map(({ forward }) => forward));
  return repetitions.map((repetition) => ({ ...repetition, view }));
}

function createFailure(
  errorCode: AnalysisFailure['error_code'],
  error: string,
  tip: string,
): AnalysisFailure {
  return { error, error_code: errorCode, tip, score: null };
}

/** Scores the labelled movement in track, or explains why it cannot be scored. Deterministic. */
export function analyzeMovement(
  track: PoseTrack,
  { movementLabel, sport }: MovementOptions,
): AnalysisOutcome {
  const movementId = matchMovement(movementLabel, sport) ?? GENERAL_MOVEMENT_ID;
  const definition = MOVEMENT_DEFINITIONS[movementId];
  const filmingTip = getFilmingTip(movementLabel, sport);

  const segments = createSegments(track);
  if (sumBy(segments, (frames) => frames.length) < MIN_TRACKED_SEC * track.fps) {
    return createFailure('no_athlete', "We couldn't see an athlete in this clip.", filmingTip);
  }

  const repetitions = detectRepetitions(definition, segments);
  const view = repetitions[0]?.view;
  if (!view) {
    const error = `We couldn't find ${definition.description} in this clip.`;
    return createFailure(
      'movement_not_found',
      error,
      `Check that the label is right. ${filmingTip}`,
    );
  }

  const evaluations = definition.checkpoints.flatMap(
    (checkpoint) => evaluateCheckpoint(checkpoint, repetitions, view) ?? [],
  );
  // Timing is measured without joints, so it does not show that the body was visible.
  const postureEvaluations = evaluations.filter(({ readings }) =>
    readings.some(({ joints }) => joints.length > 0),
  );
  if (postureEvaluations.length < MIN_POSTURE_CHECKPOINT_COUNT) {
    const error = "We couldn't see enough of your body to score this clip.";
    return createFailure('movement_not_found', error, filmingTip);
  }

  const { headline, strengths, improvements } = writeFindings(evaluations, {
    definition,
    repetitions,
  });
  return {
    error: null,
    score: computeScore(evaluations),
    headline:
      movementId === GENERAL_MOVEMENT_ID ? `General check: ${lowerFirst(headline)}` : headline,
    movement_id: movementId,
    camera_view: view,
    key_event_name: definition.keyEventName,
    strengths,
    improvements,
    checkpoints: summarizeCheckpoints(definition, repetitions, evaluations),
    skipped_checkpoints: definition.checkpoints
      .filter(
        (checkpoint) => !evaluations.some((evaluation) => evaluation.checkpoint === checkpoint),
      )
      .map((checkpoint) => ({
        id: checkpoint.id,
        name: checkpoint.name,
        tip: getSkippedTip(checkpoint, view),
      })),
    repetitions: summarizeRepetitions(definition, repetitions, evaluations),
    angle_series: createAngleSeries(definition, track, segments.flat(), repetitions),
  };
}
