import type { Moment } from '@clubform/domain/documents/coachChat';
import { getDistanceFromTarget } from '@clubform/domain/measurements';
import { compact, lowerFirst } from 'es-toolkit';
import { findBodyArea } from '../knowledge/bodyAreas';
import { compilePhrases } from '../language/phrasePattern';
import type { ClipCheckpoint } from '../retrieval/clipCheckpoints';
import { searchCheckpoints } from '../retrieval/searchCheckpoints';
import type { Draft, Question, ScoredQuestion } from './draft';
import { explainUnmeasured } from './unmeasuredAnswers';
import {
  describeCheckpoint,
  formatRepetitions,
  getMoment,
  getMovementName,
  isInRange,
} from './wording';

const REASON_PATTERN = compilePhrases(
  'matters?, important, why (should|do i (need|have)), point of',
);

export function findNamedCheckpoint(question: ScoredQuestion): ClipCheckpoint | null {
  const [checkpointId] = searchCheckpoints(question.text, question.analysis);
  return question.checkpoints.find(({ result }) => result.id === checkpointId) ?? null;
}

/** Empty when the previous answer already gave this checkpoint's measurement. */
export function describeUnlessRepeated(
  { earlierSubjects }: Question,
  checkpoint: ClipCheckpoint,
): string {
  const isRepeated = earlierSubjects.at(-1)?.checkpoint_id === checkpoint.result.id;
  return isRepeated ? '' : describeCheckpoint(checkpoint);
}

function listInRangeRepetitions({ result }: ClipCheckpoint): number[] {
  return result.repetition_values.flatMap((value, index) =>
    value !== null && getDistanceFromTarget(value, result) === 0 ? index + 1 : [],
  );
}

/** For a fault, adds the repetitions that were in range, so that the two can be compared. */
export function explainCheckpoint(
  { text, analysis }: ScoredQuestion,
  checkpoint: ClipCheckpoint,
): Draft {
  const sentences = [describeCheckpoint(checkpoint)];
  const moments: Moment[] = [getMoment(checkpoint)];
  const inRangeNumbers = isInRange(checkpoint) ? [] : listInRangeRepetitions(checkpoint);
  const goodRepetition = analysis.repetitions.find((_, index) => inRangeNumbers[0] === index + 1);
  if (goodRepetition && analysis.repetitions.length > 1) {
    const repetitions = formatRepetitions(inRangeNumbers, analysis.repetitions.length);
    sentences.push(`It was in range on ${repetitions}.`);
    moments.push({ t_sec: goodRepetition.key_event_sec, label: 'In range' });
  }
  const needsWork = checkpoint.improvement !== null || !isInRange(checkpoint);
  const hasReason = REASON_PATTERN.test(text) || !needsWork;
  return {
    intent: 'checkpoint',
    observation: compact([sentences.join(' '), hasReason && checkpoint.guide?.whyItMatters]).join(
      '\n\n',
    ),
    correction: needsWork ? checkpoint.correction : null,
    moments,
    checkpointId: checkpoint.result.id,
  };
}

export function answerCheckpoint(question: ScoredQuestion): Draft | null {
  const { text, analysis, checkpoints } = question;
  const matchedIds = searchCheckpoints(text, analysis);
  const skipped = analysis.skipped_checkpoints.find(({ id }) => id === matchedIds[0]);
  const [measured] = matchedIds.flatMap(
    (id) => checkpoints.find(({ result }) => result.id === id) ?? [],
  );

  if (skipped) {
    const reason = `I couldn't measure **${lowerFirst(skipped.name)}** in this clip.`;
    if (!measured) return explainUnmeasured(question, reason, skipped.tip);
    const draft = explainCheckpoint(question, measured);
    const related = `${reason} ${skipped.tip} Here's the closest thing I did measure.`;
    return { ...draft, observation: `${related} ${draft.observation}` };
  }
  if (measured) return explainCheckpoint(question, measured);

  const area = findBodyArea(text);
  if (!area) return null;
  const reason = `Your **${area.name}** ${area.name === 'head' ? "wasn't" : "weren't"} measured in this ${getMovementName(analysis.movement_id)}.`;
  return explainUnmeasured(question, reason, `In general, ${lowerFirst(area.tip)}`);
}
