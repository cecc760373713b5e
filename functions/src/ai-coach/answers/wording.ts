import type { Measurement } from '@clubform/domain/documents/analysis';
import type { Moment } from '@clubform/domain/documents/coachChat';
import {
  formatMeasuredValue,
  formatTargetRange,
  getDistanceFromTarget,
} from '@clubform/domain/measurements';
import { isMovementId, MOVEMENTS } from '@clubform/domain/movements';
import { lowerFirst } from 'es-toolkit';
import { findDrillInstructions } from '../knowledge/drillInstructions';
import type { ClipCheckpoint } from '../retrieval/clipCheckpoints';

const MAX_LISTED_REPETITION_COUNT = 4;
const LIST_FORMAT = new Intl.ListFormat('en-GB');

export function formatList(items: string[]): string {
  return LIST_FORMAT.format(items);
}

export function formatTarget(measurement: Measurement): string {
  return formatTargetRange(measurement) ?? 'any value';
}

export function getCheckpointName({ result }: ClipCheckpoint): string {
  return lowerFirst(result.name);
}

export function getMovementName(movementId: string): string {
  return isMovementId(movementId) ? lowerFirst(MOVEMENTS[movementId].name) : 'movement';
}

export function getMoment({ result, improvement }: ClipCheckpoint): Moment {
  return { t_sec: (improvement ?? result).t_sec, label: result.name };
}

export function isInRange({ result, improvement }: ClipCheckpoint): boolean {
  return getDistanceFromTarget((improvement ?? result).value, result) === 0;
}

/** "reps 1 and 2", or "6 of 9 reps" when there are too many to list. */
export function formatRepetitions(numbers: number[], totalCount: number): string {
  if (numbers.length > MAX_LISTED_REPETITION_COUNT)
    return `${numbers.length} of ${totalCount} reps`;
  return `${numbers.length === 1 ? 'rep' : 'reps'} ${formatList(numbers.map(String))}`;
}

/** The measured value in a sentence, followed by its target range. */
export function describeCheckpoint(checkpoint: ClipCheckpoint): string {
  const { result, guide, improvement } = checkpoint;
  const aim = `The aim is ${formatTarget(result)}.`;
  if (improvement && !isInRange(checkpoint)) {
    const observation = improvement.text.replace(improvement.cue ?? '', '').trim();
    return `${observation.replace(/\d+(?:\.\d+)?[°%×]/, '**$&**')} ${aim}`;
  }
  const magnitude = `**${formatMeasuredValue(Math.abs(result.value), result.unit)}**`;
  const reading =
    guide?.valueTemplate.replace('{value}', magnitude) ??
    `**${formatMeasuredValue(result.value, result.unit)}**`;
  const verdict = isInRange(checkpoint) ? 'in range' : 'outside the range';
  return `Your ${getCheckpointName(checkpoint)} was ${verdict}, with ${reading}. ${aim}`;
}

/** A drill is written "Name, amount", such as "Box squats, 2 × 8". */
function formatDrill(drill: string): string {
  return `${drill.replace(/^.+?(?=, \d|$)/, '**$&**')}.`;
}

export function explainDrill(drill: string): string {
  return `Try this: ${formatDrill(drill)} ${findDrillInstructions(drill) ?? ''}`.trim();
}

/** "They" takes the same verb forms as "you", so only the pronouns change. */
export function convertToThirdPerson(text: string): string {
  return text
    .replace(
      /\b(of|to|for|from|under|behind|above|cost|costs|helps?|lets|gives|keeps) you\b/g,
      '$1 them',
    )
    .replace(/\byourself\b/g, 'themselves')
    .replace(/\b([Yy])ou(r?)\b/g, (_match, initial: string, suffix: string) => {
      return `${initial === 'Y' ? 'T' : 't'}${suffix ? 'heir' : 'hey'}`;
    });
}
