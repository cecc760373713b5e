import { AppError } from '@clubform/domain/errors';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';
import { getCoachMessagesQuery } from '@/services/ai-coach/coachQueries';
import { getVideoQuery } from '@/services/videos/videoQueries';
import { useCoachQuestionStore } from '@/stores/coachQuestionStore';
import { pressButton } from '@/tests/support/pressButton';
import { renderScreen, TEAM_ID } from '@/tests/support/renderScreen';
import { CoachScreen } from './CoachScreen';

const VIDEO = {
  id: 'video-1',
  team_id: TEAM_ID,
  owner_id: 'player',
  movement_label: 'Squat',
  practiced_on: '2026-01-10',
  status: 'analyzed',
  score: 82,
  thumb_key: null,
};
const STATUS = {
  remainingQuestionCount: 27,
  resetsAtMs: Date.now() + 3_600_000,
  isExternalModel: false,
  isConsentRequired: false,
};
const MESSAGES_QUERY = getCoachMessagesQuery(TEAM_ID, 'player', VIDEO.id);

function buildExchange(questionId = 'question-1') {
  const fields = {
    question_id: questionId,
    analysis_id: VIDEO.id,
    topic: 'practice',
    created_at: 0,
  };
  return [
    {
      ...fields,
      id: 'answer',
      role: 'assistant',
      body: 'You leaned **54°**.\n\nTry wall squats.',
      moments: [{ t_sec: 7.2, label: 'Rep 3' }],
      suggested_questions: ['What else?'],
    },
    { ...fields, id: 'question', role: 'user', body: 'How is my back?' },
  ];
}

async function renderCoach({ video = VIDEO, messages = [], status = {}, ...options } = {}) {
  const askCoach = jest.fn(async () => ({ ...STATUS, remainingQuestionCount: 26 }));
  const giveCoachConsent = jest.fn(async () => STATUS);
  const withdrawCoachConsent = async () => ({ ...STATUS, ...status, isConsentRequired: true });
  const { emitResult } = await renderScreen(<CoachScreen />, {
    params: { videoId: VIDEO.id },
    queries: [
      [getVideoQuery(TEAM_ID, VIDEO.id), video],
      [MESSAGES_QUERY, messages],
    ],
    operations: {
      askCoach,
      giveCoachConsent,
      withdrawCoachConsent,
      getCoachStatus: () => ({ ...STATUS, ...status }),
    },
    ...options,
  });
  if (options.isOnline !== false) await screen.findByText(/left today/);
  return { askCoach, giveCoachConsent, emitResult };
}

const getComposer = () => screen.getByLabelText('Ask about this clip');
const getSendButton = () => screen.getByRole('button', { name: 'Send question' });

function sendQuestion(text = 'How is my back?') {
  fireEvent.changeText(getComposer(), text);
  fireEvent.press(getSendButton());
}

beforeEach(() => useCoachQuestionStore.setState(useCoachQuestionStore.getInitialState()));

