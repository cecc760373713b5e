import { commentSchema } from '@clubform/domain/documents/feedback';
import { idSchema, timestampSchema } from '@clubform/domain/fields';
import {
  FieldValue,
  type DocumentReference,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { logger } from 'firebase-functions';
import { z } from 'zod';
import type { BackendContext } from '../../core/backendContext';

/** A user alone is their account, a team alone is that team, and both are the user's content in it. */
export const deletionScopeSchema = z.union([
  z.object({ user_id: idSchema, team_id: z.null() }),
  z.object({ user_id: z.null(), team_id: idSchema }),
  z.object({ user_id: idSchema, team_id: idSchema }),
]);
export type DeletionScope = z.infer<typeof deletionScopeSchema>;

export const recountTargetSchema = commentSchema.pick({ target_type: true, target_id: true });
export type RecountTarget = z.infer<typeof recountTargetSchema>;

/** deletions/{id}: exists until the deletion has finished, so that an interrupted one resumes. */
export const deletionSchema = z.object({
  scope: deletionScopeSchema,
  /** Targets that lost comments or reactions and whose counts are not yet corrected. */
  pending_recounts: z.array(recountTargetSchema),
  requested_at: timestampSchema,
});

export function getDeletionReference(db: Firestore, scope: DeletionScope): DocumentReference {
  return db.doc(`deletions/user=${scope.user_id ?? ''},team=${scope.team_id ?? ''}`);
}

export function recordDeletion(
  db: Firestore,
  transaction: Transaction,
  scope: DeletionScope,
): void {
  transaction.set(getDeletionReference(db, scope), {
    scope,
    pending_recounts: [],
    requested_at: FieldValue.serverTimestamp(),
  });
}

/** A failure is only logged: the deletion is already recorded, so sweepDeletions enqueues it. */
export async function enqueueDeletion(
  context: BackendContext,
  scope: DeletionScope,
): Promise<void> {
  try {
    await context.taskQueue.enqueue('runDeletion', scope);
  } catch (error) {
    logger.error('enqueuing runDeletion failed', scope, error);
  }
}
