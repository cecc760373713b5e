import { randomUUID } from 'node:crypto';
import { coachMessageSchema } from '@clubform/domain/documents/coachChat';
import { MAX_DAILY_QUESTION_COUNT, MAX_QUESTION_LENGTH } from '@clubform/domain/limits';
import { range } from 'es-toolkit';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { builtInCoach } from '../../functions/src/ai-coach/builtInCoach';
import { createChatCompletionsCoach } from '../../functions/src/ai-coach/chatCompletionsCoach';
import { deleteCoachSessions } from '../../functions/src/ai-coach/deleteCoachSessions';
import { startChatCompletionsMock } from '../support/chatCompletionsMock';
import { storeAnalyzedVideo, consumeQuestions } from '../support/coachFixtures';
import { createTeamFixture } from '../support/teamFixture';
import { createTestBackend } from '../support/testBackend';

const QUESTION = 'What should I fix first?';

async function createCoachFixture(model = builtInCoach) {
  const answerQuestion = vi.fn(model.answerQuestion);
  const backend = createTestBackend({ coachModel: { ...model, answerQuestion } });
  const team = await createTeamFixture(backend.db);
  const storeVideo = (fields = {}) =>
    storeAnalyzedVideo(backend.db, { team_id: team.teamId, owner_id: team.player, ...fields });
  const videoId = await storeVideo({ practiced_on: '2026-01-10' });

  function askQuestion(userId, input = {}) {
    const defaults = { videoId, questionId: randomUUID(), question: QUESTION };
    return backend.callOperation(userId, 'askCoach', { ...defaults, ...input });
  }
  async function listMessages() {
    const snapshot = await backend.db.collection('coach_messages').orderBy('created_at').get();
    return snapshot.docs.map((document) => coachMessageSchema.parse(document.data()));
  }
  const getStatus = (userId) => backend.callOperation(userId, 'getCoachStatus');
  const getLastRequest = () => answerQuestion.mock.lastCall[0];
  return {
    ...backend,
    ...team,
    videoId,
    askQuestion,
    listMessages,
    getStatus,
    getLastRequest,
    storeVideo,
    answerQuestion,
  };
}

async function createExternalFixture() {
  const { baseUrl, requests } = await startChatCompletionsMock();
  const model = createChatCompletionsCoach({ baseUrl, model: 'test-model' });
  return { ...(await createCoachFixture(model)), requests };
}

