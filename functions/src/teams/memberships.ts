import { userSchema, type Role, type User } from '@clubform/domain/documents/user';
import { AppError } from '@clubform/domain/errors';
import {
  FieldValue,
  type DocumentReference,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { requireDocument } from '../core/documents';
import { getMemberReference } from '../core/membership';

// A membership is stored in three documents, which change in one transaction: the member, the
// team's member_count and the user's team_ids. The count is incremented without being read, so
// that a class joining together does not contend for the team document.

export const MAX_TEAM_COUNT = 20;

export function requireUser(
  db: Firestore,
  transaction: Transaction,
  userId: string,
): Promise<User> {
  return requireDocument(db.doc(`users/${userId}`), userSchema, transaction);
}

/** Exists while a team keeps the content of a user who is no longer a member. */
export function getFormerMembershipReference(
  db: Firestore,
  teamId: string,
  userId: string,
): DocumentReference {
  return db.doc(`former_memberships/${teamId}_${userId}`);
}

export function addMembership(
  db: Firestore,
  transaction: Transaction,
  teamId: string,
  user: User,
  role: Role,
): void {
  if (user.team_ids.length >= MAX_TEAM_COUNT) {
    throw new AppError('team_limit_reached', `user ${user.id} is in ${MAX_TEAM_COUNT} teams`);
  }
  transaction.create(getMemberReference(db, teamId, user.id), {
    team_id: teamId,
    user_id: user.id,
    role,
    position: null,
    display_name: user.display_name,
    avatar_key: user.avatar_key,
    joined_at: FieldValue.serverTimestamp(),
  });
  transaction.update(db.doc(`teams/${teamId}`), { member_count: FieldValue.increment(1) });
  transaction.update(db.doc(`users/${user.id}`), { team_ids: FieldValue.arrayUnion(teamId) });
  transaction.delete(getFormerMembershipReference(db, teamId, user.id));
}

/** Leaves member_count unchanged: a commit allows only 500 increments of one document. */
export function revokeTeamAccess(
  db: Firestore,
  transaction: Transaction,
  teamId: string,
  userId: string,
): void {
  transaction.delete(getMemberReference(db, teamId, userId));
  transaction.update(db.doc(`users/${userId}`), { team_ids: FieldValue.arrayRemove(teamId) });
}

export function deleteMembership(
  db: Firestore,
  transaction: Transaction,
  teamId: string,
  userId: string,
): void {
  revokeTeamAccess(db, transaction, teamId, userId);
  transaction.update(db.doc(`teams/${teamId}`), { member_count: FieldValue.increment(-1) });
}

export function recordFormerMembership(
  db: Firestore,
  transaction: Transaction,
  teamId: string,
  userId: string,
): void {
  transaction.set(getFormerMembershipReference(db, teamId, userId), {
    team_id: teamId,
    user_id: userId,
  });
}

export async function isOnlyCoach(
  db: Firestore,
  teamId: string,
  userId: string,
  transaction?: Transaction,
): Promise<boolean> {
  const query = db.collection(`teams/${teamId}/members`).where('role', '==', 'coach').limit(2);
  const coaches = await (transaction ? transaction.get(query) : query.get());
  return coaches.size === 1 && coaches.docs[0]?.id === userId;
}

/** The transaction locks the other coach's membership, so two coaches cannot both leave. */
export async function requireOtherCoach(
  db: Firestore,
  transaction: Transaction,
  teamId: string,
  userId: string,
): Promise<void> {
  if (await isOnlyCoach(db, teamId, userId, transaction)) {
    throw new AppError('only_coach', `user ${userId} is the only coach of team ${teamId}`);
  }
}
