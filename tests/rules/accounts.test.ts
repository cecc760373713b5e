import { randomUUID } from 'node:crypto';
import { displayNameSchema, userSchema } from '@clubform/domain/documents/user';
import { MAX_DISPLAY_NAME_LENGTH } from '@clubform/domain/limits';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { describe, expect, it } from 'vitest';
import { createTeamRulesEnvironment } from '../support/rulesEnvironment';
import { createTextCases } from '../support/textCases';

const { adminDb, team, getDb, getClientDb } = await createTeamRulesEnvironment();
const OTHER_CALLERS = ['teammate', 'coach', 'outsider', 'removed', 'signedOut'];

const getPlayerReference = (caller) => doc(getDb(caller), 'users', team.player);
const updateOwnUser = (fields) => updateDoc(getPlayerReference('player'), fields);

async function storeMedia(fields = {}) {
  const key = randomUUID();
  await adminDb
    .doc(`media/${key}`)
    .set({ key, kind: 'avatar', owner_id: team.player, status: 'ready', ...fields });
  return key;
}

describe('users', () => {
  it('allows a user reading their own document', async () => {
    await assertSucceeds(getDoc(getPlayerReference('player')));
  });

  it('allows a new account reading its missing document', async () => {
    await assertSucceeds(getDoc(doc(getClientDb('new-account'), 'users/new-account')));
  });

  it.each(OTHER_CALLERS)("denies %s reading the player's document", async (caller) => {
    await assertFails(getDoc(getPlayerReference(caller)));
  });

  it.each(OTHER_CALLERS)("denies %s changing the player's name", async (caller) => {
    await assertFails(updateDoc(getPlayerReference(caller), { display_name: 'Someone' }));
  });

  it.each(['player', ...OTHER_CALLERS])('denies %s listing users', async (caller) => {
    await assertFails(getDocs(collection(getDb(caller), 'users')));
  });

  it.each(['player', ...OTHER_CALLERS])("denies %s deleting the player's document", (caller) =>
    assertFails(deleteDoc(getPlayerReference(caller))),
  );

  it('denies a new account creating its own document', async () => {
    const reference = doc(getClientDb('new-account'), 'users/new-account');

    await assertFails(setDoc(reference, { display_name: 'Sam', account_type: 'coach' }));
  });

  it.each([
    { notification_settings: { analysis: false, comments: true, messages: false } },
    { blocked_user_ids: [team.teammate, team.coach] },
    { blocked_user_ids: [] },
    { avatar_key: null },
  ])('allows the owner setting %j', async (fields) => {
    await assertSucceeds(updateOwnUser(fields));
  });

  it.each([
    ['account_type', 'coach'],
    ['team_ids', [team.otherTeamId]],
    ['time_zone', 'Pacific/Kiritimati'],
    ['id', team.coach],
    ['rules_accepted_at', serverTimestamp()],
    ['coach_model_consent_at', serverTimestamp()],
    ['is_admin', true],
    ['display_name', 7],
    ['notification_settings', { analysis: true }],
    ['notification_settings', { analysis: 'yes', comments: true, messages: true }],
    ['blocked_user_ids', 'everyone'],
  ])('denies the owner setting %s to %j', async (field, value) => {
    await assertFails(updateOwnUser({ [field]: value }));
  });

  it.each(createTextCases(MAX_DISPLAY_NAME_LENGTH))(
    'agrees with displayNameSchema on a name of $name',
    async ({ text, isValid }) => {
      await (isValid ? assertSucceeds : assertFails)(updateOwnUser({ display_name: text }));
      expect(displayNameSchema.safeParse(text).success).toBe(isValid);
    },
  );

  it('stays readable by the backend after the owner stores a malformed blocked id', async () => {
    await updateOwnUser({ blocked_user_ids: [{ id: 'nested' }, team.coach] });

    const user = userSchema.parse((await adminDb.doc(`users/${team.player}`).get()).data());

    expect(user.blocked_user_ids).toEqual([team.coach]);
  });

  it("allows the owner's finished avatar upload", async () => {
    await assertSucceeds(updateOwnUser({ avatar_key: await storeMedia() }));
  });

  it.each([{ owner_id: team.teammate }, { kind: 'message_image' }, { status: 'uploading' }])(
    'denies an avatar whose media record has %j',
    async (fields) => {
      await assertFails(updateOwnUser({ avatar_key: await storeMedia(fields) }));
    },
  );

  it('denies an avatar without a media record', async () => {
    await assertFails(updateOwnUser({ avatar_key: randomUUID() }));
  });
});

describe.each(['invite_codes', 'sign_in_codes', 'rate_limits', 'deletions', 'former_memberships'])(
  'the server-only collection %s',
  (collectionId) => {
    it.each(['player', ...OTHER_CALLERS])('denies %s every operation', async (caller) => {
      const fields = { team_id: team.teamId, user_id: team[caller] ?? null };
      await adminDb.doc(`${collectionId}/${caller}`).set(fields);
      const documents = collection(getDb(caller), collectionId);

      await assertFails(getDoc(doc(documents, caller)));
      await assertFails(getDocs(documents));
      await assertFails(setDoc(doc(documents, 'new'), fields));
      await assertFails(updateDoc(doc(documents, caller), fields));
      await assertFails(deleteDoc(doc(documents, caller)));
    });
  },
);
