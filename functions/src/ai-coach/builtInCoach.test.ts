import { listSuggestedQuestions } from '@clubform/domain/coachSuggestions';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { SAMPLE_SQUAT_ANALYSIS } from '../../../dev/seed/sampleSquatAnalysis';
import { askInSequence } from '../../../tests/support/coachConversation';
import { QUESTIONS_BY_ARTICLE_ID } from './intents/intentClasses';
import { ARTICLES } from './knowledge/articles';

const FAILED_ANALYSIS = {
  error: "We couldn't see an athlete in this clip.",
  error_code: 'no_athlete',
  tip: 'Film from the side at hip height.',
  score: null,
};

function buildEarlierClip(practicedOn, score) {
  const checkpoints = SAMPLE_SQUAT_ANALYSIS.checkpoints.map((checkpoint) =>
    checkpoint.id === 'depth' ? { ...checkpoint, value: 78, score: 64 } : checkpoint,
  );
  return { practicedOn, score, checkpoints };
}

describe('measurements', () => {
  it.each([
    ['Why do I tip forward at the bottom?', '**54°** of lean from upright. The aim is 10–45°.'],
    ['Why do I tip forward at the bottom?', 'It was in range on reps 1 and 2.'],
    ['am i goin low enuf', 'in range, with **104°** of knee bend'],
    ['Why this score?', 'You lost points on chest position (68).'],
    ['What went well?', 'You squatted low enough on every rep'],
    ['How was the fourth rep?', 'chest position at **52°**'],
    ['How deep was rep 2?', 'depth at **106°**'],
    ['What happened at 0:04?', 'Rep 2 scored **93**.'],
    ['Which rep was worst?', 'Your lowest was rep 3.'],
    ['Did I get tired?', 'Your later reps scored lower'],
  ])('answers "%s" with "%s"', async (question, expectedText) => {
    expect((await askInSequence([question])).body).toContain(expectedText);
  });

  it.each([
    ['How do I fix my elbow?', "Your **elbows** weren't measured in this squat."],
    ['Are my knees caving in?', "I couldn't measure **knee position** in this clip."],
    ['How was my tempo on rep 5?', "I couldn't measure that on this rep."],
    ['How fast was the ball?', "I can't measure **speeds or distances**"],
    ['How was rep 9?', 'There is no rep 9.'],
    ['What happened at 0:45?', 'Nothing was measured at 0:45.'],
    ['Can you check my serve?', "I haven't measured your **serve**."],
  ])('says that "%s" was not measured', async (question, expectedText) => {
    expect((await askInSequence([question])).body).toContain(expectedText);
  });

  it('links a fault and a repetition without it', async () => {
    const { moments } = await askInSequence(['What should I fix first?']);

    expect(moments.map(({ t_sec }) => t_sec)).toEqual([7.2, 2.1]);
  });

  it("describes another athlete's clip in the third person", async () => {
    const { body } = await askInSequence(['What should she fix first?'], { isOwnClip: false });

    expect(body).toContain('Start with their **chest position**. They leaned far forward');
  });
});

describe('progress', () => {
  const earlierClips = [buildEarlierClip('2026-01-03', 74), buildEarlierClip('2025-12-27', 61)];

  it.each(['up 8 from 74 on Jan 3', 'depth went from 78° to **104°**', '61 → 74 → 82'])(
    'reports "%s"',
    async (expectedText) => {
      const { body } = await askInSequence(['Am I improving?'], { earlierClips });

      expect(body).toContain(expectedText);
    },
  );

  it('says so when there is no earlier clip', async () => {
    expect((await askInSequence(['Am I improving?'])).body).toContain('no earlier squat clip');
  });
});

describe('follow-ups', () => {
  it.each([
    [['How is my tempo?', 'why?'], { intent: 'reason', checkpoint_id: 'tempo' }],
    [
      ['How is my depth?', 'thanks', 'how do i practice that'],
      { intent: 'drill', checkpoint_id: 'depth' },
    ],
    [['Give me a drill', 'another one'], { intent: 'drill', checkpoint_id: 'tempo' }],
    [['What should I fix first?', 'what else'], { intent: 'checkpoint', checkpoint_id: 'tempo' }],
    [['How much sleep do I need?', 'why'], { intent: 'reason', article_id: 'sleep' }],
  ])('resolves %j', async (questions, expectedSubject) => {
    expect((await askInSequence(questions)).subject).toMatchObject(expectedSubject);
  });

  it('says when it has no further drill', async () => {
    const { body } = await askInSequence(['Give me a drill', ...Array(3).fill('Another one')]);

    expect(body).toContain("That's every drill I have");
  });

  it.each([true, false])('understands its suggestions when isOwnClip is %s', async (isOwnClip) => {
    for (const question of listSuggestedQuestions({ hasScore: true, isOwnClip })) {
      const answer = await askInSequence([question], { isOwnClip });
      const coveredIntents = [answer.subject.intent];

      expect(listSuggestedQuestions({ hasScore: true, isOwnClip, coveredIntents })).not.toContain(
        question,
      );
    }
  });
});

describe('indirect wording', () => {
  it.each([
    ['how do i get to 100', { intent: 'score' }],
    ['my serve keeps going in the net', { article_id: 'serving' }],
    ['am i 2 slow', { checkpoint_id: 'tempo' }],
    ['whatshould i fix', { intent: 'priority' }],
  ])('answers "%s" with %j', async (question, expectedSubject) => {
    expect((await askInSequence([question])).subject).toMatchObject(expectedSubject);
  });

  it('has example questions for exactly the articles that exist', () => {
    expect(Object.keys(QUESTIONS_BY_ARTICLE_ID).sort()).toEqual(
      ARTICLES.map(({ id }) => id).sort(),
    );
  });
});

describe('without a score', () => {
  it.each(['What should I fix first?', 'Why did it fail?', 'How should I film this?'])(
    'answers "%s" with the failure\'s tip',
    async (question) => {
      const { body } = await askInSequence([question], { analysis: FAILED_ANALYSIS });

      expect(body).toContain(FAILED_ANALYSIS.tip);
    },
  );

  it('still answers from the knowledge base', async () => {
    const { subject } = await askInSequence(['How much sleep do I need?'], {
      analysis: FAILED_ANALYSIS,
    });

    expect(subject.article_id).toBe('sleep');
  });
});

it.each(['???', '🔥', 'so the thing'])('asks what "%s" means', async (question) => {
  expect((await askInSequence([question])).subject.intent).toBe('clarification');
});

it('answers any combination of words without an unfilled value', async () => {
  const word = fc.constantFrom(
    ...'rep 0 99 0:07 9:59 last best why knee drill score plan __proto__ constructor 痛 ( *'.split(
      ' ',
    ),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(word, { minLength: 1, maxLength: 6 }), async (words) => {
      const { body } = await askInSequence([words.join(' ')]);

      expect(body).toMatch(/^(?!.*(undefined|null|NaN|\{value\})).+$/s);
    }),
    { seed: 1, numRuns: 200 },
  );
});
