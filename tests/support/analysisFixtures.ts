import type {
  Analysis,
  CheckpointResult,
  Finding,
  ScoredAnalysis,
} from '@clubform/domain/documents/analysis';
import { ZERO_FEEDBACK_COUNTS } from '@clubform/domain/documents/feedback';
import type { Video } from '@clubform/domain/documents/video';
import { JOINT, JOINT_COUNT, type KeypointFile } from '@clubform/domain/keypoints';
import { range } from 'es-toolkit';

export function buildFinding(fields: Partial<Finding> = {}): Finding {
  return {
    checkpoint_id: 'trunk_lean',
    title: 'Keep your chest up',
    text: 'You leaned forward at the bottom of 1 of 2 reps.',
    t_sec: 7,
    value: 54,
    unit: 'degrees',
    target_min: 20,
    target_max: 45,
    joints: [JOINT.rightHip, JOINT.rightShoulder],
    repetitions: [2],
    cue: 'Look ahead and lead with your chest.',
    drill: 'Wall-facing squats, 2 × 8',
    ...fields,
  };
}

export function buildCheckpoint(fields: Partial<CheckpointResult> = {}): CheckpointResult {
  return {
    id: 'trunk_lean',
    name: 'Trunk lean',
    score: 70,
    weight: 1,
    t_sec: 7,
    value: 47,
    unit: 'degrees',
    target_min: 20,
    target_max: 45,
    joints: [JOINT.rightHip, JOINT.rightShoulder],
    repetition_values: [40, 54],
    ...fields,
  };
}

const ANALYSIS_RECORD = {
  id: 'video-1',
  video_id: 'video-1',
  team_id: 'team-1',
  owner_id: 'player',
  model: 'blazepose-full',
  keypoints_key: 'keypoints-1',
  detected_people: null,
  created_at: 0,
};

/** Two squats in 10 seconds, with their bottoms at 2 s and 7 s. */
export function buildScoredAnalysis(fields: Partial<ScoredAnalysis> = {}): ScoredAnalysis {
  return {
    ...ANALYSIS_RECORD,
    error: null,
    score: 82,
    headline: 'Solid depth, steady tempo',
    movement_id: 'squat',
    camera_view: 'side',
    key_event_name: 'Bottom',
    strengths: [
      buildFinding({
        checkpoint_id: 'depth',
        title: 'Full depth on every rep',
        text: 'You bent your knees to 110°.',
        t_sec: 2,
        value: 110,
        target_min: 90,
        target_max: null,
        joints: [JOINT.rightHip, JOINT.rightKnee, JOINT.rightAnkle],
        repetitions: [1, 2],
        cue: null,
        drill: null,
      }),
    ],
    improvements: [buildFinding()],
    checkpoints: [buildCheckpoint()],
    skipped_checkpoints: [],
    repetitions: [
      { start_sec: 1, key_event_sec: 2, end_sec: 3, score: 94 },
      { start_sec: 6, key_event_sec: 7, end_sec: 8, score: 70 },
    ],
    angle_series: [
      { name: 'Knee bend', sample_rate_hz: 1, degrees: [5, 5, 110, 5, 5, 5, 5, 105, 5, 5] },
    ],
    ...fields,
  };
}

export function buildFailedAnalysis(fields: Partial<Analysis> = {}): Analysis {
  return {
    ...ANALYSIS_RECORD,
    keypoints_key: null,
    error: "We couldn't find an athlete in this clip.",
    error_code: 'no_athlete',
    tip: 'Keep your whole body in view.',
    score: null,
    ...fields,
  };
}

/** The joints form a vertical line that moves right by 0.001 of the width per frame. */
export function buildKeypointFile(frameCount = 300, fps = 30): KeypointFile {
  const frames = range(frameCount).map((frameIndex) => ({
    t: frameIndex / fps,
    pts: range(JOINT_COUNT).map((joint) => [0.3 + frameIndex / 1000, 0.1 + joint / 20, 0.9]),
  }));
  return { fps, frames };
}

/** The video of buildScoredAnalysis. */
export function buildScoredVideo(fields: Partial<Video> = {}): Video {
  return {
    id: 'video-1',
    team_id: 'team-1',
    owner_id: 'player',
    storage_key: 'original-1',
    thumb_key: null,
    rendition: { key: 'rendition-1', width: 720, height: 1280, fps: 30, frame_count: 300 },
    duration_s: 10,
    size_bytes: 1_000_000,
    movement_label: 'Squat',
    movement_key: 'squat',
    practiced_on: '2026-05-04',
    status: 'analyzed',
    analysis_progress: 1,
    score: 82,
    retry_count: 0,
    reanalysis_count: 0,
    has_coach_comment: false,
    ...ZERO_FEEDBACK_COUNTS,
    created_at: 0,
    ...fields,
  };
}
