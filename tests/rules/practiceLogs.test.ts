import { randomUUID } from 'node:crypto';
import { formatCalendarDate } from '@clubform/domain/dates';
import { MAX_PRACTICE_MINUTES, MAX_PRACTICE_NOTE_LENGTH } from '@clubform/domain/limits';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { addDays } from 'date-fns';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { describe, expect, it } from 'vitest';
import { createPracticeLog } from '@/services/growth/practiceLogWrites';
import { buildPracticeLog } from '../../dev/seed/documentBuilders';
import { createTeamRulesEnvironment } from '../support/rulesEnvironment';

const { adminDb, team, getDb } = await createTeamRulesEnvironment();
const OWNERSHIP = { team_id: team.teamId, user_id: team.player };
const NON_READERS = ['teammate', 'outsider', 'removed', 'signedOut'];
const NON_OWNERS = ['coach', ...NON_READERS];

async function storeDocument(collectionId, overrides = {}) {
  const log = buildPracticeLog({ ...OWNERSHIP, ...overrides });
  await adminDb.doc(`${collectionId}/${log.id}`).set(log);
  return `${collectionId}/${log.id}`;
}

function createLog(caller, fields = {}) {
  const id = randomUUID();
  const log = buildPracticeLog({ id, ...OWNERSHIP, created_at: serverTimestamp(), ...fields });
  return setDoc(doc(getDb(caller), 'practice_logs', id), log);
}

describe.each(['practice_logs', 'practice_summaries'])('reading %s', (collectionId) => {
  function listDocuments(caller, filters) {
    const constraints = Object.entries(filters).map(([field, value]) => where(field, '==', value));
    return getDocs(query(collection(getDb(caller), collectionId), ...constraints));
  }

  it.each(['player', 'coach'])('allows %s a get', async (caller) => {
    await assertSucceeds(getDoc(doc(getDb(caller), await storeDocument(collectionId))));
  });

  it.each(NON_READERS)('denies %s a get', async (caller) => {
    await assertFails(getDoc(doc(getDb(caller), await storeDocument(collectionId))));
  });

  it.each(['player', 'coach'])("allows %s the player's list", async (caller) => {
    await assertSucceeds(listDocuments(caller, OWNERSHIP));
  });

  it.each(NON_READERS)("denies %s the player's list", async (caller) => {
    await assertFails(listDocuments(caller, OWNERSHIP));
  });

  it("allows a coach the team's list", async () => {
    await assertSucceeds(listDocuments('coach', { team_id: team.teamId }));
  });

  it("denies a player the team's list", async () => {
    await assertFails(listDocuments('player', { team_id: team.teamId }));
  });

  it('denies a removed member their own document', async () => {
    const path = await storeDocument(collectionId, { user_id: team.removed });

    await assertFails(getDoc(doc(getDb('removed'), path)));
  });
});

describe('creating a log', () => {
  it.each([
    ['the minimum minutes', { minutes: 1 }],
    ['the maximum minutes', { minutes: MAX_PRACTICE_MINUTES }],
    ['the longest note', { note: '🏀'.repeat(MAX_PRACTICE_NOTE_LENGTH) }],
  ])('allows %s', async (_name, fields) => {
    await assertSucceeds(createLog('player', fields));
  });

  it.each(NON_OWNERS)("denies %s a log in the player's name", async (caller) => {
    await assertFails(createLog(caller));
  });

  it.each([
    ['0 minutes', { minutes: 0 }],
    ['too many minutes', { minutes: MAX_PRACTICE_MINUTES + 1 }],
    ['fractional minutes', { minutes: 1.5 }],
    ['an over-length note', { note: 'a'.repeat(MAX_PRACTICE_NOTE_LENGTH + 1) }],
    ['a future date', { practiced_on: formatCalendarDate(addDays(new Date(), 3)) }],
    ['a date that does not exist', { practiced_on: '2026-02-30' }],
    ['another team', { team_id: team.otherTeamId }],
    ['a video reference', { video_id: 'video' }],
    ['a forged creation time', { created_at: new Date(0) }],
    ['an extra field', { score: 100 }],
  ])('denies %s', async (_name, fields) => {
    await assertFails(createLog('player', fields));
  });

  it('stores one log when the app repeats the creation', async () => {
    const identity = { id: randomUUID(), ...OWNERSHIP };
    const entry = { practiced_on: '2026-01-05', minutes: 30, note: null };

    await createPracticeLog(getDb('player'), identity, entry);
    await createPracticeLog(getDb('player'), identity, { ...entry, minutes: 45 });

    expect((await adminDb.doc(`practice_logs/${identity.id}`).get()).get('minutes')).toBe(45);
  });
});

describe('changing a log', () => {
  async function getReference(caller) {
    return doc(getDb(caller), await storeDocument('practice_logs'));
  }

  it('allows the owner an edit', async () => {
    await assertSucceeds(updateDoc(await getReference('player'), { minutes: 15 }));
  });

  it('denies the owner a change of user_id', async () => {
    await assertFails(updateDoc(await getReference('player'), { user_id: team.teammate }));
  });

  it('allows the owner a deletion', async () => {
    await assertSucceeds(deleteDoc(await getReference('player')));
  });

  it.each(NON_OWNERS)('denies %s an edit', async (caller) => {
    await assertFails(updateDoc(await getReference(caller), { minutes: 15 }));
  });

  it.each(NON_OWNERS)('denies %s a deletion', async (caller) => {
    await assertFails(deleteDoc(await getReference(caller)));
  });
});

it.each(['player', ...NON_OWNERS])('denies %s writing a summary', async (caller) => {
  await assertFails(
    setDoc(doc(getDb(caller), await storeDocument('practice_summaries')), OWNERSHIP),
  );
});
