import type { Role } from '@clubform/domain/documents/user';
import type { Sport } from '@clubform/domain/sports';
import type { BackendDependencies } from '../../functions/src/core/backendContext';
import { writeInviteCode } from '../../functions/src/teams/inviteCodes';
import { TEST_PASSWORD } from '../testLogins';
import { buildMember, buildTeam, buildUser } from './documentBuilders';

export const DEMO_TEAM_ID = 'demo-northside';
export const OTHER_DEMO_TEAM_ID = 'demo-eastfield';
export const DEMO_INVITE_CODE = 'K7MQ4XPA';

interface DemoTeam {
  id: string;
  name: string;
  sport: Sport;
  inviteCode: string;
  /** The coach first. A member's id and email address derive from their first name. */
  members: [displayName: string, position: string][];
}

const DEMO_TEAMS: DemoTeam[] = [
  {
    id: DEMO_TEAM_ID,
    name: 'Northside Basketball',
    sport: 'basketball',
    inviteCode: DEMO_INVITE_CODE,
    members: [
      ['Dana Kim', 'Head coach'],
      ['Maya Ortiz', 'Guard'],
      ['Jun Tanaka', 'Forward'],
      ['Priya Nair', 'Center'],
      ['Leo Martin', 'Guard'],
    ],
  },
  {
    id: OTHER_DEMO_TEAM_ID,
    name: 'Eastfield Tennis',
    sport: 'tennis',
    inviteCode: 'E8TN5RWD',
    members: [
      ['Sofia Rossi', 'Head coach'],
      ['Alex Moreau', 'Singles'],
    ],
  },
];

async function seedTeam({ db, auth }: BackendDependencies, team: DemoTeam): Promise<void> {
  const batch = db.batch();
  for (const [index, [display_name, position]] of team.members.entries()) {
    const firstName = display_name.toLowerCase().replace(/ .*/, '');
    const id = `demo-${firstName}`;
    const role: Role = index === 0 ? 'coach' : 'player';
    const email = `${firstName}@clubform.test`;
    await auth.createUser({ uid: id, email, password: TEST_PASSWORD, emailVerified: true });
    batch.set(
      db.doc(`users/${id}`),
      buildUser({ id, display_name, account_type: role, team_ids: [team.id] }),
    );
    batch.set(
      db.doc(`teams/${team.id}/members/${id}`),
      buildMember({ team_id: team.id, user_id: id, role, display_name, position }),
    );
    if (role === 'coach') {
      const { name, sport, members } = team;
      batch.set(
        db.doc(`teams/${team.id}`),
        buildTeam({ id: team.id, name, sport, member_count: members.length, created_by: id }),
      );
    }
  }
  writeInviteCode(db, batch, team.id, team.inviteCode, null);
  await batch.commit();
}

export async function seedTeams(backend: BackendDependencies): Promise<void> {
  for (const team of DEMO_TEAMS) await seedTeam(backend, team);
}
