import { writeInviteCode } from '../../functions/src/teams/inviteCodes';
import { createTeamFixture } from './teamFixture';
import { createTestBackend } from './testBackend';

export const INVITE_CODE = 'K7MQ4XPA';

export async function createTeamBackend() {
  const backend = createTestBackend();
  const { db } = backend;
  const team = await createTeamFixture(db);
  const batch = db.batch();
  writeInviteCode(db, batch, team.teamId, INVITE_CODE, null);
  await batch.commit();

  const readDocument = async (path) => (await db.doc(path).get()).data();
  return {
    ...backend,
    ...team,
    readDocument,
    /** Calls an operation on the fixture's team as the user with the given fixture name. */
    callAs: (caller, name, input = {}) =>
      backend.callOperation(team[caller] ?? null, name, { teamId: team.teamId, ...input }),
    /** The three stored parts of a membership. */
    readMembership: async (userId, teamId = team.teamId) => ({
      role: (await readDocument(`teams/${teamId}/members/${userId}`))?.role,
      isInTeamIds: (await readDocument(`users/${userId}`)).team_ids.includes(teamId),
      memberCount: (await readDocument(`teams/${teamId}`))?.member_count,
    }),
    countCoaches: async () =>
      (await db.collection(`teams/${team.teamId}/members`).where('role', '==', 'coach').get()).size,
  };
}
