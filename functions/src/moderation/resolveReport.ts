import {
  reportSchema,
  type ContentReference,
  type Report,
} from '@clubform/domain/documents/report';
import type { OperationInput, OperationOutput } from '@clubform/domain/operations/operations';
import { isEqual } from 'es-toolkit';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import type { BackendContext } from '../core/backendContext';
import { createNotFoundError, listDocuments, requireDocument } from '../core/documents';
import { requireTeamMember } from '../core/membership';
import type { Caller } from '../core/operationHandler';
import { deleteMessage } from '../messages/deleteMessage';
import { markPostDeleted } from '../timeline/deletePost';
import { deleteVideoCascade } from '../videos/deleteVideoCascade';

/** Succeeds when the content is already deleted. Triggers clean up after posts and comments. */
async function removeContent(context: BackendContext, content: ContentReference): Promise<void> {
  switch (content.type) {
    case 'post':
      return markPostDeleted(context.db, content.id);
    case 'comment':
      await context.db.doc(`comments/${content.id}`).delete();
      return;
    case 'video':
      return deleteVideoCascade(context, content.id);
    case 'message':
      return deleteMessage(context, content.threadId, content.id);
  }
}

async function listOpenReportsOfContent(db: Firestore, report: Report): Promise<Report[]> {
  const reports = await listDocuments(
    db
      .collection('reports')
      .where('team_id', '==', report.team_id)
      .where('content.id', '==', report.content.id)
      .where('status', '==', 'open'),
    reportSchema,
  );
  // Clients choose ids, so a post and a comment can share one.
  return reports.filter(({ content }) => isEqual(content, report.content));
}

/** Dismissal closes one report. Removal deletes the content and closes all of its reports. */
export async function resolveReport(
  context: BackendContext,
  { userId }: Caller,
  { reportId, resolution }: OperationInput<'resolveReport'>,
): Promise<OperationOutput<'resolveReport'>> {
  const { db } = context;
  const report = await requireDocument(db.doc(`reports/${reportId}`), reportSchema);
  // A player gets not_found, not coach_only, which would confirm that the report exists.
  const member = await requireTeamMember(db, report.team_id, userId);
  if (member.role !== 'coach' || report.reported_user_id === userId) throw createNotFoundError();
  if (report.status !== 'open') return null;

  // The content goes first: after a failure the report stays open, and the coach can retry.
  if (resolution === 'removed') await removeContent(context, report.content);
  const resolvedReports =
    resolution === 'removed' ? await listOpenReportsOfContent(db, report) : [report];
  const batch = db.batch();
  for (const { id } of resolvedReports) {
    batch.update(db.doc(`reports/${id}`), {
      status: resolution,
      resolved_by: userId,
      resolved_at: FieldValue.serverTimestamp(),
    });
  }
  await batch.commit();
  return null;
}
