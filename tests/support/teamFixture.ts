import { randomUUID } from 'node:crypto';
import { buildMember, buildTeam, buildUser } from '../../dev/seed/documentBuilders';

/**
 * Stores two teams. The first has coach, secondCoach, player and teammate; the second has
 * outsider, its coach. removed is an account that is no longer in any team. Values are user ids.
 */
export async function createTeamFixture(db) {
  const suffix = randomUUID().slice(0, 8);
  const teamId = `team-${suffix}`;
  const otherTeamId = `other-team-${suffix}`;
  const batch = db.batch();

  function addUser(name, displayName, role, memberTeamId) {
    const id = `${name}-${suffix}`;
    const team_ids = memberTeamId ? [memberTeamId] : [];
    batch.set(
      db.doc(`users/${id}`),
      buildUser({ id, display_name: displayName, account_type: role, team_ids }),
    );
    if (memberTeamId) {
      batch.set(
        db.doc(`teams/${memberTeamId}/members/${id}`),
        buildMember({ team_id: memberTeamId, user_id: id, role, display_name: displayName }),
      );
    }
    return id;
  }

  const userIds = {
    coach: addUser('coach', 'Dana Kim', 'coach', teamId),
    secondCoach: addUser('second-coach', 'Omar Haddad', 'coach', teamId),
    player: addUser('player', 'Maya Ortiz', 'player', teamId),
    teammate: addUser('teammate', 'Jun Tanaka', 'player', teamId),
    outsider: addUser('outsider', 'Alex Moreau', 'coach', otherTeamId),
    removed: addUser('removed', 'Chris Novak', 'player', null),
  };
  batch.set(
    db.doc(`teams/${teamId}`),
    buildTeam({ id: teamId, created_by: userIds.coach, member_count: 4 }),
  );
  batch.set(
    db.doc(`teams/${otherTeamId}`),
    buildTeam({
      id: otherTeamId,
      name: 'Eastfield Tennis',
      sport: 'tennis',
      created_by: userIds.outsider,
    }),
  );
  await batch.commit();
  return { teamId, otherTeamId, ...userIds };
}
