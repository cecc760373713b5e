import { AppError } from '@clubform/domain/errors';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { setMemberBlocked } from '@/services/moderation/blockedUsers';
import { getReportsQuery } from '@/services/moderation/reportQueries';
import { pressButton } from '@/tests/support/pressButton';
import { renderScreen, TEAM_ID } from '@/tests/support/renderScreen';
import { BlockedMembersScreen } from './BlockedMembersScreen';
import { ReportSheet } from './ReportSheet';
import { ReportsScreen } from './ReportsScreen';

jest.mock('@/services/moderation/blockedUsers');

const CONTENT = { type: 'message', id: 'message-1', threadId: 'thread-1' };

describe('ReportSheet', () => {
  function renderSheet(reportContent) {
    const operations = { reportContent };
    return renderScreen(<ReportSheet content={CONTENT} onClose={jest.fn()} />, { operations });
  }

  async function sendReport() {
    await userEvent.press(screen.getByRole('radio', { name: 'Someone might be unsafe' }));
    fireEvent.changeText(screen.getByLabelText(/Anything to add/), 'It felt wrong.');
    await pressButton('Send report');
  }

  it('asks for a reason', async () => {
    await renderSheet(jest.fn());

    await pressButton('Send report');

    expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
  });

  it('sends the content, reason and note', async () => {
    const reportContent = jest.fn().mockResolvedValue({ isEscalated: true });
    await renderSheet(reportContent);

    await sendReport();

    expect(await screen.findByText(/The safeguarding contact will look/)).toBeOnTheScreen();
    expect(reportContent).toHaveBeenCalledWith({
      content: CONTENT,
      reason: 'safety',
      note: 'It felt wrong.',
    });
  });

  it('keeps the note when sending fails', async () => {
    await renderSheet(() => Promise.reject(new AppError('offline', 'no connection')));

    await sendReport();

    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('It felt wrong.')).toBeOnTheScreen();
  });
});

describe('ReportsScreen', () => {
  const report = {
    id: 'report-1',
    reporter_name: 'Maya Ortiz',
    reported_user_name: 'Omar Haddad',
    reason: 'safety',
    note: '',
    content: CONTENT,
    copy: { text: 'Look at this.', video_id: null, has_image: true },
    status: 'open',
    email_status: 'sent',
    created_at: 1000,
  };
  const queries = [[getReportsQuery(TEAM_ID, 'coach', 'open'), [report]]];

  it('shows a player no reports', async () => {
    await renderScreen(<ReportsScreen />, { queries });

    expect(screen.getByText('Only coaches can see reports')).toBeOnTheScreen();
  });

  it('tells a coach who can review a reported photo', async () => {
    await renderScreen(<ReportsScreen />, { as: 'coach', queries });

    expect(screen.getByText(/only the safeguarding contact can review/)).toBeOnTheScreen();
  });

  it.each([
    ['Dismiss', 'Dismiss report', 'dismissed'],
    ['Remove', 'Remove message', 'removed'],
  ])('resolves a report after %s is confirmed', async (action, confirmation, resolution) => {
    const resolveReport = jest.fn().mockResolvedValue(null);
    await renderScreen(<ReportsScreen />, { as: 'coach', queries, operations: { resolveReport } });

    await pressButton(action);
    await pressButton(confirmation);

    await waitFor(() =>
      expect(resolveReport).toHaveBeenCalledWith({ reportId: 'report-1', resolution }),
    );
  });
});

describe('BlockedMembersScreen', () => {
  it('unblocks a member after confirmation', async () => {
    await renderScreen(<BlockedMembersScreen />, { user: { blocked_user_ids: ['teammate'] } });

    await pressButton('Unblock Jun Tanaka');
    await pressButton('Unblock');

    await waitFor(() =>
      expect(setMemberBlocked).toHaveBeenCalledWith({}, 'player', 'teammate', false),
    );
  });
});
