import { randomUUID } from 'node:crypto';
import { formatCalendarDate } from '@clubform/domain/dates';
import {
  getThreadId,
  type DmMessage,
  type DmThread,
  type ThreadKey,
} from '@clubform/domain/documents/directMessage';
import { ZERO_FEEDBACK_COUNTS, type Comment } from '@clubform/domain/documents/feedback';
import type { Post } from '@clubform/domain/documents/post';
import type { PracticeLog } from '@clubform/domain/documents/practiceLog';
import type { Member, Team } from '@clubform/domain/documents/team';
import type { User } from '@clubform/domain/documents/user';
import type { Video } from '@clubform/domain/documents/video';
import { Timestamp } from 'firebase-admin/firestore';

// Builders of valid stored documents, for the demo seed, tests and benchmarks.

/** Document as Firestore stores it: fields named *_at hold a Timestamp. */
export type Stored<Document> = {
  [Field in keyof Document]: Field extends `${string}_at`
    ? Exclude<Document[Field], number> | Timestamp
    : Document[Field];
};

type Overrides<Document, RequiredField extends keyof Document> = Partial<Stored<Document>> &
  Pick<Stored<Document>, RequiredField>;

export function buildUser(fields: Overrides<User, 'id'>): Stored<User> {
  return {
    display_name: 'Sam Rivera',
    avatar_key: null,
    notification_settings: { analysis: true, comments: true, messages: true },
    blocked_user_ids: [],
    account_type: 'player',
    time_zone: 'UTC',
    team_ids: [],
    rules_accepted_at: Timestamp.now(),
    coach_model_consent_at: null,
    created_at: Timestamp.now(),
    ...fields,
  };
}

export function buildTeam(fields: Overrides<Team, 'created_by'>): Stored<Team> {
  return {
    id: randomUUID(),
    name: 'Northside Basketball',
    sport: 'basketball',
    member_count: 1,
    created_at: Timestamp.now(),
    ...fields,
  };
}

export function buildMember(fields: Overrides<Member, 'team_id' | 'user_id'>): Stored<Member> {
  return {
    role: 'player',
    position: null,
    display_name: 'Sam Rivera',
    avatar_key: null,
    joined_at: Timestamp.now(),
    ...fields,
  };
}

export function buildPost(fields: Overrides<Post, 'team_id' | 'author_id'>): Stored<Post> {
  return {
    id: randomUUID(),
    body: 'Good practice today.',
    video_id: null,
    practiced_on: formatCalendarDate(new Date()),
    ...ZERO_FEEDBACK_COUNTS,
    created_at: Timestamp.now(),
    edited_at: null,
    deleted_at: null,
    ...fields,
  };
}

export function buildComment(
  fields: Overrides<Comment, 'team_id' | 'author_id' | 'target_type' | 'target_id'>,
): Stored<Comment> {
  return {
    id: randomUUID(),
    body: 'Nice work!',
    t_sec: null,
    created_at: Timestamp.now(),
    ...fields,
  };
}

export function buildVideo(fields: Overrides<Video, 'team_id' | 'owner_id'>): Stored<Video> {
  return {
    id: randomUUID(),
    storage_key: randomUUID(),
    thumb_key: null,
    rendition: null,
    duration_s: 20,
    size_bytes: 1_000_000,
    movement_label: 'Squat',
    movement_key: 'squat',
    practiced_on: formatCalendarDate(new Date()),
    status: 'uploaded',
    analysis_progress: 0,
    score: null,
    retry_count: 0,
    reanalysis_count: 0,
    has_coach_comment: false,
    ...ZERO_FEEDBACK_COUNTS,
    created_at: Timestamp.now(),
    ...fields,
  };
}

export function buildPracticeLog(
  fields: Overrides<PracticeLog, 'team_id' | 'user_id'>,
): Stored<PracticeLog> {
  return {
    id: randomUUID(),
    practiced_on: formatCalendarDate(new Date()),
    minutes: 60,
    note: null,
    video_id: null,
    created_at: Timestamp.now(),
    ...fields,
  };
}

export function buildThread(key: ThreadKey): Stored<DmThread> {
  return {
    ...key,
    id: getThreadId(key),
    last_message_at: null,
    last_message: null,
    unread_counts: {},
    unread_user_ids: [],
  };
}

export function buildMessage(
  fields: Overrides<DmMessage, 'thread_id' | 'sender_id'>,
): Stored<DmMessage> {
  return {
    id: randomUUID(),
    body: 'Good work today.',
    image_key: null,
    read_at: null,
    created_at: Timestamp.now(),
    ...fields,
  };
}
