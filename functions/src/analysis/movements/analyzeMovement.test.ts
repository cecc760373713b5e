import { JOINT } from '@clubform/domain/keypoints';
import { compact } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { analyzeMotion, analyzeScored } from '@/tests/support/poses/analyzeScored';
import {
  JUMPING_JACK,
  LUNGE,
  PLANK,
  PUSH_UP,
  SQUAT,
} from '@/tests/support/poses/conditioningMotions';
import { poseLeftLeg, poseLegs, STANDING } from '@/tests/support/poses/figure';
import {
  generateTrack,
  hideJoints,
  type Motion,
  type TrackOptions,
} from '@/tests/support/poses/generateTrack';
import { TENNIS_SERVE } from '@/tests/support/poses/overheadMotions';
import { BASKETBALL_SHOT, SOCCER_KICK } from '@/tests/support/poses/skillMotions';
import { analyzeMovement } from './analyzeMovement';
import { MAX_ANGLE_SAMPLE_COUNT } from './scoring/angleSeries';

const SQUAT_OPTIONS = { movementLabel: 'Squat', sport: null };
const SQUAT_BOTTOM_TIMES_SEC = [1.7, 4.7, 7.7];
const LEAN_IN_SECOND_REPETITION = {
  changes: SQUAT.faults['trunk_lean.tooHigh'],
  changedRepetitions: [2],
};
const EVERY_SQUAT_FAULT = {
  all: poseLegs(15, 28),
  bottom: { ...poseLegs(48, 72), lean: 62, sec: 0.4 },
};

const FOOT_TAP: Motion = {
  repetitionCount: 1,
  keyframes: {
    ready: { sec: 0.5 },
    out: { sec: 0.5, ...poseLeftLeg(30, 0) },
    back: { sec: 0.5, ...STANDING },
  },
  faults: {},
};

function analyzeSquat(options?: TrackOptions) {
  return analyzeMotion(SQUAT, 'Squat', options);
}

