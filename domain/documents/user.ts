import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from '../fields';
import { MAX_DISPLAY_NAME_LENGTH } from '../limits';

export const roleSchema = z.enum(['player', 'coach']);
export type Role = z.infer<typeof roleSchema>;

export const displayNameSchema = createTextSchema(MAX_DISPLAY_NAME_LENGTH, 'Enter your name.');

export const notificationSettingsSchema = z.object({
  analysis: z.boolean(),
  comments: z.boolean(),
  messages: z.boolean(),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

/** users/{uid} */
export const userSchema = z.object({
  id: idSchema,
  display_name: z.string(),
  avatar_key: idSchema.nullable(),
  notification_settings: notificationSettingsSchema,
  // The rules cannot check the elements of a list, so a malformed one is dropped here.
  blocked_user_ids: z
    .array(z.unknown())
    .transform((ids) => ids.filter((id) => typeof id === 'string')),
  account_type: roleSchema,
  time_zone: z.string(),
  team_ids: z.array(idSchema),
  rules_accepted_at: timestampSchema,
  coach_model_consent_at: timestampSchema.nullable(),
  created_at: timestampSchema,
});
export type User = z.infer<typeof userSchema>;
