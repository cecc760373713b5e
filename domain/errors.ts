import { z } from 'zod';
import {
  MAX_IMAGE_SIZE_BYTES,
  MAX_VIDEO_DURATION_SEC,
  MAX_VIDEO_SIZE_BYTES,
  MIN_PASSWORD_LENGTH,
} from './limits';

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** The text that users see for each error code. */
const ERROR_MESSAGES = {
  unknown: 'Something went wrong. Please try again.',
  offline: "You're offline. Check your connection and try again.",
  unavailable: "We couldn't reach Clubform. Check your connection and try again.",
  timeout: 'That took too long. Check your connection and try again.',
  cancelled: 'Cancelled.',
  invalid_input: "Something in there isn't right. Check it and try again.",
  not_found: 'Not found. It may have been deleted.',
  forbidden: "You can't do that in this team.",
  coach_only: 'Only coaches can do that.',
  rate_limited: "That's a lot in a short time. Wait a few minutes and try again.",
  rate_limited_for_hour: "That's a lot in a short time. Try again in an hour.",
  rate_limited_for_day: "That's the limit for today. Try again tomorrow.",
  unauthenticated: 'Please sign in again.',

  invalid_credentials: "That email and password don't match.",
  email_in_use: 'That email already has an account. Sign in instead.',
  weak_password: `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
  account_disabled: 'This account has been turned off.',
  recent_sign_in_required: "Confirm it's you, then try again.",
  sign_in_code_invalid: "That code isn't right, or it has expired. Check it or ask for a new one.",
  email_not_sent: "We couldn't send the email. Try again in a minute.",

  invite_code_not_found: 'Code not found.',
  only_coach: "You're the only coach. Make someone else a coach or delete the team first.",
  deletion_in_progress:
    "We're still deleting what you shared with this team. Try again in a few minutes.",
  team_limit_reached: "You're in as many teams as one account can be. Leave one first.",

  video_too_long: `Choose a clip that's ${MAX_VIDEO_DURATION_SEC} seconds or shorter.`,
  video_too_large: `Choose a clip that's ${MAX_VIDEO_SIZE_BYTES / BYTES_PER_MEGABYTE} MB or smaller.`,
  video_unreadable:
    "We couldn't open that clip. Check that it plays on your phone, or choose another one.",
  image_too_large: `Choose a photo that's ${MAX_IMAGE_SIZE_BYTES / BYTES_PER_MEGABYTE} MB or smaller.`,
  image_invalid: "We couldn't read that photo. Choose another one.",
  file_missing: 'That file is no longer on this phone. Choose it again.',
  upload_incomplete: "The upload didn't finish. Try again.",
  upload_size_mismatch: 'The file changed while it was uploading. Choose it again.',
  storage_full: 'Your storage is full. Delete some old clips to make room.',
  future_date: "That date hasn't happened yet.",
  analysis_in_progress: 'This clip is already being analyzed.',
  retry_limit_reached: 'This clip has no retries left. Try filming it again.',
  reanalysis_limit_reached: "This clip can't be analyzed again. Upload it once more to start over.",

  analysis_required: 'The AI coach can help once this clip has a score.',
  daily_limit_reached: 'Daily limit reached.',
  consent_required: 'Agree to how the AI coach works before you ask.',
  thread_not_allowed: 'Messages are only between a coach and a player of the same team.',
  member_blocked: "Messages can't be sent in this conversation.",
} as const;

export type ErrorCode = keyof typeof ERROR_MESSAGES;

export const errorCodeSchema = z.custom<ErrorCode>(
  (value) => typeof value === 'string' && Object.hasOwn(ERROR_MESSAGES, value),
);

/** An expected failure. message is for logs; users see the text for code. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'unknown';
}

export function getErrorMessage(error: unknown): string {
  return ERROR_MESSAGES[getErrorCode(error)];
}
