import { z } from 'zod';

/** Keypoint indexes in COCO order. */
export const JOINT = {
  nose: 0,
  leftEye: 1,
  rightEye: 2,
  leftEar: 3,
  rightEar: 4,
  leftShoulder: 5,
  rightShoulder: 6,
  leftElbow: 7,
  rightElbow: 8,
  leftWrist: 9,
  rightWrist: 10,
  leftHip: 11,
  rightHip: 12,
  leftKnee: 13,
  rightKnee: 14,
  leftAnkle: 15,
  rightAnkle: 16,
} as const;

export const JOINT_COUNT = 17;

/** A keypoint below this confidence is neither drawn nor measured. */
export const MIN_KEYPOINT_CONFIDENCE = 0.3;

/** [x, y, confidence], with x and y normalized to 0–1 by the frame's width and height. */
export const normalizedKeypointSchema = z.tuple([z.number(), z.number(), z.number()]);

export const normalizedPoseSchema = z.array(normalizedKeypointSchema).length(JOINT_COUNT);
export type NormalizedPose = z.infer<typeof normalizedPoseSchema>;

/** One entry per rendition frame. A frame without the athlete has confidence 0 throughout. */
export const keypointFileSchema = z.object({
  fps: z.number().positive(),
  frames: z.array(z.object({ t: z.number(), pts: normalizedPoseSchema })),
});
export type KeypointFile = z.infer<typeof keypointFileSchema>;
