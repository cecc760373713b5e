import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';
import { getPostCard, storePost } from './support/timeline';

const BODY = 'Nobody wants you on this team.';

test('a coach removes a reported post for everyone', async ({ backend, team, openApp }) => {
  await storePost(backend.db, team, { body: BODY });
  const reporterPage = await openApp(team.teammate);
  const coachPage = await openApp(team.coach, '/team/reports');
  await expect(coachPage.getByText('Nothing to review')).toBeVisible();
  await inspectScreen(coachPage, 'reports-empty');

  await getButton(reporterPage, "Options for Maya Ortiz's post").click();
  await inspectScreen(reporterPage, 'post-options');
  await getButton(reporterPage, 'Report post').click();
  await reporterPage.getByRole('radio', { name: 'Bullying or hurtful words' }).click();
  await reporterPage.getByLabel('Anything to add?').fill('This is the second time.');
  await inspectScreen(reporterPage, 'report-sheet');
  await getButton(reporterPage, 'Send report').click();
  await expect(reporterPage.getByText('Thanks for speaking up.')).toBeVisible();
  await inspectScreen(reporterPage, 'report-sent');
  await getButton(reporterPage, 'Done').click();

  await getButton(getPostCard(coachPage, BODY), 'Remove').click();
  await inspectScreen(coachPage, 'report-removal');
  await getButton(coachPage, 'Remove post').click();

  await expect(reporterPage.getByText(BODY)).toHaveCount(0);
  await coachPage.getByRole('tab', { name: 'Closed' }).click();
  await expect(getPostCard(coachPage, BODY)).toContainText('Removed');
  await inspectScreen(coachPage, 'reports-closed');
});

test("a blocked member's posts are hidden until unblocked", async ({ backend, team, openApp }) => {
  await storePost(backend.db, team, { body: BODY });
  const page = await openApp(team.teammate);

  await getButton(page, "Options for Maya Ortiz's post").click();
  await getButton(page, 'Block Maya Ortiz').click();
  await inspectScreen(page, 'block-sheet');
  await getButton(page, 'Block').click();

  await expect(page.getByText('Blocked Maya Ortiz')).toBeVisible();
  await expect(page.getByText(BODY)).toHaveCount(0);

  await page.goto('/settings/blocked');
  await expect(getButton(page, 'Unblock Maya Ortiz')).toBeVisible();
  await inspectScreen(page, 'blocked-members');
  await getButton(page, 'Unblock Maya Ortiz').click();
  await getButton(page, 'Unblock').click();
  await expect(page.getByText('Unblocked Maya Ortiz')).toBeVisible();
  await inspectScreen(page, 'blocked-members-empty');
  await getButton(page, 'Back').click();

  await expect(page.getByText(BODY)).toBeVisible();
});
