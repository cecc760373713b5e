import { randomUUID } from 'node:crypto';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { describe, it } from 'vitest';
import { createTeamRulesEnvironment } from '../support/rulesEnvironment';

const { adminDb, team, getDb } = await createTeamRulesEnvironment();

const OTHERS = ['teammate', 'coach', 'outsider', 'removed', 'signedOut'];

function buildNotification(userId = team.player) {
  return { user_id: userId, team_id: team.teamId, title: 'Dana Kim', is_read: false };
}

async function storeNotification(userId = team.player) {
  return (await adminDb.collection('notifications').add(buildNotification(userId))).path;
}

const OWNER_OPERATIONS = {
  get: (db, path) => getDoc(doc(db, path)),
  'marking as read': (db, path) => updateDoc(doc(db, path), { is_read: true }),
  list: (db, _path, userId) =>
    getDocs(
      query(
        collection(db, 'notifications'),
        where('user_id', '==', userId),
        where('team_id', '==', team.teamId),
      ),
    ),
};

describe.each(Object.entries(OWNER_OPERATIONS))('%s', (_name, runOperation) => {
  it('allows the owner', async () =>
    assertSucceeds(runOperation(getDb('player'), await storeNotification(), team.player)));

  it.each(OTHERS)('denies %s', async (name) =>
    assertFails(runOperation(getDb(name), await storeNotification(), team.player)),
  );

  it('denies an owner who was removed from the team', async () =>
    assertFails(
      runOperation(getDb('removed'), await storeNotification(team.removed), team.removed),
    ));
});

describe('server-only writes', () => {
  it.each(['player', ...OTHERS])('denies creation by %s', (name) =>
    assertFails(setDoc(doc(getDb(name), `notifications/${randomUUID()}`), buildNotification())),
  );

  it.each([{ title: 'Forged' }, { user_id: team.teammate }, { is_read: 'yes' }])(
    'denies the owner writing %o',
    async (fields) =>
      assertFails(updateDoc(doc(getDb('player'), await storeNotification()), fields)),
  );

  it('denies the owner deleting', async () =>
    assertFails(deleteDoc(doc(getDb('player'), await storeNotification()))));
});
