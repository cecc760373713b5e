import { z } from 'zod';
import { idSchema, timestampSchema } from '../fields';
import type { NotificationSettings } from './user';

export const devicePlatformSchema = z.enum(['ios', 'android']);
export type DevicePlatform = z.infer<typeof devicePlatformSchema>;

/** devices/{deviceId}: the app generates a random id at each sign-in. */
export const deviceSchema = z.object({
  user_id: idSchema,
  push_token: z.string(),
  platform: devicePlatformSchema,
});
export type Device = z.infer<typeof deviceSchema>;

export const notificationKindSchema = z.enum([
  'analysis_ready',
  'coach_comment',
  'post_comment',
  'direct_message',
]);
export type NotificationKind = z.infer<typeof notificationKindSchema>;

/** A key of the user's notification settings, and the id of the matching Android channel. */
export type NotificationCategory = keyof NotificationSettings;

export const NOTIFICATION_CATEGORY_BY_KIND: Record<NotificationKind, NotificationCategory> = {
  analysis_ready: 'analysis',
  coach_comment: 'comments',
  post_comment: 'comments',
  direct_message: 'messages',
};

/** notifications/{notificationId}: the id derives from the event, so a repeated event adds none. */
export const notificationSchema = z.object({
  id: idSchema,
  user_id: idSchema,
  team_id: idSchema,
  actor_id: idSchema.nullable(),
  kind: notificationKindSchema,
  title: z.string(),
  body: z.string(),
  target_type: z.enum(['post', 'video', 'thread']),
  target_id: idSchema,
  is_read: z.boolean(),
  created_at: timestampSchema,
});
export type Notification = z.infer<typeof notificationSchema>;

/** What a push carries for the app to open its target. */
export const pushDataSchema = notificationSchema.pick({
  id: true,
  user_id: true,
  team_id: true,
  kind: true,
  target_type: true,
  target_id: true,
});
export type PushData = z.infer<typeof pushDataSchema>;

export type PushPayload = Omit<PushData, 'user_id'> & Pick<Notification, 'title' | 'body'>;
