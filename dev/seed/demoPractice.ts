import { range } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { DEMO_TEAM_ID } from './demoTeams';
import { buildPracticeLog } from './documentBuilders';
import { getPastDate } from './pastTimes';

const HISTORY_DAY_COUNT = 12 * 7;
const DURATIONS_MINUTES = [60, 90, 45, 75, 30];
const NOTES = [
  'Ball handling and free throws',
  null,
  'Scrimmage',
  'Leg day: squats and lunges',
  null,
];

/** Whether each player practiced a given number of days ago. */
const SCHEDULES: Record<string, (dayCount: number) => boolean> = {
  // A six-day streak, after a season that became steadily busier.
  'demo-maya': (dayCount) =>
    dayCount < 6 || (dayCount > 6 && (dayCount * 37) % 100 > 25 + dayCount / 2),
  'demo-jun': (dayCount) => dayCount % 3 === 0,
  'demo-priya': (dayCount) => dayCount % 4 === 1,
  'demo-leo': (dayCount) => dayCount % 7 === 3,
};

export async function seedPracticeLogs(db: Firestore): Promise<void> {
  const batch = db.batch();
  for (const [userId, hasPracticed] of Object.entries(SCHEDULES)) {
    for (const [index, dayCount] of range(HISTORY_DAY_COUNT).filter(hasPracticed).entries()) {
      const log = buildPracticeLog({
        team_id: DEMO_TEAM_ID,
        user_id: userId,
        practiced_on: getPastDate(dayCount),
        minutes: DURATIONS_MINUTES[index % DURATIONS_MINUTES.length],
        note: NOTES[index % NOTES.length],
      });
      batch.set(db.doc(`practice_logs/${log.id}`), log);
    }
  }
  await batch.commit();
}
