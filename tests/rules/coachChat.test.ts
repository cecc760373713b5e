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
const OTHER_CALLERS = ['teammate', 'coach', 'outsider', 'removed', 'signedOut'];

describe.each(['coach_sessions', 'coach_messages'])('%s', async (collectionId) => {
  const path = `${collectionId}/of-player`;
  const removedMemberPath = `${collectionId}/of-removed`;
  const data = { analysis_id: 'video', team_id: team.teamId, user_id: team.player };
  await adminDb.doc(path).set(data);
  await adminDb.doc(removedMemberPath).set({ ...data, user_id: team.removed });

  function listAs(caller, filters) {
    const constraints = Object.entries(filters).map(([field, value]) => where(field, '==', value));
    return getDocs(query(collection(getDb(caller), collectionId), ...constraints));
  }

  it('allows its user to get it', async () => {
    await assertSucceeds(getDoc(doc(getDb('player'), path)));
  });

  it('allows its user to list their own', async () => {
    await assertSucceeds(listAs('player', data));
  });

  it.each(OTHER_CALLERS)('denies a get by %s', async (caller) => {
    await assertFails(getDoc(doc(getDb(caller), path)));
  });

  it.each(OTHER_CALLERS)("denies %s a list of the user's", async (caller) => {
    await assertFails(listAs(caller, data));
  });

  it('denies a coach a list of the whole team', async () => {
    await assertFails(listAs('coach', { team_id: team.teamId }));
  });

  it('denies a removed member their own', async () => {
    await assertFails(getDoc(doc(getDb('removed'), removedMemberPath)));
  });

  it.each(['player', ...OTHER_CALLERS])('denies a create by %s', async (caller) => {
    const reference = doc(getDb(caller), `${collectionId}/new`);

    await assertFails(
      setDoc(reference, { ...data, user_id: team[caller] ?? null, role: 'assistant' }),
    );
  });

  it('denies an update by its user', async () => {
    await assertFails(updateDoc(doc(getDb('player'), path), { body: 'Edited' }));
  });

  it('denies a delete by its user', async () => {
    await assertFails(deleteDoc(doc(getDb('player'), path)));
  });
});

describe('question quota and consent', () => {
  it('denies a user resetting their quota', async () => {
    const path = `rate_limits/coachQuestions_${team.player}_2026-01-10`;

    await assertFails(
      setDoc(doc(getDb('player'), path), { user_id: team.player, question_ids: [] }),
    );
  });

  it.each([{ coach_model_consent_at: new Date() }, { time_zone: 'Pacific/Kiritimati' }])(
    'denies a user writing %o',
    async (fields) => {
      await assertFails(updateDoc(doc(getDb('player'), `users/${team.player}`), fields));
    },
  );
});
