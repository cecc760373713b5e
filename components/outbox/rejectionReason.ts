import { AppError, getErrorMessage } from '@clubform/domain/errors';
import type { OutboxEntry, OutboxKind } from '@/services/outbox/outboxItem';

// The rules give no reason for a denial, so these name the causes that the forms cannot prevent.
const DENIAL_REASONS: Record<OutboxKind, string> = {
  post: "This wasn't posted. Its clip may have been deleted, or its date may be wrong.",
  comment: "This wasn't posted. What you commented on may have been deleted.",
  message: "Messages can't be sent in this conversation.",
};

/** The user's text for why entry was rejected. */
export function getRejectionReason(entry: OutboxEntry, teamIds: string[]): string {
  if (!teamIds.includes(entry.team_id)) return "You're no longer in this team.";
  if (entry.error_code === 'forbidden') return DENIAL_REASONS[entry.kind];
  return getErrorMessage(
    new AppError(entry.error_code ?? 'unknown', `item ${entry.id} was rejected`),
  );
}
