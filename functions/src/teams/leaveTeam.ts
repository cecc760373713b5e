import { memberSchema } from '@clubform/domain/documents/team';
import type { OperationInput } from '@clubform/domain/operations/operations';
import { teamSummarySchema, type TeamSummary } from '@clubform/domain/operations/teamOperations';
import { compact } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { enqueueDeletion, recordDeletion } from '../accounts/deletion/deletionRecords';
import { profileSchema } from '../accounts/syncProfile';
import type { BackendContext } from '../core/backendContext';
import { createNotFoundError, findDocument, listDocuments } from '../core/documents';
import { requireTeamMember } from '../core/membership';
import type { Caller } from '../core/operationHandler';
import {
  deleteMembership,
  getFormerMembershipReference,
  isOnlyCoach,
  recordFormerMembership,
  requireOtherCoach,
} from './memberships';

function findTeamSummary(db: Firestore, teamId: string): Promise<TeamSummary | null> {
  return findDocument(db.doc(`teams/${teamId}`), teamSummarySchema);
}

export async function leaveTeam(
  context: BackendContext,
  { userId }: Caller,
  { teamId, shouldDeleteContent }: OperationInput<'leaveTeam'>,
): Promise<null> {
  const { db } = context;
  const scope = { user_id: userId, team_id: teamId };

  await db.runTransaction(async (transaction) => {
    const member = await requireTeamMember(db, teamId, userId, transaction);
    if (member.role === 'coach') await requireOtherCoach(db, transaction, teamId, userId);

    deleteMembership(db, transaction, teamId, userId);
    if (shouldDeleteContent) recordDeletion(db, transaction, scope);
    else recordFormerMembership(db, transaction, teamId, userId);
  });
  if (shouldDeleteContent) await enqueueDeletion(context, scope);
  return null;
}

export async function listOnlyCoachTeams(
  { db }: BackendContext,
  { userId }: Caller,
): Promise<TeamSummary[]> {
  const user = await findDocument(db.doc(`users/${userId}`), profileSchema);
  const teams = (user?.team_ids ?? []).map(async (teamId) =>
    (await isOnlyCoach(db, teamId, userId)) ? findTeamSummary(db, teamId) : null,
  );
  return compact(await Promise.all(teams));
}

export async function listFormerTeams(
  { db }: BackendContext,
  { userId }: Caller,
): Promise<TeamSummary[]> {
  const memberships = await listDocuments(
    db.collection('former_memberships').where('user_id', '==', userId),
    memberSchema.pick({ team_id: true }),
  );
  return compact(await Promise.all(memberships.map(({ team_id }) => findTeamSummary(db, team_id))));
}

export async function deleteFormerTeamContent(
  context: BackendContext,
  { userId }: Caller,
  { teamId }: OperationInput<'deleteFormerTeamContent'>,
): Promise<null> {
  const { db } = context;
  const scope = { user_id: userId, team_id: teamId };

  await db.runTransaction(async (transaction) => {
    const membership = await transaction.get(getFormerMembershipReference(db, teamId, userId));
    if (!membership.exists) throw createNotFoundError();
    transaction.delete(membership.ref);
    recordDeletion(db, transaction, scope);
  });
  await enqueueDeletion(context, scope);
  return null;
}
