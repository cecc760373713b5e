import { targetTypeSchema } from '@clubform/domain/documents/feedback';
import { errorCodeSchema } from '@clubform/domain/errors';
import { calendarDateSchema, idSchema } from '@clubform/domain/fields';
import { z } from 'zod';

const outboxContentSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('post'),
    body: z.string(),
    video_id: idSchema.nullable(),
    practiced_on: calendarDateSchema,
  }),
  z.object({
    kind: z.literal('comment'),
    body: z.string(),
    target_type: targetTypeSchema,
    target_id: idSchema,
    t_sec: z.number().nullable(),
  }),
  z.object({
    kind: z.literal('message'),
    body: z.string().nullable(),
    thread_id: idSchema,
    recipient_id: idSchema,
    /** true when the thread may not exist yet, so that sending creates it first. */
    opens_thread: z.boolean(),
    /** A name from LocalFileSystem.persistFile. The outbox deletes the file with the item. */
    image_file_name: z.string().nullable(),
  }),
]);

/** What the user wrote. */
export type OutboxContent = z.infer<typeof outboxContentSchema>;
export type OutboxKind = OutboxContent['kind'];

export const outboxItemSchema = outboxContentSchema.and(
  z.object({
    /** Becomes the document id, so a repeated send cannot create a second document. */
    id: idSchema,
    team_id: idSchema,
    /** The position in the queue. The device clock can move backwards, so created_at cannot be. */
    sequence: z.number().int(),
    created_at: z.number(),
    /** Set once the backend has refused the item. */
    error_code: errorCodeSchema.nullable(),
  }),
);

/** The stored form of an unsent post, comment or message. */
export type OutboxItem<Kind extends OutboxKind = OutboxKind> = z.infer<typeof outboxItemSchema> & {
  kind: Kind;
};

/** sent: acknowledged, and listed briefly until the live query has delivered the document. */
export type OutboxStatus = 'pending' | 'rejected' | 'sent';

export type OutboxEntry<Kind extends OutboxKind = OutboxKind> = OutboxItem<Kind> & {
  status: OutboxStatus;
  /** 0–1 while an image uploads. */
  progress: number | null;
};
