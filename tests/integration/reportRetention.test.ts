import { subDays } from 'date-fns';
import { describe, expect, it } from 'vitest';
import {
  deleteExpiredReports,
  deleteTeamReports,
  REPORT_RETENTION_DAYS,
} from '../../functions/src/moderation/deleteReports';
import { createFailingMailer, createModerationFixture } from '../support/moderationFixture';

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
