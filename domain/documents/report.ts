import { z } from 'zod';
import { createOptionalTextSchema, idSchema, timestampSchema } from '../fields';
import { MAX_REPORT_NOTE_LENGTH } from '../limits';

export const reportReasonSchema = z.enum(['bullying', 'inappropriate', 'safety', 'spam', 'other'], {
  error: 'Choose a reason.',
});
export type ReportReason = z.infer<typeof reportReasonSchema>;

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  bullying: 'Bullying or hurtful words',
  inappropriate: 'Sexual or violent content',
  safety: 'Someone might be unsafe',
  spam: 'Spam or not about the team',
  other: 'Something else',
};

export const reportNoteSchema = createOptionalTextSchema(MAX_REPORT_NOTE_LENGTH);

/** Identifies something that a member can report. */
export const contentReferenceSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['post', 'comment', 'video']), id: idSchema }),
  z.object({ type: z.literal('message'), id: idSchema, threadId: idSchema }),
]);
export type ContentReference = z.infer<typeof contentReferenceSchema>;

/** The content as it was when reported. A video's text is its movement label. */
export const contentCopySchema = z.object({
  text: z.string().nullable(),
  video_id: idSchema.nullable(),
  has_image: z.boolean(),
  created_at: timestampSchema,
});
export type ContentCopy = z.infer<typeof contentCopySchema>;

/** reports/{reportId} */
export const reportSchema = z.object({
  id: idSchema,
  team_id: idSchema,
  reporter_id: idSchema,
  reporter_name: z.string(),
  reported_user_id: idSchema,
  reported_user_name: z.string(),
  reason: reportReasonSchema,
  note: z.string(),
  content: contentReferenceSchema,
  copy: contentCopySchema,
  /** The storage object with a copy of the image or video. No operation serves it to the app. */
  media_object_key: z.string().nullable(),
  status: z.enum(['open', 'dismissed', 'removed']),
  /** The email to the safeguarding address. */
  email_status: z.enum(['not_required', 'pending', 'sent']),
  resolved_by: idSchema.nullable(),
  resolved_at: timestampSchema.nullable(),
  created_at: timestampSchema,
});
export type Report = z.infer<typeof reportSchema>;
