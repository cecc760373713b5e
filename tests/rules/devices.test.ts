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
import { createTeamFixture } from '../support/teamFixture';

const { adminDb, team, getDb, getClientDb } = await createTeamRulesEnvironment();
const device = { user_id: team.player, push_token: 'token', platform: 'ios' };

const OTHERS = ['teammate', 'coach', 'outsider', 'removed', 'signedOut'];
const storeDevice = async () => (await adminDb.collection('devices').add(device)).path;
const createDevice = (db, fields = {}) =>
  setDoc(doc(db, `devices/${randomUUID()}`), { ...device, ...fields });

const OWNER_OPERATIONS = {
  create: (db) => createDevice(db),
  get: async (db) => getDoc(doc(db, await storeDevice())),
  list: (db) => getDocs(query(collection(db, 'devices'), where('user_id', '==', team.player))),
  'replacing the token': async (db) =>
    updateDoc(doc(db, await storeDevice()), { push_token: 'new' }),
  delete: async (db) => deleteDoc(doc(db, await storeDevice())),
};

describe.each(Object.entries(OWNER_OPERATIONS))('%s', (_name, runOperation) => {
  it('allows the owner', () => assertSucceeds(runOperation(getDb('player'))));

  it.each(OTHERS)('denies %s', (name) => assertFails(runOperation(getDb(name))));
});

it.each([{ platform: 'web' }, { push_token: '' }, { push_token: 7 }, { extra: true }])(
  'denies creating a device with %o',
  (fields) => assertFails(createDevice(getDb('player'), fields)),
);

it("denies taking over another user's device", async () =>
  assertFails(updateDoc(doc(getDb('teammate'), await storeDevice()), { user_id: team.teammate })));

it('denies assigning a device to another user', async () =>
  assertFails(updateDoc(doc(getDb('player'), await storeDevice()), { user_id: team.teammate })));

it('denies looking up a token', () =>
  assertFails(
    getDocs(query(collection(getDb('teammate'), 'devices'), where('push_token', '==', 'token'))),
  ));

it('denies a device from a session that was revoked', async () => {
  const { player } = await createTeamFixture(adminDb);
  await adminDb.doc(`users/${player}`).update({ min_auth_time_sec: Date.now() / 1000 });

  await assertFails(createDevice(getClientDb(player), { user_id: player }));
});
