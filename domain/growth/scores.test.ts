import { expect, it } from 'vitest';
import { normalizeMovementLabel } from '../movements';
import {
  computeScoreTrend,
  computeWeeklyScores,
  countVideosNeedingFeedback,
  listMovementHistories,
} from './scores';

/** Each row is [date, label, score, has_coach_comment]. */
function createDays(...rows) {
  const days = {};
  rows.forEach(([date, movement_label, score, has_coach_comment = false], index) => {
    const movement_key = normalizeMovementLabel(movement_label);
    days[date] ??= { minutes: 1, videos: [] };
    days[date].videos.push({
      id: `video-${index}`,
      movement_key,
      movement_label,
      score,
      has_coach_comment,
    });
  });
  return days;
}

it('averages the scores of an ISO week', () => {
  const [{ videos }] = listMovementHistories(
    createDays(['2026-12-28', 'Squat', 60], ['2027-01-03', 'Squat', 71]),
  );

  expect(computeWeeklyScores(videos, ['2026-12-28'])).toEqual([65.5]);
});

it('gives null for a week without a score', () => {
  const [{ videos }] = listMovementHistories(
    createDays(['2026-12-28', 'Squat', 60], ['2027-01-05', 'Squat', null]),
  );

  expect(computeWeeklyScores(videos, ['2026-12-28', '2027-01-04'])).toEqual([60, null]);
});

it('groups labels that differ only in case or spacing', () => {
  const days = createDays(['2027-01-04', 'jump  shot', 60], ['2027-01-05', 'Jump Shot', 70]);

  expect(listMovementHistories(days).map(({ videos }) => videos.length)).toEqual([2]);
});

it('keeps the earliest of equal scores as the personal best', () => {
  const days = createDays(['2027-01-06', 'Squat', 80], ['2027-01-04', 'Squat', 80]);

  expect(listMovementHistories(days)[0].best.practicedOn).toBe('2027-01-04');
});

it('compares the latest clip with the previous clip of the same movement', () => {
  const days = createDays(
    ['2027-01-04', 'Squat', 70],
    ['2027-01-05', 'Lunge', 90],
    ['2027-01-06', 'Squat', 76],
  );

  expect(computeScoreTrend(days)).toEqual({ label: 'Squat', score: 76, change: 6 });
});

it('counts the clips that have no coach comment', () => {
  const days = createDays(['2027-01-04', 'Squat', 70, true], ['2027-01-05', 'Squat', null]);

  expect(countVideosNeedingFeedback(days)).toBe(1);
});
