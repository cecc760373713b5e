import { randomUUID } from 'node:crypto';
import { formatCalendarDate } from '@clubform/domain/dates';
import { AppError } from '@clubform/domain/errors';
import { runTransaction } from 'firebase/firestore';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { buildPost } from '../../dev/seed/documentBuilders';
import { createFirestoreOutboxSender } from '../../services/outbox/firestoreOutboxSender';
import { openOutbox } from '../../services/outbox/outbox';
import { createOutboxStorage } from '../../services/outbox/outboxStorage';
import { createMemoryStorage } from '../support/memoryStorage';
import { createRulesEnvironment } from '../support/rulesEnvironment';
import { createThreadFixture } from '../support/threadFixture';

vi.mock('firebase/firestore', async (importOriginal) => {
  const original = await importOriginal();
  return { ...original, runTransaction: vi.fn(original.runTransaction) };
});

const { adminDb, getClientDb } = await createRulesEnvironment();

async function createOutboxFixture() {
  const fixture = await createThreadFixture(adminDb);
  const { teamId, coach, player, threadId } = fixture;
  const post = buildPost({ team_id: teamId, author_id: coach });
  await adminDb.doc(`posts/${post.id}`).set(post);
  const storage = createMemoryStorage();
  const sender = createFirestoreOutboxSender({ db: getClientDb(player) }, player);

  const kinds = {
    post: {
      fields: { video_id: null, practiced_on: formatCalendarDate(new Date()) },
      query: adminDb.collection('posts').where('author_id', '==', player),
    },
    comment: {
      fields: { target_type: 'post', target_id: post.id, t_sec: null },
      query: adminDb.collection('comments').where('author_id', '==', player),
    },
    message: {
      fields: {
        thread_id: threadId,
        recipient_id: coach,
        opens_thread: false,
        image_file_name: null,
      },
      query: adminDb.collection(`dm_threads/${threadId}/dm_messages`),
    },
  };

  /** Starts the player's app, offline. send replaces the connection to the backend. */
  async function startApp(send = sender.send) {
    let entries = [];
    const outbox = await openOutbox({
      storage: createOutboxStorage(storage, player),
      sender: { ...sender, send },
      createId: randomUUID,
      onChange: (nextEntries) => (entries = nextEntries),
    });
    onTestFinished(outbox.close);
    return {
      outbox,
      enqueue: (kind, body, fields) =>
        outbox.enqueue(teamId, { kind, body, ...kinds[kind].fields, ...fields }),
      /** Goes online, and returns the entries once none is pending. */
      async flush() {
        outbox.setOnline(true);
        await vi.waitUntil(() => entries.every(({ status }) => status !== 'pending'), {
          timeout: 60_000,
        });
        return entries;
      },
    };
  }

  async function listBodies(kind) {
    return (await kinds[kind].query.orderBy('created_at').get()).docs.map((stored) =>
      stored.get('body'),
    );
  }

  return { ...fixture, post, sender, startApp, listBodies };
}

describe.each(['post', 'comment', 'message'])('a %s', (kind) => {
  it('is sent in order after a restart', async () => {
    const { startApp, listBodies } = await createOutboxFixture();
    const firstRun = await startApp();
    await firstRun.enqueue(kind, 'First');
    await firstRun.enqueue(kind, 'Second');
    firstRun.outbox.close();

    await (await startApp()).flush();

    expect(await listBodies(kind)).toEqual(['First', 'Second']);
  });

  it('is stored once when its acknowledgement is lost', async () => {
    const { startApp, sender, listBodies } = await createOutboxFixture();
    const send = vi.fn(sender.send).mockImplementationOnce(async (...parameters) => {
      await sender.send(...parameters);
      throw new AppError('unavailable', 'the connection closed before the response');
    });
    const app = await startApp(send);
    await app.enqueue(kind, 'Once');

    const entries = await app.flush();

    expect(entries).toMatchObject([{ status: 'sent' }]);
    expect(await listBodies(kind)).toEqual(['Once']);
  });

  it('is stored once when the app ends between the write and its acknowledgement', async () => {
    const { startApp, sender, listBodies } = await createOutboxFixture();
    const firstRun = await startApp((...parameters) =>
      sender.send(...parameters).then(() => new Promise(() => {})),
    );
    await firstRun.enqueue(kind, 'Once');
    firstRun.outbox.setOnline(true);
    await expect.poll(() => listBodies(kind), { timeout: 60_000 }).toEqual(['Once']);
    firstRun.outbox.close();

    const entries = await (await startApp()).flush();

    expect(entries).toMatchObject([{ status: 'sent' }]);
    expect(await listBodies(kind)).toEqual(['Once']);
  });

  it('keeps its text when its author was removed from the team', async () => {
    const { startApp, listBodies, teamId, player } = await createOutboxFixture();
    const app = await startApp();
    await app.enqueue(kind, 'Kept');
    await adminDb.doc(`teams/${teamId}/members/${player}`).delete();

    const entries = await app.flush();

    expect(entries).toMatchObject([{ body: 'Kept', status: 'rejected', error_code: 'forbidden' }]);
    expect(await listBodies(kind)).toEqual([]);
  });
});

it('sends a message that follows a comment on a deleted post', async () => {
  const { startApp, post } = await createOutboxFixture();
  const app = await startApp();
  await app.enqueue('comment', 'Too late');
  await app.enqueue('message', 'Still sent');
  await adminDb.doc(`posts/${post.id}`).delete();

  const entries = await app.flush();

  expect(entries).toMatchObject([{ status: 'rejected' }, { status: 'sent' }]);
});

it.each(['permission-denied', 'aborted'])(
  'sends a message whose first write fails with %s',
  async (code) => {
    const { startApp, listBodies } = await createOutboxFixture();
    const app = await startApp();
    await app.enqueue('message', 'Contended');
    runTransaction.mockRejectedValueOnce({ code });

    await app.flush();

    expect(await listBodies('message')).toEqual(['Contended']);
  },
);

it('sends a post without its video when the video was deleted meanwhile', async () => {
  const { startApp } = await createOutboxFixture();
  const app = await startApp();
  await app.enqueue('post', 'Still sent', { video_id: 'deleted-video' });

  expect(await app.flush()).toMatchObject([{ status: 'sent' }]);
});
