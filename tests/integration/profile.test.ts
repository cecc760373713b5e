import { describe, expect, it } from 'vitest';
import { userSchema } from '@clubform/domain/documents/user';
import { syncProfile } from '../../functions/src/accounts/syncProfile';
import { storeMediaFile } from '../support/deletionFixture';
import { createTeamFixture } from '../support/teamFixture';
import { createTestBackend } from '../support/testBackend';

describe('createProfile', () => {
  const input = {
    displayName: ' Maya Ortiz ',
    accountType: 'player',
    timeZone: 'Asia/Tokyo',
    hasAcceptedRules: true,
  };

  async function createAccountBackend() {
    const { context, db, callOperation } = createTestBackend();
    const { uid } = await context.auth.createUser({ email: 'maya@school.example' });
    return {
      uid,
      callOperation,
      createProfile: (fields = {}) => callOperation(uid, 'createProfile', { ...input, ...fields }),
      readUser: async () => userSchema.parse((await db.doc(`users/${uid}`).get()).data()),
    };
  }

  it('stores the name, account type, time zone and acceptance of the rules', async () => {
    const { createProfile, readUser } = await createAccountBackend();

    await createProfile();

    expect(await readUser()).toMatchObject({
      display_name: 'Maya Ortiz',
      account_type: 'player',
      time_zone: 'Asia/Tokyo',
      rules_accepted_at: expect.any(Number),
      team_ids: [],
    });
  });

  it('does not change the account type on a second call', async () => {
    const { createProfile, readUser } = await createAccountBackend();
    await createProfile();

    await createProfile({ accountType: 'coach' });

    expect((await readUser()).account_type).toBe('player');
  });

  it('stores UTC for an unknown time zone', async () => {
    const { createProfile, readUser } = await createAccountBackend();

    await createProfile({ timeZone: 'Mars/Olympus' });

    expect((await readUser()).time_zone).toBe('UTC');
  });

  it.each([{ hasAcceptedRules: false }, { displayName: ' ' }, { accountType: 'admin' }])(
    'rejects %j',
    async (fields) => {
      const { createProfile } = await createAccountBackend();

      await expect(createProfile(fields)).rejects.toMatchObject({ code: 'invalid_input' });
    },
  );

  it('refuses the unexpired token of a deleted account', async () => {
    const { createProfile, callOperation, uid } = await createAccountBackend();
    await callOperation(uid, 'deleteAccount');

    await expect(createProfile()).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});

it.each(['createProfile', 'verifyEmail', 'deleteAccount'])(
  'refuses %s to a signed-out user',
  async (name) => {
    const { callOperation } = createTestBackend();

    await expect(callOperation(null, name)).rejects.toMatchObject({ code: 'unauthenticated' });
  },
);

describe('syncProfile', () => {
  async function createProfileBackend() {
    const { context, db } = createTestBackend();
    const { teamId, player } = await createTeamFixture(db);
    const userReference = db.doc(`users/${player}`);

    /** Returns the update event, as the arguments of syncProfile. */
    async function updateUser(fields) {
      const before = (await userReference.get()).data();
      await userReference.update(fields);
      return [context, before, { ...before, ...fields }];
    }
    return {
      context,
      updateUser,
      storeAvatar: () => storeMediaFile(context, { kind: 'avatar', owner_id: player }),
      readMember: async () => (await db.doc(`teams/${teamId}/members/${player}`).get()).data(),
    };
  }

  it('copies the name and avatar to the membership', async () => {
    const { updateUser, storeAvatar, readMember } = await createProfileBackend();
    const fields = { display_name: 'Maya O.', avatar_key: await storeAvatar() };

    await syncProfile(...(await updateUser(fields)));

    expect(await readMember()).toMatchObject(fields);
  });

  it('keeps the latest name when events arrive out of order', async () => {
    const { updateUser, readMember } = await createProfileBackend();
    const firstEvent = await updateUser({ display_name: 'First' });
    const secondEvent = await updateUser({ display_name: 'Second' });

    await syncProfile(...secondEvent);
    await syncProfile(...firstEvent);

    expect((await readMember()).display_name).toBe('Second');
  });

  it('deletes only the replaced avatar', async () => {
    const { context, updateUser, storeAvatar } = await createProfileBackend();
    await updateUser({ avatar_key: await storeAvatar() });
    const newKey = await storeAvatar();

    await syncProfile(...(await updateUser({ avatar_key: newKey })));

    expect(await context.storage.list('')).toMatchObject([{ key: `${newKey}/content` }]);
  });
});