describe('measurement', () => {
  it.each([
    [0, 'front'],
    [45, 'oblique'],
    [90, 'side'],
    [180, 'back'],
    [270, 'side'],
  ])('classifies a camera at %i° as %s', (cameraDegrees, expected) => {
    expect(analyzeSquat({ cameraDegrees }).camera_view).toBe(expected);
  });

  it.each([0, 45, 90])('measures the true knee bend from %i°', (cameraDegrees) => {
    const depth = analyzeSquat({ cameraDegrees }).checkpoints.find(({ id }) => id === 'depth');

    expect(depth?.repetition_values).toEqual([110, 110, 110]);
  });

  it.each([5, 30, 60])('times each bottom to within a frame at %i fps', (fps) => {
    const errorsSec = analyzeSquat({ fps }).repetitions.map(({ key_event_sec }, index) =>
      Math.abs(key_event_sec - SQUAT_BOTTOM_TIMES_SEC[index]!),
    );

    expect(Math.max(...errorsSec)).toBeLessThanOrEqual(Math.max(0.05, 1 / fps));
  });

  it('finds a straight body line in push-ups from the knees', () => {
    const track = generateTrack(PUSH_UP, { changes: { all: { leftKnee: 60, rightKnee: 60 } } });

    expect(analyzeScored(track, 'Push-up').checkpoints).toContainEqual(
      expect.objectContaining({ id: 'body_line', value: expect.closeTo(0) }),
    );
  });

  it('leaves getting into a plank out of the hold', () => {
    const track = generateTrack(PLANK, {
      changes: { first: STANDING, second: { sec: 1.5 } },
      changedRepetitions: [1],
    });

    expect(analyzeScored(track, 'Plank').improvements[0]?.title).toMatch(/^Fine-tune/);
  });

  it('skips the reach of a serve whose forearm is lost to blur', () => {
    const track = generateTrack(TENNIS_SERVE);
    for (const { keypoints } of compact(track.poses)) {
      const elbow = keypoints[JOINT.rightElbow]!;
      keypoints[JOINT.rightWrist] = { ...elbow, y: elbow.y - 10 };
    }

    expect(analyzeScored(track, 'Tennis serve').skipped_checkpoints).toContainEqual(
      expect.objectContaining({ id: 'reach' }),
    );
  });

  it('measures the dip of a shot on the near leg when the shooting side is the far one', () => {
    const track = generateTrack(BASKETBALL_SHOT, { cameraDegrees: 270 });

    const { checkpoints } = analyzeScored(track, 'Jump shot');

    expect(checkpoints.find(({ id }) => id === 'knee_dip')?.joints).toContain(JOINT.leftKnee);
  });

  it('counts only the main movement in a general check, whichever segment it is in', () => {
    const jacks = generateTrack(JUMPING_JACK);
    const tap = generateTrack(FOOT_TAP);
    const poses = [...jacks.poses, ...tap.poses];
    const track = { ...jacks, poses, sceneCutFrameIndexes: [jacks.poses.length] };

    expect(analyzeScored(track, 'Warm-up').repetitions).toHaveLength(JUMPING_JACK.repetitionCount);
  });

  it('does not mistake a deep squat with a low chest for lying down', () => {
    const { repetitions } = analyzeSquat({
      changes: { bottom: { ...poseLegs(118, 125), lean: 60 } },
    });

    expect(repetitions).toHaveLength(3);
  });

  it('keeps a squat in which an ankle is misplaced for one frame', () => {
    const track = generateTrack(SQUAT);
    track.poses[55]!.keypoints[JOINT.leftAnkle]!.x -= 150;

    expect(analyzeScored(track, 'Squat').repetitions).toHaveLength(3);
  });

  it('leaves idle time out of a repetition', () => {
    const { repetitions } = analyzeSquat({
      changes: { ready: { sec: 6 } },
      changedRepetitions: [1],
    });

    expect(repetitions[0]?.start_sec).toBeGreaterThan(6);
  });

  it('drops a repetition that a scene cut splits at its bottom', () => {
    const track = { ...generateTrack(SQUAT), sceneCutFrameIndexes: [4.7 * 30] };

    expect(analyzeScored(track, 'Squat').repetitions).toHaveLength(2);
  });

  it('skips a checkpoint that the view does not show, with a filming tip', () => {
    expect(analyzeSquat({ cameraDegrees: 0 }).skipped_checkpoints).toEqual([
      { id: 'trunk_lean', name: 'Chest position', tip: 'Film from the side to check this.' },
    ]);
  });

  it('skips a checkpoint whose joints are hidden', () => {
    const track = hideJoints(generateTrack(SQUAT), [JOINT.leftShoulder, JOINT.rightShoulder]);

    expect(analyzeScored(track, 'Squat').skipped_checkpoints).toContainEqual(
      expect.objectContaining({ id: 'trunk_lean' }),
    );
  });
});

describe('score', () => {
  const SHOULDERS = [JOINT.leftShoulder, JOINT.rightShoulder];

  /** Scores leaning squats whose shoulders are hidden in the frames that isHidden selects. */
  function scoreLeaningSquats(isHidden: (frameIndex: number) => boolean): number {
    const visible = generateTrack(SQUAT, { changes: SQUAT.faults['trunk_lean.tooHigh'] });
    const hidden = hideJoints(visible, SHOULDERS);
    const poses = visible.poses.map((pose, index) =>
      isHidden(index) ? hidden.poses[index] : pose,
    );
    return analyzeScored({ ...visible, poses }, 'Squat').score;
  }

  it.each([
    ['one of three repetitions', (frameIndex: number) => frameIndex >= 90],
    ['two of every three frames', (frameIndex: number) => frameIndex % 3 === 0],
  ])('gives partial weight to a checkpoint that is visible in %s', (_, isHidden) => {
    const score = scoreLeaningSquats(isHidden);

    expect(score).toBeGreaterThan(scoreLeaningSquats(() => false));
    expect(score).toBeLessThan(scoreLeaningSquats(() => true));
  });
});

