import { milliseconds } from 'date-fns';
import { Timestamp } from 'firebase-admin/firestore';
import type { BackendContext } from '../../core/backendContext';
import { findDocument, listDocuments } from '../../core/documents';
import { deleteAccountData } from './deleteAccountData';
import { recountTargets } from './deleteAuthoredFeedback';
import { deleteTeamData } from './deleteTeamData';
import { deleteUserContent } from './deleteUserContent';
import {
  deletionSchema,
  enqueueDeletion,
  getDeletionReference,
  type DeletionScope,
} from './deletionRecords';

/** Firebase ID tokens last one hour. */
const ID_TOKEN_LIFETIME_MS = milliseconds({ hours: 1 });

/** Gives the first task time to finish before the sweep enqueues another. */
const SWEEP_DELAY_MS = milliseconds({ minutes: 30 });

/** Every step is idempotent, so a repeated run continues where an interrupted one stopped. */
export async function runDeletion(context: BackendContext, scope: DeletionScope): Promise<void> {
  const reference = getDeletionReference(context.db, scope);
  const deletion = await findDocument(reference, deletionSchema);
  if (!deletion) return;
  const ageMs = Date.now() - deletion.requested_at;

  await recountTargets(context, deletion.pending_recounts);
  if (scope.user_id === null) {
    await deleteTeamData(context, scope.team_id);
  } else if (scope.team_id !== null) {
    await deleteUserContent(context, scope);
  } else {
    await deleteAccountData(context, scope.user_id);
    // Another phone can register a device or upload a file until its ID token expires,
    // so the record stays for one more run after that.
    if (ageMs < ID_TOKEN_LIFETIME_MS) return;
  }
  await reference.delete();
}

/** Enqueues each deletion whose task was lost, ran out of attempts or awaits its last run. */
export async function sweepDeletions(context: BackendContext): Promise<void> {
  const cutoff = Timestamp.fromMillis(Date.now() - SWEEP_DELAY_MS);
  const deletions = await listDocuments(
    context.db.collection('deletions').where('requested_at', '<=', cutoff),
    deletionSchema,
  );
  await Promise.all(deletions.map(({ scope }) => enqueueDeletion(context, scope)));
}
