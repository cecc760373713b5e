import { maxBy } from 'es-toolkit';
import type { Pose } from '../poseTrack';
import type { Frame } from '../transcode/readFrames';
import type { RenditionFormat } from '../transcode/renditionFormat';
import type { Person } from './detectPeople';
import { getBodyLength } from './geometry';
import type { Detection } from './linkDetections';
import { findMatchingPerson } from './poseDistance';
import { PoseTracker, type PoseEstimator } from './poseTracker';
import { SceneCutDetector } from './sceneCutDetector';
import { getProminence } from './selectAthlete';

/** Detection is frequent only while nobody is tracked, or several people could be the athlete. */
const SHORT_DETECTION_INTERVAL_SEC = 0.25;
const LONG_DETECTION_INTERVAL_SEC = 1;

/** A second candidate may be hidden or missed for this many detections. */
const CROWD_MEMORY_DETECTION_COUNT = 4;

/** A person with this share of the highest prominence could be the athlete. */
const MIN_CANDIDATE_PROMINENCE_RATIO = 0.4;

/** The small input is a third of the cost, and enough where the athlete is large in the frame. */
const SMALL_INPUT_SIDE_PIXELS = 320;
const LARGE_INPUT_SIDE_PIXELS = 512;
const MIN_BODY_LENGTH_INPUT_PIXELS = 60;

export interface PoseInference extends PoseEstimator {
  detectPeople: (frame: Frame, inputSidePixels: number) => Promise<Person[]>;
}

export interface ClipScan {
  /** Of the person who was most prominent whenever tracking started. */
  poses: (Pose | null)[];
  /** The detections of each shot, starting with its first frame. */
  shots: Detection[][];
}

function hasSeveralCandidates(people: Person[], frameWidth: number): boolean {
  const prominences = people.map((person) => getProminence(person, frameWidth));
  const minProminence = Math.max(...prominences) * MIN_CANDIDATE_PROMINENCE_RATIO;
  return prominences.filter((prominence) => prominence >= minProminence).length > 1;
}

function chooseInputSide(pose: Pose | null | undefined, frame: Frame): number {
  const scale = SMALL_INPUT_SIDE_PIXELS / Math.max(frame.width, frame.height);
  const isLarge = pose && getBodyLength(pose.keypoints) * scale >= MIN_BODY_LENGTH_INPUT_PIXELS;
  return isLarge ? SMALL_INPUT_SIDE_PIXELS : LARGE_INPUT_SIDE_PIXELS;
}

/**
 * The first pass: finds the cuts and the people, and tracks the likeliest athlete meanwhile.
 * With isAthletePicked, a less prominent person may be needed, so detection is always thorough.
 */
export async function scanClip(
  frames: AsyncIterable<Frame>,
  { fps, width }: RenditionFormat,
  inference: PoseInference,
  isAthletePicked: boolean,
): Promise<ClipScan> {
  const tracker = new PoseTracker(inference, fps);
  const sceneCutDetector = new SceneCutDetector();
  const shots: Detection[][] = [];

  let detections: Detection[] = [];
  let trackedPerson: Person | undefined;

  function isDetectionDue({ index }: Frame): boolean {
    const previous = detections.at(-1);
    if (!previous) return true;
    const isUncertain =
      isAthletePicked ||
      tracker.isLost ||
      detections
        .slice(-CROWD_MEMORY_DETECTION_COUNT)
        .some(({ people }) => hasSeveralCandidates(people, width));
    const intervalSec = isUncertain ? SHORT_DETECTION_INTERVAL_SEC : LONG_DETECTION_INTERVAL_SEC;
    return index - previous.frameIndex >= intervalSec * fps;
  }

  async function runDetection(frame: Frame): Promise<Detection> {
    await tracker.flush();
    const pose = tracker.poses[frame.index];
    const inputSide = isAthletePicked ? LARGE_INPUT_SIDE_PIXELS : chooseInputSide(pose, frame);
    const people = await inference.detectPeople(frame, inputSide);
    if (!pose) {
      trackedPerson = maxBy(people, (person) => getProminence(person, width));
      if (trackedPerson) await tracker.seed(frame, trackedPerson.keypoints);
      return { frameIndex: frame.index, people };
    }
    const from = trackedPerson;
    const to = findMatchingPerson(pose.keypoints, people);
    trackedPerson = to ?? from;
    return { frameIndex: frame.index, people, trackedLink: from && to && { from, to } };
  }

  for await (const frame of frames) {
    if (sceneCutDetector.addFrame(frame) || frame.index === 0) {
      await tracker.reset();
      detections = [];
      shots.push(detections);
    }
    await tracker.addFrame(frame);
    if (isDetectionDue(frame)) detections.push(await runDetection(frame));
  }
  await tracker.flush();
  return { poses: tracker.poses, shots };
}
