import type { TargetType } from '@clubform/domain/documents/feedback';
import type { BackendContext } from '../core/backendContext';
import { deleteDocuments } from '../core/documents';
import { createFeedbackQuery } from './feedbackQueries';

/**
 * Deletes the comments and reactions of a post or video. Idempotent.
 * The rules accept new feedback for as long as the target exists, so call this after deleting it.
 */
export async function deleteFeedback(
  { db }: BackendContext,
  targetType: TargetType,
  targetId: string,
): Promise<void> {
  await Promise.all([
    deleteDocuments(createFeedbackQuery(db, 'comments', targetType, targetId)),
    deleteDocuments(createFeedbackQuery(db, 'reactions', targetType, targetId)),
  ]);
}
