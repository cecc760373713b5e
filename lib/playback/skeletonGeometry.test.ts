import { JOINT, JOINT_COUNT } from '@clubform/domain/keypoints';
import { describe, expect, it } from 'vitest';
import { computeHighlightGeometry } from './highlightGeometry';
import { createBonePath, projectPose } from './skeletonGeometry';

const LABEL = { width: 50, height: 30 };
const VIEWPORT = { width: 400, height: 400 };

function createPose(points) {
  return Array.from({ length: JOINT_COUNT }, (_, joint) => points[joint] ?? null);
}

const LEG_POSE = createPose({
  [JOINT.rightHip]: { x: 200, y: 200 },
  [JOINT.rightKnee]: { x: 260, y: 280 },
  [JOINT.rightAnkle]: { x: 220, y: 360 },
});

describe('projectPose', () => {
  const videoRect = { x: 50, y: -100, width: 300, height: 600 };

  it('maps normalized coordinates into the video rectangle', () => {
    expect(projectPose([[0.5, 0.25, 0.9]], videoRect)).toEqual([{ x: 200, y: 50 }]);
  });

  it('hides a low-confidence joint', () => {
    expect(projectPose([[0.5, 0.25, 0.2]], videoRect)).toEqual([null]);
  });
});

it('draws only the bones whose two joints are visible', () => {
  expect(createBonePath(LEG_POSE)).toBe('M200.0 200.0L260.0 280.0M260.0 280.0L220.0 360.0');
});

describe('computeHighlightGeometry', () => {
  function buildHighlight(joints, unit = 'degrees', pose = LEG_POSE) {
    return computeHighlightGeometry(pose, { joints, unit }, LABEL, VIEWPORT);
  }

  it('draws a vertical from the base of a segment', () => {
    expect(buildHighlight([JOINT.rightHip, JOINT.rightKnee]).guidePath).toBe(
      'M200.0 200.0L200.0 300.0',
    );
  });

  it('draws an arc for an angle of three joints', () => {
    expect(buildHighlight([JOINT.rightHip, JOINT.rightKnee, JOINT.rightAnkle]).guidePath).toContain(
      'A',
    );
  });

  it('draws no guide for a measurement that is not an angle', () => {
    expect(buildHighlight([JOINT.rightHip, JOINT.rightKnee], 'percent').guidePath).toBe('');
  });

  it('draws no guide when a joint of the angle is hidden', () => {
    expect(buildHighlight([JOINT.rightShoulder, JOINT.rightHip, JOINT.rightKnee]).guidePath).toBe(
      '',
    );
  });

  it('keeps the label inside the viewport', () => {
    const pose = createPose([
      { x: 5, y: 0 },
      { x: 395, y: 0 },
    ]);

    expect(buildHighlight([0, 1], 'degrees', pose).labelCenter).toEqual({ x: 375, y: 15 });
  });

  it('returns null when every joint is hidden', () => {
    expect(buildHighlight([JOINT.leftWrist])).toBeNull();
  });
});
