import { reportSchema } from '@clubform/domain/documents/report';
import { subDays } from 'date-fns';
import type { Query } from 'firebase-admin/firestore';
import type { BackendContext } from '../core/backendContext';
import { listDocuments } from '../core/documents';

export const REPORT_RETENTION_DAYS = 180;
const DELETE_BATCH_SIZE = 50;

async function deleteReports({ db, storage }: BackendContext, query: Query): Promise<void> {
  for (;;) {
    const reports = await listDocuments(query.limit(DELETE_BATCH_SIZE), reportSchema);
    if (reports.length === 0) return;
    await Promise.all(
      reports.map(async ({ id, media_object_key }) => {
        if (media_object_key) await storage.delete(media_object_key);
        await db.doc(`reports/${id}`).delete();
      }),
    );
  }
}

/** Keeps safeguarding reports, so that a reported coach cannot erase one by deleting the team. */
export function deleteTeamReports(context: BackendContext, teamId: string): Promise<void> {
  const query = context.db
    .collection('reports')
    .where('team_id', '==', teamId)
    .where('email_status', '==', 'not_required');
  return deleteReports(context, query);
}

/** Deletes reports older than REPORT_RETENTION_DAYS, except those whose email is still unsent. */
export function deleteExpiredReports(context: BackendContext): Promise<void> {
  const query = context.db
    .collection('reports')
    .where('email_status', 'in', ['not_required', 'sent'])
    .where('created_at', '<', subDays(new Date(), REPORT_RETENTION_DAYS));
  return deleteReports(context, query);
}
