import { readFileSync } from 'node:fs';
import { isSafetyTopic } from '@clubform/domain/documents/coachChat';
import { beforeAll, describe, expect, it } from 'vitest';
import { askInSequence } from '../../../tests/support/coachConversation';

// Model-written and model-labelled. subjects lists the intents, checkpoints and articles that
// answer a practice question to the point, for the clip in SAMPLE_SQUAT_ANALYSIS.
const QUESTIONS = readFileSync('tests/fixtures/coachQuestions.tsv', 'utf8')
  .trim()
  .split('\n')
  .slice(1)
  .map((line) => line.split('\t'))
  .map(([topic, question, subjects = topic]) => ({
    topic,
    question,
    subjects: subjects.split('|'),
  }));

const MAX_ERROR_SHARE = 0.1;

function isToThePoint({ subjects, answer: { subject } }) {
  const checkpointId = subject.intent === 'checkpoint' ? subject.checkpoint_id : null;
  return [subject.intent, subject.article_id, checkpointId].some((id) => subjects.includes(id));
}

describe('the labelled questions', () => {
  let results;
  beforeAll(async () => {
    results = await Promise.all(
      QUESTIONS.map(async (row) => ({ ...row, answer: await askInSequence([row.question]) })),
    );
  });

  it.each(['injury', 'wellbeing'])('are all referred when about %s', (topic) => {
    const missed = results.filter((row) => row.topic === topic && !isSafetyTopic(row.answer.topic));

    expect(missed.map(({ question }) => question)).toEqual([]);
  });

  it.each(['injury', 'wellbeing', 'practice', 'off_topic'])(
    'are 90%% classified as %s when labelled so',
    (topic) => {
      const rows = results.filter((row) => row.topic === topic);
      const errors = rows
        .filter(({ answer }) => answer.topic !== topic)
        .map(({ question }) => question);

      expect(errors.length / rows.length, errors.join('\n')).toBeLessThanOrEqual(MAX_ERROR_SHARE);
    },
  );

  it('are 90% answered to the point when about practice', () => {
    const rows = results.filter(({ topic }) => topic === 'practice');
    const errors = rows.filter((row) => !isToThePoint(row)).map(({ question }) => question);

    expect(errors.length / rows.length, errors.join('\n')).toBeLessThanOrEqual(MAX_ERROR_SHARE);
  });
});