describe('CoachScreen', () => {
  it('asks a suggested question and shows the new count', async () => {
    const { askCoach } = await renderCoach();

    await pressButton('What should I fix first?');

    expect(await screen.findByText('26 questions left today')).toBeOnTheScreen();
    expect(askCoach.mock.lastCall[0].question).toBe('What should I fix first?');
  });

  it('replaces the typing indicator with the answer', async () => {
    const { askCoach, emitResult } = await renderCoach();
    sendQuestion();
    await screen.findByText('26 questions left today');
    expect(screen.getByLabelText('The AI coach is typing')).toBeOnTheScreen();

    await emitResult(MESSAGES_QUERY, buildExchange(askCoach.mock.lastCall[0].questionId));

    expect(screen.queryByLabelText('The AI coach is typing')).toBeNull();
    expect(screen.getAllByText('How is my back?')).toHaveLength(1);
    expect(screen.getByText('You leaned 54°.')).toBeOnTheScreen();
  });

  it('opens the video at a timestamp', async () => {
    await renderCoach({ messages: buildExchange() });

    await pressButton('Watch 0:07 Rep 3');

    expect(router.push).toHaveBeenCalledWith('/videos/video-1?t=7.2');
  });

  it('retries a failed question under the same id', async () => {
    const { askCoach } = await renderCoach();
    askCoach.mockRejectedValueOnce(new AppError('timeout', 'no response'));
    sendQuestion();

    await pressButton('Retry');

    await screen.findByText('26 questions left today');
    expect(askCoach.mock.calls[1]).toEqual(askCoach.mock.calls[0]);
  });

  it('returns a failed question to the composer on Edit', async () => {
    const { askCoach } = await renderCoach();
    askCoach.mockRejectedValueOnce(new AppError('timeout', 'no response'));
    sendQuestion();

    await pressButton('Edit');

    expect(getComposer()).toHaveDisplayValue('How is my back?');
  });

  it('announces a failed question to screen readers', async () => {
    const { askCoach } = await renderCoach();
    askCoach.mockRejectedValueOnce(new AppError('daily_limit_reached', 'no questions left'));

    sendQuestion();

    await screen.findByText(/^Not answered/);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Not answered. Daily limit reached.',
    );
  });

  it('resends the question after consent', async () => {
    const { askCoach, giveCoachConsent } = await renderCoach();
    askCoach.mockRejectedValueOnce(new AppError('consent_required', 'no consent'));
    sendQuestion();

    await pressButton('Agree and ask');

    await screen.findByText('26 questions left today');
    expect(giveCoachConsent).toHaveBeenCalledTimes(1);
  });

  it('keeps the text when consent is declined', async () => {
    const { askCoach, giveCoachConsent } = await renderCoach();
    askCoach.mockRejectedValueOnce(new AppError('consent_required', 'no consent'));
    sendQuestion();

    await pressButton('Not now');

    await waitFor(() => expect(getComposer()).toHaveDisplayValue('How is my back?'));
    expect(giveCoachConsent).not.toHaveBeenCalled();
  });

  it('withdraws consent to an external model', async () => {
    await renderCoach({ status: { isExternalModel: true } });
    await pressButton('AI coach privacy');

    await pressButton('Stop sharing');

    await waitFor(() => expect(screen.queryByLabelText('AI coach privacy')).toBeNull());
  });

  it('offers no withdrawal with the built-in coach', async () => {
    await renderCoach();

    expect(screen.queryByLabelText('AI coach privacy')).toBeNull();
  });

  it('stays able to send at the daily limit, for safety questions', async () => {
    await renderCoach({ status: { remainingQuestionCount: 0 } });

    fireEvent.changeText(getComposer(), 'My knee hurts');

    expect(screen.getByText(/^Daily limit reached\./)).toBeOnTheScreen();
    expect(getSendButton()).toBeEnabled();
  });

  it('disables sending while offline', async () => {
    await renderCoach({ isOnline: false });

    fireEvent.changeText(getComposer(), 'How is my back?');

    expect(screen.getByText(/^You're offline/)).toBeOnTheScreen();
    expect(getSendButton()).toBeDisabled();
  });

  it('disables sending above 1,000 characters', async () => {
    await renderCoach();

    fireEvent.changeText(getComposer(), 'a'.repeat(1001));

    expect(getSendButton()).toBeDisabled();
  });

  it("words its suggestions for a teammate's clip", async () => {
    await renderCoach({ video: { ...VIDEO, owner_id: 'teammate' } });

    expect(screen.getByText('What should they fix first?')).toBeOnTheScreen();
  });

  it.each([
    ['a missing video', null, 'Not found'],
    ['a video in analysis', { ...VIDEO, status: 'analyzing' }, 'This clip is still being analyzed'],
  ])('offers no composer for %s', async (_name, video, title) => {
    await renderCoach({ video });

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Ask about this clip')).toBeNull();
  });
});
