import { randomUUID } from 'node:crypto';
import { MAX_MESSAGE_LENGTH } from '@clubform/domain/limits';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  and,
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  or,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';
import { describe, expect, it } from 'vitest';
import { createRulesEnvironment } from '../support/rulesEnvironment';
import { createTextCases } from '../support/textCases';
import { createThreadFixture } from '../support/threadFixture';

const { adminDb, getClientDb } = await createRulesEnvironment();
const shared = await createThreadFixture(adminDb);
const storedMessage = await shared.addMessage(shared.coach);
const threadPath = `dm_threads/${shared.threadId}`;
const messagePath = `${threadPath}/dm_messages/${storedMessage.id}`;

const PARTICIPANTS = ['coach', 'player'];
const OTHERS = ['secondCoach', 'teammate', 'outsider', 'removed', 'signedOut'];
const getDb = (name, fixture = shared) => getClientDb(fixture[name] ?? null);

function sendMessage(name, fields = {}, fixture = shared) {
  const id = randomUUID();
  return setDoc(doc(getDb(name, fixture), `dm_threads/${fixture.threadId}/dm_messages/${id}`), {
    id,
    thread_id: fixture.threadId,
    sender_id: fixture[name] ?? fixture.player,
    body: 'Got it, thanks!',
    image_key: null,
    read_at: null,
    created_at: serverTimestamp(),
    ...fields,
  });
}

const READS = {
  'the thread': (db, threadId) => getDoc(doc(db, `dm_threads/${threadId}`)),
  'the message list': (db, threadId) =>
    getDocs(collection(db, `dm_threads/${threadId}/dm_messages`)),
  'one message': (db, threadId) =>
    getDoc(doc(db, `dm_threads/${threadId}/dm_messages/${storedMessage.id}`)),
};

describe.each(Object.entries(READS))('reading %s', (_name, read) => {
  it.each(PARTICIPANTS)('allows %s', (name) => assertSucceeds(read(getDb(name), shared.threadId)));

  it.each(OTHERS)('denies %s', (name) => assertFails(read(getDb(name), shared.threadId)));

  it('denies a participant who was removed from the team', async () => {
    const fixture = await createThreadFixture(adminDb);
    await adminDb.doc(`teams/${fixture.teamId}/members/${fixture.player}`).delete();

    await assertFails(read(getDb('player', fixture), fixture.threadId));
  });

  it('allows the participant who remains in the team', async () => {
    const fixture = await createThreadFixture(adminDb);
    await adminDb.doc(`teams/${fixture.teamId}/members/${fixture.player}`).delete();

    await assertSucceeds(read(getDb('coach', fixture), fixture.threadId));
  });
});

describe('listing threads', () => {
  const isInTeam = where('team_id', '==', shared.teamId);
  const listThreads = (name, filter) =>
    getDocs(query(collection(getDb(name), 'dm_threads'), filter));

  it.each(PARTICIPANTS)('returns the threads of %s', async (name) => {
    const isParticipant = or(
      where('coach_id', '==', shared[name]),
      where('player_id', '==', shared[name]),
    );

    const snapshot = await listThreads(name, and(isInTeam, isParticipant));

    expect(snapshot.docs.map(({ id }) => id)).toEqual([shared.threadId]);
  });

  it("denies a coach all of the team's threads", () => assertFails(listThreads('coach', isInTeam)));

  it("denies another coach a player's threads", () =>
    assertFails(
      listThreads('secondCoach', and(isInTeam, where('player_id', '==', shared.player))),
    ));

  it('denies a query across all messages', () =>
    assertFails(getDocs(collectionGroup(getDb('coach'), 'dm_messages'))));
});

