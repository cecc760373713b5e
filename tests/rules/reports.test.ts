import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { Timestamp } from 'firebase-admin/firestore';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  orderBy,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { describe, expect, it } from 'vitest';
import { createTeamRulesEnvironment } from '../support/rulesEnvironment';

const { adminDb, team, getDb } = await createTeamRulesEnvironment();
const NON_COACHES = ['player', 'teammate', 'outsider', 'removed', 'signedOut'];

const report = { team_id: team.teamId, reporter_id: team.teammate, status: 'open' };
for (const name of ['player', 'coach']) {
  await adminDb
    .doc(`reports/about-${name}`)
    .set({ ...report, reported_user_id: team[name], created_at: Timestamp.now() });
}

function listReports(caller, excludedUserId = team[caller] ?? team.player) {
  return getDocs(
    query(
      collection(getDb(caller), 'reports'),
      where('team_id', '==', team.teamId),
      where('status', '==', 'open'),
      where('reported_user_id', '!=', excludedUserId),
      orderBy('created_at', 'desc'),
    ),
  );
}

describe('reading reports', () => {
  it('allows a coach to get a report about a player', async () => {
    await assertSucceeds(getDoc(doc(getDb('coach'), 'reports/about-player')));
  });

  it.each(NON_COACHES)('denies %s getting a report', async (caller) => {
    await assertFails(getDoc(doc(getDb(caller), 'reports/about-player')));
  });

  it.each(NON_COACHES)('denies %s listing reports', async (caller) => {
    await assertFails(listReports(caller));
  });

  it('allows another coach to get a report about a coach', async () => {
    await assertSucceeds(getDoc(doc(getDb('secondCoach'), 'reports/about-coach')));
  });

  it('denies a coach getting a report about themselves', async () => {
    await assertFails(getDoc(doc(getDb('coach'), 'reports/about-coach')));
  });

  it('lists for a coach only the reports about others', async () => {
    const snapshot = await listReports('coach');

    expect(snapshot.docs.map(({ id }) => id)).toEqual(['about-player']);
  });

  it('denies a coach a list that could include reports about themselves', async () => {
    await assertFails(listReports('coach', team.player));
  });
});

describe.each(['coach', ...NON_COACHES])('writing reports as %s', (caller) => {
  it('denies creation', async () => {
    await assertFails(setDoc(doc(getDb(caller), 'reports/forged'), report));
  });

  it('denies an update', async () => {
    await assertFails(updateDoc(doc(getDb(caller), 'reports/about-player'), { status: 'removed' }));
  });

  it('denies deletion', async () => {
    await assertFails(deleteDoc(doc(getDb(caller), 'reports/about-player')));
  });
});
