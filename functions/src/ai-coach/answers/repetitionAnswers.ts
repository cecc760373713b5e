import { formatPlaybackTime } from '@clubform/domain/dates';
import { minBy } from 'es-toolkit';
import { explainCheckpoint } from './checkpointAnswers';
import { describeCount, describeRepetition, listRepetitions } from './describeRepetition';
import type { Draft, ScoredQuestion } from './draft';
import { parseRepetitionNumbers, parseTimeSec } from './parseRepetitionReference';

/** Times are displayed rounded down, so a time that a user quotes means the second after it. */
const DISPLAYED_TIME_OFFSET_SEC = 0.5;
const MAX_TIME_DISTANCE_SEC = 1;
const MAX_COMPARED_REPETITION_COUNT = 3;

export function answerNamedRepetitions(question: ScoredQuestion): Draft | null {
  const repetitions = listRepetitions(question);
  const numbers = parseRepetitionNumbers(question.text, repetitions.length);
  if (numbers.length === 0) return null;
  const drafts = repetitions
    .filter(({ number }) => numbers.includes(number))
    .slice(0, MAX_COMPARED_REPETITION_COUNT)
    .map((repetition) => describeRepetition(question, repetition));
  const lastDraft = drafts.at(-1);
  if (!lastDraft) {
    return {
      intent: 'repetition',
      observation: `${describeCount(question)} There is no rep ${numbers[0]}.`,
    };
  }
  return {
    ...lastDraft,
    observation: drafts.map(({ observation }) => observation).join('\n'),
    moments: drafts.flatMap(({ moments }) => moments ?? []),
  };
}

export function answerTime(question: ScoredQuestion): Draft | null {
  const quotedSec = parseTimeSec(question.text);
  if (quotedSec === null) return null;
  const time = formatPlaybackTime(quotedSec);
  const flagged = question.checkpoints.find(
    ({ improvement }) => improvement && formatPlaybackTime(improvement.t_sec) === time,
  );
  if (flagged) {
    const draft = explainCheckpoint(question, flagged);
    return {
      ...draft,
      intent: 'repetition',
      observation: `${time} is a moment to work on. ${draft.observation}`,
    };
  }
  if (question.analysis.movement_id === 'plank') {
    const draft = explainCheckpoint(question, question.priority);
    return {
      ...draft,
      observation: `A hold is scored as a whole, not by the second. ${draft.observation}`,
    };
  }
  const timeSec = Math.floor(quotedSec) + DISPLAYED_TIME_OFFSET_SEC;
  const nearby = listRepetitions(question).filter(
    ({ start_sec, end_sec }) =>
      timeSec >= start_sec - MAX_TIME_DISTANCE_SEC && timeSec <= end_sec + MAX_TIME_DISTANCE_SEC,
  );
  const nearest = minBy(nearby, ({ key_event_sec }) => Math.abs(key_event_sec - timeSec));
  if (!nearest) {
    return {
      intent: 'repetition',
      observation: `Nothing was measured at ${time}. ${describeCount(question)}`,
    };
  }
  const draft = describeRepetition(question, nearest);
  return { ...draft, observation: `${time} is around rep ${nearest.number}. ${draft.observation}` };
}
