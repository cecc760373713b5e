import {
  matchMovement,
  MOVEMENT_IDS,
  MOVEMENTS,
  type MovementId,
} from '@clubform/domain/movements';
import { partition } from 'es-toolkit';
import { analyzeMovement } from '../../functions/src/analysis/movements/analyzeMovement';
import type { EvaluatedClip } from './evaluatedClip';
import { createShareRow, type CaseResult, type ReportRow } from './report';

/** Movements that differ by equipment or speed, or that contain one another. */
const RELATED_MOVEMENTS: MovementId[][] = [
  ['tennis_serve', 'volleyball_serve', 'volleyball_spike', 'badminton_smash', 'overhand_throw'],
  ['running', 'sprint'],
  ['vertical_jump', 'volleyball_spike'],
  ['vertical_jump', 'basketball_shot'],
];

export function areRelatedMovements(first: MovementId | null, second: MovementId): boolean {
  return RELATED_MOVEMENTS.some(
    (group) => first !== null && group.includes(first) && group.includes(second),
  );
}

function checkRefusal({ labels, track }: EvaluatedClip, movementLabel: string): CaseResult {
  const { score } = analyzeMovement(track, { movementLabel, sport: null });
  return {
    isPassed: score === null,
    description: `${labels.file} is scored as "${movementLabel}"`,
  };
}

export function measureEmptyClipRefusals(clips: EvaluatedClip[]): ReportRow {
  const movementLabels = [...MOVEMENT_IDS.map((id) => MOVEMENTS[id].name), 'Unlisted movement'];
  const cases = clips
    .filter(({ labels }) => labels.person_count === 0)
    .flatMap((clip) => movementLabels.map((label) => checkRefusal(clip, label)));
  return createShareRow('No person: labels refused', cases, 100);
}

/** Analyzes every clip as every listed movement other than its own. */
export function measureWrongLabelRefusals(clips: EvaluatedClip[]): ReportRow {
  const cases = clips
    .filter(({ labels }) => labels.person_count > 0)
    .flatMap((clip) => {
      const ownId = matchMovement(clip.labels.movement_label, null);
      return MOVEMENT_IDS.filter((id) => id !== ownId).map((id) => ({
        ...checkRefusal(clip, MOVEMENTS[id].name),
        isRelated: areRelatedMovements(ownId, id),
      }));
    });
  const [related, clearlyWrong] = partition(cases, ({ isRelated }) => isRelated);
  const row = createShareRow('Clearly wrong labels refused', clearlyWrong, 100);
  const refusedCount = related.filter(({ isPassed }) => isPassed).length;
  const note = `Not counted: related movements, such as a smash labelled as a serve; ${refusedCount} of ${related.length} refused`;
  return { ...row, details: [...row.details, note] };
}