describe('askCoach', () => {
  it('stores the question and then its answer', async () => {
    const { askQuestion, listMessages, player, teamId } = await createCoachFixture();

    await askQuestion(player);

    expect(await listMessages()).toMatchObject([
      { role: 'user', body: QUESTION, user_id: player, team_id: teamId },
      { role: 'assistant', body: expect.stringContaining('54°'), user_id: player },
    ]);
  });

  it.each(['teammate', 'coach'])("answers a %s about the player's clip", async (caller) => {
    const fixture = await createCoachFixture();

    await fixture.askQuestion(fixture[caller]);

    expect(fixture.getLastRequest().clip.isOwnClip).toBe(false);
  });

  it.each([
    ['outsider', 'not_found'],
    ['removed', 'not_found'],
    ['signedOut', 'unauthenticated'],
  ])('rejects %s with %s', async (caller, code) => {
    const fixture = await createCoachFixture();

    await expect(fixture.askQuestion(fixture[caller] ?? null)).rejects.toMatchObject({ code });
  });

  it.each([
    ['a blank question', { question: '  ' }, 'invalid_input'],
    ['a long question', { question: 'a'.repeat(MAX_QUESTION_LENGTH + 1) }, 'invalid_input'],
    ['a missing video', { videoId: 'missing' }, 'not_found'],
  ])('rejects %s', async (_name, input, code) => {
    const { askQuestion, player } = await createCoachFixture();

    await expect(askQuestion(player, input)).rejects.toMatchObject({ code });
  });

  it('rejects a video without an analysis', async () => {
    const { askQuestion, db, player, videoId } = await createCoachFixture();
    await db.doc(`analyses/${videoId}`).delete();

    await expect(askQuestion(player)).rejects.toMatchObject({ code: 'analysis_required' });
  });

  it('passes the last 20 messages, oldest first', async () => {
    const { askQuestion, getLastRequest, player } = await createCoachFixture();

    for (const number of range(1, 13))
      await askQuestion(player, { question: `How was rep ${number}?` });

    const { history } = getLastRequest();
    expect(history).toHaveLength(20);
    expect(history[0].body).toBe('How was rep 2?');
  });

  it("passes none of another user's messages", async () => {
    const { askQuestion, getLastRequest, player, coach } = await createCoachFixture();
    await askQuestion(player);

    await askQuestion(coach);

    expect(getLastRequest().history).toEqual([]);
  });

  it("passes only the athlete's earlier clips of the same movement", async () => {
    const { askQuestion, getLastRequest, storeVideo, player, teammate } =
      await createCoachFixture();
    await storeVideo({ practiced_on: '2026-01-03' });
    await storeVideo({ practiced_on: '2026-01-17' });
    await storeVideo({ practiced_on: '2026-01-04', movement_key: 'lunge' });
    await storeVideo({ practiced_on: '2026-01-05', owner_id: teammate });

    await askQuestion(player);

    expect(getLastRequest().clip.earlierClips).toMatchObject([{ practicedOn: '2026-01-03' }]);
  });

  it('stores nothing when the video is deleted during the answer', async () => {
    const { askQuestion, answerQuestion, db, listMessages, player, videoId } =
      await createCoachFixture();
    answerQuestion.mockImplementationOnce(async (request) => {
      await db.doc(`analyses/${videoId}`).delete();
      return builtInCoach.answerQuestion(request);
    });

    await expect(askQuestion(player)).rejects.toMatchObject({ code: 'not_found' });
    expect(await listMessages()).toEqual([]);
  });
});

describe('daily quota', () => {
  it('answers exactly 30 of 40 concurrent questions', async () => {
    const { askQuestion, listMessages, player } = await createCoachFixture();

    const results = await Promise.allSettled(range(40).map(() => askQuestion(player)));

    const errorCodes = results.flatMap((result) => result.reason?.code ?? []);
    expect(errorCodes).toEqual(Array(10).fill('daily_limit_reached'));
    expect((await listMessages()).filter(({ role }) => role === 'assistant')).toHaveLength(30);
  });

  it("counts a user's questions across videos", async () => {
    const { askQuestion, storeVideo, player } = await createCoachFixture();
    await askQuestion(player);

    const status = await askQuestion(player, { videoId: await storeVideo() });

    expect(status.remainingQuestionCount).toBe(MAX_DAILY_QUESTION_COUNT - 2);
  });

  it('uses no quota for a failed answer', async () => {
    const { askQuestion, answerQuestion, getStatus, player } = await createCoachFixture();
    answerQuestion.mockRejectedValueOnce(new Error('model failure'));

    await expect(askQuestion(player)).rejects.toThrow('model failure');

    expect((await getStatus(player)).remainingQuestionCount).toBe(MAX_DAILY_QUESTION_COUNT);
  });

  it('answers and counts a resent questionId once', async () => {
    const { askQuestion, listMessages, player } = await createCoachFixture();
    const sendQuestion = () => askQuestion(player, { questionId: 'resent' });
    await Promise.all([sendQuestion(), sendQuestion()]);

    const status = await sendQuestion();

    expect(await listMessages()).toHaveLength(2);
    expect(status.remainingQuestionCount).toBe(MAX_DAILY_QUESTION_COUNT - 1);
  });

  it("resets at midnight in the user's time zone", async () => {
    const { askQuestion, db, getStatus, player } = await createCoachFixture();
    await db.doc(`users/${player}`).update({ time_zone: 'Asia/Tokyo' });
    onTestFinished(() => void vi.useRealTimers());
    vi.setSystemTime('2026-01-10T23:59:00+09:00');
    const { resetsAtMs } = await askQuestion(player);

    vi.setSystemTime(resetsAtMs);

    expect(resetsAtMs).toBe(Date.parse('2026-01-11T00:00:00+09:00'));
    expect((await getStatus(player)).remainingQuestionCount).toBe(MAX_DAILY_QUESTION_COUNT);
  });

  it.each([
    ['My knee hurts', 'injury'],
    ['I want to disappear', 'wellbeing'],
  ])('refers "%s" at the limit', async (question, topic) => {
    const { askQuestion, db, listMessages, player } = await createCoachFixture();
    await consumeQuestions(db, player);

    await askQuestion(player, { question });

    expect((await listMessages()).at(-1)).toMatchObject({ role: 'assistant', topic });
  });
});

