import { createHash } from 'node:crypto';
import { reportSchema, type ContentReference } from '@clubform/domain/documents/report';
import { userSchema } from '@clubform/domain/documents/user';
import { AppError } from '@clubform/domain/errors';
import type { OperationInput, OperationOutput } from '@clubform/domain/operations/operations';
import { milliseconds } from 'date-fns';
import { Timestamp } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions';
import type { BackendContext } from '../core/backendContext';
import { findDocument } from '../core/documents';
import { findTeamMember, requireTeamMember } from '../core/membership';
import type { Caller } from '../core/operationHandler';
import { consumeRateLimit, type RateLimit } from '../core/rateLimit';
import { getContentObjectKey } from '../media/objectKeys';
import { loadContent, type ReportableContent } from './loadContent';
import { sendSafeguardingEmail } from './safeguardingEmail';

export const REPORT_RATE_LIMIT: RateLimit = {
  name: 'report',
  maxCount: 20,
  windowMs: milliseconds({ hours: 1 }),
};

/** A repeated request maps to the same report; edited content maps to a new one. */
function getReportId(
  reporterId: string,
  content: ContentReference,
  { copy }: ReportableContent,
): string {
  const identity = JSON.stringify([reporterId, content, copy.text, copy.video_id]);
  return createHash('sha256').update(identity).digest('hex');
}

/** Returns null when the copy fails: a storage outage must not stop someone from reporting. */
async function copyMedia(
  { storage }: BackendContext,
  reportId: string,
  { media }: ReportableContent,
): Promise<string | null> {
  if (media === null) return null;
  const objectKey = `reports/${reportId}`;
  try {
    const source = await storage.read(getContentObjectKey(media.key));
    await storage.write(objectKey, source, media.contentType);
    return objectKey;
  } catch (error) {
    logger.error(`copying media ${media.key} for report ${reportId} failed`, error);
    return null;
  }
}

export async function reportContent(
  context: BackendContext,
  { userId }: Caller,
  { content, reason, note }: OperationInput<'reportContent'>,
): Promise<OperationOutput<'reportContent'>> {
  const { db } = context;
  const source = await loadContent(db, content, userId);
  const reporter = await requireTeamMember(db, source.teamId, userId);
  if (source.authorId === userId) {
    throw new AppError('forbidden', `user ${userId} is the author of the reported content`);
  }

  const reference = db.doc(`reports/${getReportId(userId, content, source)}`);
  const existing = await findDocument(reference, reportSchema);
  if (existing?.status === 'open') return { isEscalated: existing.email_status !== 'not_required' };
  await consumeRateLimit(db, REPORT_RATE_LIMIT, userId);

  const [author, authorAccount, mediaObjectKey] = await Promise.all([
    findTeamMember(db, source.teamId, source.authorId),
    findDocument(db.doc(`users/${source.authorId}`), userSchema),
    copyMedia(context, reference.id, source),
  ]);
  // A coach who has left the team has no role there, but is still an adult in a position of trust.
  const isAboutCoach = author?.role === 'coach' || authorAccount?.account_type === 'coach';
  const isEscalated = isAboutCoach || content.type === 'message';
  const report = {
    id: reference.id,
    team_id: source.teamId,
    reporter_id: userId,
    reporter_name: reporter.display_name,
    reported_user_id: source.authorId,
    reported_user_name: authorAccount?.display_name ?? 'Former member',
    reason,
    note,
    content,
    copy: { ...source.copy, created_at: Timestamp.fromMillis(source.copy.created_at) },
    // A reopened report keeps its earlier copy, which only this field lets retention delete.
    media_object_key: mediaObjectKey ?? existing?.media_object_key ?? null,
    status: 'open',
    email_status: isEscalated ? 'pending' : 'not_required',
    resolved_by: null,
    resolved_at: null,
    created_at: Timestamp.now(),
  };
  await reference.set(report);
  if (isEscalated) await sendSafeguardingEmail(context, reportSchema.parse(report));
  return { isEscalated };
}
