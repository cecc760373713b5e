import { ARTICLES } from '../knowledge/articles';
import { splitList } from '../language/phrasePattern';
import { APP_QUESTIONS } from './examples/appQuestions';
import { CLIP_QUESTIONS } from './examples/clipQuestions';
import { MINDSET_QUESTIONS } from './examples/mindsetQuestions';
import { SKILL_QUESTIONS } from './examples/skillQuestions';
import { TRAINING_QUESTIONS } from './examples/trainingQuestions';

/** One answer of the built-in coach, with questions that ask for it. */
export interface IntentClass {
  /** An article's id, or the intent of an answer from the clip. Several classes may share one. */
  subject: string;
  /** For an answer from the clip, a wording that the responders recognize; otherwise null. */
  standardText: string | null;
  examples: string[];
}

/** Model-written and model-labelled. */
export const QUESTIONS_BY_ARTICLE_ID: Record<string, string> = {
  ...APP_QUESTIONS,
  ...MINDSET_QUESTIONS,
  ...SKILL_QUESTIONS,
  ...TRAINING_QUESTIONS,
};

export const INTENT_CLASSES: IntentClass[] = [
  ...CLIP_QUESTIONS.map(({ intent, standardText, examples }) => ({
    subject: intent,
    standardText,
    examples: splitList(examples),
  })),
  ...ARTICLES.map(({ id }) => ({
    subject: id,
    standardText: null,
    examples: splitList(QUESTIONS_BY_ARTICLE_ID[id] ?? ''),
  })),
];
