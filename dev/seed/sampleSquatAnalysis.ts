import type {
  CheckpointResult,
  Finding,
  ScoredMovement,
} from '@clubform/domain/documents/analysis';

const DEPTH: CheckpointResult = {
  id: 'depth',
  name: 'Depth',
  score: 98,
  weight: 3,
  t_sec: 2.1,
  joints: [11, 13, 15],
  value: 104,
  unit: 'degrees',
  target_min: 90,
  target_max: null,
  repetition_values: [104, 106, 101, 104, 97],
};
const TRUNK_LEAN: CheckpointResult = {
  id: 'trunk_lean',
  name: 'Chest position',
  score: 68,
  weight: 2,
  t_sec: 12.3,
  joints: [11, 5],
  value: 49,
  unit: 'degrees',
  target_min: 10,
  target_max: 45,
  repetition_values: [36, 41, 54, 52, 49],
};
const TEMPO: CheckpointResult = {
  id: 'tempo',
  name: 'Tempo',
  score: 91,
  weight: 1,
  t_sec: 4.6,
  joints: [11],
  value: 1.1,
  unit: 'ratio',
  target_min: 0.7,
  target_max: null,
  repetition_values: [1.2, 1.1, 1.1, 0.9, null],
};

function buildFinding(
  { id, value, unit, target_min, target_max, t_sec, joints }: CheckpointResult,
  fields: Pick<Finding, 'title' | 'text' | 'repetitions'> & Partial<Finding>,
): Finding {
  const measurement = { value, unit, target_min, target_max };
  return { checkpoint_id: id, ...measurement, t_sec, joints, cue: null, drill: null, ...fields };
}

/** Five squats from the side, with too much lean on the last three, for the coach's tests and benchmark. */
export const SAMPLE_SQUAT_ANALYSIS: ScoredMovement = {
  error: null,
  score: 82,
  headline: 'Solid depth, now keep your chest up',
  movement_id: 'squat',
  camera_view: 'side',
  key_event_name: 'Bottom',
  strengths: [
    buildFinding(DEPTH, {
      title: 'Solid depth',
      text: 'You squatted low enough on every rep, with 104° of knee bend.',
      repetitions: [1, 2, 3, 4, 5],
    }),
  ],
  improvements: [
    buildFinding(TRUNK_LEAN, {
      title: 'Keep your chest up',
      text: 'You leaned far forward at the bottom on 3 of 5 reps, with 54° of lean from upright. Look ahead and lead with your chest.',
      repetitions: [3, 4, 5],
      value: 54,
      t_sec: 7.2,
      cue: 'Look ahead and lead with your chest.',
      drill: 'Wall-facing squats, 2 × 8',
    }),
  ],
  checkpoints: [DEPTH, TRUNK_LEAN, TEMPO],
  skipped_checkpoints: [
    { id: 'knee_alignment', name: 'Knee position', tip: 'Film from the front to check this.' },
  ],
  repetitions: [
    { start_sec: 1, key_event_sec: 2.1, end_sec: 3.1, score: 96 },
    { start_sec: 3.5, key_event_sec: 4.6, end_sec: 5.6, score: 93 },
    { start_sec: 6.1, key_event_sec: 7.2, end_sec: 8.2, score: 70 },
    { start_sec: 8.7, key_event_sec: 9.8, end_sec: 10.9, score: 73 },
    { start_sec: 11.3, key_event_sec: 12.3, end_sec: 13.4, score: 78 },
  ],
  angle_series: [],
};
