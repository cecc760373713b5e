import type { DetectedPeople } from '@clubform/domain/documents/analysis';
import { clamp, maxBy, round, sumBy } from 'es-toolkit';
import type { RenditionFormat } from '../transcode/renditionFormat';
import type { Box } from './geometry';
import type { Detection, Sighting } from './linkDetections';
import { getProminence } from './selectAthlete';

/** Weaker detections are often objects or parts of the athlete, and are not offered to the user. */
const MIN_LISTED_SCORE = 0.6;

function normalizeBox(box: Box, { width, height }: RenditionFormat): Box {
  const x = clamp(box.x / width, 0, 1);
  const y = clamp(box.y / height, 0, 1);
  return {
    x: round(x, 4),
    y: round(y, 4),
    width: round(clamp((box.x + box.width) / width, x, 1) - x, 4),
    height: round(clamp((box.y + box.height) / height, y, 1) - y, 4),
  };
}

/** The frame in which the user can best pick the athlete, or null if nobody was detected. */
export function listDetectedPeople(
  detections: Detection[],
  sightings: Sighting[],
  format: RenditionFormat,
): DetectedPeople | null {
  const athletes = new Set(sightings.map(({ person }) => person));
  const listed = detections.map(({ frameIndex, people }) => ({
    frameIndex,
    people: people.filter((person) => athletes.has(person) || person.score >= MIN_LISTED_SCORE),
  }));
  const best = maxBy(
    listed.filter(({ people }) => people.some((person) => athletes.has(person))),
    // The square root favours several people over one who is close to the camera.
    ({ people }) => sumBy(people, (person) => Math.sqrt(getProminence(person, format.width))),
  );
  if (!best) return null;
  return {
    t_sec: best.frameIndex / format.fps,
    boxes: best.people.map((person) => ({
      ...normalizeBox(person.box, format),
      is_athlete: athletes.has(person),
    })),
  };
}
