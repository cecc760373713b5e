import {
  reactionSchema,
  ZERO_FEEDBACK_COUNTS,
  type FeedbackCounts,
  type Reaction,
  type ReactionKind,
  type TargetType,
} from '@clubform/domain/documents/feedback';
import { idSchema } from '@clubform/domain/fields';
import { chunk, isEqual, mapValues } from 'es-toolkit';
import type { Query, Transaction } from 'firebase-admin/firestore';
import type { BackendContext } from '../core/backendContext';
import { listDocuments } from '../core/documents';
import { createFeedbackQuery, getTargetReference } from './feedbackQueries';

// Firestore's limit on the values of one "in" filter.
const MAX_IN_FILTER_SIZE = 30;
// Simultaneous reactions contend for one target document; the SDK's default is 5 attempts.
const MAX_TRANSACTION_ATTEMPT_COUNT = 10;

function summarizeReactions(reactions: Reaction[]): Omit<FeedbackCounts, 'comment_count'> {
  const listUserIds = (kind: ReactionKind): string[] =>
    reactions.filter((reaction) => reaction.kind === kind).map((reaction) => reaction.user_id);
  const zeroCounts = ZERO_FEEDBACK_COUNTS.reaction_counts;
  return {
    reactor_ids: mapValues(zeroCounts, (_, kind: ReactionKind) => listUserIds(kind)),
    reaction_counts: mapValues(zeroCounts, (_, kind: ReactionKind) => listUserIds(kind).length),
  };
}

async function hasCoachComment(
  transaction: Transaction,
  comments: Query,
  teamId: string,
): Promise<boolean> {
  const coaches = await comments.firestore
    .collection(`teams/${teamId}/members`)
    .where('role', '==', 'coach')
    .select()
    .get();
  const coachIds = coaches.docs.map((coach) => coach.id);
  for (const authorIds of chunk(coachIds, MAX_IN_FILTER_SIZE)) {
    const matches = await transaction.get(comments.where('author_id', 'in', authorIds).limit(1));
    if (!matches.empty) return true;
  }
  return false;
}

/**
 * Recomputes the counts of a post or video, and a video's has_coach_comment, from the stored
 * comments and reactions. The result depends on no event, so calls may repeat in any order.
 */
export async function recountFeedback(
  { db }: BackendContext,
  targetType: TargetType,
  targetId: string,
): Promise<void> {
  const comments = createFeedbackQuery(db, 'comments', targetType, targetId);
  const reactions = createFeedbackQuery(db, 'reactions', targetType, targetId);

  await db.runTransaction(
    async (transaction) => {
      const target = await transaction.get(getTargetReference(db, targetType, targetId));
      if (!target.exists) return;

      const teamId = idSchema.parse(target.get('team_id'));
      const fields = {
        ...summarizeReactions(await listDocuments(reactions, reactionSchema, transaction)),
        comment_count: (await transaction.get(comments.count())).data().count,
        ...(targetType === 'video' && {
          has_coach_comment: await hasCoachComment(transaction, comments, teamId),
        }),
      };
      // In a burst, the first recount covers the others, which then take no write lock.
      const isCurrent = Object.entries(fields).every(([name, value]) =>
        isEqual(target.get(name), value),
      );
      if (!isCurrent) transaction.update(target.ref, fields);
    },
    { maxAttempts: MAX_TRANSACTION_ATTEMPT_COUNT },
  );
}
