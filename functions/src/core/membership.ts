import { memberSchema, type Member } from '@clubform/domain/documents/team';
import { AppError } from '@clubform/domain/errors';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { findDocument, requireDocument } from './documents';

export function getMemberReference(
  db: Firestore,
  teamId: string,
  userId: string,
): DocumentReference {
  return db.doc(`teams/${teamId}/members/${userId}`);
}

export function findTeamMember(
  db: Firestore,
  teamId: string,
  userId: string,
  transaction?: Transaction,
): Promise<Member | null> {
  return findDocument(getMemberReference(db, teamId, userId), memberSchema, transaction);
}

/** Throws not_found for a non-member, so that a team's existence is not revealed. */
export function requireTeamMember(
  db: Firestore,
  teamId: string,
  userId: string,
  transaction?: Transaction,
): Promise<Member> {
  return requireDocument(getMemberReference(db, teamId, userId), memberSchema, transaction);
}

export async function requireTeamCoach(
  db: Firestore,
  teamId: string,
  userId: string,
  transaction?: Transaction,
): Promise<Member> {
  const member = await requireTeamMember(db, teamId, userId, transaction);
  if (member.role !== 'coach') {
    throw new AppError('coach_only', `user ${userId} has role ${member.role}: expected coach`);
  }
  return member;
}
