import { formatMeasuredValue } from '@clubform/domain/measurements';
import { formatMonthDay, parseCalendarDate } from '@clubform/domain/dates';
import { maxBy, minBy } from 'es-toolkit';
import type { EarlierClip } from '../coachModel';
import { compilePhrases } from '../language/phrasePattern';
import type { ClipCheckpoint } from '../retrieval/clipCheckpoints';
import { findNamedCheckpoint } from './checkpointAnswers';
import type { Draft, ScoredQuestion } from './draft';
import { getCheckpointName, getMoment, getMovementName } from './wording';

const PROGRESS_PATTERN = compilePhrases(`
  (am i|is (he|she|it|my \\w+)|are they) (\\w+ )?(improving|getting (any )?(better|worse)|progressing), (have|did|has) (i|he|she|they|my \\w+|it) (\\w+ )?(improved?|(get|got|gotten) (any )?(better|worse)|go(ne)? (up|down)|changed|drop*), progress, any improvement, trends?, over time
  (last|previous|earlier|older?|other|past|first) (time|clips?|videos?|uploads?|sessions?|scores?), (than|since|to|from|vs) (before|last|yesterday), (better|worse) (now|than i was), personal best, my (best|highest) score, score (go|went|gone) (up|down)
`);
const WITHIN_CLIP_PATTERN = compilePhrases(
  'as (i|it) (went|go|goes), (at|toward|towards|by) the end, (during|through) the (set|clip)',
);
/** A smaller difference is within the variation between two recordings of the same movement. */
const MIN_CHANGE_POINTS = 3;

function describeScoreChange(score: number, previous: EarlierClip): string {
  const change = score - previous.score;
  const comparison = `${previous.score} on ${formatMonthDay(parseCalendarDate(previous.practicedOn))}`;
  if (Math.abs(change) < MIN_CHANGE_POINTS) {
    return `You scored **${score}**, about the same as ${comparison}.`;
  }
  return `You scored **${score}**, ${change > 0 ? 'up' : 'down'} ${Math.abs(change)} from ${comparison}.`;
}

interface CheckpointChange {
  checkpoint: ClipCheckpoint;
  points: number;
  text: string;
}

function listChanges(checkpoints: ClipCheckpoint[], previous: EarlierClip): CheckpointChange[] {
  return checkpoints.flatMap((checkpoint) => {
    const { id, value, unit, score } = checkpoint.result;
    const before = previous.checkpoints.find((result) => result.id === id && result.unit === unit);
    if (!before) return [];
    const text = `${getCheckpointName(checkpoint)} went from ${formatMeasuredValue(before.value, unit)} to **${formatMeasuredValue(value, unit)}**`;
    return { checkpoint, points: score - before.score, text };
  });
}

export function answerProgress(question: ScoredQuestion): Draft | null {
  const { text, analysis, clip, checkpoints, priority } = question;
  if (!PROGRESS_PATTERN.test(text) || WITHIN_CLIP_PATTERN.test(text)) return null;
  const [previous] = clip.earlierClips;
  if (!previous) {
    return {
      intent: 'progress',
      observation: `I have no earlier ${getMovementName(analysis.movement_id)} clip to compare with, so **${analysis.score}** is your starting point.`,
      advice: [
        `Work on ${getCheckpointName(priority)} for a week, then film again from the same spot.`,
      ],
      checkpointId: priority.result.id,
    };
  }
  const changes = listChanges(checkpoints, previous);
  const namedCheckpoint = findNamedCheckpoint(question);
  const named = changes.find(({ checkpoint }) => checkpoint === namedCheckpoint);
  const others = changes.filter((change) => change !== named);
  const gain = maxBy(
    others.filter(({ points }) => points >= MIN_CHANGE_POINTS),
    ({ points }) => points,
  );
  const loss = minBy(
    others.filter(({ points }) => points <= -MIN_CHANGE_POINTS),
    ({ points }) => points,
  );
  const scores = [...clip.earlierClips.map(({ score }) => score).reverse(), analysis.score];
  const sentences = [
    named && `Your ${named.text}.`,
    describeScoreChange(analysis.score, previous),
    gain && `Biggest gain: ${gain.text}.`,
    loss && `One to watch: ${loss.text}.`,
    scores.length > 2 && `Your last ${scores.length} scores: ${scores.join(' → ')}.`,
  ];
  return {
    intent: 'progress',
    observation: sentences.filter(Boolean).join(' '),
    advice: ['Scores compare best when both clips are filmed from the same spot.'],
    moments: [named, gain, loss].flatMap((change) => (change ? getMoment(change.checkpoint) : [])),
    checkpointId: (named ?? loss ?? gain)?.checkpoint.result.id,
  };
}
