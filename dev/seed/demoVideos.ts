import type { BackendDependencies } from '../../functions/src/core/backendContext';
import type { ClipOptions, Fault, RenderedMovement } from '../athlete/clipOptions';
import { renderClip } from '../athlete/renderClip';
import { addAnalyzedVideo } from './addAnalyzedVideo';
import { DEMO_TEAM_ID, OTHER_DEMO_TEAM_ID } from './demoTeams';
import { getPastDate, getPastTimestamp } from './pastTimes';

const ATHLETES = {
  maya: { jerseyColor: '#2563EB', skinTone: 'medium', hasPonytail: true },
  jun: { jerseyColor: '#DC2626', skinTone: 'light' },
  priya: { jerseyColor: '#0F9F8F', skinTone: 'tan', hasPonytail: true },
  leo: { jerseyColor: '#7C3AED', skinTone: 'dark', orientation: 'landscape' },
  alex: { jerseyColor: '#16A34A', skinTone: 'light' },
} satisfies Record<string, ClipOptions>;

const LABELS: Record<RenderedMovement, string> = {
  squat: 'Squat',
  lunge: 'Lunge',
  'push-up': 'Push-up',
  'vertical-jump': 'Vertical jump',
  'jump-shot': 'Jump shot',
};

type DemoClip = [
  athlete: keyof typeof ATHLETES,
  movement: RenderedMovement,
  ageDays: number,
  faults: Fault[],
];

/** Oldest first. Maya's faults fade over the weeks, so her measured scores rise. */
const DEMO_CLIPS: DemoClip[] = [
  ['maya', 'squat', 28, [{ kind: 'shallow-depth' }, { kind: 'trunk-lean' }]],
  [
    'maya',
    'squat',
    21,
    [
      { kind: 'shallow-depth', severity: 0.8 },
      { kind: 'trunk-lean', severity: 0.8 },
    ],
  ],
  ['maya', 'jump-shot', 15, [{ kind: 'low-arms' }, { kind: 'shallow-depth' }]],
  ['maya', 'squat', 14, [{ kind: 'trunk-lean' }, { kind: 'shallow-depth', repetitions: [3] }]],
  ['maya', 'jump-shot', 8, [{ kind: 'low-arms' }]],
  ['maya', 'squat', 7, [{ kind: 'trunk-lean' }]],
  ['leo', 'push-up', 3, [{ kind: 'hip-sag', repetitions: [2, 3] }]],
  ['alex', 'lunge', 2, []],
  ['maya', 'jump-shot', 1, [{ kind: 'low-arms', repetitions: [3] }]],
  ['priya', 'lunge', 1, [{ kind: 'trunk-lean', repetitions: [2] }]],
  ['jun', 'vertical-jump', 0, [{ kind: 'low-arms', repetitions: [1] }]],
  ['maya', 'squat', 0, [{ kind: 'trunk-lean', repetitions: [3] }]],
];

/** Renders and analyzes the demo clips. Returns each athlete's latest video id, by first name. */
export async function seedVideos(backend: BackendDependencies): Promise<Map<string, string>> {
  const latestVideoIds = new Map<string, string>();
  for (const [index, [athlete, movement, ageDays, faults]] of DEMO_CLIPS.entries()) {
    console.log(`  Analyzing demo clip ${index + 1} of ${DEMO_CLIPS.length}`);
    const clip = { ...ATHLETES[athlete], movement, faults, durationSec: 8, repetitionCount: 3 };
    const videoId = await addAnalyzedVideo(backend, {
      userId: `demo-${athlete}`,
      teamId: athlete === 'alex' ? OTHER_DEMO_TEAM_ID : DEMO_TEAM_ID,
      filePath: await renderClip(clip),
      movementLabel: LABELS[movement],
      practicedOn: getPastDate(ageDays),
    });
    await backend.db.doc(`videos/${videoId}`).update({ created_at: getPastTimestamp(ageDays, 60) });
    latestVideoIds.set(athlete, videoId);
  }
  return latestVideoIds;
}