describe.each(PARTICIPANTS)('server-only writes by %s', (name) => {
  it('denies creating a thread', () => {
    const id = `${shared.teamId}_${shared.coach}_${shared.teammate}`;
    const thread = {
      id,
      team_id: shared.teamId,
      coach_id: shared.coach,
      player_id: shared.teammate,
    };
    return assertFails(setDoc(doc(getDb(name), `dm_threads/${id}`), thread));
  });

  it('denies changing unread counts', () =>
    assertFails(updateDoc(doc(getDb(name), threadPath), { unread_counts: {} })));

  it('denies deleting the thread', () => assertFails(deleteDoc(doc(getDb(name), threadPath))));

  it('denies writing a read receipt', () =>
    assertFails(updateDoc(doc(getDb(name), messagePath), { read_at: serverTimestamp() })));

  it('denies editing a message', () =>
    assertFails(updateDoc(doc(getDb(name), messagePath), { body: 'Edited' })));

  it('denies deleting a message', () => assertFails(deleteDoc(doc(getDb(name), messagePath))));
});

describe('sending a message', () => {
  it.each(PARTICIPANTS)('allows %s', (name) => assertSucceeds(sendMessage(name)));

  it.each(OTHERS)('denies %s', (name) => assertFails(sendMessage(name)));

  it('denies a thread that does not exist', () =>
    assertFails(
      sendMessage(
        'player',
        {},
        { ...shared, threadId: `${shared.teamId}_${shared.teammate}_${shared.player}` },
      ),
    ));

  it.each([
    ["the other participant's sender_id", { sender_id: shared.coach }],
    ['another thread_id', { thread_id: 'other' }],
    ['another id', { id: 'other' }],
    ['a read_at', { read_at: serverTimestamp() }],
    ['a client time', { created_at: Timestamp.fromMillis(0) }],
    ['an extra field', { is_coach: true }],
    ['neither text nor image', { body: null }],
    ['a body that is not a string', { body: 7 }],
  ])('denies %s', (_name, fields) => assertFails(sendMessage('player', fields)));

  it.each(createTextCases(MAX_MESSAGE_LENGTH))(
    'validates a body of $name as $isValid',
    async ({ text, isValid }) => {
      await (isValid ? assertSucceeds : assertFails)(sendMessage('player', { body: text }));
    },
  );

  describe.each([
    [
      'the player was removed',
      (thread) => adminDb.doc(`teams/${thread.teamId}/members/${thread.player}`).delete(),
    ],
    [
      'the coach was removed',
      (thread) => adminDb.doc(`teams/${thread.teamId}/members/${thread.coach}`).delete(),
    ],
    [
      'the player became a coach',
      (thread) =>
        adminDb.doc(`teams/${thread.teamId}/members/${thread.player}`).update({ role: 'coach' }),
    ],
    [
      'the coach became a player',
      (thread) =>
        adminDb.doc(`teams/${thread.teamId}/members/${thread.coach}`).update({ role: 'player' }),
    ],
    [
      'the player blocked the coach',
      (thread) =>
        adminDb.doc(`users/${thread.player}`).update({ blocked_user_ids: [thread.coach] }),
    ],
    [
      'the coach blocked the player',
      (thread) =>
        adminDb.doc(`users/${thread.coach}`).update({ blocked_user_ids: [thread.player] }),
    ],
  ])('after %s', (_name, closeThread) => {
    it.each(PARTICIPANTS)('denies %s', async (name) => {
      const fixture = await createThreadFixture(adminDb);
      await closeThread(fixture);

      await assertFails(sendMessage(name, {}, fixture));
    });
  });
});

describe('sending an image', () => {
  async function sendImage(mediaFields) {
    const key = randomUUID();
    await adminDb.doc(`media/${key}`).set({
      key,
      kind: 'message_image',
      owner_id: shared.player,
      team_id: shared.teamId,
      thread_id: shared.threadId,
      status: 'ready',
      ...mediaFields,
    });
    return sendMessage('player', { body: null, image_key: key });
  }

  it("allows the sender's finished upload to this thread", () => assertSucceeds(sendImage({})));

  it.each([
    ["another user's image", { owner_id: shared.coach }],
    ["another thread's image", { thread_id: 'other' }],
    ['an avatar', { kind: 'avatar' }],
    ['an unfinished upload', { status: 'uploading' }],
  ])('denies %s', (_name, mediaFields) => assertFails(sendImage(mediaFields)));

  it('denies an unknown key', () => assertFails(sendMessage('player', { image_key: 'unknown' })));
});
