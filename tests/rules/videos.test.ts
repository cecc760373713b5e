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
import { createTeamRulesEnvironment, MEMBERS, NON_MEMBERS } from '../support/rulesEnvironment';

const { adminDb, team, getDb } = await createTeamRulesEnvironment();
const TEAM_COLLECTIONS = ['videos', 'analyses'];
const PRIVATE_COLLECTIONS = ['media', 'video_deletions'];

const fields = { team_id: team.teamId, owner_id: team.player, status: 'failed', score: null };
for (const name of [...TEAM_COLLECTIONS, ...PRIVATE_COLLECTIONS]) {
  await adminDb.doc(`${name}/clip`).set(fields);
  await adminDb.doc(`${name}/left-behind`).set({ ...fields, owner_id: team.removed });
}

function listDocuments(caller, name, field = 'team_id', value = team.teamId) {
  return getDocs(query(collection(getDb(caller), name), where(field, '==', value)));
}

describe.each(TEAM_COLLECTIONS)('reading %s', (name) => {
  it.each(MEMBERS)('allows %s to get one', async (caller) => {
    await assertSucceeds(getDoc(doc(getDb(caller), `${name}/clip`)));
  });

  it.each(MEMBERS)("allows %s to list the team's", async (caller) => {
    await assertSucceeds(listDocuments(caller, name));
  });

  it.each(NON_MEMBERS)('denies %s getting one', async (caller) => {
    await assertFails(getDoc(doc(getDb(caller), `${name}/clip`)));
  });

  it.each(NON_MEMBERS)("denies %s listing the team's", async (caller) => {
    await assertFails(listDocuments(caller, name));
  });

  it('denies a removed member getting their own', async () => {
    await assertFails(getDoc(doc(getDb('removed'), `${name}/left-behind`)));
  });

  it('denies a list that is not filtered by team', async () => {
    await assertFails(listDocuments('teammate', name, 'owner_id', team.player));
  });
});

describe.each(PRIVATE_COLLECTIONS)('reading %s', (name) => {
  it.each([...MEMBERS, ...NON_MEMBERS])('denies %s getting one', async (caller) => {
    await assertFails(getDoc(doc(getDb(caller), `${name}/clip`)));
  });

  it.each(MEMBERS)("denies %s listing the team's", async (caller) => {
    await assertFails(listDocuments(caller, name));
  });
});

describe.each([...TEAM_COLLECTIONS, ...PRIVATE_COLLECTIONS])('writing %s', (name) => {
  describe.each([...MEMBERS, ...NON_MEMBERS])('as %s', (caller) => {
    it('denies creating', async () => {
      const forged = { ...fields, owner_id: team[caller] ?? team.player };
      await assertFails(setDoc(doc(getDb(caller), `${name}/forged`), forged));
    });

    it('denies changing the score or status', async () => {
      await assertFails(
        updateDoc(doc(getDb(caller), `${name}/clip`), { score: 100, status: 'analyzed' }),
      );
    });

    it('denies deleting', async () => {
      await assertFails(deleteDoc(doc(getDb(caller), `${name}/clip`)));
    });
  });
});