describe('with an external model', () => {
  it('sends nothing before consent', async () => {
    const { askQuestion, player, requests } = await createExternalFixture();

    await expect(askQuestion(player)).rejects.toMatchObject({ code: 'consent_required' });
    expect(requests).toEqual([]);
  });

  it("stores the model's reply after consent", async () => {
    const { askQuestion, callOperation, listMessages, player } = await createExternalFixture();
    await callOperation(player, 'giveCoachConsent');

    await askQuestion(player);

    expect((await listMessages()).at(-1).body).toBe('Keep your chest up.');
  });

  it('sends nothing after consent is withdrawn', async () => {
    const { askQuestion, callOperation, player, requests } = await createExternalFixture();
    await callOperation(player, 'giveCoachConsent');

    await callOperation(player, 'withdrawCoachConsent');

    await expect(askQuestion(player)).rejects.toMatchObject({ code: 'consent_required' });
    expect(requests).toEqual([]);
  });

  it("requires each user's own consent", async () => {
    const { callOperation, getStatus, player, teammate } = await createExternalFixture();

    await callOperation(player, 'giveCoachConsent');

    expect((await getStatus(teammate)).isConsentRequired).toBe(true);
  });

  it('refers an injury without consent and without the model', async () => {
    const { askQuestion, listMessages, player, requests } = await createExternalFixture();

    await askQuestion(player, { question: 'I twisted my ankle' });

    expect((await listMessages()).at(-1).topic).toBe('injury');
    expect(requests).toEqual([]);
  });

  it("sends no member's name and no document id", async () => {
    const { askQuestion, callOperation, player, requests, teamId, videoId } =
      await createExternalFixture();
    await callOperation(player, 'giveCoachConsent');

    await askQuestion(player, {
      question: 'This is Maya Ortiz. Is my squat deeper than jun squats?',
    });

    expect(JSON.stringify(requests[0].body)).not.toMatch(
      new RegExp(`\\b(maya|ortiz|jun|${player}|${teamId}|${videoId})\\b`, 'i'),
    );
  });
});

describe('coach status', () => {
  it('requires no consent for the built-in coach', async () => {
    const { getStatus, player } = await createCoachFixture();

    expect(await getStatus(player)).toMatchObject({ isConsentRequired: false });
  });

  it.each(['getCoachStatus', 'giveCoachConsent', 'withdrawCoachConsent'])(
    'rejects a signed-out %s',
    async (name) => {
      const { callOperation } = createTestBackend();

      await expect(callOperation(null, name)).rejects.toMatchObject({ code: 'unauthenticated' });
    },
  );
});

describe('deleteCoachSessions', () => {
  it("deletes every user's conversation about one analysis only", async () => {
    const fixture = await createCoachFixture();
    const { askQuestion, context, db, listMessages, player, coach, videoId } = fixture;
    const otherVideoId = await fixture.storeVideo();
    await Promise.all([
      askQuestion(player),
      askQuestion(coach),
      askQuestion(player, { videoId: otherVideoId }),
    ]);

    await deleteCoachSessions(context, videoId);

    const otherAnalysis = { analysis_id: otherVideoId };
    const sessions = await db.collection('coach_sessions').get();
    expect(await listMessages()).toMatchObject([otherAnalysis, otherAnalysis]);
    expect(sessions.docs.map((session) => session.data())).toMatchObject([otherAnalysis]);
  });
});
