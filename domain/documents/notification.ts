import { z } from 'zod';
import { idSchema, timestampSchema } from '../fields';

export const devicePlatformSchema = z.enum(['ios', 'android']);
export type DevicePlatform = z.infer<typeof devicePlatformSchema>;

/** devices/{deviceId} */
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

export type PushPayload = Pick<
  Notification,
  'id' | 'team_id' | 'kind' | 'title' | 'body' | 'target_type' | 'target_id'
>;
