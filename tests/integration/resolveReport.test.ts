import { Timestamp } from 'firebase-admin/firestore';
import { describe, expect, it } from 'vitest';
import { createModerationFixture } from '../support/moderationFixture';

describe('resolveReport', () => {
  it.each([
    ['coach', 'not_found'],
    ['player', 'not_found'],
    ['teammate', 'not_found'],
    ['outsider', 'not_found'],
    ['removed', 'not_found'],
    ['signedOut', 'unauthenticated'],
  ])('refuses %s resolving a report about coach with %s', async (caller, code) => {
    const { sendReport, resolveFirstReport } = await createModerationFixture();
    await sendReport('teammate', 'coachPost');

    await expect(resolveFirstReport(caller, 'dismissed')).rejects.toMatchObject({ code });
  });

  it('keeps the content of a dismissed report', async () => {
    const { db, contents, sendReport, listReports, resolveFirstReport } =
      await createModerationFixture();
    await sendReport('teammate', 'post');

    await resolveFirstReport('coach', 'dismissed');

    expect(await listReports()).toMatchObject([{ status: 'dismissed' }]);
    expect((await db.doc(`posts/${contents.post.id}`).get()).get('deleted_at')).toBeNull();
  });

  it('marks a removed post deleted and clears its text', async () => {
    const { db, contents, sendReport, resolveFirstReport } = await createModerationFixture();
    await sendReport('teammate', 'post');

    await resolveFirstReport('coach', 'removed');

    const post = (await db.doc(`posts/${contents.post.id}`).get()).data();
    expect(post).toMatchObject({ body: '', deleted_at: expect.any(Timestamp) });
  });

  it.each([
    ['comment', 'comments'],
    ['video', 'videos'],
    ['message', 'dm_messages'],
  ])('deletes a removed %s', async (contentName, collectionId) => {
    const { db, sendReport, resolveFirstReport } = await createModerationFixture();
    await sendReport('coach', contentName);

    await resolveFirstReport('secondCoach', 'removed');

    expect((await db.collectionGroup(collectionId).get()).size).toBe(0);
  });

  it('closes every report of removed content', async () => {
    const { sendReport, listReports, resolveFirstReport } = await createModerationFixture();
    await sendReport('teammate', 'post');
    await sendReport('secondCoach', 'post');

    await resolveFirstReport('coach', 'removed');

    expect(await listReports()).toMatchObject([{ status: 'removed' }, { status: 'removed' }]);
  });

  it('closes the report of content that its author already deleted', async () => {
    const { db, contents, sendReport, listReports, resolveFirstReport } =
      await createModerationFixture();
    await sendReport('teammate', 'post');
    await db.doc(`posts/${contents.post.id}`).delete();

    await resolveFirstReport('coach', 'removed');

    expect(await listReports()).toMatchObject([{ status: 'removed' }]);
  });

  it('keeps the first resolution when a second coach resolves the same report', async () => {
    const { sendReport, listReports, resolveFirstReport } = await createModerationFixture();
    await sendReport('teammate', 'post');
    await resolveFirstReport('coach', 'removed');

    await resolveFirstReport('secondCoach', 'dismissed');

    expect(await listReports()).toMatchObject([{ status: 'removed' }]);
  });
});
