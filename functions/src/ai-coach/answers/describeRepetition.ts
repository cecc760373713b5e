import { formatMeasuredValue, getDistanceFromTarget } from '@clubform/domain/measurements';
import type { Repetition } from '@clubform/domain/documents/analysis';
import { formatCount } from '@clubform/domain/plural';
import { sumBy } from 'es-toolkit';
import { findFault } from '../retrieval/clipCheckpoints';
import { findNamedCheckpoint } from './checkpointAnswers';
import type { Draft, ScoredQuestion } from './draft';
import { formatList, formatTarget, getCheckpointName } from './wording';

export interface NumberedRepetition extends Repetition {
  number: number;
}

const MAX_LISTED_READING_COUNT = 3;

export function listRepetitions({ analysis }: ScoredQuestion): NumberedRepetition[] {
  return analysis.repetitions.map((repetition, index) => ({ ...repetition, number: index + 1 }));
}

export function describeCount({ analysis: { movement_id, repetitions } }: ScoredQuestion): string {
  if (movement_id === 'plank') {
    const durationSec = sumBy(repetitions, ({ start_sec, end_sec }) => end_sec - start_sec);
    return `I measured one hold of about **${Math.round(durationSec)} seconds**.`;
  }
  return `I found **${formatCount(repetitions.length, 'rep')}** in this clip.`;
}

/** Reports one repetition's own values, for the checkpoint that the question names or for all. */
export function describeRepetition(
  question: ScoredQuestion,
  repetition: NumberedRepetition,
): Draft {
  const { number, score } = repetition;
  const namedCheckpoint = findNamedCheckpoint(question);
  const readings = (namedCheckpoint ? [namedCheckpoint] : question.checkpoints).flatMap(
    (checkpoint) => {
      const { result, guide, improvement } = checkpoint;
      // A hold is one repetition whose typical value can hide the fault that the analysis reports.
      const isOnlyRepetition = question.analysis.repetitions.length === 1;
      const value =
        (isOnlyRepetition ? improvement?.value : null) ??
        result.repetition_values[number - 1] ??
        null;
      if (value === null) return [];
      return {
        id: result.id,
        isInRange: getDistanceFromTarget(value, result) === 0,
        cue: findFault(value, result, guide)?.cue,
        text: `${getCheckpointName(checkpoint)} at **${formatMeasuredValue(value, result.unit)}** (aim: ${formatTarget(result)})`,
      };
    },
  );
  const faults = readings.filter(({ isInRange }) => !isInRange);
  const listed = (faults.length > 0 ? faults : readings).slice(0, MAX_LISTED_READING_COUNT);
  const verdict = faults.length > 0 ? 'Outside the range' : 'In range';
  const sentences = [
    score === null ? `Rep ${number} has no score.` : `Rep ${number} scored **${score}**.`,
    listed.length > 0
      ? `${verdict}: ${formatList(listed.map(({ text }) => text))}.`
      : "I couldn't measure that on this rep.",
  ];
  return {
    intent: 'repetition',
    observation: sentences.join(' '),
    advice: faults[0]?.cue ? [faults[0].cue] : [],
    moments: [{ t_sec: repetition.key_event_sec, label: `Rep ${number}` }],
    checkpointId: listed[0]?.id,
  };
}
