import { describe, expect, it } from 'vitest';
import { storeDerivedFile } from '../../functions/src/media/derivedMedia';
import { createUploadFixture } from '../support/uploadFixture';

const SIGNED_IN_CALLERS = ['player', 'teammate', 'coach', 'secondCoach', 'outsider', 'removed'];
const TEAM_MEMBERS = ['player', 'teammate', 'coach', 'secondCoach'];

async function listReaders({ callAs }, key) {
  const readers = [];
  for (const caller of SIGNED_IN_CALLERS) {
    const { urls } = await callAs(caller, 'getReadUrls', { keys: [key] });
    if (key in urls) readers.push(caller);
  }
  return readers;
}

async function storeFile({ context, db, team }, kind, status = 'ready') {
  const video = { id: 'video', owner_id: team.player, team_id: team.teamId };
  const key = await storeDerivedFile(context, video, kind, import.meta.filename);
  await db.doc(`media/${key}`).update({ status });
  return key;
}

describe('getReadUrls', () => {
  it.each(['rendition', 'thumbnail', 'keypoints'])(
    'serves kind %s to the team only',
    async (kind) => {
      const fixture = await createUploadFixture();

      expect(await listReaders(fixture, await storeFile(fixture, kind))).toEqual(TEAM_MEMBERS);
    },
  );

  it('serves an avatar to those who share a team with its owner', async () => {
    const fixture = await createUploadFixture();
    const { key } = await fixture.uploadImage('avatar');

    expect(await listReaders(fixture, key)).toEqual(TEAM_MEMBERS);
  });

  it("serves a message image to the thread's participants", async () => {
    const fixture = await createUploadFixture();
    const { key } = await fixture.uploadImage('message_image');

    expect(await listReaders(fixture, key)).toEqual(['player', 'coach']);
  });

  it('serves an original video to nobody', async () => {
    const fixture = await createUploadFixture();

    expect(await listReaders(fixture, await fixture.uploadVideo())).toEqual([]);
  });

  it.each(['uploading', 'deleting'])('serves a file with status %s to nobody', async (status) => {
    const fixture = await createUploadFixture();

    expect(await listReaders(fixture, await storeFile(fixture, 'rendition', status))).toEqual([]);
  });

  it('stops serving team files to their owner after removal from the team', async () => {
    const fixture = await createUploadFixture();
    const { db, team, callAs } = fixture;
    const keys = [
      await storeFile(fixture, 'rendition'),
      (await fixture.uploadImage('message_image')).key,
    ];

    await db.doc(`teams/${team.teamId}/members/${team.player}`).delete();

    expect(await callAs('player', 'getReadUrls', { keys })).toEqual({ urls: {} });
  });

  it('serves the readable keys of a batch that has a missing key', async () => {
    const fixture = await createUploadFixture();
    const key = await storeFile(fixture, 'thumbnail');

    const { urls } = await fixture.callAs('coach', 'getReadUrls', { keys: ['missing', key] });

    expect(Object.keys(urls)).toEqual([key]);
  });

  it('refuses a signed-out caller', async () => {
    const { callAs } = await createUploadFixture();

    await expect(callAs('signedOut', 'getReadUrls', { keys: ['key'] })).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });
});

describe('deleteMedia', () => {
  it('refuses a derived file, which its video still needs', async () => {
    const fixture = await createUploadFixture();
    const key = await storeFile(fixture, 'rendition');

    await expect(fixture.callAs('player', 'deleteMedia', { key })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});
