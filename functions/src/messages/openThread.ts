import { getThreadId, getThreadKey, type DmThread } from '@clubform/domain/documents/directMessage';
import { userSchema } from '@clubform/domain/documents/user';
import { AppError } from '@clubform/domain/errors';
import type { OperationInput, OperationOutput } from '@clubform/domain/operations/operations';
import type { BackendContext } from '../core/backendContext';
import { requireDocument } from '../core/documents';
import { findTeamMember, requireTeamMember } from '../core/membership';
import type { Caller } from '../core/operationHandler';
import { getThreadReference } from './threadQueries';

export function openThread(
  { db }: BackendContext,
  { userId }: Caller,
  { teamId, recipientId }: OperationInput<'openThread'>,
): Promise<OperationOutput<'openThread'>> {
  return db.runTransaction(async (transaction) => {
    const callerMember = await requireTeamMember(db, teamId, userId, transaction);
    const recipientMember = await findTeamMember(db, teamId, recipientId, transaction);
    const key = recipientMember && getThreadKey(callerMember, recipientMember);
    if (!key) {
      throw new AppError(
        'thread_not_allowed',
        `users ${userId} and ${recipientId} are not a coach and a player of team ${teamId}`,
      );
    }

    const [caller, recipient] = await Promise.all([
      requireDocument(db.doc(`users/${userId}`), userSchema, transaction),
      requireDocument(db.doc(`users/${recipientId}`), userSchema, transaction),
    ]);
    if (
      caller.blocked_user_ids.includes(recipientId) ||
      recipient.blocked_user_ids.includes(userId)
    ) {
      throw new AppError('member_blocked', `messages to user ${recipientId} are not accepted`);
    }

    const thread: DmThread = {
      ...key,
      id: getThreadId(key),
      last_message_at: null,
      last_message: null,
      unread_counts: {},
      unread_user_ids: [],
    };
    const reference = getThreadReference(db, thread.id);
    if (!(await transaction.get(reference)).exists) transaction.create(reference, thread);
    return { threadId: thread.id };
  });
}
