import { describe, expect, it } from 'vitest';
import { deleteMessage } from '../../functions/src/messages/deleteMessage';
import { deleteThreadCascade } from '../../functions/src/messages/deleteThreadCascade';
import { createMessageBackend } from '../support/messageBackend';
import { createMessageImage } from '../support/messageImage';

describe('images', () => {
  async function createImageFixture() {
    const fixture = await createMessageBackend();
    const key = await createMessageImage(fixture, fixture.coach, fixture.threadId);
    const message = await fixture.sendMessage(fixture.coach, { body: null, image_key: key });
    const listReadableKeys = async (userId) =>
      Object.keys((await fixture.callOperation(userId, 'getReadUrls', { keys: [key] })).urls);
    return { ...fixture, key, message, listReadableKeys };
  }

  it.each([
    ['coach', true],
    ['player', true],
    ['secondCoach', false],
    ['teammate', false],
    ['outsider', false],
    ['removed', false],
  ])('readable by %s: %s', async (name, isReadable) => {
    const fixture = await createImageFixture();

    expect(await fixture.listReadableKeys(fixture[name])).toEqual(isReadable ? [fixture.key] : []);
  });

  it.each(['coach', 'player'])(
    'are unreadable by the %s after removal from the team',
    async (name) => {
      const fixture = await createImageFixture();
      await fixture.db.doc(`teams/${fixture.teamId}/members/${fixture[name]}`).delete();

      expect(await fixture.listReadableKeys(fixture[name])).toEqual([]);
    },
  );

  it('are deleted with their thread, its messages and its notifications', async () => {
    const { context, listData, threadId } = await createImageFixture();

    await deleteThreadCascade(context, threadId);

    const paths = ['dm_threads', `dm_threads/${threadId}/dm_messages`, 'media', 'notifications'];
    expect((await Promise.all(paths.map(listData))).flat()).toEqual([]);
    expect(await context.storage.list('')).toEqual([]);
  });

  it('are deleted with their message', async () => {
    const { context, listData, message, threadId } = await createImageFixture();

    await deleteMessage(context, threadId, message.id);

    expect(await listData('media')).toEqual([]);
  });
});