describe('refusal', () => {
  it('does not take a step out of a folded landing for a kick', () => {
    const track = generateTrack(
      { ...SOCCER_KICK, repetitionCount: 1 },
      { changes: { ready: { lean: 75 }, backswing: { lean: 40 } } },
    );

    expect(analyzeMovement(track, { movementLabel: 'Soccer kick', sport: null }).score).toBeNull();
  });

  it('reports no athlete for an empty track', () => {
    const track = { ...generateTrack(SQUAT), poses: Array(90).fill(null) };

    expect(analyzeMovement(track, SQUAT_OPTIONS)).toMatchObject({
      score: null,
      error_code: 'no_athlete',
    });
  });

  it('names the movement that was not found', () => {
    expect(analyzeMovement(generateTrack(PLANK), SQUAT_OPTIONS).error).toBe(
      "We couldn't find a squat in this clip.",
    );
  });

  it('gives no score when the legs are out of view', () => {
    const track = hideJoints(generateTrack(SQUAT), [
      JOINT.leftKnee,
      JOINT.rightKnee,
      JOINT.leftAnkle,
      JOINT.rightAnkle,
    ]);

    expect(analyzeMovement(track, SQUAT_OPTIONS).score).toBeNull();
  });
});

describe('findings', () => {
  it('reports a fault in one repetition at that repetition', () => {
    expect(analyzeSquat(LEAN_IN_SECOND_REPETITION).improvements).toMatchObject([
      {
        checkpoint_id: 'trunk_lean',
        repetitions: [2],
        value: 62,
        t_sec: expect.closeTo(4.7, 0.5),
        text: expect.stringContaining('on rep 2'),
      },
    ]);
  });

  it('gives the faulty repetition the lowest score', () => {
    const [first, second] = analyzeSquat(LEAN_IN_SECOND_REPETITION).repetitions;

    expect(second?.score).toBeLessThan(first!.score!);
  });

  it('does not praise a checkpoint that it also faults', () => {
    const { strengths } = analyzeSquat(LEAN_IN_SECOND_REPETITION);

    expect(strengths.map(({ checkpoint_id }) => checkpoint_id)).not.toContain('trunk_lean');
  });

  it('blames the step, not the depth, when a long lunge opens the front knee', () => {
    const { improvements } = analyzeMotion(LUNGE, 'Lunge', {
      changes: { bottom: poseLeftLeg(88, 55) },
    });

    expect(improvements.map(({ title }) => title)).toEqual(['Shorten your step']);
  });

  it('reports the interval of a hold that is out of range', () => {
    const track = generateTrack(PLANK, {
      changes: PLANK.faults['body_line.tooLow'],
      changedRepetitions: [4, 5, 6],
    });

    expect(analyzeScored(track, 'Plank').improvements[0]?.text).toContain(
      'sagged too low from 0:03 to 0:06',
    );
  });

  it('says so when everything is in range', () => {
    expect(analyzeSquat().improvements[0]?.text).toMatch(/^Everything we measured is in range/);
  });

  it('says so when nothing is in range', () => {
    expect(analyzeSquat({ changes: EVERY_SQUAT_FAULT }).strengths[0]?.text).toMatch(
      /^Nothing is in range yet/,
    );
  });

  it('lists at most three improvements', () => {
    expect(analyzeSquat({ changes: EVERY_SQUAT_FAULT }).improvements).toHaveLength(3);
  });

  it('says that the general check is general', () => {
    expect(analyzeScored(generateTrack(JUMPING_JACK), 'Jumping jack')).toMatchObject({
      movement_id: 'general',
      headline: expect.stringMatching(/^General check/),
    });
  });

  it('uses the sport to resolve an ambiguous label', () => {
    const outcome = analyzeMovement(generateTrack(TENNIS_SERVE), {
      movementLabel: 'serve',
      sport: 'tennis',
    });

    expect(outcome).toMatchObject({ movement_id: 'tennis_serve' });
  });
});

describe('angle series', () => {
  it("passes through a finding's value at its time", () => {
    const { improvements, angle_series: series } = analyzeSquat(LEAN_IN_SECOND_REPETITION);
    const { t_sec: timeSec, value } = improvements[0]!;
    const lean = series.find(({ name }) => name === 'Trunk lean')!;

    expect(lean.degrees[Math.round(timeSec * lean.sample_rate_hz)]).toBe(value);
  });

  it('limits the sample count of a long clip', () => {
    const [series] = analyzeSquat({ fps: 60, slowdown: 6 }).angle_series;

    expect(series?.degrees.length).toBeLessThanOrEqual(MAX_ANGLE_SAMPLE_COUNT);
  });
});
