import { text } from 'node:stream/consumers';
import { getThreadId } from '@clubform/domain/documents/directMessage';
import { MAX_REPORT_NOTE_LENGTH } from '@clubform/domain/limits';
import { addHours, subDays } from 'date-fns';
import { Timestamp } from 'firebase-admin/firestore';
import { describe, expect, it, vi } from 'vitest';
import { buildComment, buildPost } from '../../dev/seed/documentBuilders';
import { getContentObjectKey } from '../../functions/src/media/objectKeys';
import {
  deleteExpiredReports,
  deleteTeamReports,
  REPORT_RETENTION_DAYS,
} from '../../functions/src/moderation/deleteReports';
import { REPORT_RATE_LIMIT } from '../../functions/src/moderation/reportContent';
import { resendSafeguardingEmails } from '../../functions/src/moderation/safeguardingEmail';
import { storeFeedbackTargets } from '../support/feedbackTargets';
import { createTeamFixture } from '../support/teamFixture';
import { createTestBackend } from '../support/testBackend';

const IMAGE_KEY = 'image-key';

/** contents holds a post, comment and video of player, a post of coach, and player's message. */
async function createModerationFixture(overrides = {}) {
  const backend = createTestBackend(overrides);
  const { db, context, callOperation } = backend;
  const team = await createTeamFixture(db);
  const targets = await storeFeedbackTargets(db, team);
  const team_id = team.teamId;
  const comment = buildComment({ team_id, author_id: team.player, ...targets.video });
  const coachPost = buildPost({ team_id, author_id: team.coach, body: 'Laps for all of you.' });
  const participants = { team_id, coach_id: team.coach, player_id: team.player };
  const threadId = getThreadId(participants);
  await db
    .batch()
    .set(db.doc(`comments/${comment.id}`), comment)
    .set(db.doc(`posts/${coachPost.id}`), coachPost)
    .set(db.doc(`dm_threads/${threadId}`), { id: threadId, ...participants, last_message_at: null })
    .set(db.doc(`dm_threads/${threadId}/dm_messages/message`), {
      id: 'message',
      thread_id: threadId,
      sender_id: team.player,
      body: 'Look at this.',
      image_key: IMAGE_KEY,
      read_at: null,
      created_at: Timestamp.now(),
    })
    .commit();
  await context.storage.write(getContentObjectKey(IMAGE_KEY), Buffer.from('image'), 'image/jpeg');

  const contents = {
    post: { type: 'post', id: targets.post.target_id },
    deletedPost: { type: 'post', id: targets.deletedPost.target_id },
    coachPost: { type: 'post', id: coachPost.id },
    comment: { type: 'comment', id: comment.id },
    video: { type: 'video', id: targets.video.target_id },
    message: { type: 'message', id: 'message', threadId },
  };

  function sendReport(caller, contentName, fields = {}) {
    const input = { content: contents[contentName], reason: 'bullying', note: '', ...fields };
    return callOperation(team[caller] ?? null, 'reportContent', input);
  }

  async function listReports() {
    return (await db.collection('reports').get()).docs.map((report) => report.data());
  }

  async function resolveFirstReport(caller, resolution) {
    const [{ id }] = await listReports();
    return callOperation(team[caller] ?? null, 'resolveReport', { reportId: id, resolution });
  }

  return { ...backend, team, contents, sendReport, listReports, resolveFirstReport };
}

function createFailingMailer() {
  return { send: vi.fn().mockRejectedValue(new Error('connect ECONNREFUSED')) };
}

