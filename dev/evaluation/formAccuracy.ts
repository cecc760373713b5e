import path from 'node:path';
import type { Finding } from '@clubform/domain/documents/analysis';
import { findClip, type EvaluatedClip } from './evaluatedClip';
import { readPeakKneeFlexion, type ClipLabels } from './manifest';
import { createShareRow, type ReportRow } from './report';

const MAX_KNEE_ERROR_DEGREES = 12;
/** A fault in a repetition is on time within this long of its labelled key event. */
const REPETITION_RADIUS_SEC = 0.5;

type Interval = [startSec: number, endSec: number];

interface ExpectedFault {
  file: string;
  checkpointId: string;
  direction: 'low' | 'high';
  getInterval(labels: ClipLabels): Interval;
}

function getEventSec(
  { file, events_sec: events }: ClipLabels,
  event: string,
  index: number,
): number {
  const timeSec = events[event]?.[index];
  if (timeSec === undefined) throw new Error(`${file} has no event ${event}[${index}]`);
  return timeSec;
}

function getThirdBottomInterval(labels: ClipLabels): Interval {
  const timeSec = getEventSec(labels, 'bottom', 2);
  return [timeSec - REPETITION_RADIUS_SEC, timeSec + REPETITION_RADIUS_SEC];
}

function getLabelledInterval(labels: ClipLabels, name: string): Interval {
  return [getEventSec(labels, `${name}_start`, 0), getEventSec(labels, `${name}_end`, 0)];
}

const EXPECTED_FAULTS: ExpectedFault[] = [
  {
    file: 'squat-02.mp4',
    checkpointId: 'knee_alignment',
    direction: 'low',
    getInterval: getThirdBottomInterval,
  },
  {
    file: 'lunge-01.mp4',
    checkpointId: 'trunk_lean',
    direction: 'high',
    getInterval: getThirdBottomInterval,
  },
  {
    file: 'plank-01.mp4',
    checkpointId: 'body_line',
    direction: 'low',
    getInterval: (labels) => getLabelledInterval(labels, 'hips_low'),
  },
  {
    file: 'plank-01.mp4',
    checkpointId: 'body_line',
    direction: 'high',
    getInterval: (labels) => getLabelledInterval(labels, 'hips_high'),
  },
];

function isFault(finding: Finding, { checkpointId, direction }: ExpectedFault): boolean {
  const isOutOfRange =
    direction === 'low'
      ? finding.value < (finding.target_min ?? -Infinity)
      : finding.value > (finding.target_max ?? Infinity);
  return finding.checkpoint_id === checkpointId && isOutOfRange;
}

export function measureFaultReports(clips: EvaluatedClip[]): ReportRow {
  const cases = EXPECTED_FAULTS.map((expected) => {
    const { labels, outcome } = findClip(clips, expected.file);
    const [startSec, endSec] = expected.getInterval(labels);
    const improvements = outcome.error === null ? outcome.improvements : [];
    const timeSec = improvements.find((finding) => isFault(finding, expected))?.t_sec;
    return {
      isPassed: timeSec !== undefined && timeSec >= startSec && timeSec <= endSec,
      description: `${expected.file}: ${expected.checkpointId} too ${expected.direction} ${timeSec === undefined ? 'is not reported' : `is reported at ${timeSec} s`}, expected ${startSec} to ${endSec} s`,
    };
  });
  return createShareRow('Deliberate faults reported at the right time', cases, 100);
}

export async function measureKneeFlexionError(
  clips: EvaluatedClip[],
  clipDirectory: string,
): Promise<ReportRow> {
  const { outcome } = findClip(clips, 'squat-04.mov');
  const expectedDegrees = await readPeakKneeFlexion(path.join(clipDirectory, 'squat-04.mot'));
  const checkpoints = outcome.error === null ? outcome.checkpoints : [];
  const depths = checkpoints.find(({ id }) => id === 'depth')?.repetition_values ?? [];
  const degrees = Math.max(0, ...depths.map((depth) => depth ?? 0));
  return {
    measure: 'Peak knee flexion on squat-04',
    measured: `${degrees}° against ${expectedDegrees.toFixed(1)}°`,
    target: `within ${MAX_KNEE_ERROR_DEGREES}°`,
    isMet: Math.abs(degrees - expectedDegrees) <= MAX_KNEE_ERROR_DEGREES,
    details: [],
  };
}
