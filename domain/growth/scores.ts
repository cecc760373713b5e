import { groupBy, meanBy, sortBy } from 'es-toolkit';
import type { PracticeDays, SummaryVideo } from '../documents/practiceSummary';
import { getWeekStart } from './practiceDays';

export interface ScoredVideo extends SummaryVideo {
  score: number;
  practicedOn: string;
}

export interface MovementHistory {
  movementKey: string;
  /** As it was last typed. */
  label: string;
  /** Oldest first. */
  videos: ScoredVideo[];
  first: ScoredVideo;
  latest: ScoredVideo;
  /** The earliest video with the highest score. */
  best: ScoredVideo;
}

function listScoredVideos(days: PracticeDays): ScoredVideo[] {
  return sortBy(Object.entries(days), [([date]) => date]).flatMap(([practicedOn, day]) =>
    day.videos.flatMap(({ score, ...video }) =>
      score === null ? [] : [{ ...video, score, practicedOn }],
    ),
  );
}

/** One history per movement label, the most recently practiced first. */
export function listMovementHistories(days: PracticeDays): MovementHistory[] {
  const histories = new Map<string, MovementHistory>();
  for (const video of listScoredVideos(days)) {
    const previous = histories.get(video.movement_key);
    const videos = [...(previous?.videos ?? []), video];
    // A Map keeps insertion order, so this moves the movement to the end.
    histories.delete(video.movement_key);
    histories.set(video.movement_key, {
      movementKey: video.movement_key,
      label: video.movement_label,
      videos,
      first: previous?.first ?? video,
      latest: video,
      best: previous && previous.best.score >= video.score ? previous.best : video,
    });
  }
  return [...histories.values()].reverse();
}

/** The mean score in each week of weekStarts; null for a week without one. */
export function computeWeeklyScores(
  videos: ScoredVideo[],
  weekStarts: string[],
): (number | null)[] {
  const videosByWeek = groupBy(videos, (video) => getWeekStart(video.practicedOn));
  return weekStarts.map((weekStart) => {
    const weekVideos = videosByWeek[weekStart];
    return weekVideos ? meanBy(weekVideos, (video) => video.score) : null;
  });
}

export interface ScoreTrend {
  label: string;
  score: number;
  /** Against the previous clip of the same movement; null for a first clip. */
  change: number | null;
}

export function computeScoreTrend(days: PracticeDays): ScoreTrend | null {
  const [history] = listMovementHistories(days);
  if (!history) return null;
  const { label, latest, videos } = history;
  const previous = videos.at(-2);
  return { label, score: latest.score, change: previous ? latest.score - previous.score : null };
}

export function countVideosNeedingFeedback(days: PracticeDays): number {
  const videos = Object.values(days).flatMap((day) => day.videos);
  return videos.filter((video) => !video.has_coach_comment).length;
}
