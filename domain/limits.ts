// firestore.rules repeats the text and practice limits; tests/rules checks that both agree.

export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAX_POSITION_LENGTH = 40;
export const MAX_TEAM_NAME_LENGTH = 60;
export const MAX_MOVEMENT_LABEL_LENGTH = 40;
export const MAX_POST_LENGTH = 2000;
export const MAX_COMMENT_LENGTH = 1000;
export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_QUESTION_LENGTH = 1000;
export const MAX_PRACTICE_NOTE_LENGTH = 500;
export const MAX_REPORT_NOTE_LENGTH = 500;
export const MIN_PASSWORD_LENGTH = 8;

export const MIN_PRACTICE_MINUTES = 1;
export const MAX_PRACTICE_MINUTES = 600;

export const MAX_VIDEO_DURATION_SEC = 60;
export const MAX_VIDEO_SIZE_BYTES = 200 * 1024 * 1024;
export const MAX_IMAGE_SIZE_BYTES = 20 * 1024 * 1024;
export const UPLOAD_PART_SIZE_BYTES = 8 * 1024 * 1024;

export const ANALYSIS_TIMEOUT_MS = 5 * 60 * 1000;
export const MAX_ANALYSIS_RETRY_COUNT = 3;
export const MAX_REANALYSIS_COUNT = 5;
export const MAX_DAILY_QUESTION_COUNT = 30;

export const SIGN_IN_TIMEOUT_MS = 15 * 1000;
