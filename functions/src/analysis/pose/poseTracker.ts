import { MIN_KEYPOINT_CONFIDENCE } from '@clubform/domain/keypoints';
import { clamp } from 'es-toolkit';
import type { Pose } from '../poseTrack';
import { FRAME_BUFFER_COUNT, type Frame } from '../transcode/readFrames';
import { getSeedCrop, type PoseEstimate } from './estimatePose';
import {
  BODY_JOINTS,
  getBodyLength,
  getDistance,
  getJoint,
  interpolatePose,
  type Point,
} from './geometry';
import type { Region } from './sampleFrame';

const MIN_PRESENCE = 0.5;
const MIN_VISIBLE_JOINT_COUNT = 4;

/** Frames are interpolated only between estimates this close in time and in every joint. */
const MAX_STRIDE_SEC = 0.14;
const MAX_INTERPOLATED_BODY_LENGTHS = 0.14;

/** A stride that turns out too long wastes an inference, so strides aim below the limit. */
const TARGET_STRIDE_BODY_LENGTHS = 0.1;

/** How long the last crop is tried again after the person is lost. */
const RETRY_DURATION_SEC = 0.2;

/** How far back a newly found person is followed. */
const BACKTRACK_DURATION_SEC = 0.5;

export interface PoseEstimator {
  estimateInCrop: (frame: Frame, crop: Region) => Promise<PoseEstimate>;
  estimateFromSeed: (frame: Frame, seed: Point[]) => Promise<PoseEstimate>;
}

function isPlausible({ pose, presence }: PoseEstimate): boolean {
  const visibleJoints = BODY_JOINTS.filter(
    (joint) => getJoint(pose.keypoints, joint).confidence >= MIN_KEYPOINT_CONFIDENCE,
  );
  return presence >= MIN_PRESENCE && visibleJoints.length >= MIN_VISIBLE_JOINT_COUNT;
}

/** In body lengths. Weighted by confidence, since a hidden joint jitters even at rest. */
function getMaxDisplacement(start: Pose, end: Pose): number {
  const displacements = BODY_JOINTS.map((joint) => {
    const from = getJoint(start.keypoints, joint);
    const to = getJoint(end.keypoints, joint);
    return getDistance(from, to) * Math.max(from.confidence, to.confidence);
  });
  return Math.max(...displacements) / getBodyLength(start.keypoints);
}

/** Follows one person by cropping around their previous pose, skipping frames of slow motion. */
export class PoseTracker {
  /** One entry per added frame. Entries are final only after flush(). */
  readonly poses: (Pose | null)[] = [];

  private latest: (PoseEstimate & { frameIndex: number }) | null = null;
  private pendingFrames: Frame[] = [];
  private recentFrames: Frame[] = [];
  private confirmedFrameCount = 0;
  private stride = 1;

  constructor(
    private readonly estimator: PoseEstimator,
    private readonly fps: number,
  ) {}

  get isLost(): boolean {
    return this.latest === null;
  }

  async addFrame(frame: Frame): Promise<void> {
    this.poses.push(null);
    this.pendingFrames.push(frame);
    const recentFrameCount = Math.min(
      Math.ceil(BACKTRACK_DURATION_SEC * this.fps),
      FRAME_BUFFER_COUNT - 1,
    );
    this.recentFrames = [...this.recentFrames.slice(-recentFrameCount), frame];
    if (this.pendingFrames.length >= this.stride) await this.flush();
  }

  /** Adds a frame whose pose is already known to be the right person's. */
  async addKnownPose(frame: Frame, pose: Pose): Promise<void> {
    await this.reset();
    this.acceptEstimate(frame, { pose, presence: 1, nextCrop: getSeedCrop(pose.keypoints) });
    this.confirmPoses();
  }

  /** Resolves the poses of all added frames. */
  async flush(): Promise<void> {
    const frames = this.pendingFrames.splice(0);
    if (await this.tryInterpolation(frames)) return;
    for (const frame of frames) await this.trackFrame(frame);
  }

  /** Stops following the person, and never carries a pose across this point. */
  async reset(): Promise<void> {
    await this.flush();
    this.latest = null;
    this.recentFrames = [];
    this.stride = 1;
    this.confirmPoses();
  }

  /** Marks the poses so far as the right person's. */
  confirmPoses(): void {
    this.confirmedFrameCount = this.poses.length;
  }

  /** Stops following the person and clears the poses since the last confirmation. */
  discardUnconfirmed(): void {
    this.poses.fill(null, this.confirmedFrameCount);
    this.latest = null;
  }

  /** Starts following the person at seed in the last added frame. Call flush() first. */
  async seed(frame: Frame, seed: Point[]): Promise<void> {
    const estimate = await this.estimator.estimateFromSeed(frame, seed);
    if (!isPlausible(estimate)) return;

    let crop = estimate.nextCrop;
    for (const earlierFrame of this.recentFrames.slice(0, -1).reverse()) {
      if (this.poses[earlierFrame.index]) break;
      const earlier = await this.estimator.estimateInCrop(earlierFrame, crop);
      if (!isPlausible(earlier)) break;
      this.poses[earlierFrame.index] = earlier.pose;
      crop = earlier.nextCrop;
    }
    this.latest = null;
    this.acceptEstimate(frame, estimate);
    this.confirmPoses();
  }

  private async tryInterpolation(frames: Frame[]): Promise<boolean> {
    const start = this.latest;
    const lastFrame = frames.at(-1);
    if (!start || !lastFrame || frames.length === 1) return false;

    const end = await this.estimator.estimateInCrop(lastFrame, start.nextCrop);
    const displacement = getMaxDisplacement(start.pose, end.pose);
    if (!isPlausible(end) || displacement > MAX_INTERPOLATED_BODY_LENGTHS) return false;

    frames.forEach(({ index }, position) => {
      this.poses[index] = interpolatePose(start.pose, end.pose, (position + 1) / frames.length);
    });
    this.acceptEstimate(lastFrame, end);
    return true;
  }

  private async trackFrame(frame: Frame): Promise<void> {
    const { latest, fps } = this;
    const estimate = latest && (await this.estimator.estimateInCrop(frame, latest.nextCrop));
    if (estimate && isPlausible(estimate)) return this.acceptEstimate(frame, estimate);

    this.stride = 1;
    if (latest && frame.index - latest.frameIndex >= RETRY_DURATION_SEC * fps) this.latest = null;
  }

  private acceptEstimate(frame: Frame, estimate: PoseEstimate): void {
    const { latest } = this;
    const speed = latest
      ? getMaxDisplacement(latest.pose, estimate.pose) / (frame.index - latest.frameIndex)
      : Infinity;
    const maxStride = Math.max(1, Math.floor(MAX_STRIDE_SEC * this.fps));
    this.stride = clamp(Math.floor(TARGET_STRIDE_BODY_LENGTHS / speed), 1, maxStride);
    this.poses[frame.index] = estimate.pose;
    this.latest = { ...estimate, frameIndex: frame.index };
  }
}
