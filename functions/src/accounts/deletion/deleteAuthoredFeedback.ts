import { uniqBy } from 'es-toolkit';
import type { DocumentReference, Query } from 'firebase-admin/firestore';
import type { BackendContext } from '../../core/backendContext';
import { recountFeedback } from '../../timeline/recountFeedback';
import { recountTargetSchema, type RecountTarget } from './deletionRecords';

const PAGE_SIZE = 50;

export async function recountTargets(
  context: BackendContext,
  targets: RecountTarget[],
): Promise<void> {
  await Promise.all(
    targets.map((target) => recountFeedback(context, target.target_type, target.target_id)),
  );
}

/**
 * Deletes the comments or reactions that query matches, and corrects their targets' counts.
 * Each batch also saves its targets in the deletion record, for a run that resumes after it.
 */
export async function deleteAuthoredFeedback(
  context: BackendContext,
  query: Query,
  deletionReference: DocumentReference,
): Promise<void> {
  for (;;) {
    const page = await query.limit(PAGE_SIZE).get();
    if (page.empty) return;
    const targets = uniqBy(
      page.docs.map((document) => recountTargetSchema.parse(document.data())),
      (target) => `${target.target_type}/${target.target_id}`,
    );

    const batch = context.db.batch();
    for (const document of page.docs) batch.delete(document.ref);
    await batch.update(deletionReference, { pending_recounts: targets }).commit();
    await recountTargets(context, targets);
  }
}
