import { MAX_POSITION_LENGTH } from '@clubform/domain/limits';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { describe, it } from 'vitest';
import { createTeamRulesEnvironment, MEMBERS, NON_MEMBERS } from '../support/rulesEnvironment';
import { createTextCases } from '../support/textCases';

const { adminDb, team, getDb } = await createTeamRulesEnvironment();
const CALLERS = [...MEMBERS, ...NON_MEMBERS];

const teamPath = `teams/${team.teamId}`;
const playerPath = `${teamPath}/members/${team.player}`;
const invitePath = `team_invites/${team.teamId}`;
await adminDb
  .doc(invitePath)
  .set({ team_id: team.teamId, invite_code: 'K7MQ4XPA', code_expires_at: null });

const getReference = (caller, path) => doc(getDb(caller), path);

describe('teams', () => {
  it.each(MEMBERS)('allows %s reading the team', async (caller) => {
    await assertSucceeds(getDoc(getReference(caller, teamPath)));
  });

  it.each(NON_MEMBERS)('denies %s reading the team', async (caller) => {
    await assertFails(getDoc(getReference(caller, teamPath)));
  });

  it.each(CALLERS)('denies %s listing teams', async (caller) => {
    await assertFails(getDocs(collection(getDb(caller), 'teams')));
  });

  it.each(CALLERS)('denies %s every write', async (caller) => {
    await assertFails(setDoc(getReference(caller, 'teams/new-team'), { name: 'New' }));
    await assertFails(updateDoc(getReference(caller, teamPath), { name: 'Renamed' }));
    await assertFails(deleteDoc(getReference(caller, teamPath)));
  });
});

describe('members', () => {
  it.each(MEMBERS)('allows %s reading and listing members', async (caller) => {
    await assertSucceeds(getDoc(getReference(caller, playerPath)));
    await assertSucceeds(getDocs(collection(getDb(caller), teamPath, 'members')));
  });

  it.each(NON_MEMBERS)('denies %s reading and listing members', async (caller) => {
    await assertFails(getDoc(getReference(caller, playerPath)));
    await assertFails(getDocs(collection(getDb(caller), teamPath, 'members')));
  });

  it.each(CALLERS)('denies %s listing members across teams', async (caller) => {
    await assertFails(getDocs(collectionGroup(getDb(caller), 'members')));
  });

  it.each(['outsider', 'removed'])('denies %s adding themselves', async (caller) => {
    const reference = getReference(caller, `${teamPath}/members/${team[caller]}`);

    await assertFails(setDoc(reference, { position: null }));
  });

  it.each(CALLERS)("denies %s changing the player's role", async (caller) => {
    await assertFails(updateDoc(getReference(caller, playerPath), { role: 'coach' }));
  });

  it.each(CALLERS)("denies %s deleting the player's membership", async (caller) => {
    await assertFails(deleteDoc(getReference(caller, playerPath)));
  });

  it.each(CALLERS.filter((caller) => caller !== 'player'))(
    "denies %s changing the player's position",
    async (caller) => {
      await assertFails(updateDoc(getReference(caller, playerPath), { position: 'Bench' }));
    },
  );

  it.each(['display_name', 'avatar_key', 'user_id', 'team_id', 'badge'])(
    'denies a member setting their own %s along with a position',
    async (field) => {
      const fields = { position: 'Guard', [field]: 'forged' };

      await assertFails(updateDoc(getReference('player', playerPath), fields));
    },
  );

  it.each([...createTextCases(MAX_POSITION_LENGTH), { name: 'null', text: null, isValid: true }])(
    'validates a position of $name as $isValid',
    async ({ text, isValid }) => {
      const update = updateDoc(getReference('player', playerPath), { position: text });

      await (isValid ? assertSucceeds : assertFails)(update);
    },
  );
});

describe('team_invites', () => {
  it.each(['coach', 'secondCoach'])('allows %s reading the code', async (caller) => {
    await assertSucceeds(getDoc(getReference(caller, invitePath)));
  });

  it.each(['player', ...NON_MEMBERS])('denies %s reading the code', async (caller) => {
    await assertFails(getDoc(getReference(caller, invitePath)));
  });

  it.each(CALLERS)('denies %s listing codes', async (caller) => {
    await assertFails(getDocs(collection(getDb(caller), 'team_invites')));
  });

  it.each(CALLERS)('denies %s every write', async (caller) => {
    const fields = { invite_code: 'AAAA2222' };

    await assertFails(setDoc(getReference(caller, 'team_invites/new-team'), fields));
    await assertFails(updateDoc(getReference(caller, invitePath), fields));
    await assertFails(deleteDoc(getReference(caller, invitePath)));
  });
});