describe('reportContent', () => {
  it.each([
    ['post', 'Good practice today.'],
    ['comment', 'Nice work!'],
    ['video', 'Squat'],
    ['message', 'Look at this.'],
  ])('stores a copy of a %s', async (contentName, expectedText) => {
    const { team, sendReport, listReports } = await createModerationFixture();

    await sendReport('coach', contentName, { copy: { text: 'Forged.' } });

    expect(await listReports()).toMatchObject([
      { status: 'open', reported_user_id: team.player, copy: { text: expectedText } },
    ]);
  });

  it.each([
    ['player', 'post', 'forbidden'],
    ['outsider', 'post', 'not_found'],
    ['removed', 'post', 'not_found'],
    ['signedOut', 'post', 'unauthenticated'],
    ['teammate', 'deletedPost', 'not_found'],
    ['teammate', 'message', 'not_found'],
    ['secondCoach', 'message', 'not_found'],
  ])('refuses %s reporting a %s with %s', async (caller, contentName, code) => {
    const { sendReport } = await createModerationFixture();

    await expect(sendReport(caller, contentName)).rejects.toMatchObject({ code });
  });

  it('refuses a note longer than MAX_REPORT_NOTE_LENGTH', async () => {
    const { sendReport } = await createModerationFixture();

    const result = sendReport('teammate', 'post', { note: 'a'.repeat(MAX_REPORT_NOTE_LENGTH + 1) });

    await expect(result).rejects.toMatchObject({ code: 'invalid_input' });
  });

  it('refuses a report beyond the rate limit', async () => {
    const { db, team, sendReport } = await createModerationFixture();
    await db
      .doc(`rate_limits/${REPORT_RATE_LIMIT.name}_${team.teammate}`)
      .set({ count: REPORT_RATE_LIMIT.maxCount, expires_at: addHours(new Date(), 1) });

    await expect(sendReport('teammate', 'post')).rejects.toMatchObject({ code: 'rate_limited' });
  });

  it('stores a repeated report once', async () => {
    const { sendReport, listReports } = await createModerationFixture();

    await sendReport('teammate', 'post');
    await sendReport('teammate', 'post');

    expect(await listReports()).toHaveLength(1);
  });

  it('keeps the first copy when edited content is reported again', async () => {
    const { db, contents, sendReport, listReports } = await createModerationFixture();
    await sendReport('teammate', 'post');
    await db.doc(`posts/${contents.post.id}`).update({ body: 'Edited.' });

    await sendReport('teammate', 'post');

    const texts = (await listReports()).map(({ copy }) => copy.text);
    expect(texts.sort()).toEqual(['Edited.', 'Good practice today.']);
  });

  it('keeps a copy of an image after the original is deleted', async () => {
    const { context, sendReport, listReports } = await createModerationFixture();
    await sendReport('coach', 'message');

    await context.storage.delete(getContentObjectKey(IMAGE_KEY));

    const [report] = await listReports();
    expect(await text(await context.storage.read(report.media_object_key))).toBe('image');
  });

  it('stores the report when storage is down', async () => {
    const { context, sendReport, listReports } = await createModerationFixture();
    vi.spyOn(context.storage, 'read').mockRejectedValue(new Error('connect ECONNREFUSED'));

    await sendReport('coach', 'message');

    expect(await listReports()).toMatchObject([{ media_object_key: null, status: 'open' }]);
  });
});

describe('safeguarding email', () => {
  it.each([
    ['teammate', 'coachPost', 'Laps for all of you.'],
    ['coach', 'message', 'Look at this.'],
  ])('is sent when %s reports a %s', async (caller, contentName, quotedText) => {
    const { emails, sendReport } = await createModerationFixture();

    await sendReport(caller, contentName);

    expect(emails).toMatchObject([
      { to: 'safeguarding@school.example', text: expect.stringContaining(`> ${quotedText}`) },
    ]);
  });

  it('is sent about a coach who has left the team', async () => {
    const { db, team, emails, sendReport } = await createModerationFixture();
    await db.doc(`teams/${team.teamId}/members/${team.coach}`).delete();

    await sendReport('teammate', 'coachPost');

    expect(emails).toHaveLength(1);
  });

  it("is not sent about a player's post", async () => {
    const { emails, sendReport } = await createModerationFixture();

    await sendReport('teammate', 'post');

    expect(emails).toEqual([]);
  });

  it('is sent once after SMTP recovers', async () => {
    const mailer = createFailingMailer();
    const { context, sendReport } = await createModerationFixture({ mailer });
    await sendReport('teammate', 'coachPost');
    mailer.send.mockClear().mockResolvedValue(undefined);

    await resendSafeguardingEmails(context);
    await resendSafeguardingEmails(context);

    expect(mailer.send).toHaveBeenCalledTimes(1);
  });
});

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

describe('report retention', () => {
  async function expireReports(db) {
    const created_at = subDays(new Date(), REPORT_RETENTION_DAYS + 1);
    const reports = await db.collection('reports').get();
    await Promise.all(reports.docs.map((report) => report.ref.update({ created_at })));
  }

  it('keeps only safeguarding reports when a team is deleted', async () => {
    const { context, team, sendReport, listReports } = await createModerationFixture();
    await sendReport('teammate', 'post');
    await sendReport('teammate', 'coachPost');

    await deleteTeamReports(context, team.teamId);

    expect(await listReports()).toMatchObject([{ reported_user_id: team.coach }]);
  });

  it('deletes only expired reports, with their media', async () => {
    const { db, context, sendReport, listReports } = await createModerationFixture();
    await sendReport('coach', 'message');
    await expireReports(db);
    await sendReport('coach', 'post');

    await deleteExpiredReports(context);

    expect(await listReports()).toMatchObject([{ content: { type: 'post' } }]);
    expect(await context.storage.list('reports/')).toEqual([]);
  });

  it('keeps an expired report whose email is unsent', async () => {
    const { db, context, sendReport, listReports } = await createModerationFixture({
      mailer: createFailingMailer(),
    });
    await sendReport('teammate', 'coachPost');
    await expireReports(db);

    await deleteExpiredReports(context);

    expect(await listReports()).toHaveLength(1);
  });
});
