import { REPORT_REASON_LABELS, reportSchema, type Report } from '@clubform/domain/documents/report';
import { teamSchema } from '@clubform/domain/documents/team';
import { logger } from 'firebase-functions';
import type { BackendContext } from '../core/backendContext';
import { findDocument, listDocuments } from '../core/documents';

// Bounds one run to the function's timeout when every attempt waits for the SMTP timeout.
const RESEND_BATCH_SIZE = 25;

/** Prefixes each line, so that user text cannot pass for a field of the email. */
function quoteText(text: string | null): string {
  return text ? text.replace(/^/gm, '> ') : '(none)';
}

// The media is never attached: it may show a minor, and email copies cannot be recalled.
function describeMedia({ copy, media_object_key }: Report): string {
  if (media_object_key) return `A copy is in the media bucket at ${media_object_key}`;
  return copy.has_image || copy.video_id ? 'It could not be copied.' : '(none)';
}

function formatEmailText(report: Report, teamName: string): string {
  return [
    `A Clubform member reported a ${report.content.type}. The reported person has not been told.`,
    '',
    `Team: ${teamName} (${report.team_id})`,
    `Reported person: ${report.reported_user_name} (${report.reported_user_id})`,
    `Reported by: ${report.reporter_name} (${report.reporter_id})`,
    `Reason: ${REPORT_REASON_LABELS[report.reason]}`,
    `Written: ${new Date(report.copy.created_at).toISOString()}`,
    `Reported: ${new Date(report.created_at).toISOString()}`,
    `Photo or video: ${describeMedia(report)}`,
    '',
    'Text:',
    quoteText(report.copy.text),
    '',
    "Reporter's note:",
    quoteText(report.note),
    '',
    `Report: reports/${report.id}`,
  ].join('\n');
}

/** On an SMTP failure, leaves email_status "pending" for resendSafeguardingEmails. */
export async function sendSafeguardingEmail(
  { db, mailer, settings }: BackendContext,
  report: Report,
): Promise<void> {
  const team = await findDocument(db.doc(`teams/${report.team_id}`), teamSchema);
  try {
    await mailer.send({
      to: settings.safeguardingEmail,
      subject: `Clubform safeguarding report ${report.id.slice(0, 8)}`,
      text: formatEmailText(report, team?.name ?? 'A deleted team'),
    });
  } catch (error) {
    logger.error(`the safeguarding email of report ${report.id} was not sent`, error);
    return;
  }
  await db.doc(`reports/${report.id}`).update({ email_status: 'sent' });
}

export async function resendSafeguardingEmails(context: BackendContext): Promise<void> {
  const pendingReports = await listDocuments(
    context.db
      .collection('reports')
      .where('email_status', '==', 'pending')
      .limit(RESEND_BATCH_SIZE),
    reportSchema,
  );
  for (const report of pendingReports) await sendSafeguardingEmail(context, report);
}
