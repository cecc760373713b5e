import { text } from 'node:stream/consumers';
import { MAX_REPORT_NOTE_LENGTH } from '@clubform/domain/limits';
import { addHours } from 'date-fns';
import { describe, expect, it, vi } from 'vitest';
import { getContentObjectKey } from '../../functions/src/media/objectKeys';
import { REPORT_RATE_LIMIT } from '../../functions/src/moderation/reportContent';
import { resendSafeguardingEmails } from '../../functions/src/moderation/safeguardingEmail';
import {
  createFailingMailer,
  createModerationFixture,
  IMAGE_KEY,
} from '../support/moderationFixture';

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

    await expect(sendReport('teammate', 'post')).rejects.toMatchObject({
      code: 'rate_limited_for_hour',
    });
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

  it('keeps the copy of an image when its report is reopened while storage is down', async () => {
    const { context, sendReport, resolveFirstReport, listReports } =
      await createModerationFixture();
    await sendReport('coach', 'message');
    const [{ media_object_key }] = await listReports();
    await resolveFirstReport('secondCoach', 'dismissed');
    vi.spyOn(context.storage, 'read').mockRejectedValue(new Error('connect ECONNREFUSED'));

    await sendReport('coach', 'message');

    expect(await listReports()).toMatchObject([{ status: 'open', media_object_key }]);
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
