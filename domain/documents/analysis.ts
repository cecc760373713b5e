import { z } from 'zod';
import { idSchema, timestampSchema } from '../fields';

/** degrees: an angle. percent: a share of the body length that the checkpoint names. ratio: "1.5×". */
export const measurementUnitSchema = z.enum(['degrees', 'percent', 'ratio']);
export type MeasurementUnit = z.infer<typeof measurementUnitSchema>;

const measurementSchema = z.object({
  value: z.number(),
  unit: measurementUnitSchema,
  /** null means that the range is open on that side. */
  target_min: z.number().nullable(),
  target_max: z.number().nullable(),
});
export type Measurement = z.infer<typeof measurementSchema>;

export const findingSchema = measurementSchema.extend({
  checkpoint_id: z.string(),
  title: z.string(),
  /** Complete without the title. */
  text: z.string(),
  t_sec: z.number(),
  /** JOINT indexes. Three are an angle with its vertex in the middle; two are a segment from its base. */
  joints: z.array(z.number().int()),
  /** 1-based numbers of the repetitions that the finding applies to. */
  repetitions: z.array(z.number().int()),
  cue: z.string().nullable(),
  drill: z.string().nullable(),
});
export type Finding = z.infer<typeof findingSchema>;

export const checkpointResultSchema = measurementSchema.extend({
  id: z.string(),
  name: z.string(),
  score: z.number(),
  weight: z.number(),
  t_sec: z.number(),
  joints: z.array(z.number().int()),
  /** One value per entry of repetitions; null where it could not be measured. */
  repetition_values: z.array(z.number().nullable()),
});
export type CheckpointResult = z.infer<typeof checkpointResultSchema>;

export const repetitionSchema = z.object({
  start_sec: z.number(),
  key_event_sec: z.number(),
  end_sec: z.number(),
  score: z.number().int().nullable(),
});
export type Repetition = z.infer<typeof repetitionSchema>;

export const angleSeriesSchema = z.object({
  name: z.string(),
  sample_rate_hz: z.number(),
  degrees: z.array(z.number().nullable()),
});
export type AngleSeries = z.infer<typeof angleSeriesSchema>;

export const cameraViewSchema = z.enum(['side', 'front', 'back', 'oblique']);
export type CameraView = z.infer<typeof cameraViewSchema>;

export const scoredMovementSchema = z.object({
  error: z.null(),
  score: z.number().int().min(0).max(100),
  headline: z.string(),
  /** A MovementId, or "general" for the general movement check. */
  movement_id: z.string(),
  camera_view: cameraViewSchema,
  /** As shown to users, such as "Bottom" or "Release". */
  key_event_name: z.string(),
  strengths: z.array(findingSchema).min(1),
  improvements: z.array(findingSchema).min(1),
  checkpoints: z.array(checkpointResultSchema),
  skipped_checkpoints: z.array(z.object({ id: z.string(), name: z.string(), tip: z.string() })),
  repetitions: z.array(repetitionSchema),
  angle_series: z.array(angleSeriesSchema),
});
export type ScoredMovement = z.infer<typeof scoredMovementSchema>;

export const analysisFailureSchema = z.object({
  /** The reason, in the user's words. */
  error: z.string(),
  error_code: z.enum(['invalid_file', 'no_athlete', 'movement_not_found', 'timeout', 'internal']),
  tip: z.string(),
  score: z.null(),
});
export type AnalysisFailure = z.infer<typeof analysisFailureSchema>;

export type AnalysisOutcome = ScoredMovement | AnalysisFailure;

/** A point on the athlete, normalized to 0–1, in the frame at t_sec. */
export const athletePointSchema = z.object({
  t_sec: z.number().min(0),
  x: z.number().min(0).max(1),
  y: z.number().min(0).max(1),
});
export type AthletePoint = z.infer<typeof athletePointSchema>;

/** The people in the frame at t_sec, as boxes normalized to 0–1. */
export const detectedPeopleSchema = z.object({
  t_sec: z.number(),
  boxes: z.array(
    z.object({
      x: z.number(),
      y: z.number(),
      width: z.number(),
      height: z.number(),
      is_athlete: z.boolean(),
    }),
  ),
});
export type DetectedPeople = z.infer<typeof detectedPeopleSchema>;

const analysisRecordShape = {
  /** Equal to video_id. */
  id: idSchema,
  video_id: idSchema,
  team_id: idSchema,
  owner_id: idSchema,
  model: z.string(),
  keypoints_key: idSchema.nullable(),
  detected_people: detectedPeopleSchema.nullable(),
  created_at: timestampSchema,
};

export const scoredAnalysisSchema = scoredMovementSchema.extend(analysisRecordShape);
export type ScoredAnalysis = z.infer<typeof scoredAnalysisSchema>;

/** analyses/{videoId}: the result of the video's latest finished job. */
export const analysisSchema = z.union([
  scoredAnalysisSchema,
  analysisFailureSchema.extend(analysisRecordShape),
]);
export type Analysis = z.infer<typeof analysisSchema>;
